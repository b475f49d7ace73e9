import { deleteApp, initializeApp } from 'firebase/app';
import { connectEmulators } from '../../dev/connectEmulators';
import { EMULATOR_FIREBASE_OPTIONS, LOOPBACK_HOST, PORTS } from '../../dev/emulators';
import { createFirebaseSdk } from '../../src/services/firebase/createFirebaseSdk';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import { createPhonePersistence } from '../../src/services/firebase/createPhonePersistence';
import { createLogin } from './clients';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

function launchApp() {
  const firebaseApp = initializeApp(EMULATOR_FIREBASE_OPTIONS);
  const sdk = createFirebaseSdk(firebaseApp, createPhonePersistence());
  const { auth } = createFirebaseServices(connectEmulators(sdk, LOOPBACK_HOST, PORTS.test));
  return { auth, closeApp: () => deleteApp(firebaseApp) };
}

test('the signed-in user survives a restart', async () => {
  const { email, password } = createLogin();
  const firstLaunch = launchApp();
  const user = await firstLaunch.auth.signUp(email, password);
  await firstLaunch.closeApp();
  const secondLaunch = launchApp();
  const restoredUser = await new Promise((resolve) => secondLaunch.auth.watchUser(resolve));
  await secondLaunch.closeApp();
  expect(restoredUser).toEqual(user);
});
