import { getLedger, getLedgerMonth } from '../billing/ledger';
import { getMonth } from '../dates/calendar';
import type { CalendarDate, Month } from '../dates/calendar';
import type { Formatters } from '../formatters';
import type { InvoiceCharges, InvoiceLine } from '../records/invoice';
import type { Occurrence } from '../schedule/occurrence';
import type { StudentRecords } from '../studio/studio';
import { areChargesEqual, buildInvoiceCharges, serializeLine } from './status';

/**
 * Describes how `month` differs from its sent invoice, such as "Mar 30 moved to April". The list
 * is non-empty exactly when the invoice needs a reissue.
 */
export function listInvoiceChanges(
  records: StudentRecords,
  month: Month,
  today: CalendarDate,
  formatters: Formatters,
): string[] {
  const ledgerMonth = getLedgerMonth(records, month, today);
  const { invoice } = ledgerMonth;
  const current = buildInvoiceCharges(ledgerMonth);
  if (!invoice || areChargesEqual(invoice, current)) return [];

  const occurrences = [...getLedger(records, today).months.values()].flatMap(
    (charges) => charges.occurrences,
  );
  const findOccurrence = ({ sourceId }: InvoiceLine): Occurrence | undefined =>
    occurrences.find(({ id }) => id === sourceId);
  const oldLines = subtractLines(invoice.lines, current.lines);
  const newLines = subtractLines(current.lines, invoice.lines);

  const changes = [
    ...oldLines.map((oldLine) => {
      const newLine = newLines.find(({ sourceId }) => sourceId === oldLine.sourceId);
      return newLine
        ? describeEditedLine(oldLine, newLine, formatters)
        : describeRemovedLine(oldLine, findOccurrence(oldLine), month, formatters);
    }),
    ...newLines
      .filter((newLine) => !oldLines.some(({ sourceId }) => sourceId === newLine.sourceId))
      .map((newLine) => describeAddedLine(newLine, findOccurrence(newLine), month, formatters)),
    ...describeCreditChange(invoice, current, formatters),
  ];
  return [...new Set(changes)];
}

/** Returns `lines` without one equally printed line for each of `otherLines`. */
function subtractLines(
  lines: readonly InvoiceLine[],
  otherLines: readonly InvoiceLine[],
): InvoiceLine[] {
  const unmatchedKeys = otherLines.map(serializeLine);
  return lines.filter((line) => {
    const index = unmatchedKeys.indexOf(serializeLine(line));
    if (index >= 0) unmatchedKeys.splice(index, 1);
    return index < 0;
  });
}

function formatLineName({ date, label }: InvoiceLine, formatters: Formatters): string {
  return date ? formatters.formatShortDate(date) : (label ?? '');
}

function describeEditedLine(
  oldLine: InvoiceLine,
  newLine: InvoiceLine,
  formatters: Formatters,
): string {
  const name = formatLineName(oldLine, formatters);
  if (newLine.kind === 'adjustment') return `${name} changed`;
  if (newLine.kind !== oldLine.kind) {
    return `${name} ${newLine.kind === 'rollover' ? 'rolled over' : 'restored'}`;
  }
  if (newLine.date !== oldLine.date) {
    return `${name} moved to ${formatLineName(newLine, formatters)}`;
  }
  return `Lesson fee is now ${formatters.formatAmount(newLine.fee)}`;
}

function describeRemovedLine(
  line: InvoiceLine,
  occurrence: Occurrence | undefined,
  month: Month,
  formatters: Formatters,
): string {
  const name = formatLineName(line, formatters);
  if (occurrence && occurrence.billMonth !== month) {
    return `${name} moved to ${formatters.formatMonthName(occurrence.billMonth)}`;
  }
  return `${name} ${occurrence?.status === 'cancelled' ? 'waived' : 'removed'}`;
}

function describeAddedLine(
  line: InvoiceLine,
  occurrence: Occurrence | undefined,
  month: Month,
  formatters: Formatters,
): string {
  const name = formatLineName(line, formatters);
  const scheduledMonth = occurrence ? getMonth(occurrence.scheduledDate) : month;
  return scheduledMonth === month
    ? `${name} added`
    : `${name} moved from ${formatters.formatMonthName(scheduledMonth)}`;
}

function describeCreditChange(
  sent: InvoiceCharges,
  current: InvoiceCharges,
  formatters: Formatters,
): string[] {
  if (areChargesEqual(sent, { ...sent, credits: current.credits })) return [];
  if (current.creditsApplied === 0) return ['Credit removed'];
  const amount = formatters.formatAmount(current.creditsApplied);
  return [sent.creditsApplied === 0 ? `${amount} credit added` : `Credit is now ${amount}`];
}
