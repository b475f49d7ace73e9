import { fromMinuteOfDay, toMinuteOfDay } from '../../../domain/dates/time';
import type { LocalDateTime, TimeOfDay } from '../../../domain/dates/time';
import { formatCount } from '../../../domain/formatters';
import type { Formatters } from '../../../domain/formatters';
import { countMinutesUntilStart, findEndMinute } from '../../../domain/schedule/agenda';
import type { Lesson } from '../../../domain/schedule/lessons';

export function getGreeting(time: TimeOfDay): string {
  if (time < '12:00') return 'Good morning';
  return time < '18:00' ? 'Good afternoon' : 'Good evening';
}

/** Returns "4 lessons · done at 6:15 PM" for one day's `lessons`, or null if there are none. */
export function formatDaySummary(
  lessons: readonly Lesson[],
  time: TimeOfDay,
  { formatTime }: Formatters,
): string | null {
  if (lessons.length === 0) return null;
  const endMinute = findEndMinute(lessons);
  if (endMinute === null) return `${formatCount(lessons.length, 'lesson')} cancelled`;
  const lessonCount = lessons.filter(({ status }) => status !== 'cancelled').length;
  const endText =
    toMinuteOfDay(time) < endMinute
      ? `done at ${formatTime(fromMinuteOfDay(endMinute))}`
      : 'all done';
  return `${formatCount(lessonCount, 'lesson')} · ${endText}`;
}

/** Returns "Up next · in 1 hr 8 min", or "Now · 12 min left" once `lesson` has started. */
export function formatStartCountdown(lesson: Lesson, now: LocalDateTime): string {
  const minuteCount = countMinutesUntilStart(lesson, now);
  return minuteCount > 0
    ? `Up next · in ${formatDuration(minuteCount)}`
    : `Now · ${formatDuration(minuteCount + lesson.lengthMin)} left`;
}

function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  return [hours > 0 && `${hours} hr`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
