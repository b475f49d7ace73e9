import type { MediaStore } from '../../src/services/device';

const URI_PREFIX = 'memory://media/';

export interface StoredFile {
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface MemoryMediaStore extends MediaStore {
  /** Returns the file whose `uri` came from `put`, and throws if it no longer exists. */
  getFileByUri(uri: string): StoredFile;
}

export function createMemoryMediaStore(): MemoryMediaStore {
  const filesByUri = new Map<string, StoredFile>();

  return {
    async put(fileName, content) {
      filesByUri.set(URI_PREFIX + fileName, { fileName, bytes: toBytes(content) });
      return URI_PREFIX + fileName;
    },
    get: async (fileName) => filesByUri.get(URI_PREFIX + fileName)?.bytes ?? null,
    async remove(fileName) {
      filesByUri.delete(URI_PREFIX + fileName);
    },
    clear: async () => filesByUri.clear(),
    getFileByUri(uri) {
      const file = filesByUri.get(uri);
      if (!file) throw new Error(`The media store has no file with uri "${uri}".`);
      return file;
    },
  };
}

/** Copies `content`, encoding a string as UTF-8. */
export function toBytes(content: string | Uint8Array): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(typeof content === 'string' ? new TextEncoder().encode(content) : content);
}
