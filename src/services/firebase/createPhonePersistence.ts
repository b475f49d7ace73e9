import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package's default typings omit this export of its React Native build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps the signed-in user across restarts on iOS and Android. */
export function createPhonePersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
