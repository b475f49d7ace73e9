import * as z from 'zod/mini';
import {
  createTextSchema,
  dateSchema,
  defaultToNull,
  idSchema,
  isDeletedSchema,
  MAX_LENGTH,
  monthSchema,
  signedAmountSchema,
} from './fields';

export const PAYMENT_METHODS = ['cash', 'bank', 'card', 'other'] as const;

export const paymentSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  /** Positive for a payment and negative for a refund. */
  amount: signedAmountSchema,
  paidOn: dateSchema,
  method: z.enum(PAYMENT_METHODS),
  billMonth: monthSchema,
  note: z.nullable(createTextSchema(MAX_LENGTH.note)),
  /** Non-null exactly when this record is a refund. */
  refundedPaymentId: defaultToNull(idSchema),
  isDeleted: isDeletedSchema,
});

export type Payment = z.infer<typeof paymentSchema>;
export type PaymentMethod = Payment['method'];
