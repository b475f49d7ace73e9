import * as z from 'zod/mini';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  isDeletedSchema,
  MAX_LENGTH,
  monthSchema,
  signedAmountSchema,
} from './fields';

export const adjustmentSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  /** Positive for a charge and negative for a discount. */
  amount: signedAmountSchema,
  billMonth: monthSchema,
  label: createRequiredTextSchema(MAX_LENGTH.label, 'Say what this is for.'),
  isOpeningBalance: z.boolean(),
  createdOn: dateSchema,
  isDeleted: isDeletedSchema,
});

export type Adjustment = z.infer<typeof adjustmentSchema>;
