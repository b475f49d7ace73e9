import { setTimeout } from 'node:timers/promises';
import { seedStudio } from '../../dev/demo/seedStudio';
import { COLLECTION_NAMES, parseRecord } from '../../domain/records/collections';
import type { RecordLists } from '../../domain/records/collections';
import { getAdminFirestore } from '../emulator/admin';
import { closeClients, createLogin, signInClient } from '../emulator/clients';
import type { SimulationEnvironment } from './environment';
import { buildInitialRecords, runHistory } from './runHistory';

const HISTORY_COUNT = 20;
const HISTORY_TIMEOUT_MS = 120_000;

async function createEnvironment(): Promise<SimulationEnvironment> {
  const login = createLogin();
  const uid = await seedStudio(login, buildInitialRecords());
  const teacherRef = getAdminFirestore().collection('teachers').doc(uid);
  return {
    login,
    async createClient() {
      const client = await signInClient(login);
      return { ...client, expireSignIn: () => client.services.auth.signOut() };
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
    async readCommitTime(editId) {
      const receipt = await teacherRef.collection('receipts').doc(editId).get();
      const syncedAt = receipt.get('syncedAt');
      return syncedAt ? syncedAt.seconds * 1e6 + syncedAt.nanoseconds / 1000 : null;
    },
    yieldControl: () => setTimeout(20),
    advanceTime: () => setTimeout(400),
  };
}

afterAll(closeClients);

test.concurrent.each(Array.from({ length: HISTORY_COUNT }, (_, seed) => seed))(
  'the history with seed %i loses no edit under the real rules',
  async (seed) => {
    await runHistory(await createEnvironment(), seed);
  },
  HISTORY_TIMEOUT_MS,
);
