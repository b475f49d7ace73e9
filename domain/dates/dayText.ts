import type { Formatters } from '../formatters';
import { addDays, getYear } from './calendar';
import type { CalendarDate } from './calendar';

/** Returns "Today", "Tuesday, Mar 9", or "Dec 1, 2026" for a `date` in another year. */
export function formatRelativeDay(
  date: CalendarDate,
  today: CalendarDate,
  { formatDate, formatDayHeading }: Formatters,
): string {
  const formatAbsoluteDay = getYear(date) === getYear(today) ? formatDayHeading : formatDate;
  return findRelativeDayName(date, today) ?? formatAbsoluteDay(date);
}

/** Returns "Today", "Tomorrow", "Yesterday", or null for any other `date`. */
export function findRelativeDayName(date: CalendarDate, today: CalendarDate): string | null {
  if (date === today) return 'Today';
  if (date === addDays(today, 1)) return 'Tomorrow';
  return date === addDays(today, -1) ? 'Yesterday' : null;
}
