import * as z from 'zod/mini';
import type { CalendarDate, Month } from '../../../../domain/dates/calendar';
import { addAdjustment, updateAdjustment } from '../../../../domain/edits/adjustmentCommands';
import type { Edit } from '../../../../domain/edits/edit';
import type { Amount, AmountSyntax } from '../../../../domain/money/amount';
import { adjustmentSchema } from '../../../../domain/records/adjustment';
import type { Adjustment } from '../../../../domain/records/adjustment';
import { monthSchema } from '../../../../domain/records/fields';
import { createTrimmedInputSchema, studentInputSchema } from '../../../components/form';
import { createPositiveAmountSchema } from './schemas';

/** `amount` has no sign, because the decimal keypad of iOS has no minus key. */
interface AdjustmentValues<AmountValue> {
  studentId: string;
  isDiscount: boolean;
  label: string;
  amount: AmountValue;
  billMonth: Month;
  isOpeningBalance: boolean;
}

export function createAdjustmentFormSchema(
  syntax: AmountSyntax,
): z.ZodMiniType<AdjustmentValues<Amount>, AdjustmentValues<string>> {
  return z.object({
    studentId: studentInputSchema,
    isDiscount: z.boolean(),
    label: createTrimmedInputSchema(adjustmentSchema.shape.label),
    amount: createPositiveAmountSchema(syntax),
    billMonth: monthSchema,
    isOpeningBalance: z.boolean(),
  });
}

/** Updates `adjustment` if there is one, and otherwise adds a record with `newId`. */
export function buildAdjustmentEdit(
  { studentId, isDiscount, amount, ...fields }: AdjustmentValues<Amount>,
  adjustment: Adjustment | undefined,
  newId: string,
  today: CalendarDate,
): Edit {
  const details = { ...fields, amount: isDiscount ? -amount : amount };
  return adjustment
    ? updateAdjustment(adjustment, details)
    : addAdjustment({ ...details, id: newId, studentId, createdOn: today });
}
