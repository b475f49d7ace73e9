const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Schedules `retry` with exponential backoff. */
export class RetryTimer {
  private delayMs = INITIAL_DELAY_MS;
  private timeout: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly retry: () => void) {}

  /** Does nothing if a retry is already scheduled. */
  scheduleRetry(): void {
    if (this.timeout !== null) return;
    this.timeout = setTimeout(() => {
      this.timeout = null;
      this.retry();
    }, this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
  }

  /** Runs a scheduled retry without waiting for its delay. */
  skipDelay(): void {
    if (this.timeout === null) return;
    this.reset();
    this.retry();
  }

  /** Cancels a scheduled retry and restores the initial delay. */
  reset(): void {
    if (this.timeout !== null) clearTimeout(this.timeout);
    this.timeout = null;
    this.delayMs = INITIAL_DELAY_MS;
  }
}
