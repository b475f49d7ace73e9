import { addDays, getMonthStart, getWeekStart } from '../dates/calendar';
import type { CalendarDate, Month, Weekday } from '../dates/calendar';
import { groupBy } from '../lists';
import type { Studio } from '../studio/studio';
import { listLessons } from './lessons';
import type { Lesson } from './lessons';

export const DAYS_PER_WEEK = 7;
/** Six weeks always include the first days of the next month. */
const WEEK_COUNT = 6;

export interface CalendarDay {
  date: CalendarDate;
  /** In time order. */
  lessons: readonly Lesson[];
}

export type CalendarWeek = readonly CalendarDay[];

/** Lists the six weeks that start with the week of the first day of `month`. */
export function listMonthWeeks(
  studio: Studio,
  month: Month,
  firstWeekday: Weekday,
): CalendarWeek[] {
  const from = getWeekStart(getMonthStart(month), firstWeekday);
  const to = addDays(from, WEEK_COUNT * DAYS_PER_WEEK - 1);
  const lessonsByDate = groupBy(listLessons(studio, { from, to }), ({ actualDate }) => actualDate);
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const date = addDays(from, weekIndex * DAYS_PER_WEEK + dayIndex);
      return { date, lessons: lessonsByDate.get(date) ?? [] };
    }),
  );
}
