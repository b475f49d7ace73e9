import { timerRunSchema } from '../../../domain/timer/timerRun';
import type { TimerRun } from '../../../domain/timer/timerRun';
import { useDeviceValue } from '../../store/deviceValueHooks';

/** Returns this phone's running or paused timer, which survives a restart, and its setter. */
export function useTimerRun(): [TimerRun | null, (run: TimerRun | null) => void] {
  return useDeviceValue('timerRun', timerRunSchema);
}
