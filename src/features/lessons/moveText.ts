import { getMonth } from '../../../domain/dates/calendar';
import { formatCount } from '../../../domain/formatters';
import type { Formatters } from '../../../domain/formatters';
import type { Lesson } from '../../../domain/schedule/lessons';

type Destination = Pick<Lesson, 'actualDate' | 'startTime'>;

/** Returns "Overlaps Ava Kim, 5:00 – 5:30 PM.", or null if `overlaps` is empty. */
export function formatOverlaps(overlaps: readonly Lesson[], formatters: Formatters): string | null {
  const [first, ...others] = overlaps;
  if (!first) return null;
  const timeText = formatters.formatTimeRange(first.startTime, first.lengthMin);
  const othersText = others.length > 0 ? `, and ${formatCount(others.length, 'other lesson')}` : '';
  return endSentence(`Overlaps ${first.fullName}, ${timeText}${othersText}`);
}

/** Returns "Mia moved to Apr 1. The $40 charge moved to April.", followed by any overlap. */
export function formatMoveMessage(
  lesson: Lesson,
  { actualDate, startTime }: Destination,
  overlaps: readonly Lesson[],
  formatters: Formatters,
): string {
  const { formatAmount, formatMonthName, formatShortDate, formatTime } = formatters;
  const month = getMonth(actualDate);
  const timeText = startTime === lesson.startTime ? '' : ` at ${formatTime(startTime)}`;
  const isChargeMoved = lesson.fee > 0 && month !== lesson.billMonth;
  return [
    endSentence(`${lesson.firstName} moved to ${formatShortDate(actualDate)}${timeText}`),
    isChargeMoved && `The ${formatAmount(lesson.fee)} charge moved to ${formatMonthName(month)}.`,
    formatOverlaps(overlaps, formatters),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Adds a full stop unless `text` has one, as "4:00 p.m." and "1 avr." do. */
export function endSentence(text: string): string {
  return text.endsWith('.') ? text : `${text}.`;
}
