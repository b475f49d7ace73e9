import * as z from 'zod/mini';

/**
 * How long after its `syncedAt` a write may still commit. Firestore does not document server
 * timestamps as commit order, so this is the deadline of its commit request.
 */
export const OVERLAP_MS = 60_000;
export const OVERLAP_MICROSECONDS = OVERLAP_MS * 1000;

/** The pull position in one collection. */
export const cursorSchema = z.object({
  /** Every write up to this `syncedAt` is in the cache. The next subscription starts after it. */
  settledSyncedAt: z.number(),
  /** The greatest `syncedAt` pulled. A write with a lower one may not have committed yet. */
  latestSyncedAt: z.number(),
  /** The device's epoch milliseconds when `latestSyncedAt` was pulled. Only elapsed time is used. */
  pulledAt: z.number(),
});

export type Cursor = z.infer<typeof cursorSchema>;

/** When a report arrived and when its subscription started, in the device's epoch milliseconds. */
export interface ReportTimes {
  subscribedAt: number;
  reportedAt: number;
}

const INITIAL_CURSOR: Cursor = { settledSyncedAt: 0, latestSyncedAt: 0, pulledAt: 0 };

export function isCursorSettled({ settledSyncedAt, latestSyncedAt }: Cursor): boolean {
  return settledSyncedAt === latestSyncedAt;
}

/**
 * Returns the cursor after a report of `syncedAts`. A report holds every commit before its newest
 * record and before its subscription, so it settles whatever is a full overlap older than either.
 */
export function advanceCursor(
  cursor: Cursor = INITIAL_CURSOR,
  syncedAts: readonly number[],
  { subscribedAt, reportedAt }: ReportTimes,
): Cursor {
  const latestSyncedAt = syncedAts.reduce(
    (latest, syncedAt) => Math.max(latest, syncedAt),
    cursor.latestSyncedAt,
  );
  const isOverlapOver = subscribedAt - cursor.pulledAt >= OVERLAP_MS;
  const isClockSetBack = reportedAt < cursor.pulledAt;
  return {
    settledSyncedAt: Math.max(
      isOverlapOver ? cursor.latestSyncedAt : cursor.settledSyncedAt,
      latestSyncedAt - OVERLAP_MICROSECONDS,
    ),
    latestSyncedAt,
    pulledAt:
      latestSyncedAt > cursor.latestSyncedAt || isClockSetBack ? reportedAt : cursor.pulledAt,
  };
}
