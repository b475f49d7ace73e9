import type { ReactElement } from 'react';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { isMoved } from '../../../../domain/schedule/occurrence';
import { Banner } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { useMoveLesson } from '../useMoveLesson';

/** Names a moved weekly lesson's regular time, and offers to move it back. */
export function MovedBanner({ lesson }: { lesson: Lesson }): ReactElement | null {
  const { formatShortDate, formatTime } = useFormatters();
  const moveLesson = useMoveLesson();
  const { scheduledDate, scheduledTime } = lesson;
  if (lesson.slotId === null || !isMoved(lesson)) return null;
  return (
    <Banner
      icon="swap-horiz"
      message={`Moved from ${formatShortDate(scheduledDate)}, ${formatTime(scheduledTime)}`}
      action={
        lesson.status === 'cancelled'
          ? undefined
          : { label: 'Move back', onPress: () => moveLesson(lesson, scheduledDate, scheduledTime) }
      }
    />
  );
}
