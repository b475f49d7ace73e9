import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, type Persistence } from 'firebase/auth';
import { NativeModules } from 'react-native';
import { createDeviceServices } from '../src/services/expo/createDeviceServices';
import { createFirebaseSdk } from '../src/services/firebase/createFirebaseSdk';
import { createFirebaseServices } from '../src/services/firebase/createFirebaseServices';
import { createPhonePersistence } from '../src/services/firebase/createPhonePersistence';
import type { DeviceServices, Services } from '../src/services/services';
import { createFakeBilling } from '../test/fakes/billing';
import { connectEmulators } from './connectEmulators';
import { EMULATOR_FIREBASE_OPTIONS, PORTS } from './emulators';
import type { PreviewOptions } from './preview/readPreviewOptions';
import { createBrowserDeviceServices } from './standIns/createBrowserDeviceServices';

interface Runtime {
  /** The emulators run on the computer that serves the bundle. */
  emulatorHost: string;
  persistence: Persistence;
  device: DeviceServices;
  hasFakeStore: boolean;
}

function createBrowserRuntime(options: PreviewOptions): Runtime {
  return {
    emulatorHost: window.location.hostname,
    persistence: browserLocalPersistence,
    device: createBrowserDeviceServices(options),
    hasFakeStore: options.hasFakeStore,
  };
}

function createPhoneRuntime(): Runtime {
  // A debug build has no Expo manifest and so no `hostUri`, but it has the URL of its bundle.
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return {
    emulatorHost: new URL(scriptURL).hostname,
    persistence: createPhonePersistence(),
    device: createDeviceServices(),
    hasFakeStore: true,
  };
}

/**
 * Connects the production services to the emulators and replaces the app store with a fake.
 * `previewOptions` is null on a phone.
 */
export function createDevServices(previewOptions: PreviewOptions | null): Services {
  const { emulatorHost, persistence, device, hasFakeStore } = previewOptions
    ? createBrowserRuntime(previewOptions)
    : createPhoneRuntime();
  const ports = process.env.EXPO_PUBLIC_EMULATOR_PROFILE === 'test' ? PORTS.test : PORTS.dev;
  const sdk = createFirebaseSdk(initializeApp(EMULATOR_FIREBASE_OPTIONS), persistence);
  const backend = createFirebaseServices(connectEmulators(sdk, emulatorHost, ports));
  const services = { ...backend, ...device };
  return hasFakeStore ? { ...services, billing: createFakeBilling(services) } : services;
}
