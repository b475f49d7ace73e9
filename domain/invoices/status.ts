import { isRolledOver } from '../billing/charges';
import type { MonthCharges } from '../billing/charges';
import type { LedgerMonth } from '../billing/ledger';
import type { Month } from '../dates/calendar';
import { memoizeByObject } from '../memoize';
import type { InvoiceCharges, InvoiceLine } from '../records/invoice';

export type InvoiceStatus = 'draft' | 'sent' | 'partial' | 'paid' | 'needsReissue';

export function createInvoiceId(studentId: string, billMonth: Month): string {
  return `${studentId}_${billMonth}`;
}

/** Builds the month's current invoice lines. Waived lessons and trials are omitted. */
export function buildInvoiceCharges(charges: MonthCharges): InvoiceCharges {
  const lessonLines = charges.occurrences
    .filter(
      (occurrence) =>
        occurrence.trialId === null &&
        (occurrence.status !== 'cancelled' || isRolledOver(occurrence)),
    )
    .map((occurrence): InvoiceLine => ({
      kind: occurrence.status === 'cancelled' ? 'rollover' : 'lesson',
      sourceId: occurrence.id,
      date: occurrence.actualDate,
      label: null,
      fee: occurrence.originalFee,
    }));
  const adjustmentLines = charges.adjustments.map(({ id, label, amount }): InvoiceLine => ({
    kind: 'adjustment',
    sourceId: id,
    date: null,
    label,
    fee: amount,
  }));
  return {
    lines: [...lessonLines, ...adjustmentLines],
    credits: [...charges.credits],
    creditsApplied: charges.creditsApplied,
    total: charges.totalAmount,
  };
}

/** Returns whether the month has a sent invoice or anything to bill. Free lessons bill nothing. */
export function hasInvoice(ledgerMonth: LedgerMonth): boolean {
  const { invoice, tuitionAmount, rolloverAmount, adjustments } = ledgerMonth;
  return invoice !== null || tuitionAmount > 0 || rolloverAmount > 0 || adjustments.length > 0;
}

/** Memoized, so that an edit compares only the edited student's invoices again. */
export const getInvoiceStatus = memoizeByObject((ledgerMonth: LedgerMonth): InvoiceStatus => {
  const { invoice, allocatedAmount, pendingAmount } = ledgerMonth;
  if (!invoice) return 'draft';
  if (!areChargesEqual(invoice, buildInvoiceCharges(ledgerMonth))) return 'needsReissue';
  if (pendingAmount === 0) return 'paid';
  return allocatedAmount > 0 ? 'partial' : 'sent';
});

/** Returns whether the invoice is sent and its snapshot still matches the month. */
export function isInvoiceCurrent(status: InvoiceStatus): boolean {
  return status !== 'draft' && status !== 'needsReissue';
}

/** Compares what the invoice prints. Line order and source ids are not printed, so they are ignored. */
export function areChargesEqual(first: InvoiceCharges, second: InvoiceCharges): boolean {
  return serializeCharges(first) === serializeCharges(second);
}

/** Returns a string that is equal for equal charges. */
export function serializeCharges({ lines, credits, total }: InvoiceCharges): string {
  return JSON.stringify([
    lines.map(serializeLine).sort(),
    credits
      .map(({ sourceMonth, sourceDate, amount }) => [sourceMonth, sourceDate, amount].join())
      .sort(),
    total,
  ]);
}

/** Returns a string that is equal for lines that print the same. */
export function serializeLine({ kind, date, label, fee }: InvoiceLine): string {
  return [kind, date, fee, label].join();
}
