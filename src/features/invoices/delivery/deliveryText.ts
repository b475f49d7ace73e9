import type { DeliveryMethod, DeliveryOutcome } from '../../../../domain/api/invoices';
import { formatCount } from '../../../../domain/formatters';
import type { Formatters } from '../../../../domain/formatters';
import { classifyOutcome } from '../../../../domain/invoices/delivery';
import type { InvoiceDocument } from '../../../../domain/invoices/document';
import type { StudentInvoice } from '../../../../domain/invoices/summary';
import { sumBy } from '../../../../domain/lists';
import { getFullName } from '../../../../domain/students/names';
import type { ConfirmOptions } from '../../../components/ui/ConfirmProvider';
import type { DeliveryReport } from './useInvoiceDelivery';

export const OUTCOME_MESSAGES: Record<DeliveryOutcome, string> = {
  emailed: 'Emailed',
  markedAsSent: 'Marked as sent',
  alreadySent: 'Already sent',
  nothingToBill: 'Nothing to bill',
  noEmail: 'No email · share or print',
  recipientRejected: 'Email address was rejected',
  mailUnavailable: 'Email service isn’t responding',
  dailyLimitReached: 'Daily email limit reached. Try tomorrow.',
  inProgress: 'Already being sent. Retry in a few minutes.',
  interrupted: 'Didn’t finish. It’s safe to retry.',
};

export function formatActionLabel(
  method: DeliveryMethod,
  invoices: readonly StudentInvoice[],
): string {
  if (method === 'copy') return 'Email a copy';
  if (method === 'manual') {
    return invoices.length === 1 ? 'Mark as sent' : `Mark ${invoices.length} as sent`;
  }
  if (invoices.length > 1) return `Send ${invoices.length} invoices`;
  return invoices[0]?.status === 'needsReissue' ? 'Reissue invoice' : 'Send invoice';
}

export function buildConfirmation(
  method: DeliveryMethod,
  invoices: readonly StudentInvoice[],
  documents: readonly InvoiceDocument[],
  formatters: Formatters,
): ConfirmOptions {
  const student = invoices.length === 1 ? invoices[0]?.student : undefined;
  const subject = student ? `${getFullName(student)}’s invoice` : `${invoices.length} invoices`;
  const amountText = describeAmounts(documents, formatters);
  if (method === 'manual') {
    return {
      title: `Mark ${subject} as sent?`,
      message: `${amountText} ${student ? 'It is' : 'Each is'} issued with today’s date. No email goes out.`,
      confirmLabel: 'Yes, mark as sent',
    };
  }
  const recipientText = student
    ? `The PDF goes to ${student.parentEmail}.`
    : 'Each parent gets an email with the PDF.';
  return {
    title: `Email ${subject}?`,
    message: `${amountText} ${recipientText}`,
    confirmLabel: 'Send now',
  };
}

/** States the amount due too when it differs, because the email leads with that figure. */
function describeAmounts(
  documents: readonly InvoiceDocument[],
  { formatAmount }: Formatters,
): string {
  const total = sumBy(documents, (document) => document.total);
  const amountDue = sumBy(documents, (document) => document.amountDue);
  const totalText = `${documents.length === 1 ? 'The total is' : 'Together they total'} ${formatAmount(total)}.`;
  return amountDue === total
    ? totalText
    : `${totalText} With payments and earlier months, ${formatAmount(amountDue)} is due.`;
}

/** Returns "3 invoices sent" or "2 sent, 1 not sent". */
export function formatReportTitle({ request, results }: DeliveryReport): string {
  const categories = results.map(({ outcome }) => classifyOutcome(outcome));
  const deliveredCount = categories.filter((category) => category === 'delivered').length;
  const failedCount = categories.filter((category) => category === 'failed').length;
  const verb = request.method === 'manual' ? 'marked as sent' : 'sent';
  if (failedCount === 0) {
    return deliveredCount === 0
      ? 'Nothing left to send'
      : `${formatCount(deliveredCount, 'invoice')} ${verb}`;
  }
  return deliveredCount === 0
    ? `${formatCount(failedCount, 'invoice')} not ${verb}`
    : `${deliveredCount} ${verb}, ${failedCount} not ${verb}`;
}

/** Returns why the student's invoice failed in `report`, or null if it did not. */
export function findFailureMessage(
  report: DeliveryReport | null,
  { student, ledgerMonth }: StudentInvoice,
): string | null {
  if (report?.request.month !== ledgerMonth.month) return null;
  const outcome = report.results.find(({ studentId }) => studentId === student.id)?.outcome;
  return outcome && classifyOutcome(outcome) === 'failed' ? OUTCOME_MESSAGES[outcome] : null;
}
