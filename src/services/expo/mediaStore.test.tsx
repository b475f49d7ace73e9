import { mediaStore } from './mediaStore';

// jest-expo replaces expo-file-system's native module with an in-memory file system.
const PDF_BYTES = Uint8Array.of(37, 80, 68, 70);

beforeEach(() => mediaStore.clear());

test('reads back stored bytes', async () => {
  await mediaStore.put('invoice.pdf', PDF_BYTES);

  expect(await mediaStore.get('invoice.pdf')).toEqual(PDF_BYTES);
});

test('replaces a file of the same name', async () => {
  await mediaStore.put('export.csv', 'a longer first version');
  await mediaStore.put('export.csv', 'é');

  expect([...(await mediaStore.get('export.csv'))!]).toEqual([0xc3, 0xa9]);
});

test.each([
  ['Mia/Leo [March].pdf', 'Mia-Leo%20-March-.pdf'],
  ['../invoice.pdf', '--invoice.pdf'],
])('stores %s inside its directory as %s', async (fileName, expected) => {
  const uri = await mediaStore.put(fileName, PDF_BYTES);

  expect(uri.split('/').slice(-2)).toEqual(['media', expected]);
});

test('returns null for a removed file', async () => {
  await mediaStore.put('invoice.pdf', PDF_BYTES);

  await mediaStore.remove('invoice.pdf');

  expect(await mediaStore.get('invoice.pdf')).toBeNull();
});

test('ignores the removal of a missing file', async () => {
  await expect(mediaStore.remove('missing.pdf')).resolves.toBeUndefined();
});

test('clear removes stored files', async () => {
  await mediaStore.put('invoice.pdf', PDF_BYTES);

  await mediaStore.clear();

  expect(await mediaStore.get('invoice.pdf')).toBeNull();
});
