import { useMemo } from 'react';
import { findRelativeDayName } from '../../../domain/dates/dayText';
import { findFirstLessonAfter } from '../../../domain/schedule/agenda';
import type { Lesson } from '../../../domain/schedule/lessons';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { useStudio } from '../../store/studioHooks';

/** Returns the first lesson after today. `timeText` is "tomorrow at 4:00 PM" or names the date. */
export function useUpcomingLesson(): { lesson: Lesson; timeText: string } | null {
  const studio = useStudio();
  const today = useToday();
  const { formatDayHeading, formatTime } = useFormatters();
  const lesson = useMemo(() => findFirstLessonAfter(studio, today), [studio, today]);
  if (!lesson) return null;
  const dayText =
    findRelativeDayName(lesson.actualDate, today)?.toLowerCase() ??
    formatDayHeading(lesson.actualDate);
  return { lesson, timeText: `${dayText} at ${formatTime(lesson.startTime)}` };
}
