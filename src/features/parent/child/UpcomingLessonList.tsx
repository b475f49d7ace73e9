import { useState } from 'react';
import type { ReactElement } from 'react';
import type { CalendarDate } from '../../../../domain/dates/calendar';
import { formatRelativeDay } from '../../../../domain/dates/dayText';
import type { LessonOverview } from '../../../../domain/families/overview';
import { Chip, ListCard, ListRow, SectionTitle } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { LESSON_APPEARANCES } from '../../lessons/lessonAppearance';
import type { LessonAppearance } from '../../lessons/lessonAppearance';

const COLLAPSED_LESSON_COUNT = 3;

interface UpcomingLessonListProps {
  lessons: readonly LessonOverview[];
  today: CalendarDate;
}

function findChange({ status, isMoved }: LessonOverview): LessonAppearance | null {
  if (status === 'cancelled') return LESSON_APPEARANCES.cancelled;
  return isMoved ? { label: 'Moved', tone: 'amber' } : null;
}

export function UpcomingLessonList({ lessons, today }: UpcomingLessonListProps): ReactElement {
  const formatters = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : 'Show more',
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionTitle
        title="Upcoming lessons"
        action={lessons.length > COLLAPSED_LESSON_COUNT ? toggleAction : undefined}
      />
      <ListCard>
        {lessons.length === 0 && <ListRow title="No lessons scheduled" titleTone="secondary" />}
        {(isExpanded ? lessons : lessons.slice(0, COLLAPSED_LESSON_COUNT)).map((lesson) => {
          const { id, date, startTime, lengthMin, location, status } = lesson;
          const title = formatRelativeDay(date, today, formatters);
          const timeText = formatters.formatTimeRange(startTime, lengthMin);
          const subtitle = location ? `${timeText} · ${location}` : timeText;
          const change = findChange(lesson);
          return (
            <ListRow
              key={id}
              title={title}
              subtitle={subtitle}
              isStruckThrough={status === 'cancelled'}
              trailing={change && <Chip {...change} />}
              accessibilityLabel={[title, subtitle, change?.label].filter(Boolean).join(', ')}
            />
          );
        })}
      </ListCard>
    </>
  );
}
