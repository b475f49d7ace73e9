import { setTimeout } from 'node:timers/promises';
import { getAuth, signOut } from 'firebase/auth';
import { seedStudio } from '../../dev/demo/seedStudio';
import { COLLECTION_NAMES, parseRecord } from '../../domain/records/collections';
import type { RecordLists } from '../../domain/records/collections';
import { getAdminFirestore } from '../emulator/admin';
import { closeClients, createLogin, signInClient } from '../emulator/clients';
import type { SimulationEnvironment } from './environment';
import { buildInitialRecords, runHistory } from './runHistory';

const HISTORY_COUNT = 20;
const HISTORY_TIMEOUT_MS = 300_000;

async function createEnvironment(): Promise<SimulationEnvironment> {
  const login = createLogin();
  const uid = await seedStudio(login, buildInitialRecords());
  const teacherRef = getAdminFirestore().collection('teachers').doc(uid);
  return {
    login,
    async createClient() {
      const client = await signInClient(login);
      // The SDK signs a revoked user out by itself, which keeps its listeners and pending writes.
      return { ...client, expireSignIn: () => signOut(getAuth(client.firebaseApp)) };
    },
    async readRecords() {
      const entries = COLLECTION_NAMES.map(async (name) => {
        const documents =
          name === 'teachers'
            ? [await teacherRef.get()]
            : (await teacherRef.collection(name).get()).docs;
        return [name, documents.map((item) => parseRecord(name, item.id, item.data()!))];
      });
      return Object.fromEntries(await Promise.all(entries)) as Required<RecordLists>;
    },
    async readCommitRank(editId) {
      const receipt = await teacherRef.collection('receipts').doc(editId).get();
      // The emulator sets `syncedAt` before it takes its locks, so only `createTime` is in commit order.
      const { createTime } = receipt;
      return createTime ? createTime.seconds * 1e6 + createTime.nanoseconds / 1000 : null;
    },
    yieldControl: () => setTimeout(20),
    advanceTime: () => setTimeout(200),
  };
}

afterAll(closeClients);

// The emulator's commits slow down with each open listener, so the histories run one at a time.
test.each(Array.from({ length: HISTORY_COUNT }, (_, seed) => seed))(
  'the history with seed %i loses no edit under the real rules',
  async (seed) => {
    // A first sync under faults can outlast the steps here, which would leave no edit to check.
    await runHistory(await createEnvironment(), seed, { faultyFirstSyncProbability: 0 });
  },
  HISTORY_TIMEOUT_MS,
);
