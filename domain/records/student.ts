import * as z from 'zod/mini';
import {
  amountSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  defaultToNull,
  emailSchema,
  idSchema,
  isDeletedSchema,
  MAX_LENGTH,
  timestampSchema,
} from './fields';

/** The fields that the student form edits directly. */
export const studentProfileSchema = z.object({
  firstName: createRequiredTextSchema(MAX_LENGTH.name, 'Type the student’s first name.'),
  lastName: createTextSchema(MAX_LENGTH.name),
  instrument: createRequiredTextSchema(MAX_LENGTH.instrument, 'Type what they are learning.'),
  startDate: dateSchema,
  school: z.nullable(createTextSchema(MAX_LENGTH.label)),
  grade: z.nullable(createTextSchema(MAX_LENGTH.name)),
  parentName: createTextSchema(MAX_LENGTH.name),
  parentEmail: z.nullable(emailSchema),
  parentPhone: z.nullable(createTextSchema(MAX_LENGTH.phone)),
});

export const studentSchema = z.extend(studentProfileSchema, {
  id: idSchema,
  /** The rate after the last entry of `rateHistory`. */
  ratePerLesson: amountSchema,
  /** Earlier rates in ascending order. Each applies to lessons scheduled before `beforeDate`. */
  rateHistory: z.array(z.object({ beforeDate: dateSchema, ratePerLesson: amountSchema })),
  status: z.enum(['active', 'archived']),
  /** Written only by the server. */
  familyId: defaultToNull(idSchema),
  /** Identifies the import that created this student. */
  importId: defaultToNull(idSchema),
  createdAt: timestampSchema,
  isDeleted: isDeletedSchema,
});

export type StudentProfile = z.infer<typeof studentProfileSchema>;
export type Student = z.infer<typeof studentSchema>;
