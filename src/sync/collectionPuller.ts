import type { CollectionName } from '../../domain/records/collections';
import type { Observer, PulledRecord } from '../services/backend';
import type { Services } from '../services/services';
import { isCursorSettled, OVERLAP_MICROSECONDS, OVERLAP_MS } from './cursor';
import type { RecordCache } from './recordCache';
import { RetryingSubscription } from './retryingSubscription';

/** The extra second allows for a timer that fires early. */
export const SETTLE_DELAY_MS = OVERLAP_MS + 1000;

/** Listens to one collection past its cursor and merges each report into the cache. */
export class CollectionPuller {
  private readonly subscription: RetryingSubscription<PulledRecord[]>;
  private isStarted = false;
  private subscribedAt = 0;
  private settleTimeout: ReturnType<typeof setTimeout> | undefined;
  private refetch: { lowerBound: number; onRefetched(): void } | null = null;

  /** `observer` receives each report after the cache has merged it. */
  constructor(
    { database, clock }: Pick<Services, 'database' | 'clock'>,
    uid: string,
    private readonly collection: CollectionName,
    private readonly cache: RecordCache,
    observer: Observer<PulledRecord[]>,
  ) {
    this.subscription = new RetryingSubscription(
      (reportObserver) => {
        this.subscribedAt = clock.getTimestamp();
        const lowerBound = Math.min(
          cache.getCursor(collection)?.settledSyncedAt ?? 0,
          this.refetch?.lowerBound ?? Infinity,
        );
        return database.watchCollection(uid, collection, lowerBound, reportObserver);
      },
      {
        onValue: (entries) => {
          const times = { subscribedAt: this.subscribedAt, reportedAt: clock.getTimestamp() };
          cache.mergeReport(collection, entries, times);
          this.scheduleSettling();
          this.refetch?.onRefetched();
          this.refetch = null;
          observer.onValue(entries);
        },
        onError: (error) => observer.onError(error),
      },
    );
  }

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isStarted) return;
    this.isStarted = isEnabled;
    clearTimeout(this.settleTimeout);
    if (isEnabled) this.subscription.start();
    else this.subscription.stop();
  }

  skipRetryDelay(): void {
    this.subscription.skipRetryDelay();
  }

  /** Subscribes again from before `syncedAt`. The first report reflects every commit before this call. */
  refetchSince(syncedAt: number, onRefetched: () => void): void {
    this.refetch = { lowerBound: syncedAt - OVERLAP_MICROSECONDS, onRefetched };
    if (this.isStarted) this.subscription.start();
  }

  /**
   * A silent listener may only be disconnected, so it cannot settle the cursor. A new subscription
   * after the overlap does, so the next launch does not read the overlap.
   */
  private scheduleSettling(): void {
    clearTimeout(this.settleTimeout);
    const cursor = this.cache.getCursor(this.collection);
    if (!cursor || isCursorSettled(cursor)) return;
    this.settleTimeout = setTimeout(() => this.subscription.start(), SETTLE_DELAY_MS);
  }
}
