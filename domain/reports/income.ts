import { comparePayments, getMonthLimits } from '../billing/ledger';
import { summarizeMonth } from '../billing/monthSummary';
import { createMonth, getEarlier, getMonth, getYear, listMonths } from '../dates/calendar';
import type { CalendarDate, Month } from '../dates/calendar';
import { groupBy, sumBy } from '../lists';
import { memoizeByObject } from '../memoize';
import type { Amount } from '../money/amount';
import type { Payment } from '../records/payment';
import type { Student } from '../records/student';
import type { Studio } from '../studio/studio';

export type IncomeKind = 'received' | 'expected';

export interface MonthIncome {
  month: Month;
  kind: IncomeKind;
  /** Negative when the month's refunds exceed its payments. */
  amount: Amount;
}

export interface IncomeTotal {
  kind: IncomeKind;
  amount: Amount;
  firstMonth: Month;
  lastMonth: Month;
}

export interface StudentPayment {
  student: Student;
  payment: Payment;
}

export function getIncomeKind(month: Month, today: CalendarDate): IncomeKind {
  return month > getMonth(today) ? 'expected' : 'received';
}

/** Lists the months of `year` from January, without those beyond the projection limit. */
export function listYearIncome(studio: Studio, year: number, today: CalendarDate): MonthIncome[] {
  const lastMonth = getEarlier(createMonth(year, 12), getMonthLimits(today).lastMonth);
  return listMonths(createMonth(year, 1), lastMonth).map((month) => {
    const kind = getIncomeKind(month, today);
    const amount =
      kind === 'expected'
        ? summarizeMonth(studio, month, today).expected
        : sumBy(listMonthPayments(studio, month), ({ payment }) => payment.amount);
    return { month, kind, amount };
  });
}

/** Returns one total for each kind in `months`. A prepayment is in both, so they are never added. */
export function listIncomeTotals(months: readonly MonthIncome[]): IncomeTotal[] {
  const totals = new Map<IncomeKind, IncomeTotal>();
  for (const { month, kind, amount } of months) {
    const total = totals.get(kind) ?? { kind, amount: 0, firstMonth: month };
    totals.set(kind, { ...total, amount: total.amount + amount, lastMonth: month });
  }
  return [...totals.values()];
}

/** Lists the payments and refunds whose `paidOn` is in `month`, oldest first. */
export function listMonthPayments(studio: Studio, month: Month): StudentPayment[] {
  return [...(groupPaymentsByMonth(studio.students).get(month) ?? [])].sort((first, second) =>
    comparePayments(first.payment, second.payment),
  );
}

export function hasPaymentsInYear(studio: Studio, year: number): boolean {
  return listPaymentYears(studio).includes(year);
}

/** The range starts with the earliest payment's year, and at the latest with last year. */
export function getReportYears(
  studio: Studio,
  today: CalendarDate,
): { firstYear: number; lastYear: number } {
  const { firstMonth, lastMonth } = getMonthLimits(today);
  return {
    firstYear: Math.min(getYear(firstMonth), ...listPaymentYears(studio)),
    lastYear: getYear(lastMonth),
  };
}

/** Lists the calendar years that have a payment or refund, latest first. */
export function listPaymentYears(studio: Studio): number[] {
  const years = new Set([...groupPaymentsByMonth(studio.students).keys()].map(getYear));
  return [...years].sort((first, second) => second - first);
}

const groupPaymentsByMonth = memoizeByObject(
  (students: Studio['students']): ReadonlyMap<Month, readonly StudentPayment[]> =>
    groupBy(
      [...students.values()].flatMap(({ student, payments }) =>
        payments.map((payment) => ({ student, payment })),
      ),
      ({ payment }) => getMonth(payment.paidOn),
    ),
);
