import { getRemainingMs, listUpcomingChimes } from '../../../domain/timer/timerRun';
import type { TimerRun } from '../../../domain/timer/timerRun';
import type { Unsubscribe } from '../../services/serviceError';
import type { Services } from '../../services/services';

/** A timeout that fires later than this was suspended, and its notification has already chimed. */
const MAX_CHIME_DELAY_MS = 3000;

/** Plays the chimes of `run` that fall due in the foreground and calls `onEnd` once its time is up. */
export function watchRun(
  run: TimerRun,
  { clock, lifecycle, chimePlayer }: Pick<Services, 'clock' | 'lifecycle' | 'chimePlayer'>,
  onEnd: () => void,
): Unsubscribe {
  let timeouts: ReturnType<typeof setTimeout>[] = [];

  function clearTimeouts(): void {
    timeouts.forEach(clearTimeout);
    timeouts = [];
  }

  function startTimeouts(): void {
    const timestamp = clock.getTimestamp();
    if (getRemainingMs(run, timestamp) === 0) onEnd();
    timeouts = listUpcomingChimes(run, timestamp).map(({ chime, firesAt }) =>
      setTimeout(() => {
        if (clock.getTimestamp() - firesAt <= MAX_CHIME_DELAY_MS) void chimePlayer.playChime(chime);
        if (chime === 'end') onEnd();
      }, firesAt - timestamp),
    );
  }

  startTimeouts();
  const unsubscribe = lifecycle.watchIsForeground((isForeground) => {
    clearTimeouts();
    if (isForeground) startTimeouts();
  });
  return () => {
    clearTimeouts();
    unsubscribe();
  };
}
