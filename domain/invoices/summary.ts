import { listStudentMonths } from '../billing/monthSummary';
import type { StudentMonth } from '../billing/monthSummary';
import type { CalendarDate, Month } from '../dates/calendar';
import { compareStudentNames } from '../students/names';
import type { Studio } from '../studio/studio';
import { getInvoiceStatus, hasInvoice } from './status';
import type { InvoiceStatus } from './status';

export interface StudentInvoice extends StudentMonth {
  status: InvoiceStatus;
}

/** Each invoice is in exactly one count. `sentCount` includes paid and partly paid invoices. */
interface InvoiceSummary {
  sentCount: number;
  draftCount: number;
  reissueCount: number;
}

/** Lists the month's invoices, drafts included, by student name. */
export function listMonthInvoices(
  studio: Studio,
  month: Month,
  today: CalendarDate,
): StudentInvoice[] {
  return listStudentMonths(studio, month, today)
    .filter(({ ledgerMonth }) => hasInvoice(ledgerMonth))
    .map((entry) => ({ ...entry, status: getInvoiceStatus(entry.ledgerMonth) }))
    .sort((first, second) => compareStudentNames(first.student, second.student));
}

export function summarizeInvoices(
  studio: Studio,
  month: Month,
  today: CalendarDate,
): InvoiceSummary {
  const invoices = listMonthInvoices(studio, month, today);
  const draftCount = invoices.filter(({ status }) => status === 'draft').length;
  const reissueCount = invoices.filter(({ status }) => status === 'needsReissue').length;
  return { sentCount: invoices.length - draftCount - reissueCount, draftCount, reissueCount };
}
