import { sumBy } from '../lists';
import type { Amount } from '../money/amount';
import type { Payment } from '../records/payment';
import { CommandError } from '../result';
import { getFullName } from '../students/names';
import type { StudentRecords } from '../studio/studio';
import { createEdit, pickChangedFields } from './edit';
import type { Edit, RecordWrite } from './edit';

/** `amount` is positive, for a refund too. */
export type PaymentDetails = Pick<Payment, 'amount' | 'paidOn' | 'method' | 'billMonth' | 'note'>;

export function recordPayment(
  id: string,
  { student }: StudentRecords,
  details: PaymentDetails,
): Edit {
  assertPositiveAmount(details.amount);
  return createEdit(`Record a payment for ${getFullName(student)}`, [
    { collection: 'payments', id, fields: { studentId: student.id, ...details } },
  ]);
}

/** Writes the `details` that differ from `payment`, as the form opened it. Refunds follow its month. */
export function updatePayment(
  records: StudentRecords,
  payment: Payment,
  details: PaymentDetails,
): Edit {
  assertPositiveAmount(details.amount);
  const fields = pickChangedFields<PaymentDetails>(payment, details);
  const { amount, billMonth } = { ...getCurrentPayment(records, payment), ...fields };
  if (amount < sumRefunds(records, payment)) {
    throw new CommandError('The payment can’t be less than what you already refunded.');
  }
  return createEdit(`Edit ${getFullName(records.student)}’s payment`, [
    createPaymentWrite(payment, fields),
    ...listRefunds(records, payment).map((refund) =>
      createPaymentWrite(refund, pickChangedFields(refund, { billMonth })),
    ),
  ]);
}

/** Deletes a refund, or a payment together with its refunds. */
export function deletePayment(records: StudentRecords, payment: Payment): Edit {
  return createEdit(
    `Delete ${getFullName(records.student)}’s ${payment.amount < 0 ? 'refund' : 'payment'}`,
    [payment, ...listRefunds(records, payment)].map((record) =>
      createPaymentWrite(record, { isDeleted: true }),
    ),
  );
}

export function refundPayment(
  id: string,
  records: StudentRecords,
  payment: Payment,
  details: Omit<PaymentDetails, 'billMonth'>,
): Edit {
  assertPositiveAmount(details.amount);
  const currentPayment = getCurrentPayment(records, payment);
  if (details.amount > getRefundableAmount(records, currentPayment)) {
    throw new CommandError('A refund can’t be more than what is left of the payment.');
  }
  const { studentId, billMonth } = currentPayment;
  return createEdit(`Refund ${getFullName(records.student)}’s payment`, [
    {
      collection: 'payments',
      id,
      fields: {
        ...details,
        amount: -details.amount,
        studentId,
        billMonth,
        refundedPaymentId: payment.id,
      },
    },
  ]);
}

export function listRefunds({ payments }: StudentRecords, payment: Payment): Payment[] {
  return payments.filter(({ refundedPaymentId }) => refundedPaymentId === payment.id);
}

export function getRefundableAmount(records: StudentRecords, payment: Payment): Amount {
  return Math.max(payment.amount - sumRefunds(records, payment), 0);
}

/** Returns the refunded part of `payment` as a positive amount. */
function sumRefunds(records: StudentRecords, payment: Payment): Amount {
  return sumBy(listRefunds(records, payment), ({ amount }) => -amount);
}

/** Another phone may have edited `payment` since a form read it. */
function getCurrentPayment({ payments }: StudentRecords, payment: Payment): Payment {
  return payments.find(({ id }) => id === payment.id) ?? payment;
}

function createPaymentWrite({ id }: Payment, fields: Partial<Payment>): RecordWrite {
  return { collection: 'payments', id, fields };
}

function assertPositiveAmount(amount: Amount): void {
  if (amount <= 0) throw new CommandError('Type an amount above zero.');
}
