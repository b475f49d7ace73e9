import type { Formatters } from '../../../../domain/formatters';
import type { Payment } from '../../../../domain/records/payment';

/** Returns "$200 paid on Mar 3, 2027" or "$40 refunded on Mar 9, 2027". */
export function formatPaymentSummary({ amount, paidOn }: Payment, formatters: Formatters): string {
  const verb = amount < 0 ? 'refunded' : 'paid';
  return `${formatters.formatAmount(Math.abs(amount))} ${verb} on ${formatters.formatDate(paidOn)}`;
}
