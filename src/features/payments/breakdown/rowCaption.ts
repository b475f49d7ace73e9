import { listBilledLessons } from '../../../../domain/billing/lines';
import type { Figure, StudentMonth } from '../../../../domain/billing/monthSummary';
import { formatCount } from '../../../../domain/formatters';
import type { Formatters } from '../../../../domain/formatters';
import type { Student } from '../../../../domain/records/student';
import type { Household } from '../../../../domain/students/households';

/** Names `student` before `caption` when the row's title is a family's name. */
export function prefixSiblingName(household: Household, student: Student, caption: string): string {
  return household.students.length > 1 ? `${student.firstName} · ${caption}` : caption;
}

/** Formats the state of one student's month below the student's name. */
export function formatRowCaption(
  row: StudentMonth,
  figure: Figure,
  formatters: Formatters,
): string {
  const stateText = formatState(row, figure, formatters);
  return row.student.status === 'archived' ? `${stateText} · Archived` : stateText;
}

function formatState(
  { student, ledgerMonth }: StudentMonth,
  figure: Figure,
  { formatAmount }: Formatters,
): string {
  const { allocatedAmount, pendingAmount, prepaidAmount, totalAmount } = ledgerMonth;
  switch (figure) {
    case 'billed':
    case 'rolledOver':
      return student.instrument;
    case 'expected':
      return formatCount(listBilledLessons(ledgerMonth).length, 'lesson');
    case 'pending':
      return allocatedAmount > 0
        ? `${formatAmount(allocatedAmount)} of ${formatAmount(totalAmount)} paid`
        : 'Nothing paid yet';
    case 'received':
      if (prepaidAmount > 0) return `${formatAmount(prepaidAmount)} paid ahead`;
      return pendingAmount > 0 ? `${formatAmount(pendingAmount)} still to pay` : 'Paid in full';
  }
}
