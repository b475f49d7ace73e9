import type { ReactElement } from 'react';
import { preventLineBreaks } from '../../../../domain/formatters';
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
  const timeText = `${formatShortDate(scheduledDate)}, ${formatTime(scheduledTime)}`;
  return (
    <Banner
      icon="swap-horiz"
      message={`Moved from ${preventLineBreaks(timeText)}`}
      action={
        lesson.status === 'cancelled'
          ? undefined
          : { label: 'Move back', onPress: () => moveLesson(lesson, scheduledDate, scheduledTime) }
      }
    />
  );
}
