import { getLedger } from '../../../../domain/billing/ledger';
import type { CalendarDate } from '../../../../domain/dates/calendar';
import type { Formatters } from '../../../../domain/formatters';
import type { Amount } from '../../../../domain/money/amount';
import { findBillingPeriod, listEarlierBilledLessons } from '../../../../domain/students/billFrom';
import type { StudentRecords } from '../../../../domain/studio/studio';

/** Lists the sentences that state the effect of a changed "Bill from", or none if it is unchanged. */
export function formatBillFromEffects(
  records: StudentRecords,
  editedRecords: StudentRecords,
  today: CalendarDate,
  formatters: Formatters,
): string[] {
  const billFrom = findBillingPeriod(editedRecords)?.billFrom;
  if (!billFrom || billFrom === findBillingPeriod(records)?.billFrom) return [];
  const balanceText = formatBalanceChange(
    getLedger(records, today).balance,
    getLedger(editedRecords, today).balance,
    formatters,
  );
  const lessonCount = listEarlierBilledLessons(editedRecords, billFrom).length;
  if (lessonCount === 0) return [balanceText];
  const dateText = formatters.formatShortDate(billFrom);
  return [
    balanceText,
    `Marked, rolled-over and extra lessons stay billed: ${lessonCount} before ${dateText}.`,
  ];
}

function formatBalanceChange(
  balanceBefore: Amount,
  balanceAfter: Amount,
  { formatAmount }: Formatters,
): string {
  const [beforeText, afterText] = [balanceBefore, balanceAfter].map((balance) =>
    balance < 0 ? `${formatAmount(-balance)} paid ahead` : formatAmount(balance),
  );
  return balanceBefore === balanceAfter
    ? `The balance stays ${beforeText}.`
    : `The balance goes from ${beforeText} to ${afterText}.`;
}
