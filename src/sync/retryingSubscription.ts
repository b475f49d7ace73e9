import type { Observer } from '../services/backend';
import type { Unsubscribe } from '../services/serviceError';
import { RetryTimer } from './retryTimer';

/** A database listener that subscribes again, with backoff, after each error. */
export class RetryingSubscription<Value> {
  private readonly retryTimer = new RetryTimer(() => this.connect());
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly subscribe: (observer: Observer<Value>) => Unsubscribe,
    private readonly observer: Observer<Value>,
  ) {}

  /** Subscribes, replacing the current listener if there is one. */
  start(): void {
    this.retryTimer.reset();
    this.connect();
  }

  skipRetryDelay(): void {
    this.retryTimer.skipDelay();
  }

  stop(): void {
    this.retryTimer.reset();
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  private connect(): void {
    this.unsubscribe?.();
    this.unsubscribe = this.subscribe({
      onValue: (value) => {
        this.retryTimer.reset();
        this.observer.onValue(value);
      },
      onError: (error) => {
        this.retryTimer.scheduleRetry();
        this.observer.onError(error);
      },
    });
  }
}
