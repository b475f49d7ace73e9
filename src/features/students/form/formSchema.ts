import { useMemo } from 'react';
import type { Control } from 'react-hook-form';
import * as z from 'zod/mini';
import type { AmountSyntax } from '../../../../domain/money/amount';
import { dateSchema, idSchema } from '../../../../domain/records/fields';
import { slotPatternSchema } from '../../../../domain/records/slot';
import { studentProfileSchema } from '../../../../domain/records/student';
import { hasOverlap } from '../../../../domain/students/ownOverlaps';
import type {
  SlotEntry,
  StudentEntry,
  TuitionEntry,
} from '../../../../domain/students/studentEntry';
import {
  createAmountInputSchema,
  createIntegerInputSchema,
  createNullableInputSchema,
  createTrimmedInputSchema,
} from '../../../components/form';
import { useFormatters } from '../../../store/environmentHooks';

/** Replaces the type of each of `Key` with the text of its input. */
type WithText<Values, Key extends keyof Values> = Omit<Values, Key> & Record<Key, string>;

export type SlotValues = WithText<SlotEntry, 'lengthMin' | 'location'>;
type TuitionValues = WithText<Omit<TuitionEntry, 'slots'>, 'ratePerLesson'> & {
  slots: SlotValues[];
};
export type StudentValues = TuitionValues &
  Record<Exclude<keyof StudentEntry, keyof TuitionEntry>, string>;
export type StudentControl = Control<StudentValues, unknown, StudentEntry>;

const profileFields = studentProfileSchema.shape;

export const slotEntrySchema: z.ZodMiniType<SlotEntry, SlotValues> = z.extend(slotPatternSchema, {
  slotId: idSchema,
  lengthMin: createIntegerInputSchema(slotPatternSchema.shape.lengthMin),
  location: createNullableInputSchema(slotPatternSchema.shape.location.def.innerType),
  fromWeek: z.nullable(dateSchema),
});

interface FormSchemas {
  studentSchema: z.ZodMiniType<StudentEntry, StudentValues>;
  /** The part of `studentSchema` that the previews need, which can be valid before the rest. */
  tuitionSchema: z.ZodMiniType<TuitionEntry, TuitionValues>;
}

export function useFormSchemas(): FormSchemas {
  const formatters = useFormatters();
  return useMemo(() => createFormSchemas(formatters.getSeparators()), [formatters]);
}

function createFormSchemas(amountSyntax: AmountSyntax): FormSchemas {
  const tuitionSchema = z.object({
    startDate: profileFields.startDate,
    ratePerLesson: createAmountInputSchema(amountSyntax),
    billFrom: z.nullable(dateSchema),
    rateScope: z.enum(['fromDate', 'fromStart']),
    rateFromDate: dateSchema,
    replacesLatestRate: z.boolean(),
    slots: z
      .array(slotEntrySchema)
      .check(z.refine((slots) => !hasOverlap(slots), 'Two weekly lessons overlap. Change one.')),
  });
  const studentSchema = z.extend(tuitionSchema, {
    firstName: createTrimmedInputSchema(profileFields.firstName),
    lastName: createTrimmedInputSchema(profileFields.lastName),
    instrument: createTrimmedInputSchema(profileFields.instrument),
    school: createNullableInputSchema(profileFields.school.def.innerType),
    grade: createNullableInputSchema(profileFields.grade.def.innerType),
    parentName: createTrimmedInputSchema(profileFields.parentName),
    parentEmail: createNullableInputSchema(profileFields.parentEmail.def.innerType),
    parentPhone: createNullableInputSchema(profileFields.parentPhone.def.innerType),
  });
  return { studentSchema, tuitionSchema };
}
