import type { ReactElement } from 'react';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { ListCard } from '../../../components/ui';
import { CancelOption } from './CancelOption';
import { useCancelLesson } from './useCancelLesson';

/** Offers the other outcome for a cancelled lesson that has a fee. */
export function OutcomeSwitchCard({ lesson }: { lesson: Lesson }): ReactElement | null {
  const cancelLesson = useCancelLesson(lesson);
  if (lesson.status !== 'cancelled' || lesson.originalFee === 0) return null;
  const otherOutcome = lesson.cancelOutcome === 'rollover' ? 'waived' : 'rollover';
  return (
    <ListCard>
      <CancelOption lesson={lesson} outcome={otherOutcome} onSelect={cancelLesson} />
    </ListCard>
  );
}
