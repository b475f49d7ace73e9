import * as z from 'zod/mini';
import { shallow } from 'zustand/vanilla/shallow';
import { COLLECTION_NAMES } from '../../domain/records/collections';
import type { CollectionName } from '../../domain/records/collections';
import type { PulledRecord } from '../services/backend';
import type { KeyValueStorage } from '../services/device';
import { CollectionShards } from './collectionShards';
import { advanceCursor, cursorSchema } from './cursor';
import type { Cursor, ReportTimes } from './cursor';
import type { RecordAddress } from './queuedEdit';
import { getAccountKeyPrefix, parseRow, readRows, removeRows, serializeRow } from './storageFormat';

type Cursors = Partial<Record<CollectionName, Cursor>>;

const cursorsSchema = z.partialRecord(z.enum(COLLECTION_NAMES), cursorSchema);

/** The device's copy of the server's records, with the pull cursor of each collection. */
export class RecordCache {
  private readonly keyPrefix: string;
  private readonly cursorsKey: string;
  private readonly shards = Object.fromEntries(
    COLLECTION_NAMES.map((collection) => [collection, new CollectionShards()]),
  ) as Record<CollectionName, CollectionShards>;
  private cursors: Cursors = {};
  private storedCursors: Cursors = this.cursors;

  constructor(
    private readonly storage: KeyValueStorage,
    uid: string,
  ) {
    this.keyPrefix = `${getAccountKeyPrefix(uid)}cache/`;
    this.cursorsKey = `${this.keyPrefix}cursors`;
  }

  /**
   * Reads the stored cache and passes each record to `onRecord`. Records were validated when they
   * were pulled and are not parsed again. A collection with an unreadable shard is dropped.
   */
  async load(onRecord: (collection: CollectionName, entry: PulledRecord) => void): Promise<void> {
    const rows = await readRows(this.storage, this.keyPrefix);
    const keys = [...rows.keys()].sort();
    const cursors = cursorsSchema.safeParse(parseRow(rows.get(this.cursorsKey))).data ?? {};
    const droppedKeys: string[] = [];

    for (const collection of COLLECTION_NAMES) {
      const shardPrefix = this.getShardKey(collection, '');
      const shardKeys = keys.filter((key) => key.startsWith(shardPrefix));
      const entryLists = shardKeys.map((key) => parseRow(rows.get(key)));
      if (!cursors[collection] || !entryLists.every(isEntryList)) {
        delete cursors[collection];
        droppedKeys.push(...shardKeys);
        continue;
      }
      shardKeys.forEach((key, index) => {
        const entries = entryLists[index] ?? [];
        const name = key.slice(shardPrefix.length);
        this.shards[collection].loadShard(name, entries, rows.get(key)?.length ?? 0);
        for (const entry of entries) onRecord(collection, entry);
      });
    }

    if (droppedKeys.length > 0) {
      // The cursor is removed first, because it would skip the records of a removed shard.
      await this.storage.setItem(this.cursorsKey, serializeRow(cursors));
      await removeRows(this.storage, droppedKeys);
    }
    this.cursors = cursors;
    this.storedCursors = cursors;
  }

  getEntry({ collection, id }: RecordAddress): PulledRecord | undefined {
    return this.shards[collection].getEntry(id);
  }

  getCursor(collection: CollectionName): Cursor | undefined {
    return this.cursors[collection];
  }

  /** Returns whether every collection has been pulled at least once. */
  isComplete(): boolean {
    return COLLECTION_NAMES.every((collection) => this.cursors[collection]);
  }

  /**
   * Stores `entries`. A listener reports each record's latest commit, whose timestamp can be lower
   * than that of an earlier commit, so the report wins and the cached `syncedAt` never decreases.
   */
  mergeReport(
    collection: CollectionName,
    entries: readonly PulledRecord[],
    times: ReportTimes,
  ): void {
    const shards = this.shards[collection];
    const sortedEntries = [...entries].sort((first, second) => first.syncedAt - second.syncedAt);
    for (const { record, syncedAt } of sortedEntries) {
      const cachedSyncedAt = shards.getEntry(record.id)?.syncedAt ?? 0;
      shards.setEntry({ record, syncedAt: Math.max(syncedAt, cachedSyncedAt) });
    }
    const syncedAts = entries.map(({ syncedAt }) => syncedAt);
    const cursor = advanceCursor(this.cursors[collection], syncedAts, times);
    if (!shallow(cursor, this.cursors[collection])) {
      this.cursors = { ...this.cursors, [collection]: cursor };
    }
  }

  /** Stores the state at the time of the call: shards first, cursors last. Calls must not overlap. */
  async persist(): Promise<void> {
    const { cursors } = this;
    const changes = COLLECTION_NAMES.flatMap((collection) =>
      this.shards[collection].takeDirtyShards().map((shard) => ({
        collection,
        shard,
        entries: [...shard.entries.values()],
      })),
    );
    try {
      for (const { collection, shard, entries } of changes) {
        const key = this.getShardKey(collection, shard.name);
        if (entries.length > 0) await this.storage.setItem(key, serializeRow(entries));
        else await removeRows(this.storage, [key]);
      }
    } catch (error) {
      for (const { collection, shard } of changes) this.shards[collection].markDirty(shard);
      throw error;
    }
    if (cursors === this.storedCursors) return;
    await this.storage.setItem(this.cursorsKey, serializeRow(cursors));
    this.storedCursors = cursors;
  }

  private getShardKey(collection: CollectionName, shardName: string): string {
    return `${this.keyPrefix}${collection}/${shardName}`;
  }
}

function isEntryList(data: unknown): data is PulledRecord[] {
  return (
    Array.isArray(data) &&
    data.every((entry: Partial<PulledRecord> | null) => typeof entry?.record?.id === 'string')
  );
}
