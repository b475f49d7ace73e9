import { addDays, countDaysBetween } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import { fromMinuteOfDay, MINUTES_PER_DAY, toMinuteOfDay } from '../dates/time';
import type { LocalDateTime, TimeOfDay } from '../dates/time';
import type { Studio } from '../studio/studio';
import { listDayLessons, listLessons } from './lessons';
import type { Lesson } from './lessons';

/** Lessons older than this many days are no longer offered for attendance. */
const ATTENDANCE_WINDOW_DAYS = 14;

/** The search widens in steps, because a year of lessons is slow to expand. */
const SEARCH_WINDOW_DAYS = [7, 60, 366];
const DEFAULT_START_TIME: TimeOfDay = '16:00';

interface Agenda {
  /** Today's lessons in time order, cancelled ones included. */
  lessons: Lesson[];
  /** Today's first scheduled lesson that has not ended. */
  nextLesson: Lesson | undefined;
  /** The recent lessons that ended without attendance, newest first. */
  unmarkedLessons: Lesson[];
}

export function buildAgenda(studio: Studio, now: LocalDateTime): Agenda {
  const from = addDays(now.date, -ATTENDANCE_WINDOW_DAYS);
  const recentLessons = listLessons(studio, { from, to: now.date });
  const scheduledLessons = recentLessons.filter(({ status }) => status === 'scheduled');
  return {
    lessons: recentLessons.filter(({ actualDate }) => actualDate === now.date),
    nextLesson: scheduledLessons.find((lesson) => !hasEnded(lesson, now)),
    unmarkedLessons: scheduledLessons.filter((lesson) => hasEnded(lesson, now)).reverse(),
  };
}

/** Returns the first lesson within a year after `date` that is not cancelled. */
export function findFirstLessonAfter(studio: Studio, date: CalendarDate): Lesson | undefined {
  for (const dayCount of SEARCH_WINDOW_DAYS) {
    const range = { from: addDays(date, 1), to: addDays(date, dayCount) };
    const lesson = listLessons(studio, range).find(({ status }) => status !== 'cancelled');
    if (lesson) return lesson;
  }
  return undefined;
}

/** Returns the minutes from `now` to the lesson's start, which are negative once it has started. */
export function countMinutesUntilStart(lesson: Lesson, now: LocalDateTime): number {
  return (
    countDaysBetween(now.date, lesson.actualDate) * MINUTES_PER_DAY +
    toMinuteOfDay(lesson.startTime) -
    toMinuteOfDay(now.time)
  );
}

/** Returns the minute of the day when one day's `lessons` end, or null if none takes place. */
export function findEndMinute(lessons: readonly Lesson[]): number | null {
  const endMinutes = lessons
    .filter(({ status }) => status !== 'cancelled')
    .map(({ startTime, lengthMin }) => toMinuteOfDay(startTime) + lengthMin);
  return endMinutes.length > 0 ? Math.max(...endMinutes) : null;
}

/** Suggests a time for a new lesson on `date`: directly after that day's last lesson. */
export function suggestStartTime(studio: Studio, date: CalendarDate): TimeOfDay {
  const endMinute = findEndMinute(listDayLessons(studio, date));
  return endMinute === null || endMinute >= MINUTES_PER_DAY
    ? DEFAULT_START_TIME
    : fromMinuteOfDay(endMinute);
}

function hasEnded(lesson: Lesson, now: LocalDateTime): boolean {
  return countMinutesUntilStart(lesson, now) + lesson.lengthMin <= 0;
}
