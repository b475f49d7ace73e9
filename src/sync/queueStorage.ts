import * as z from 'zod/mini';
import { memoizeByObject } from '../../domain/memoize';
import { COLLECTION_NAMES } from '../../domain/records/collections';
import type { KeyValueStorage } from '../services/device';
import type { QueuedEdit } from './queuedEdit';
import {
  getAccountKeyPrefix,
  MAX_ROW_LENGTH,
  parseRow,
  readRows,
  removeRows,
  serializeRow,
} from './storageFormat';

const editsSchema = z.array(
  z.object({
    id: z.string(),
    actionId: z.string(),
    noticeId: z.nullable(z.string()),
    description: z.string(),
    writes: z.array(
      z.object({
        collection: z.enum(COLLECTION_NAMES),
        id: z.string(),
        fields: z.record(z.string(), z.unknown()),
      }),
    ),
  }),
);
const headSchema = z.object({ segmentKeys: z.array(z.string()), edits: editsSchema });

interface Segment {
  key: string;
  edits: readonly QueuedEdit[];
}

export interface StoredQueue {
  edits: QueuedEdit[];
  hasUnreadableQueue: boolean;
}

const getSerializedLength = memoizeByObject((edit: QueuedEdit) => JSON.stringify(edit).length);

/**
 * Stores the queue under one key, its head, so that each change is atomic. Edits that outgrow the
 * head move to immutable segment rows, which are written before the head that lists them. A change
 * therefore writes only the head and the segments that it touches.
 *
 * An unreadable head is left in place, and the queue continues under the next head number.
 */
export class QueueStorage {
  private readonly keyPrefix: string;
  private headKey: string;
  private segments: readonly Segment[] = [];
  private nextSegmentNumber = 0;
  /** The keys that may be removed once the head no longer lists them. */
  private readonly ownedKeys = new Set<string>();

  constructor(
    private readonly storage: KeyValueStorage,
    uid: string,
  ) {
    this.keyPrefix = `${getAccountKeyPrefix(uid)}queue/`;
    this.headKey = `${this.keyPrefix}0`;
  }

  /** Reads every readable head, oldest first, including one that an earlier launch could not read. */
  async readQueue(): Promise<StoredQueue> {
    const rows = await readRows(this.storage, this.keyPrefix);
    const keys = [...rows.keys()];
    const headNumbers = keys
      .map((key) => Number(key.slice(this.keyPrefix.length)))
      .filter(Number.isInteger)
      .sort((first, second) => first - second);
    const editsById = new Map<string, QueuedEdit>();
    let hasUnreadableQueue = false;

    for (const headNumber of headNumbers) {
      const headKey = `${this.keyPrefix}${headNumber}`;
      const queue = parseQueue(headKey, rows);
      hasUnreadableQueue ||= !queue;
      this.headKey = queue ? headKey : `${this.keyPrefix}${headNumber + 1}`;
      this.segments = queue?.segments ?? [];
      if (!queue) continue;
      for (const edit of queue.edits) editsById.set(edit.id, edit);
      this.ownedKeys.add(headKey);
      for (const key of keys) if (key.startsWith(`${headKey}/`)) this.ownedKeys.add(key);
    }
    return { edits: [...editsById.values()], hasUnreadableQueue };
  }

  /** Replaces the stored queue with `edits`. If this rejects, the stored queue is unchanged. */
  async writeQueue(edits: readonly QueuedEdit[]): Promise<void> {
    const { segments, headEdits } = this.partitionEdits(edits);
    const newSegments = segments.filter((segment) => !this.segments.includes(segment));
    if (newSegments.length > 0) {
      await this.storage.multiSet(
        newSegments.map((segment) => [segment.key, serializeRow(segment.edits)]),
      );
    }
    const segmentKeys = segments.map(({ key }) => key);
    await this.storage.setItem(this.headKey, serializeRow({ segmentKeys, edits: headEdits }));
    this.segments = segments;
    // The queue is already stored. The next write removes whatever this one could not.
    await this.removeKeysExcept([this.headKey, ...segmentKeys]).catch(() => undefined);
  }

  /** Splits `edits` into rows, reusing each stored segment whose edits are unchanged. */
  private partitionEdits(edits: readonly QueuedEdit[]): {
    segments: Segment[];
    headEdits: QueuedEdit[];
  } {
    const segmentsByFirstEdit = new Map(this.segments.map((item) => [item.edits[0], item]));
    const segments: Segment[] = [];
    let rowStart = 0;
    let rowLength = 0;
    for (const [index, edit] of edits.entries()) {
      if (index < rowStart) continue;
      const stored = segmentsByFirstEdit.get(edit);
      const isReusable = stored?.edits.every((item, offset) => item === edits[index + offset]);
      if (index > rowStart && (isReusable || rowLength >= MAX_ROW_LENGTH)) {
        segments.push({ key: this.createSegmentKey(), edits: edits.slice(rowStart, index) });
        rowStart = index;
        rowLength = 0;
      }
      if (stored && isReusable) {
        segments.push(stored);
        rowStart += stored.edits.length;
      } else {
        rowLength += getSerializedLength(edit);
      }
    }
    return { segments, headEdits: edits.slice(rowStart) };
  }

  private createSegmentKey(): string {
    let key: string;
    do key = `${this.headKey}/${this.nextSegmentNumber++}`;
    while (this.ownedKeys.has(key));
    this.ownedKeys.add(key);
    return key;
  }

  private async removeKeysExcept(keptKeys: readonly string[]): Promise<void> {
    const obsoleteKeys = [...this.ownedKeys].filter((key) => !keptKeys.includes(key));
    await removeRows(this.storage, obsoleteKeys);
    for (const key of obsoleteKeys) this.ownedKeys.delete(key);
  }
}

/** Returns undefined if the head or one of its segments is unreadable. */
function parseQueue(
  headKey: string,
  rows: ReadonlyMap<string, string | null>,
): { segments: Segment[]; edits: QueuedEdit[] } | undefined {
  const head = headSchema.safeParse(parseRow(rows.get(headKey))).data;
  if (!head) return undefined;
  const segments: Segment[] = [];
  for (const key of head.segmentKeys) {
    const edits = editsSchema.safeParse(parseRow(rows.get(key))).data;
    if (!edits) return undefined;
    segments.push({ key, edits: edits as QueuedEdit[] });
  }
  const segmentEdits = segments.flatMap(({ edits }) => edits);
  return { segments, edits: [...segmentEdits, ...(head.edits as QueuedEdit[])] };
}
