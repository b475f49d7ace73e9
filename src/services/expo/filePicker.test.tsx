import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CONTENT = Uint8Array.of(77, 105, 97);
const cachedCopy = new File(Paths.cache, 'copy.csv');

function pickStudentsFile() {
  cachedCopy.write(CONTENT);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'students.csv', uri: cachedCopy.uri, lastModified: 0 }],
  });
  return filePicker.pickFile();
}

test('resolves to null when the picker is dismissed', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

test('measures a file whose provider reports no size', async () => {
  expect(await pickStudentsFile()).toMatchObject({ name: 'students.csv', byteCount: 3 });
});

test('deletes the cached copy after reading it', async () => {
  const file = await pickStudentsFile();

  await file?.readBytes();

  expect(cachedCopy.exists).toBe(false);
});

test('returns the content again on a second read', async () => {
  const file = await pickStudentsFile();
  await file?.readBytes();

  expect(await file?.readBytes()).toEqual(CONTENT);
});
