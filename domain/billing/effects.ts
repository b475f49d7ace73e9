import type { CalendarDate, Month } from '../dates/calendar';
import type { Edit } from '../edits/edit';
import { areChargesEqual, buildInvoiceCharges, getInvoiceStatus } from '../invoices/status';
import type { Amount } from '../money/amount';
import type { StudentRecords } from '../studio/studio';
import { previewEdits } from '../studio/studioIndex';
import { getLedger, getLedgerMonth } from './ledger';

export interface MonthEffect {
  month: Month;
  totalBefore: Amount;
  totalAfter: Amount;
}

/** Lists the months whose total `edits` would change for this student, in ascending order. */
export function listMonthEffects(
  records: StudentRecords,
  edits: readonly Edit[],
  today: CalendarDate,
): MonthEffect[] {
  const editedRecords = previewEdits(records, edits);
  const months = new Set([
    ...getLedger(records, today).months.keys(),
    ...getLedger(editedRecords, today).months.keys(),
  ]);
  return [...months]
    .sort()
    .map((month) => ({
      month,
      totalBefore: getLedgerMonth(records, month, today).totalAmount,
      totalAfter: getLedgerMonth(editedRecords, month, today).totalAmount,
    }))
    .filter(({ totalBefore, totalAfter }) => totalBefore !== totalAfter);
}

/** Returns whether `edits` change a sent invoice, in its total or only its lines, so that it needs reissue. */
export function causesReissue(
  records: StudentRecords,
  edits: readonly Edit[],
  today: CalendarDate,
): boolean {
  const editedRecords = previewEdits(records, edits);
  return records.invoices.some(({ billMonth }) => {
    const before = getLedgerMonth(records, billMonth, today);
    const after = getLedgerMonth(editedRecords, billMonth, today);
    return (
      getInvoiceStatus(after) === 'needsReissue' &&
      !areChargesEqual(buildInvoiceCharges(before), buildInvoiceCharges(after))
    );
  });
}
