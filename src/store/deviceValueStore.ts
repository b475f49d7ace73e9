import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/device';
import { CoalescingWriter } from '../sync/coalescingWriter';
import { RetryTimer } from '../sync/retryTimer';
import { getAccountKeyPrefix, parseRow, readRows, serializeRow } from '../sync/storageFormat';

export interface DeviceValueState {
  values: ReadonlyMap<string, unknown>;
}

export interface DeviceValueStore {
  state: StoreApi<DeviceValueState>;
  /** Sets a JSON value, or removes it if `value` is null. Does nothing while no account is open. */
  setValue(key: string, value: unknown): void;
  open(uid: string): Promise<void>;
  /** Resolves when no storage write is running. */
  close(): Promise<void>;
}

/** Holds one account's small values that never leave the device, such as drafts. */
export function createDeviceValueStore(storage: KeyValueStorage): DeviceValueStore {
  const state = createStore<DeviceValueState>(() => ({ values: new Map() }));
  const unwrittenValues = new Map<string, unknown>();
  const writer = new CoalescingWriter(writeValues);
  const retryTimer = new RetryTimer(requestWrite);
  let keyPrefix: string | null = null;

  async function writeValues(): Promise<void> {
    for (const [storageKey, value] of [...unwrittenValues]) {
      if (value === null) await storage.multiRemove([storageKey]);
      else await storage.setItem(storageKey, serializeRow(value));
      if (unwrittenValues.get(storageKey) === value) unwrittenValues.delete(storageKey);
    }
  }

  function requestWrite(): void {
    writer.requestWrite().then(
      () => retryTimer.reset(),
      () => {
        if (keyPrefix !== null) retryTimer.scheduleRetry();
      },
    );
  }

  return {
    state,

    setValue(key, value) {
      if (keyPrefix === null) return;
      const values = new Map(state.getState().values);
      if (value === null) values.delete(key);
      else values.set(key, value);
      unwrittenValues.set(`${keyPrefix}${key}`, value);
      requestWrite();
      state.setState({ values });
    },

    async open(uid) {
      const prefix = `${getAccountKeyPrefix(uid)}values/`;
      const rows = await readRows(storage, prefix);
      keyPrefix = prefix;
      state.setState({
        values: new Map([...rows].map(([key, row]) => [key.slice(prefix.length), parseRow(row)])),
      });
    },

    async close() {
      keyPrefix = null;
      retryTimer.reset();
      state.setState({ values: new Map() });
      await writer.waitUntilIdle();
      unwrittenValues.clear();
    },
  };
}
