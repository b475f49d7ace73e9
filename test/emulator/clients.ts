import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import type { FirebaseApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { connectEmulators } from '../../dev/connectEmulators';
import { seedFamily, seedStudio } from '../../dev/demo/seedStudio';
import type { FamilySeed, Login } from '../../dev/demo/seedStudio';
import { EMULATOR_FIREBASE_OPTIONS, LOOPBACK_HOST } from '../../dev/emulators';
import type { RecordLists } from '../../domain/records/collections';
import { createFirebaseSdk } from '../../src/services/firebase/createFirebaseSdk';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import type { BackendServices } from '../../src/services/services';
import { buildTeacher } from '../builders/testStudio';
import { closeAdmin } from './admin';
import { NetworkProxy } from './networkProxy';

/** One phone's connection to the emulators, with the production services. */
export interface TestClient {
  services: BackendServices;
  firebaseApp: FirebaseApp;
  /** Cuts every connection: Auth and Functions requests fail, and Firestore requests stay pending. */
  goOffline(): void;
  goOnline(): void;
  close(): Promise<void>;
}

export interface SignedInClient extends TestClient {
  uid: string;
  login: Login;
}

const openClients = new Set<TestClient>();

// The SDK logs every denied write and dropped connection, and tests cause both on purpose.
setLogLevel('silent');

/** Returns credentials with a unique email. The account does not exist yet. */
export function createLogin(): Login {
  return { email: `${randomUUID()}@example.com`, password: 'test-password' };
}

/** Creates a signed-out client. A file that creates clients calls `afterAll(closeClients)`. */
export async function createClient(): Promise<TestClient> {
  const proxy = new NetworkProxy();
  const ports = await proxy.start();
  // Apps with different names share no user and no cache.
  const firebaseApp = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
  const sdk = connectEmulators(
    createFirebaseSdk(firebaseApp, inMemoryPersistence),
    LOOPBACK_HOST,
    ports,
  );
  const client: TestClient = {
    services: createFirebaseServices(sdk),
    firebaseApp,
    goOffline: () => proxy.goOffline(),
    goOnline: () => proxy.goOnline(),
    async close() {
      if (!openClients.delete(client)) return;
      await deleteApp(firebaseApp);
      await proxy.close();
    },
  };
  openClients.add(client);
  return client;
}

/** Signs an existing account in on a new client, such as a teacher's second phone. */
export async function signInClient(login: Login): Promise<SignedInClient> {
  const client = await createClient();
  const { uid } = await client.services.auth.signIn(login.email, login.password);
  return { ...client, uid, login };
}

/** Creates a signed-in account that has no role yet. */
export async function signUpClient(): Promise<SignedInClient> {
  const client = await createClient();
  const login = createLogin();
  const { uid } = await client.services.auth.signUp(login.email, login.password);
  return { ...client, uid, login };
}

/** Creates a signed-in teacher whose studio holds `records`, such as `TestStudio.listRecords()`. */
export async function createTeacherClient(records: RecordLists = {}): Promise<SignedInClient> {
  const login = createLogin();
  await seedStudio(login, { teachers: [buildTeacher()], ...records });
  return signInClient(login);
}

/** Creates a signed-in parent whose family is approved and linked to `studentIds`. */
export async function createParentClient(
  teacherId: string,
  studentIds: string[],
  family: Partial<FamilySeed> = {},
): Promise<SignedInClient & { familyId: string }> {
  const login = createLogin();
  const seed = { familyId: randomUUID(), displayName: 'Chen family', studentIds, ...family };
  await seedFamily(login, teacherId, seed);
  return { ...(await signInClient(login)), familyId: seed.familyId };
}

/** Closes every client and the Admin SDK, so that Jest can exit. */
export async function closeClients() {
  await Promise.all([...openClients].map((client) => client.close()));
  await closeAdmin();
}
