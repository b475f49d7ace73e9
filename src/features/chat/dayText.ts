import { getYear } from '../../../domain/dates/calendar';
import type { CalendarDate } from '../../../domain/dates/calendar';
import type { Formatters } from '../../../domain/formatters';
import { findRelativeDayName } from '../today/todayText';

/** Returns "Today", "Tuesday, Mar 9", or "Dec 1, 2026" for a `date` in another year. */
export function formatRelativeDay(
  date: CalendarDate,
  today: CalendarDate,
  { formatDate, formatDayHeading }: Formatters,
): string {
  const formatAbsoluteDay = getYear(date) === getYear(today) ? formatDayHeading : formatDate;
  return findRelativeDayName(date, today) ?? formatAbsoluteDay(date);
}
