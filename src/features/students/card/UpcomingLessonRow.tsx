import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getWeekday } from '../../../../domain/dates/calendar';
import { joinDetails } from '../../../../domain/formatters';
import { isMoved } from '../../../../domain/schedule/occurrence';
import type { Occurrence } from '../../../../domain/schedule/occurrence';
import { Chip, ListRow } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { useIsLargeText } from '../../../theme';
import { getLessonAppearance, LESSON_APPEARANCES } from '../../lessons/lessonAppearance';
import { DateBadge } from './DateBadge';

export function UpcomingLessonRow({ lesson }: { lesson: Occurrence }): ReactElement {
  const { navigate } = useNavigation();
  const { formatDayHeading, formatTimeRange, formatWeekday } = useFormatters();
  const isLargeText = useIsLargeText();
  const { actualDate, startTime, lengthMin } = lesson;
  const isToday = actualDate === useToday();
  const appearance = getLessonAppearance(lesson);
  const dateText = isToday ? 'Today' : formatDayHeading(actualDate);
  const subtitle = joinDetails([formatTimeRange(startTime, lengthMin), isMoved(lesson) && 'moved']);

  return (
    <ListRow
      // Large text omits the badge, so the title then carries the date.
      title={isToday || isLargeText ? dateText : formatWeekday(getWeekday(actualDate))}
      subtitle={subtitle}
      leading={<DateBadge date={actualDate} tone={appearance.tone} />}
      isStruckThrough={lesson.status === 'cancelled'}
      trailing={appearance !== LESSON_APPEARANCES.scheduled && <Chip {...appearance} />}
      isStacked
      accessibilityLabel={[dateText, subtitle, appearance.label].join(', ')}
      onPress={() => navigate('LessonDetail', { occurrenceId: lesson.id })}
    />
  );
}
