import * as z from 'zod/mini';
import { getLedger, getLedgerMonth, listUnpaidMonths } from '../billing/ledger';
import type { StudentMonth } from '../billing/monthSummary';
import { addDays } from '../dates/calendar';
import type { CalendarDate, Month } from '../dates/calendar';
import { sumBy } from '../lists';
import { monthSchema } from '../records/fields';
import { invoiceChargesSchema, invoiceSchema } from '../records/invoice';
import type { Invoice } from '../records/invoice';
import { teacherSettingsSchema } from '../records/teacher';
import type { Teacher } from '../records/teacher';
import { getFullName } from '../students/names';
import type { StudentRecords, Studio } from '../studio/studio';
import { buildInvoiceCharges, createInvoiceId, getInvoiceStatus, isInvoiceCurrent } from './status';

/**
 * Everything that one invoice prints, as plain data.
 * `amountDue` = `total` + `changeAmount` − `paidAmount` + `previousBalance`.
 */
export const invoiceDocumentSchema = z.extend(invoiceChargesSchema, {
  studio: z.pick(teacherSettingsSchema, {
    studioName: true,
    contactEmail: true,
    contactPhone: true,
    paymentInstructions: true,
    locale: true,
    currency: true,
  }),
  studentName: z.string(),
  instrument: z.string(),
  parentName: z.string(),
  billMonth: monthSchema,
  /** Null for a draft. */
  issue: z.nullable(
    z.pick(invoiceSchema, { number: true, revision: true, issuedOn: true, dueOn: true }),
  ),
  /** The month's current total minus `total`. Non-zero only while a reissue is outstanding. */
  changeAmount: z.int(),
  /** The payments allocated to this month. */
  paidAmount: z.int(),
  /** What is unpaid in earlier open months. Later months are never included. */
  previousBalance: z.int(),
  amountDue: z.int(),
  /** What the family has paid beyond every open month. */
  prepaidAmount: z.int(),
});

export type InvoiceDocument = z.infer<typeof invoiceDocumentSchema>;

/** Builds the document of the snapshot `invoice`, with the payments recorded as of `today`. */
export function buildIssuedDocument(
  teacher: Teacher,
  records: StudentRecords,
  invoice: Invoice,
  today: CalendarDate,
): InvoiceDocument {
  const { billMonth, number, revision, issuedOn, dueOn } = invoice;
  const { studioName, contactEmail, contactPhone, paymentInstructions, locale, currency } = teacher;
  const issuedRecords = includeInvoice(records, invoice);
  const ledger = getLedger(issuedRecords, today);
  const ledgerMonth = getLedgerMonth(issuedRecords, billMonth, today);
  const earlierMonths = listUnpaidMonths(ledger).filter(({ month }) => month < billMonth);
  // `prepaidAmount` is negative when a refund outlives its payment, which the family then owes.
  const previousBalance =
    sumBy(earlierMonths, ({ pendingAmount }) => pendingAmount) + Math.max(-ledger.prepaidAmount, 0);
  return {
    studio: { studioName, contactEmail, contactPhone, paymentInstructions, locale, currency },
    studentName: getFullName(records.student),
    instrument: records.student.instrument,
    parentName: records.student.parentName,
    billMonth,
    issue: { number, revision, issuedOn, dueOn },
    lines: invoice.lines,
    credits: invoice.credits,
    creditsApplied: invoice.creditsApplied,
    total: invoice.total,
    changeAmount: ledgerMonth.totalAmount - invoice.total,
    paidAmount: ledgerMonth.allocatedAmount,
    previousBalance,
    amountDue: ledgerMonth.pendingAmount + previousBalance,
    prepaidAmount: Math.max(ledger.prepaidAmount, 0),
  };
}

/** Builds the teacher's view of `month`: the sent invoice while it is current, otherwise a draft. */
export function buildCurrentDocument(
  teacher: Teacher,
  records: StudentRecords,
  month: Month,
  today: CalendarDate,
): InvoiceDocument {
  const ledgerMonth = getLedgerMonth(records, month, today);
  if (ledgerMonth.invoice && isInvoiceCurrent(getInvoiceStatus(ledgerMonth))) {
    return buildIssuedDocument(teacher, records, ledgerMonth.invoice, today);
  }
  const unsentFields = { number: 0, sentAt: 0, sentTo: null };
  const invoice = { ...buildNextRevision(teacher, records, month, today), ...unsentFields };
  return { ...buildIssuedDocument(teacher, records, invoice, today), issue: null };
}

export function buildCurrentDocuments(
  studio: Studio,
  studentMonths: readonly StudentMonth[],
  today: CalendarDate,
): InvoiceDocument[] {
  return studentMonths.flatMap(({ student, ledgerMonth }) => {
    const records = studio.students.get(student.id);
    return records ? [buildCurrentDocument(studio.teacher, records, ledgerMonth.month, today)] : [];
  });
}

/** Builds the snapshot that issuing `month` on `today` stores, without its number and delivery. */
export function buildNextRevision(
  teacher: Teacher,
  records: StudentRecords,
  month: Month,
  today: CalendarDate,
): Omit<Invoice, 'number' | 'sentAt' | 'sentTo'> {
  const ledgerMonth = getLedgerMonth(records, month, today);
  return {
    ...buildInvoiceCharges(ledgerMonth),
    id: createInvoiceId(records.student.id, month),
    studentId: records.student.id,
    billMonth: month,
    revision: (ledgerMonth.invoice?.revision ?? 0) + 1,
    issuedOn: today,
    dueOn: addDays(today, teacher.invoiceDueDays),
  };
}

/** An invoice opens its month, which lets earlier overpayments cover a future month. */
function includeInvoice(records: StudentRecords, invoice: Invoice): StudentRecords {
  const isMonthInvoiced = records.invoices.some(({ id }) => id === invoice.id);
  return isMonthInvoiced ? records : { ...records, invoices: [...records.invoices, invoice] };
}
