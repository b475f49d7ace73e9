import { sumBy } from '../lists';
import type { Amount } from '../money/amount';
import type { Adjustment } from '../records/adjustment';
import type { Credit } from '../records/invoice';
import type { Payment } from '../records/payment';
import type { Occurrence } from '../schedule/occurrence';
import { isRolledOver } from './charges';
import type { MonthCharges } from './charges';
import type { LedgerMonth } from './ledger';
import type { Figure } from './monthSummary';

/** One part of a month's total. A negative `amount` lowers the total. */
export type ChargeLine = { id: string; amount: Amount } & (
  | { kind: 'lessons'; occurrences: readonly Occurrence[] }
  | { kind: 'rollover'; occurrence: Occurrence }
  | { kind: 'adjustment'; adjustment: Adjustment }
  | { kind: 'credit'; credit: Credit }
  /** The part of a discount that exceeds the month's charges and becomes a credit. */
  | { kind: 'excessDiscount' }
);

/** One part of a month's received amount. */
type ReceiptLine = { id: string; amount: Amount } & (
  | { kind: 'payment'; payment: Payment }
  /** Surplus that came from other months if positive, or went to other months if negative. */
  | { kind: 'transfer' }
);

export type LedgerLine = ChargeLine | ReceiptLine;

/** Lists the month's lessons that are not cancelled. A converted student's trial is omitted. */
export function listBilledLessons({ occurrences }: MonthCharges): Occurrence[] {
  return occurrences.filter(({ status, trialId }) => status !== 'cancelled' && trialId === null);
}

/** Lists lines that sum to the month's `totalAmount`. */
export function listChargeLines(charges: MonthCharges): ChargeLine[] {
  const { month, tuitionAmount } = charges;
  const occurrences = listBilledLessons(charges);
  const lines: ChargeLine[] = [];
  if (occurrences.length > 0) {
    lines.push({ kind: 'lessons', id: `lessons:${month}`, amount: tuitionAmount, occurrences });
  }
  for (const occurrence of charges.occurrences.filter(isRolledOver)) {
    lines.push({ kind: 'rollover', id: occurrence.id, amount: occurrence.originalFee, occurrence });
  }
  for (const adjustment of charges.adjustments) lines.push(createAdjustmentLine(adjustment));
  for (const [index, credit] of charges.credits.entries()) {
    lines.push({ kind: 'credit', id: `credit:${month}:${index}`, amount: -credit.amount, credit });
  }
  const excessAmount = -sumBy(lines, ({ amount }) => amount);
  if (excessAmount > 0) {
    lines.push({ kind: 'excessDiscount', id: `excess:${month}`, amount: excessAmount });
  }
  return lines;
}

/** Lists lines that sum to the month's `receivedAmount`. */
export function listReceiptLines({ month, payments, receivedAmount }: LedgerMonth): ReceiptLine[] {
  const lines = payments.map(createPaymentLine);
  const amount = receivedAmount - sumBy(payments, (payment) => payment.amount);
  return amount === 0 ? lines : [...lines, { kind: 'transfer', id: `transfer:${month}`, amount }];
}

/** Lists the lines behind one student's `figure`. Pending and Expected have none. */
export function listFigureLines(ledgerMonth: LedgerMonth, figure: Figure): LedgerLine[] {
  switch (figure) {
    case 'billed':
      return listChargeLines(ledgerMonth);
    case 'rolledOver':
      return listChargeLines(ledgerMonth).filter(({ kind }) => kind === 'rollover');
    case 'received':
      return listReceiptLines(ledgerMonth);
    case 'pending':
    case 'expected':
      return [];
  }
}

function createAdjustmentLine(adjustment: Adjustment): ChargeLine {
  return { kind: 'adjustment', id: adjustment.id, amount: adjustment.amount, adjustment };
}

export function createPaymentLine(payment: Payment): ReceiptLine {
  return { kind: 'payment', id: payment.id, amount: payment.amount, payment };
}
