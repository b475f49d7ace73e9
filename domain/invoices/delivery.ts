import { INVOICE_BATCH_SIZE } from '../api/invoices';
import type { DeliveryMethod, DeliveryOutcome, SendInvoicesRequest } from '../api/invoices';
import type { StudentMonth } from '../billing/monthSummary';
import { getInvoiceStatus, hasInvoice, isInvoiceCurrent } from './status';

const SKIP_REASONS = ['alreadySent', 'nothingToBill', 'noEmail'] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

/** Returns why `method` does not apply to this month, or null if it does. */
export function findSkipReason(
  { student, ledgerMonth }: StudentMonth,
  method: DeliveryMethod,
): SkipReason | null {
  if (!hasInvoice(ledgerMonth)) return 'nothingToBill';
  const isCurrent = isInvoiceCurrent(getInvoiceStatus(ledgerMonth));
  if (isCurrent && method !== 'copy') return 'alreadySent';
  if (method === 'manual') return null;
  if (!student.parentEmail) return 'noEmail';
  const isDelivered =
    ledgerMonth.invoice?.sentTo?.toLowerCase() === student.parentEmail.toLowerCase();
  return isCurrent && isDelivered ? 'alreadySent' : null;
}

export function classifyOutcome(outcome: DeliveryOutcome): 'delivered' | 'skipped' | 'failed' {
  if (outcome === 'emailed' || outcome === 'markedAsSent') return 'delivered';
  return SKIP_REASONS.some((reason) => reason === outcome) ? 'skipped' : 'failed';
}

/** Splits `request` into calls of at most `INVOICE_BATCH_SIZE` students, in order. */
export function splitIntoBatches(request: SendInvoicesRequest): SendInvoicesRequest[] {
  const batches: SendInvoicesRequest[] = [];
  for (let index = 0; index < request.studentIds.length; index += INVOICE_BATCH_SIZE) {
    const studentIds = request.studentIds.slice(index, index + INVOICE_BATCH_SIZE);
    batches.push({ ...request, studentIds });
  }
  return batches;
}
