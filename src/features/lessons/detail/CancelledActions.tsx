import type { ReactElement } from 'react';
import { restoreOccurrence } from '../../../../domain/edits/lessonCommands';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { Banner, Button } from '../../../components/ui';
import { useSaveEdits } from '../../../components/useSaveEdits';
import { useFormatters } from '../../../store/environmentHooks';
import { getLessonAppearance, getLessonNoun } from '../lessonAppearance';

/** Explains a cancellation, and offers to undo it. */
export function CancelledActions({ lesson }: { lesson: Lesson }): ReactElement {
  const { formatAmount } = useFormatters();
  const saveEdits = useSaveEdits();
  const noun = getLessonNoun(lesson);
  const hasFee = lesson.originalFee > 0;
  const isRollover = lesson.cancelOutcome === 'rollover';
  const feeText = `The ${formatAmount(lesson.originalFee)} fee`;

  function restoreLesson(): void {
    saveEdits(() => restoreOccurrence(lesson), {
      message: `${lesson.firstName}’s ${noun} is back on the schedule.`,
      canUndo: true,
    });
  }

  return (
    <>
      {hasFee && (
        <Banner
          tone={getLessonAppearance(lesson).tone}
          icon="event-busy"
          message={`Cancelled. ${feeText} ${isRollover ? 'pays for a later lesson' : 'isn’t billed'}.`}
        />
      )}
      <Button label={`Restore ${noun}`} icon="undo" variant="tonal" onPress={restoreLesson} />
    </>
  );
}
