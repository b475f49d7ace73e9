export const OVERLAP_MICROSECONDS = 5_000_000;
/** With ten collections, this keeps a launch within 25 reads even directly after a bulk write. */
const MAX_OVERLAP_RECORD_COUNT = 2;

/**
 * The pull position in one collection. Server timestamps may commit out of order, so the
 * subscription after a change starts slightly before the newest record. That overlap is read once.
 */
export interface Cursor {
  /** The greatest `syncedAt` values pulled, in descending order. */
  latestSyncedAts: number[];
  isOverlapRead: boolean;
}

/** Returns the `afterSyncedAt` of the next subscription. */
export function getLowerBound(cursor: Cursor | undefined): number {
  const latestSyncedAt = cursor?.latestSyncedAts[0];
  if (!cursor || latestSyncedAt === undefined) return 0;
  if (cursor.isOverlapRead) return latestSyncedAt;
  return Math.max(
    latestSyncedAt - OVERLAP_MICROSECONDS,
    cursor.latestSyncedAts[MAX_OVERLAP_RECORD_COUNT] ?? 0,
  );
}

/** Returns the cursor after a report. `newSyncedAts` lists the records that the cache lacked. */
export function advanceCursor(
  cursor: Cursor | undefined,
  newSyncedAts: readonly number[],
  isFirstReport: boolean,
): Cursor {
  if (cursor && newSyncedAts.length === 0) {
    return isFirstReport && !cursor.isOverlapRead ? { ...cursor, isOverlapRead: true } : cursor;
  }
  const latestSyncedAts = [...(cursor?.latestSyncedAts ?? []), ...newSyncedAts]
    .sort((first, second) => second - first)
    .slice(0, MAX_OVERLAP_RECORD_COUNT + 1);
  return { latestSyncedAts, isOverlapRead: false };
}
