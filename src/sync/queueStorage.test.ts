import { ANDROID_ROW_LIMIT_BYTES, createMemoryStorage } from '../../test/fakes/memoryStorage';
import type { MemoryStorage } from '../../test/fakes/memoryStorage';
import type { QueuedEdit } from './queuedEdit';
import { QueueStorage } from './queueStorage';
import { MAX_ROW_LENGTH } from './storageFormat';

const HEAD_KEY = 'ledgerline/accounts/teacher/queue/0';

function buildEdits(length: number, prefix = 'edit'): QueuedEdit[] {
  return Array.from({ length }, (_, index) => ({
    id: `${prefix}${index}`,
    actionId: prefix,
    noticeId: null,
    description: 'Notes',
    writes: [{ collection: 'occurrences', id: 'lesson', fields: { covered: '♪'.repeat(1000) } }],
  }));
}

async function openQueue(storage: MemoryStorage) {
  const queueStorage = new QueueStorage(storage, 'teacher');
  return { queueStorage, ...(await queueStorage.readQueue()) };
}

async function storeQueue(edits: QueuedEdit[]) {
  const storage = createMemoryStorage();
  const { queueStorage } = await openQueue(storage);
  await queueStorage.writeQueue(edits);
  return { storage, queueStorage };
}

test('a short queue is stored under one key', async () => {
  const { storage } = await storeQueue(buildEdits(20));
  expect([...storage.rows.keys()]).toEqual([HEAD_KEY]);
});

test('a queue larger than Android’s row limit is read back in order', async () => {
  const edits = buildEdits(2000);
  expect(Buffer.byteLength(JSON.stringify(edits))).toBeGreaterThan(ANDROID_ROW_LIMIT_BYTES);
  const { storage } = await storeQueue(edits);
  expect((await openQueue(storage)).edits).toEqual(edits);
});

test.each([
  ['appending to', (edits: QueuedEdit[]) => [...edits, ...buildEdits(1, 'new')]],
  ['removing the first edit of', (edits: QueuedEdit[]) => edits.slice(1)],
])('%s a long queue writes at most two rows', async (_, changeEdits) => {
  const edits = buildEdits(2000);
  const { storage, queueStorage } = await storeQueue(edits);
  storage.writtenLength = 0;
  await queueStorage.writeQueue(changeEdits(edits));
  expect(storage.writtenLength).toBeLessThan(2 * MAX_ROW_LENGTH);
  expect((await openQueue(storage)).edits).toHaveLength(changeEdits(edits).length);
});

test.each([0, 1, 2, 3, 4, 5])(
  'a kill after %i row writes leaves the old or the new long queue',
  async (writeCount) => {
    const { storage } = await storeQueue(buildEdits(300));
    const { queueStorage, edits: oldEdits } = await openQueue(storage);
    const newEdits = [...oldEdits.slice(10), ...buildEdits(200, 'new')];
    let remainingCount = writeCount;
    storage.beforeWrite = () => {
      if (remainingCount-- <= 0) throw new Error('Killed.');
    };
    const expected = await queueStorage.writeQueue(newEdits).then(
      () => newEdits,
      () => oldEdits,
    );
    expect((await openQueue(storage)).edits).toEqual(expected);
  },
);

test('emptying a long queue removes its segments', async () => {
  const { storage, queueStorage } = await storeQueue(buildEdits(300));
  await queueStorage.writeQueue([]);
  expect([...storage.rows.keys()]).toEqual([HEAD_KEY]);
});

test.each(['{"version":1,"da', '{"version":2,"data":{"segmentKeys":[],"edits":[]}}'])(
  'the unreadable queue %s is kept and reported while new edits are stored',
  async (row) => {
    const storage = createMemoryStorage({ rows: new Map([[HEAD_KEY, row]]) });
    await (await openQueue(storage)).queueStorage.writeQueue(buildEdits(1));
    expect(await openQueue(storage)).toMatchObject({
      edits: buildEdits(1),
      hasUnreadableQueue: true,
    });
    expect(storage.rows.get(HEAD_KEY)).toBe(row);
  },
);

test('a queue that was unreadable once comes back ahead of newer edits', async () => {
  const { storage } = await storeQueue(buildEdits(1, 'old'));
  storage.beforeRead = () => {
    throw new Error('Failed to read.');
  };
  await (await openQueue(storage)).queueStorage.writeQueue(buildEdits(1, 'new'));
  storage.beforeRead = null;
  expect((await openQueue(storage)).edits.map(({ id }) => id)).toEqual(['old0', 'new0']);
});
