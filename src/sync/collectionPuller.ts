import type { CollectionName } from '../../domain/records/collections';
import type { DatabaseService, Observer, PulledRecord } from '../services/backend';
import { getLowerBound } from './cursor';
import type { RecordCache } from './recordCache';
import { RetryingSubscription } from './retryingSubscription';

/** Listens to one collection past its cursor and merges each report into the cache. */
export class CollectionPuller {
  private readonly subscription: RetryingSubscription<PulledRecord[]>;
  private isStarted = false;
  private isFirstReport = true;
  private lowerBound = 0;
  private maxLowerBound = Infinity;

  /** `observer` receives the records that each report changed in the cache. */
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
        this.lowerBound = Math.min(getLowerBound(cache.getCursor(collection)), this.maxLowerBound);
        return database.watchCollection(uid, collection, this.lowerBound, reportObserver);
      },
      {
        onValue: (entries) => {
          const newEntries = cache.mergeReport(collection, entries, this.isFirstReport);
          this.isFirstReport = false;
          this.maxLowerBound = Infinity;
          observer.onValue(newEntries);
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

  /** Makes sure that a write known to have committed at `syncedAt` is within the subscription. */
  includeWrite(syncedAt: number): void {
    this.maxLowerBound = Math.min(this.maxLowerBound, syncedAt - 1);
    if (this.isStarted && this.lowerBound >= syncedAt) this.subscription.start();
  }
}
