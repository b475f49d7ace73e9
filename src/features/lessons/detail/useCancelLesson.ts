import { cancelOccurrence } from '../../../../domain/edits/lessonCommands';
import type { CancelOutcome } from '../../../../domain/records/occurrence';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { useSaveEdits } from '../../../components/useSaveEdits';
import { useFormatters } from '../../../store/environmentHooks';
import { getLessonNoun } from '../lessonAppearance';

/** Returns a function that cancels `lesson`, or switches its outcome, with an Undo toast. */
export function useCancelLesson(lesson: Lesson): (outcome: CancelOutcome) => Promise<boolean> {
  const { formatAmount } = useFormatters();
  const saveEdits = useSaveEdits();

  return (outcome) => {
    const outcomeText = outcome === 'rollover' ? 'rolled over' : 'waived';
    const message = [
      lesson.status !== 'cancelled' &&
        `${lesson.firstName}’s ${getLessonNoun(lesson)} is cancelled.`,
      lesson.originalFee > 0 && `The ${formatAmount(lesson.originalFee)} fee is ${outcomeText}.`,
    ]
      .filter(Boolean)
      .join(' ');
    return saveEdits(() => cancelOccurrence(lesson, outcome), { message, canUndo: true });
  };
}
