import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { RootStackParams } from './types';

export const Stack = createNativeStackNavigator<RootStackParams>();

/** Forms slide up but are not native modals, which iOS would draw above sheets and toasts. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
  gestureEnabled: false,
};
