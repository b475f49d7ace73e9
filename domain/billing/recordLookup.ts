import { getYear } from '../dates/calendar';
import type { Adjustment } from '../records/adjustment';
import type { Payment } from '../records/payment';
import type { Studio } from '../studio/studio';

export function findPayment(studio: Studio, paymentId: string): Payment | undefined {
  return listPayments(studio).find(({ id }) => id === paymentId);
}

export function findAdjustment(studio: Studio, adjustmentId: string): Adjustment | undefined {
  return [...studio.students.values()]
    .flatMap(({ adjustments }) => adjustments)
    .find(({ id }) => id === adjustmentId);
}

/** Lists the calendar years that have a payment or refund, latest first. */
export function listPaymentYears(studio: Studio): number[] {
  const years = new Set(listPayments(studio).map(({ paidOn }) => getYear(paidOn)));
  return [...years].sort((first, second) => second - first);
}

function listPayments(studio: Studio): Payment[] {
  return [...studio.students.values()].flatMap(({ payments }) => payments);
}
