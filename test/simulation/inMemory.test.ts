import { createRandom } from '../../dev/demo/random';
import { SETTLE_DELAY_MS } from '../../src/sync/collectionPuller';
import { OVERLAP_MS } from '../../src/sync/cursor';
import { MemoryBackend } from '../fakes/memoryBackend';
import type { SimulationEnvironment } from './environment';
import { buildInitialRecords, runHistory } from './runHistory';

const HISTORY_COUNT = 1000;
const HISTORIES_PER_TEST = 100;

jest.setTimeout(300_000);

function createEnvironment(seed: number): SimulationEnvironment {
  const random = createRandom(HISTORY_COUNT + seed);
  const backend = new MemoryBackend();
  backend.getCommitDelayMs = () =>
    random.drawBoolean(0.2) ? random.drawInteger(1, OVERLAP_MS - 1) : 0;
  const account = backend.seedTeacher(buildInitialRecords());
  const yieldControl = () => new Promise<void>((resolve) => setImmediate(resolve));
  return {
    login: account,
    async createClient() {
      const client = backend.createClient(account);
      return { ...client, close: client.goOffline };
    },
    readRecords: async () => backend.listRecords(account.uid),
    readCommitRank: async (editId) => backend.getReceipt(account.uid, editId)?.commitIndex ?? null,
    yieldControl,
    advanceTime() {
      jest.advanceTimersByTime(random.drawBoolean(0.1) ? SETTLE_DELAY_MS : 2000);
      return yieldControl();
    },
  };
}

async function runHistories(firstSeed: number, options?: { isQueuePersisted: boolean }) {
  const totals = { commitCount: 0, noticeCount: 0 };
  for (let seed = firstSeed; seed < firstSeed + HISTORIES_PER_TEST; seed += 1) {
    jest.clearAllTimers();
    const { commitCount, noticeCount } = await runHistory(createEnvironment(seed), seed, options);
    totals.commitCount += commitCount;
    totals.noticeCount += noticeCount;
  }
  return totals;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'], now: Date.UTC(2027, 2, 31) }));
afterEach(() => jest.useRealTimers());

const FIRST_SEEDS = Array.from(
  { length: HISTORY_COUNT / HISTORIES_PER_TEST },
  (_, index) => index * HISTORIES_PER_TEST,
);

test.each(FIRST_SEEDS)(
  `${HISTORIES_PER_TEST} histories from seed %i lose no edit`,
  async (seed) => {
    const { commitCount, noticeCount } = await runHistories(seed);
    expect(commitCount).toBeGreaterThan(5 * HISTORIES_PER_TEST);
    expect(noticeCount).toBeGreaterThan(0);
  },
);

test('the simulation reports a lost edit when the queue is not persisted', async () => {
  await expect(runHistories(0, { isQueuePersisted: false })).rejects.toThrow(
    /Saved edit .* was lost/,
  );
});
