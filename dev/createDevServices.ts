import { browserLocalPersistence, type Persistence } from 'firebase/auth';
import { NativeModules, Platform } from 'react-native';
import type { Clock } from '../src/services/device';
import { systemClock } from '../src/services/expo/clock';
import { createDeviceServices } from '../src/services/expo/createDeviceServices';
import { createFirebaseSdk } from '../src/services/firebase/createFirebaseSdk';
import { createFirebaseServices } from '../src/services/firebase/createFirebaseServices';
import { createPhonePersistence } from '../src/services/firebase/createPhonePersistence';
import type { DeviceServices, Services } from '../src/services/services';
import { createFakeBilling } from '../test/fakes/billing';
import { connectEmulators } from './connectEmulators';
import { EMULATOR_FIREBASE_OPTIONS, PORTS } from './emulators';
import { createBrowserDeviceServices } from './standIns/createBrowserDeviceServices';

interface Runtime {
  /** The emulators run on the computer that serves the bundle. */
  emulatorHost: string;
  persistence: Persistence;
  device: DeviceServices;
  /** False keeps the production billing, which sells nothing. */
  hasFakeStore: boolean;
}

/** Returns a clock that runs from the `now` query parameter (an ISO 8601 time), if there is one. */
function createUrlClock(): Clock {
  const now = new URLSearchParams(window.location.search).get('now');
  if (now === null) return systemClock;
  const offset = Date.parse(now) - Date.now();
  if (Number.isNaN(offset)) throw new Error(`Query parameter now=${now} is not an ISO 8601 time.`);
  return { getTimestamp: () => Date.now() + offset };
}

function createBrowserRuntime(): Runtime {
  return {
    emulatorHost: window.location.hostname,
    persistence: browserLocalPersistence,
    device: createBrowserDeviceServices(createUrlClock()),
    hasFakeStore: new URLSearchParams(window.location.search).get('store') !== 'unavailable',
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

/** Connects the production services to the emulators and replaces the app store with a fake. */
export function createDevServices(): Services {
  const { emulatorHost, persistence, device, hasFakeStore } =
    Platform.OS === 'web' ? createBrowserRuntime() : createPhoneRuntime();
  const ports = process.env.EXPO_PUBLIC_EMULATOR_PROFILE === 'test' ? PORTS.test : PORTS.dev;
  const sdk = createFirebaseSdk(EMULATOR_FIREBASE_OPTIONS, persistence);
  const backend = createFirebaseServices(connectEmulators(sdk, emulatorHost, ports));
  const services = { ...backend, ...device };
  return hasFakeStore ? { ...services, billing: createFakeBilling(services) } : services;
}
