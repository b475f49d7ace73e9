import type { LedgerLine } from '../../../domain/billing/lines';
import { addMonths, getYear } from '../../../domain/dates/calendar';
import type { CalendarDate, Month } from '../../../domain/dates/calendar';
import { formatCount, preventLineBreaks } from '../../../domain/formatters';
import type { Formatters } from '../../../domain/formatters';
import { METHOD_LABELS } from './methodLabels';

export interface LineText {
  title: string;
  caption: string;
}

/** Returns "March" within the year of `today`, and "March 2026" otherwise. */
export function formatNearMonth(month: Month, today: CalendarDate, formatters: Formatters): string {
  return getYear(month) === getYear(today)
    ? formatters.formatMonthName(month)
    : formatters.formatMonth(month);
}

export function formatLine(line: LedgerLine, formatters: Formatters): LineText {
  const { formatMonthName, formatShortDate } = formatters;
  switch (line.kind) {
    case 'lessons':
      return {
        title: formatCount(line.occurrences.length, 'lesson'),
        caption: line.occurrences
          .map(({ actualDate }) => preventLineBreaks(formatShortDate(actualDate)))
          .join(', '),
      };
    case 'rollover':
      return {
        title: `Rolled over to ${formatMonthName(addMonths(line.occurrence.billMonth, 1))}`,
        caption: `${formatShortDate(line.occurrence.actualDate)} lesson cancelled`,
      };
    case 'adjustment':
      if (line.adjustment.isOpeningBalance) {
        return { title: line.adjustment.label, caption: 'Carried over' };
      }
      return { title: line.adjustment.label, caption: line.amount < 0 ? 'Discount' : 'Charge' };
    case 'credit':
      return {
        title: 'Credit',
        caption: line.credit.sourceDate
          ? `${formatShortDate(line.credit.sourceDate)} lesson`
          : `From ${formatMonthName(line.credit.sourceMonth)}`,
      };
    case 'excessDiscount':
      return { title: 'Kept as credit', caption: 'Comes off a later month' };
    case 'payment':
      return {
        title: line.amount < 0 ? 'Refund' : 'Payment',
        caption: `${formatShortDate(line.payment.paidOn)} · ${METHOD_LABELS[line.payment.method]}`,
      };
    case 'transfer':
      return line.amount > 0
        ? { title: 'From another month', caption: 'Left over from a larger payment' }
        : { title: 'Used for other months', caption: 'More than this month needed' };
  }
}
