import type { Clock } from '../../../src/services/device';

export interface FakeClock extends Clock {
  /** Moves the clock without running any timer, as time passes for a suspended app. */
  advanceBy(milliseconds: number): void;
}

/** The clock is an offset from `Date.now()`, so it also advances with Jest's fake timers. */
export function createFakeClock(initialTimestamp: number = Date.now()): FakeClock {
  let offset = initialTimestamp - Date.now();
  return {
    getTimestamp: () => Date.now() + offset,
    advanceBy(milliseconds) {
      offset += milliseconds;
    },
  };
}
