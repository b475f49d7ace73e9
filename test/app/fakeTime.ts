import { act } from '@testing-library/react-native';

export const MINUTE_MS = 60_000;

/** Fakes the clock and timeouts only, so that promises and sockets keep working. */
export function enableFakeTimers() {
  jest.useFakeTimers({
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'hrtime',
      'performance',
    ],
  });
}

/** Runs the due timeouts in one batch, so that a countdown renders once and not once per second. */
export async function advanceTime(milliseconds: number) {
  await act(async () => jest.advanceTimersByTime(milliseconds));
}
