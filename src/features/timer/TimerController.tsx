import { useEffect, useEffectEvent } from 'react';
import { findLesson } from '../../../domain/schedule/lessons';
import { useServices } from '../../store/StoresProvider';
import { useStudioSelector } from '../../store/studioHooks';
import { useFinishTimer } from './useFinishTimer';
import { useTimerRun } from './useTimerRun';
import { watchRun } from './watchRun';

/** Runs the timer on every screen: the chimes, the wake lock and the notes at the end. */
export function TimerController(): null {
  const services = useServices();
  const [run, setRun] = useTimerRun();
  const handleEnd = useEffectEvent(useFinishTimer());
  const isLessonActive = useStudioSelector((studio) => {
    const lesson = run && findLesson(studio, run.occurrenceId);
    return !!lesson && lesson.status !== 'cancelled';
  });
  const isCounting = isLessonActive && run?.pausedAt === null;

  useEffect(() => {
    if (!run) return undefined;
    if (isLessonActive) return watchRun(run, services, () => handleEnd());
    setRun(null);
    return undefined;
  }, [run, isLessonActive, services, setRun]);

  useEffect(() => (isCounting ? services.wakeLock.acquire() : undefined), [isCounting, services]);

  return null;
}
