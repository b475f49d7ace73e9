import { getYear } from '../../dates/calendar';
import { compareStrings } from '../../lists';
import { compareStudentNames, getFullName } from '../../students/names';
import type { Studio } from '../../studio/studio';
import { writeCsv } from './writeCsv';

const HEADER = [
  'Date',
  'Student',
  'Parent',
  'Type',
  'Amount',
  'Currency',
  'Method',
  'For month',
  'Note',
];

/** Writes the payments and refunds whose `paidOn` is in `year`, oldest first. Refunds are negative. */
export function createPaymentsCsv(studio: Studio, year: number, decimalSeparator: string): string {
  const rows = [...studio.students.values()]
    .flatMap(({ student, payments }) => payments.map((payment) => ({ student, payment })))
    .filter(({ payment }) => getYear(payment.paidOn) === year)
    .sort(
      (first, second) =>
        compareStrings(first.payment.paidOn, second.payment.paidOn) ||
        compareStudentNames(first.student, second.student) ||
        second.payment.amount - first.payment.amount,
    )
    .map(({ student, payment }) => [
      payment.paidOn,
      getFullName(student),
      student.parentName,
      payment.amount < 0 ? 'Refund' : 'Payment',
      { amount: payment.amount },
      studio.teacher.currency,
      payment.method,
      payment.billMonth,
      payment.note,
    ]);
  return writeCsv([HEADER, ...rows], decimalSeparator);
}
