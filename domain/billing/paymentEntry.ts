import { countDaysBetween, getEarlier, getMonth } from '../dates/calendar';
import type { CalendarDate, Month } from '../dates/calendar';
import { getRefundableAmount } from '../edits/paymentCommands';
import type { Amount } from '../money/amount';
import type { Payment, PaymentMethod } from '../records/payment';
import type { StudentRecords } from '../studio/studio';
import { comparePayments, getLedger, getLedgerMonth, listUnpaidMonths } from './ledger';

/** Shorter than a week, so that a family who pays at every lesson raises no warning. */
const DUPLICATE_WINDOW_DAYS = 3;

/** Returns the oldest sent and unpaid invoice's month, else `visibleMonth`, at latest the current one. */
export function getDefaultBillMonth(
  records: StudentRecords | undefined,
  visibleMonth: Month,
  today: CalendarDate,
): Month {
  const unpaidMonths = records ? listUnpaidMonths(getLedger(records, today)) : [];
  const invoicedMonth = unpaidMonths.find(({ invoice }) => invoice !== null)?.month;
  return invoicedMonth ?? getEarlier(visibleMonth, getMonth(today));
}

/** Returns the method of the student's latest payment, or cash before the first one. */
export function getDefaultMethod(records: StudentRecords | undefined): PaymentMethod {
  const payments = (records?.payments ?? []).filter(({ amount }) => amount > 0);
  return payments.sort(comparePayments).at(-1)?.method ?? 'cash';
}

/**
 * Finds an unrefunded payment of the same amount that `entry` probably repeats: one dated within
 * `DUPLICATE_WINDOW_DAYS`, or one for the same month when that month is already fully paid.
 */
export function findLikelyDuplicate(
  records: StudentRecords,
  entry: Pick<Payment, 'amount' | 'paidOn' | 'billMonth'>,
  today: CalendarDate,
): Payment | undefined {
  const isMonthPaid = getLedgerMonth(records, entry.billMonth, today).pendingAmount === 0;
  return records.payments.find(
    (payment) =>
      payment.amount === entry.amount &&
      getRefundableAmount(records, payment) > 0 &&
      (Math.abs(countDaysBetween(payment.paidOn, entry.paidOn)) <= DUPLICATE_WINDOW_DAYS ||
        (isMonthPaid && payment.billMonth === entry.billMonth)),
  );
}

/** Divides `totalAmount` by covering `dueAmounts` in order. Any surplus joins the first part. */
export function splitAmount(totalAmount: Amount, dueAmounts: readonly Amount[]): Amount[] {
  let remainingAmount = totalAmount;
  const parts = dueAmounts.map((dueAmount) => {
    const part = Math.min(dueAmount, remainingAmount);
    remainingAmount -= part;
    return part;
  });
  return parts.map((part, index) => (index === 0 ? part + remainingAmount : part));
}
