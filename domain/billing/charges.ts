import { getEarlier, getMonthEnd, listMonths, MIN_DATE } from '../dates/calendar';
import type { Month } from '../dates/calendar';
import { compareStrings, groupBy, sumBy } from '../lists';
import type { Amount } from '../money/amount';
import type { Adjustment } from '../records/adjustment';
import type { Credit } from '../records/invoice';
import { expandOccurrences } from '../schedule/expand';
import type { Occurrence } from '../schedule/occurrence';
import type { StudentRecords } from '../studio/studio';

/** What one student is charged in one month. `docs/billing.md` defines each amount. */
export interface MonthCharges {
  month: Month;
  /** Every lesson of the month in time order, cancelled ones included. */
  occurrences: readonly Occurrence[];
  adjustments: readonly Adjustment[];
  tuitionAmount: Amount;
  rolloverAmount: Amount;
  /** The earlier credits that this month uses, oldest first. */
  credits: readonly Credit[];
  creditsApplied: Amount;
  totalAmount: Amount;
}

interface Charges {
  /** Consecutive months up to `lastMonth`. */
  months: MonthCharges[];
  /** The credits that remain after `lastMonth`, oldest first. */
  unusedCredits: Credit[];
}

/** Computes the student's charges from the first month that has a record up to `lastMonth`. */
export function computeCharges(records: StudentRecords, lastMonth: Month): Charges {
  const occurrences = expandOccurrences(records, { from: MIN_DATE, to: getMonthEnd(lastMonth) });
  const occurrencesByMonth = groupBy(occurrences, ({ billMonth }) => billMonth);
  const adjustmentsByMonth = groupBy(
    [...records.adjustments].sort(compareAdjustments),
    ({ billMonth }) => billMonth,
  );
  const firstMonth = [...records.adjustments, ...records.payments, ...records.invoices]
    .map(({ billMonth }) => billMonth)
    .reduce(getEarlier, occurrences[0]?.billMonth ?? lastMonth);

  const unusedCredits: Credit[] = [];
  const months = listMonths(firstMonth, lastMonth).map((month) =>
    chargeMonth(
      month,
      occurrencesByMonth.get(month) ?? [],
      adjustmentsByMonth.get(month) ?? [],
      unusedCredits,
    ),
  );
  return { months, unusedCredits };
}

/** Computes one month, taking from and then adding to the queue `availableCredits`. */
export function chargeMonth(
  month: Month,
  occurrences: readonly Occurrence[],
  adjustments: readonly Adjustment[],
  availableCredits: Credit[],
): MonthCharges {
  const rollovers = occurrences.filter(isRolledOver);
  const tuitionAmount = sumBy(occurrences, ({ fee }) => fee);
  const rolloverAmount = sumBy(rollovers, ({ originalFee }) => originalFee);
  const adjustmentAmount = sumBy(adjustments, ({ amount }) => amount);
  // A rolled-over fee stays in this month's total. Dropping it too would refund it twice.
  const subtotalAmount = tuitionAmount + rolloverAmount + adjustmentAmount;
  const chargeableAmount = Math.max(subtotalAmount, 0);
  const credits = takeCredits(availableCredits, chargeableAmount);
  const creditsApplied = sumBy(credits, ({ amount }) => amount);

  for (const { id, actualDate, originalFee } of rollovers) {
    availableCredits.push({
      amount: originalFee,
      sourceMonth: month,
      sourceOccurrenceId: id,
      sourceDate: actualDate,
    });
  }
  if (subtotalAmount < 0) {
    availableCredits.push({
      amount: -subtotalAmount,
      sourceMonth: month,
      sourceOccurrenceId: null,
      sourceDate: null,
    });
  }

  const totalAmount = chargeableAmount - creditsApplied;
  return {
    month,
    occurrences,
    adjustments,
    tuitionAmount,
    rolloverAmount,
    credits,
    creditsApplied,
    totalAmount,
  };
}

/** Returns whether `occurrence` yields a credit. A free lesson has nothing to roll over. */
export function isRolledOver({ cancelOutcome, originalFee }: Occurrence): boolean {
  return cancelOutcome === 'rollover' && originalFee > 0;
}

/** Removes up to `maxAmount` from the front of `availableCredits` and returns the removed part. */
function takeCredits(availableCredits: Credit[], maxAmount: Amount): Credit[] {
  const takenCredits: Credit[] = [];
  let remainingAmount = maxAmount;
  while (remainingAmount > 0) {
    const credit = availableCredits.shift();
    if (!credit) break;
    const amount = Math.min(credit.amount, remainingAmount);
    takenCredits.push({ ...credit, amount });
    if (amount < credit.amount)
      availableCredits.unshift({ ...credit, amount: credit.amount - amount });
    remainingAmount -= amount;
  }
  return takenCredits;
}

function compareAdjustments(first: Adjustment, second: Adjustment): number {
  return compareStrings(first.createdOn, second.createdOn) || compareStrings(first.id, second.id);
}
