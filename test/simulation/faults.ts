import type { Random } from '../../dev/demo/random';
import type { DatabaseService } from '../../src/services/backend';
import { ServiceError } from '../../src/services/serviceError';

/** Draws the faults and delays of one history. */
export class FaultSource {
  private isEnabled = false;
  private delayedCallbacks: (() => void)[] = [];

  constructor(private readonly random: Random) {}

  setEnabled(isEnabled: boolean) {
    this.isEnabled = isEnabled;
  }

  drawFault(probability: number) {
    return this.isEnabled && this.random.drawBoolean(probability);
  }

  /** Resolves at once or, with `probability`, at a later step. */
  async drawDelay(probability: number) {
    if (!this.drawFault(probability)) return;
    await new Promise<void>((resolve) => this.delayedCallbacks.push(resolve));
  }

  /** Ends some of the delays, or all of them while faults are disabled. */
  releaseDelays() {
    const callbacks = this.delayedCallbacks;
    this.delayedCallbacks = [];
    for (const callback of callbacks) {
      if (this.drawFault(0.4)) this.delayedCallbacks.push(callback);
      else callback();
    }
  }
}

/**
 * Adds delays, transient failures, lost acknowledgements and duplicate deliveries to `database`.
 * As in Firestore, pushes keep their order, and so do the reports of one listener.
 */
export function injectNetworkFaults(
  database: DatabaseService,
  faults: FaultSource,
  isKilled: () => boolean,
): DatabaseService {
  let lastDispatch = Promise.resolve();

  return {
    ...database,

    async pushWrites(...parameters) {
      lastDispatch = lastDispatch.then(() => faults.drawDelay(0.2));
      await lastDispatch;
      if (isKilled() || faults.drawFault(0.08)) return 'deferred';
      let push = database.pushWrites(...parameters);
      if (faults.drawFault(0.08)) push = database.pushWrites(...parameters);
      const outcome = await push;
      await faults.drawDelay(0.2);
      return faults.drawFault(0.1) ? 'deferred' : outcome;
    },

    async fetchCommitTime(...parameters) {
      await faults.drawDelay(0.1);
      if (isKilled() || faults.drawFault(0.05)) throw new ServiceError('offline');
      return database.fetchCommitTime(...parameters);
    },

    watchCollection(teacherId, collection, afterSyncedAt, observer) {
      let lastReport = Promise.resolve();
      let isEnded = false;
      function endListener() {
        isEnded = true;
        unsubscribe();
      }
      const unsubscribe = database.watchCollection(teacherId, collection, afterSyncedAt, {
        onError: (error) => observer.onError(error),
        onValue(entries) {
          lastReport = lastReport.then(async () => {
            await faults.drawDelay(0.2);
            if (isEnded) return;
            if (!faults.drawFault(0.03)) return observer.onValue(entries);
            endListener();
            observer.onError(new ServiceError('unknown'));
          });
        },
      });
      return endListener;
    },
  };
}
