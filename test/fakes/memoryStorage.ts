import type { KeyValueStorage } from '../../src/services/device';

export const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

interface MemoryStorageOptions {
  /** The stored rows. Pass another storage's `rows` to share its contents. */
  rows?: Map<string, string>;
}

export interface MemoryStorage extends KeyValueStorage {
  readonly rows: Map<string, string>;
  /** The total length of all values written so far. */
  writtenLength: number;
  /** Runs before each row is set or removed. If it throws or rejects, that row is unchanged. */
  beforeWrite: ((key: string) => void | Promise<void>) | null;
  /** Runs before each row is read. If it throws, the read rejects. */
  beforeRead: ((key: string) => void) | null;
  /** Makes the writes of keys that contain `keyPart` reject until `beforeWrite` is reset to null. */
  failWrites(keyPart?: string): void;
}

/**
 * AsyncStorage with the limits of both platforms. As on Android, an oversized row is written but
 * cannot be read. As on iOS, `multiSet` and `multiRemove` can fail after some of their rows.
 */
export function createMemoryStorage({
  rows = new Map(),
}: MemoryStorageOptions = {}): MemoryStorage {
  function readRow(key: string) {
    storage.beforeRead?.(key);
    const value = rows.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_ROW_LIMIT_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value;
  }

  async function writeRow(key: string, value: string) {
    await storage.beforeWrite?.(key);
    rows.set(key, value);
    storage.writtenLength += value.length;
  }

  function assertNotEmpty(items: readonly unknown[]) {
    if (items.length === 0) throw new Error('AsyncStorage requires at least one key.');
  }

  const storage: MemoryStorage = {
    rows,
    writtenLength: 0,
    beforeWrite: null,
    beforeRead: null,
    failWrites(keyPart = '') {
      storage.beforeWrite = (key) => {
        if (key.includes(keyPart)) throw new Error(`Failed to write ${key}.`);
      };
    },

    getItem: async (key) => readRow(key),
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readRow(key)] as const),
    setItem: writeRow,
    async multiSet(entries) {
      assertNotEmpty(entries);
      for (const [key, value] of entries) await writeRow(key, value);
    },
    async multiRemove(keys) {
      assertNotEmpty(keys);
      for (const key of keys) {
        await storage.beforeWrite?.(key);
        rows.delete(key);
      }
    },
  };
  return storage;
}
