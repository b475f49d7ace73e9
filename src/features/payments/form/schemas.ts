import * as z from 'zod/mini';
import type { AmountSyntax } from '../../../../domain/money/amount';
import { dateSchema, MAX_LENGTH, monthSchema } from '../../../../domain/records/fields';
import { PAYMENT_METHODS } from '../../../../domain/records/payment';
import { createAmountInputSchema, createOptionalInputSchema } from '../../../components/form';
import type { InputSchema } from '../../../components/form';

/** The fields of `PaymentDetailFields`, which payments and refunds share. */
export const paymentDetailsSchema = z.object({
  paidOn: dateSchema,
  method: z.enum(PAYMENT_METHODS),
  note: createOptionalInputSchema(MAX_LENGTH.note),
});

export const billedDetailsSchema = z.extend(paymentDetailsSchema, { billMonth: monthSchema });

export function createPositiveAmountSchema(syntax: AmountSyntax): InputSchema<number> {
  return createAmountInputSchema({ ...syntax, zeroMessage: 'Type an amount above zero.' });
}
