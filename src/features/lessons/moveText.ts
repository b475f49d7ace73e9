import { getMonth } from '../../../domain/dates/calendar';
import { endSentence } from '../../../domain/formatters';
import type { Formatters } from '../../../domain/formatters';
import type { Lesson } from '../../../domain/schedule/lessons';
import { formatOverlaps } from './overlapText';

type Destination = Pick<Lesson, 'actualDate' | 'startTime'>;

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
