import devConfig from '../firebase.dev.json';
import testConfig from '../firebase.test.json';

/** The `demo-` prefix makes the Firebase CLI refuse every call to a real project. */
export const PROJECT_ID = 'demo-ledgerline';

export const LOOPBACK_HOST = '127.0.0.1';

/** `dev` listens on the LAN and `test` on loopback. Their ports differ, so both can run at once. */
export type EmulatorProfile = 'dev' | 'test';

export interface StackPorts {
  auth: number;
  firestore: number;
  functions: number;
  metro: number;
}

function getEmulatorPorts({ emulators }: typeof devConfig): Omit<StackPorts, 'metro'> {
  return {
    auth: emulators.auth.port,
    firestore: emulators.firestore.port,
    functions: emulators.functions.port,
  };
}

export const PORTS: Record<EmulatorProfile, StackPorts> = {
  dev: { ...getEmulatorPorts(devConfig), metro: 8081 },
  test: { ...getEmulatorPorts(testConfig), metro: 18081 },
};

/** The emulators accept any API key and app id. */
export const EMULATOR_FIREBASE_OPTIONS = {
  projectId: PROJECT_ID,
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
};

/** Returns the variables that point firebase-admin and the rules test kit at the emulators. */
export function getAdminEnvironment(profile: EmulatorProfile): Record<string, string> {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS[profile].auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS[profile].firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
