import { useCallback, useSyncExternalStore } from 'react';
import { getRemainingMs } from '../../../domain/timer/timerRun';
import type { TimerRun } from '../../../domain/timer/timerRun';
import { useServices } from '../../store/StoresProvider';

const TICK_MS = 1000;

/** Returns the time left in `run`, rounded up to whole seconds, and renders again each second. */
export function useRemainingMs(run: TimerRun): number {
  const { clock, lifecycle } = useServices();

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick(): void {
        const delayMs = getRemainingMs(run, clock.getTimestamp()) % TICK_MS || TICK_MS;
        timeout = setTimeout(() => {
          onTick();
          scheduleTick();
        }, delayMs);
      }
      if (run.pausedAt === null) scheduleTick();
      const unsubscribe = lifecycle.watchIsForeground(onTick);
      return () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    },
    [run, clock, lifecycle],
  );

  return useSyncExternalStore(
    subscribe,
    () => Math.ceil(getRemainingMs(run, clock.getTimestamp()) / TICK_MS) * TICK_MS,
  );
}
