import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseSdk } from '../src/services/firebase/createFirebaseSdk';
import { PROJECT_ID } from './emulators';
import type { StackPorts } from './emulators';

export type EmulatorPorts = Omit<StackPorts, 'metro'>;

/** Points `sdk` at the emulators. Call it directly after `createFirebaseSdk`, before any request. */
export function connectEmulators(
  sdk: FirebaseSdk,
  host: string,
  ports: EmulatorPorts,
): FirebaseSdk {
  connectAuthEmulator(sdk.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(sdk.functions, host, ports.functions);
  return {
    ...sdk,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${sdk.functions.region}`,
    createFirestore() {
      const firestore = sdk.createFirestore();
      connectFirestoreEmulator(firestore, host, ports.firestore);
      return firestore;
    },
  };
}
