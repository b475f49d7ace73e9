import { addMonths } from '../dates/calendar';
import { createFormatters } from '../formatters';
import type { Formatters } from '../formatters';
import { sumBy } from '../lists';
import { memoizeByKey } from '../memoize';
import type { Amount } from '../money/amount';
import type { Credit, InvoiceLine } from '../records/invoice';
import { toSingleLine } from '../singleLine';
import type { InvoiceDocument } from './document';

export interface LabelledText {
  label: string;
  value: string;
}

export interface InvoiceTextRow {
  date: string;
  description: string;
  amount: string;
  isCredit: boolean;
}

/** The display strings of one invoice. The HTML, PDF and email layouts only position these strings. */
export interface InvoiceText {
  studioName: string;
  contactLines: string[];
  /** "Invoice" or "Draft". */
  title: string;
  /** "No. 0012", "No. 0012 · Revision 2" or "Not yet issued". */
  reference: string;
  studentName: string;
  monthName: string;
  parties: LabelledText[];
  dates: LabelledText[];
  rows: InvoiceTextRow[];
  total: LabelledText;
  /** The rows between the total and the amount due. */
  balanceRows: LabelledText[];
  amountDue: LabelledText;
  isSettled: boolean;
  /** The due date or the paid state, under the amount due. Empty for an unpaid draft. */
  dueNote: string;
  /** Null when the teacher has none. `value` may contain line breaks. */
  instructions: LabelledText | null;
  /** Identifies a page that is separated from the first. */
  footer: string;
}

export const COLUMN_TITLES = { date: 'Date', description: 'Description', amount: 'Amount' };

const getLocaleFormatters = memoizeByKey((locale: string) =>
  memoizeByKey((currency: string) => createFormatters({ locale, currency })),
);

export function formatInvoiceDocument(document: InvoiceDocument): InvoiceText {
  const { studio, issue } = document;
  const formatters = getLocaleFormatters(studio.locale)(studio.currency);
  const { formatDate, formatExactAmount } = formatters;
  const studioName = toSingleLine(studio.studioName);
  const studentName = toSingleLine(document.studentName);
  const monthName = formatters.formatMonth(document.billMonth);
  const instructions = studio.paymentInstructions.trim();
  return {
    studioName,
    contactLines: [studio.contactEmail ?? '', studio.contactPhone ?? '']
      .map(toSingleLine)
      .filter(Boolean),
    title: issue ? 'Invoice' : 'Draft',
    reference: issue ? formatReference(issue) : 'Not yet issued',
    studentName,
    monthName,
    parties: [
      { label: 'Billed to', value: toSingleLine(document.parentName) || studentName },
      { label: 'Student', value: studentName },
      { label: 'Month', value: monthName },
    ],
    dates: issue
      ? [
          { label: 'Issued', value: formatDate(issue.issuedOn) },
          { label: 'Due', value: formatDate(issue.dueOn) },
        ]
      : [],
    rows: listRows(document, formatters),
    total: { label: 'Total', value: formatExactAmount(document.total) },
    balanceRows: listBalanceRows(document, formatters),
    amountDue: { label: 'Amount due', value: formatExactAmount(document.amountDue) },
    isSettled: document.amountDue === 0,
    dueNote: formatDueNote(document, formatters),
    instructions: instructions ? { label: 'How to pay', value: instructions } : null,
    footer: `${studioName} · ${studentName} · ${monthName}`,
  };
}

/** Returns "No. 0012" or "No. 0012 · Revision 2". */
export function formatReference(issue: { number: number; revision: number }): string {
  const numberText = `No. ${String(issue.number).padStart(4, '0')}`;
  return issue.revision > 1 ? `${numberText} · Revision ${issue.revision}` : numberText;
}

/** Names the PDF of `documents`, which share one month, without characters that file systems reject. */
export function createInvoiceFileName(documents: readonly InvoiceDocument[]): string {
  const [first, second] = documents;
  const title = first && !second ? `Invoice ${first.studentName}` : 'Invoices';
  const safeTitle = toSingleLine(title.replace(/[\\/:*?"<>|#%]/g, ' '));
  // 56 code points and the suffix fit the 255-byte limit of a file name.
  return `${[...safeTitle].slice(0, 56).join('')} ${first?.billMonth ?? ''}.pdf`;
}

function listRows(document: InvoiceDocument, formatters: Formatters): InvoiceTextRow[] {
  function createRow(date: string, description: string, amount: Amount): InvoiceTextRow {
    return {
      date,
      description: toSingleLine(description),
      amount: formatters.formatExactAmount(amount),
      isCredit: amount < 0,
    };
  }

  if (document.lines.length === 0) return [createRow('', 'No lessons or charges this month', 0)];
  const excessDiscount = -sumBy(document.lines, ({ fee }) => fee);
  return [
    ...document.lines.map((line) =>
      createRow(
        line.date ? formatters.formatShortDate(line.date) : '',
        describeLine(line, document, formatters),
        line.fee,
      ),
    ),
    ...document.credits.map((credit) =>
      createRow('', describeCredit(credit, formatters), -credit.amount),
    ),
    ...(excessDiscount > 0 ? [createRow('', 'Kept as credit for later', excessDiscount)] : []),
  ];
}

function describeLine(
  { kind, label }: InvoiceLine,
  { instrument, billMonth }: InvoiceDocument,
  formatters: Formatters,
): string {
  if (kind !== 'rollover') return label ?? `${instrument} lesson`;
  return `Cancelled, rolled over to ${formatters.formatMonthName(addMonths(billMonth, 1))}`;
}

function describeCredit({ sourceDate, sourceMonth }: Credit, formatters: Formatters): string {
  return sourceDate
    ? `Credit for the ${formatters.formatShortDate(sourceDate)} lesson`
    : `Credit from ${formatters.formatMonthName(sourceMonth)}`;
}

function listBalanceRows(document: InvoiceDocument, formatters: Formatters): LabelledText[] {
  return [
    { label: 'Changes since it was sent', amount: document.changeAmount },
    { label: 'Payments received', amount: -document.paidAmount },
    { label: 'Previous balance', amount: document.previousBalance },
  ]
    .filter(({ amount }) => amount !== 0)
    .map(({ label, amount }) => ({ label, value: formatters.formatExactAmount(amount) }));
}

function formatDueNote(document: InvoiceDocument, formatters: Formatters): string {
  const { amountDue, paidAmount, prepaidAmount, issue } = document;
  if (amountDue > 0) return issue ? `Please pay by ${formatters.formatDate(issue.dueOn)}` : '';
  if (prepaidAmount > 0) {
    return `${formatters.formatExactAmount(prepaidAmount)} paid ahead. Thank you!`;
  }
  return paidAmount > 0 ? 'Paid in full. Thank you!' : 'Nothing to pay';
}
