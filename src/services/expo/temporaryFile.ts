import { File } from 'expo-file-system';

/** Reads and deletes the file at `uri`, which is outside the directory that sign-out clears. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}
