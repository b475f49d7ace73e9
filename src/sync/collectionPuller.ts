import type { CollectionName } from '../../domain/records/collections';
import type { DatabaseService, Observer, PulledRecord } from '../services/backend';
import { getLowerBound, OVERLAP_MICROSECONDS } from './cursor';
import type { RecordCache } from './recordCache';
import { RetryingSubscription } from './retryingSubscription';

/** Listens to one collection past its cursor and merges each report into the cache. */
export class CollectionPuller {
  private readonly subscription: RetryingSubscription<PulledRecord[]>;
  private isStarted = false;
  private isFirstReport = true;
  private refetch: { lowerBound: number; onRefetched(): void } | null = null;

  /** `observer` receives each report after the cache has merged it. */
  constructor(
    database: DatabaseService,
    uid: string,
    collection: CollectionName,
    cache: RecordCache,
    observer: Observer<PulledRecord[]>,
  ) {
    this.subscription = new RetryingSubscription(
      (reportObserver) => {
        this.isFirstReport = true;
        const lowerBound = Math.min(
          getLowerBound(cache.getCursor(collection)),
          this.refetch?.lowerBound ?? Infinity,
        );
        return database.watchCollection(uid, collection, lowerBound, reportObserver);
      },
      {
        onValue: (entries) => {
          cache.mergeReport(collection, entries, this.isFirstReport);
          this.isFirstReport = false;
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
}
