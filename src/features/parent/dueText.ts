import type { CalendarDate } from '../../../domain/dates/calendar';
import type { Formatters } from '../../../domain/formatters';

/** Returns "due Mar 20", or "was due Mar 20" once `dueOn` has passed. */
export function formatDueText(
  dueOn: CalendarDate,
  today: CalendarDate,
  { formatShortDate }: Formatters,
): string {
  return `${dueOn < today ? 'was due' : 'due'} ${formatShortDate(dueOn)}`;
}
