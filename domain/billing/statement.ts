import { getEarlier, getLater, getMonthEnd, getMonthStart } from '../dates/calendar';
import type { CalendarDate, Month } from '../dates/calendar';
import { compareStrings } from '../lists';
import type { Amount } from '../money/amount';
import type { Adjustment } from '../records/adjustment';
import type { StudentRecords } from '../studio/studio';
import { getLedger } from './ledger';
import type { LedgerMonth } from './ledger';
import { createPaymentLine, listChargeLines } from './lines';
import type { ChargeLine, LedgerLine } from './lines';

export interface StatementEntry {
  date: CalendarDate;
  billMonth: Month;
  line: LedgerLine;
  /** The change in the balance: positive for a charge or refund, negative for a payment. */
  amount: Amount;
  /** The balance after this entry. */
  balance: Amount;
}

export interface Statement {
  /** By date, with a day's charges before its payments. The last `balance` is the ledger's. */
  entries: StatementEntry[];
  /** The adjustments of months that are not open yet, which the balance excludes. */
  upcomingAdjustments: Adjustment[];
}

type Posting = Omit<StatementEntry, 'balance'>;

export function buildStatement(records: StudentRecords, today: CalendarDate): Statement {
  const months = [...getLedger(records, today).months.values()];
  const postings = [
    ...months.filter(({ isOpen }) => isOpen).flatMap(listChargePostings),
    ...months.flatMap(listPaymentPostings),
  ].sort(
    (first, second) => compareStrings(first.date, second.date) || getRank(first) - getRank(second),
  );

  let balance = 0;
  return {
    entries: postings.map((posting) => {
      balance += posting.amount;
      return { ...posting, balance };
    }),
    upcomingAdjustments: months.flatMap(({ isOpen, adjustments }) => (isOpen ? [] : adjustments)),
  };
}

function listChargePostings(ledgerMonth: LedgerMonth): Posting[] {
  return listChargeLines(ledgerMonth).map((line) => ({
    date: getChargeDate(line, ledgerMonth),
    billMonth: ledgerMonth.month,
    line,
    amount: line.amount,
  }));
}

function listPaymentPostings({ payments }: LedgerMonth): Posting[] {
  return payments.map((payment) => ({
    date: payment.paidOn,
    billMonth: payment.billMonth,
    line: createPaymentLine(payment),
    amount: -payment.amount,
  }));
}

/** Tuition is owed from the first of its month, and an excess follows the discount that caused it. */
function getChargeDate(line: ChargeLine, { month, adjustments }: LedgerMonth): CalendarDate {
  if (line.kind === 'adjustment') return getAdjustmentDate(line.adjustment);
  if (line.kind !== 'excessDiscount') return getMonthStart(month);
  return adjustments.map(getAdjustmentDate).reduce(getLater);
}

/** Returns `createdOn` limited to the adjustment's month. An opening balance starts its month. */
function getAdjustmentDate({ billMonth, createdOn, isOpeningBalance }: Adjustment): CalendarDate {
  const monthStart = getMonthStart(billMonth);
  if (isOpeningBalance) return monthStart;
  return getEarlier(getLater(createdOn, monthStart), getMonthEnd(billMonth));
}

/** Orders one day's entries: opening balance, other charges, payments, refunds. */
function getRank({ line }: Posting): number {
  if (line.kind === 'payment') return line.amount > 0 ? 2 : 3;
  return line.kind === 'adjustment' && line.adjustment.isOpeningBalance ? 0 : 1;
}
