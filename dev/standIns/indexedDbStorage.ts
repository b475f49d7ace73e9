import type { KeyValueStorage } from '../../src/services/device';

const DATABASE_NAME = 'ledgerline';
const STORE_NAME = 'values';

/** AsyncStorage's web build uses localStorage, whose 5 MB quota a large studio exceeds. */
export function createIndexedDbStorage(): KeyValueStorage {
  const database = openDatabase();

  /** Resolves to the results of the requests once their transaction has committed. */
  async function runTransaction<Result>(
    mode: IDBTransactionMode,
    createRequests: (store: IDBObjectStore) => IDBRequest<Result>[],
  ): Promise<Result[]> {
    const transaction = (await database).transaction(STORE_NAME, mode);
    const requests = createRequests(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(requests.map((request) => request.result));
      transaction.onabort = () => reject(transaction.error);
    });
  }

  const storage: KeyValueStorage = {
    getItem: async (key) => (await storage.multiGet([key]))[0]?.[1] ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async getAllKeys() {
      const results = await runTransaction('readonly', (store) => [store.getAllKeys()]);
      return results.flat().map(String);
    },
    async multiGet(keys) {
      const values = await runTransaction<string | undefined>('readonly', (store) =>
        keys.map((key) => store.get(key)),
      );
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    async multiSet(entries) {
      await runTransaction('readwrite', (store) =>
        entries.map(([key, value]) => store.put(value, key)),
      );
    },
    async multiRemove(keys) {
      await runTransaction('readwrite', (store) => keys.map((key) => store.delete(key)));
    },
  };
  return storage;
}

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}
