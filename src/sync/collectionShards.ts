import { compareStrings } from '../../domain/lists';
import type { PulledRecord } from '../services/backend';
import { MAX_ROW_LENGTH } from './storageFormat';

const PART_DIGIT_COUNT = 4;

interface Shard {
  /** `{month}/{part}`. A later shard has a greater name. */
  name: string;
  entries: Map<string, PulledRecord>;
  /** The approximate length of the shard's row. */
  length: number;
}

/**
 * The cached records of one collection, sharded by the month of their last write. A changed record
 * always goes to the last shard, so writing shards from last to first never leaves it in none.
 */
export class CollectionShards {
  private readonly shardsByRecordId = new Map<string, Shard>();
  private readonly dirtyShards = new Set<Shard>();
  private lastShard: Shard | null = null;

  getEntry(id: string): PulledRecord | undefined {
    return this.shardsByRecordId.get(id)?.entries.get(id);
  }

  /** Adds a stored shard. Call in ascending order of `name`, so that the newest copy of a record wins. */
  loadShard(name: string, entries: readonly PulledRecord[], length: number): void {
    const shard: Shard = { name, entries: new Map(), length };
    for (const entry of entries) this.moveEntry(entry, shard);
    this.lastShard = shard;
  }

  setEntry(entry: PulledRecord): void {
    const shard = this.getWritableShard(entry.syncedAt);
    this.moveEntry(entry, shard);
    shard.length += JSON.stringify(entry).length;
    this.dirtyShards.add(shard);
  }

  /** Returns the changed shards, last first, and marks them clean. */
  takeDirtyShards(): Shard[] {
    const shards = [...this.dirtyShards];
    this.dirtyShards.clear();
    return shards.sort((first, second) => compareStrings(second.name, first.name));
  }

  markDirty(shard: Shard): void {
    this.dirtyShards.add(shard);
  }

  private moveEntry(entry: PulledRecord, shard: Shard): void {
    const { id } = entry.record;
    const previousShard = this.shardsByRecordId.get(id);
    if (previousShard) {
      previousShard.length -= JSON.stringify(previousShard.entries.get(id)).length;
      previousShard.entries.delete(id);
      this.dirtyShards.add(previousShard);
    }
    shard.entries.set(id, entry);
    this.shardsByRecordId.set(id, shard);
  }

  private getWritableShard(syncedAt: number): Shard {
    const month = new Date(syncedAt / 1000).toISOString().slice(0, 'YYYY-MM'.length);
    const [lastMonth = '', lastPart] = this.lastShard?.name.split('/') ?? [];
    if (!this.lastShard || month > lastMonth) this.lastShard = createShard(month, 0);
    else if (this.lastShard.length >= MAX_ROW_LENGTH) {
      this.lastShard = createShard(lastMonth, Number(lastPart) + 1);
    }
    return this.lastShard;
  }
}

function createShard(month: string, part: number): Shard {
  const name = `${month}/${String(part).padStart(PART_DIGIT_COUNT, '0')}`;
  return { name, entries: new Map(), length: 0 };
}
