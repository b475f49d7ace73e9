import { useNavigation } from '@react-navigation/native';
import { findLesson } from '../../../domain/schedule/lessons';
import type { Lesson } from '../../../domain/schedule/lessons';
import { startRun } from '../../../domain/timer/timerRun';
import { useConfirm } from '../../components/ui';
import { useServices } from '../../store/StoresProvider';
import { useStudioActions } from '../../store/studioHooks';
import { useNotificationPermission } from '../reminders/useNotificationPermission';
import { useTimerRun } from './useTimerRun';

/** Returns a function that starts the timer for a lesson, or returns to it if it is running. */
export function useStartTimer(): (lesson: Lesson) => void {
  const { navigate } = useNavigation();
  const { clock } = useServices();
  const { getStudio } = useStudioActions();
  const { requestPermission } = useNotificationPermission();
  const [run, setRun] = useTimerRun();
  const confirm = useConfirm();

  async function startTimer(lesson: Lesson): Promise<void> {
    if (run?.occurrenceId === lesson.id) {
      navigate('Timer');
      return;
    }
    const runningLesson = run && findLesson(getStudio(), run.occurrenceId);
    if (runningLesson) {
      const isConfirmed = await confirm({
        title: `Start ${lesson.firstName}’s lesson?`,
        message: `This stops the timer for ${runningLesson.firstName}. You can still write their notes from the lesson.`,
        confirmLabel: 'Start new timer',
      });
      if (!isConfirmed) return;
    }
    const { chimeMin } = getStudio().teacher;
    setRun(
      startRun(
        { occurrenceId: lesson.id, lengthMin: lesson.lengthMin, chimeMin },
        clock.getTimestamp(),
      ),
    );
    navigate('Timer');
    // A locked phone can chime only through notifications.
    await requestPermission();
  }

  return (lesson) => void startTimer(lesson);
}
