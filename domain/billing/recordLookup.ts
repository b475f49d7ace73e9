import type { Adjustment } from '../records/adjustment';
import type { Payment } from '../records/payment';
import type { Studio } from '../studio/studio';

export function findPayment(studio: Studio, paymentId: string): Payment | undefined {
  return [...studio.students.values()]
    .flatMap(({ payments }) => payments)
    .find(({ id }) => id === paymentId);
}

export function findAdjustment(studio: Studio, adjustmentId: string): Adjustment | undefined {
  return [...studio.students.values()]
    .flatMap(({ adjustments }) => adjustments)
    .find(({ id }) => id === adjustmentId);
}
