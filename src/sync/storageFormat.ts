import type { KeyValueStorage } from '../services/device';

const FORMAT_VERSION = 1;

/** Every key of the app starts with this prefix. Firebase Auth keeps its own keys beside them. */
export const APP_KEY_PREFIX = 'ledgerline/';

/**
 * The length at which a row of records or edits is split. At three UTF-8 bytes a character, with
 * one more record on top, a row stays far below Android's limit of about 2 MB.
 */
export const MAX_ROW_LENGTH = 128_000;

export function getAccountKeyPrefix(uid: string): string {
  return `${APP_KEY_PREFIX}accounts/${uid}/`;
}

export function serializeRow(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns the data of `row`, or undefined if it is absent, malformed or of another format version. */
export function parseRow(row: string | null | undefined): unknown {
  try {
    const { version, data } = JSON.parse(row ?? '') as { version: unknown; data: unknown };
    return version === FORMAT_VERSION ? data : undefined;
  } catch {
    return undefined;
  }
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Reads every row whose key starts with `prefix`. A row that cannot be read has the value null. */
export async function readRows(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Map<string, string | null>> {
  const keys = await listKeys(storage, prefix);
  if (keys.length === 0) return new Map();
  try {
    return new Map(await storage.multiGet(keys));
  } catch {
    // On Android one unreadable row fails the whole `multiGet`.
    const rows = await Promise.all(keys.map((key) => storage.getItem(key).catch(() => null)));
    return new Map(keys.map((key, index) => [key, rows[index] ?? null]));
  }
}

/** AsyncStorage rejects an empty list of keys. */
export async function removeRows(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}
