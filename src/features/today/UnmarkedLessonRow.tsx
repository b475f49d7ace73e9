import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { findRelativeDayName } from '../../../domain/dates/dayText';
import type { Lesson } from '../../../domain/schedule/lessons';
import { IconBadge, ListRow, Touchable } from '../../components/ui';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { sizes } from '../../theme';
import { LESSON_APPEARANCES } from '../lessons/lessonAppearance';
import { useMarkAttendance } from '../lessons/useMarkAttendance';
import type { DoubleTapGuard } from './useDoubleTapGuard';

const STATUSES = ['attended', 'absent'] as const;

interface UnmarkedLessonRowProps {
  lesson: Lesson;
  /** Shared by the list's rows, because a marked row leaves and the next moves under the finger. */
  guardDoubleTap: DoubleTapGuard;
}

export const UnmarkedLessonRow = memo(function UnmarkedLessonRow({
  lesson,
  guardDoubleTap,
}: UnmarkedLessonRowProps): ReactElement {
  const { navigate } = useNavigation();
  const { formatShortDate, formatTime } = useFormatters();
  const markAttendance = useMarkAttendance();
  const dateText = formatShortDate(lesson.actualDate);
  const dayText = findRelativeDayName(lesson.actualDate, useToday()) ?? dateText;

  return (
    <ListRow
      title={lesson.fullName}
      subtitle={`${dayText} · ${formatTime(lesson.startTime)}`}
      onPress={() => navigate('LessonDetail', { occurrenceId: lesson.id })}
      controls={STATUSES.map((status) => {
        const { icon, tone } = LESSON_APPEARANCES[status];
        return (
          <Touchable
            key={status}
            accessibilityLabel={`Mark ${lesson.fullName} ${status} on ${dateText}`}
            onPress={() => guardDoubleTap(() => markAttendance(lesson, status))}
          >
            <IconBadge icon={icon} tone={tone} size={sizes.touchTarget} />
          </Touchable>
        );
      })}
    />
  );
});
