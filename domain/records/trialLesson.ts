import * as z from 'zod/mini';
import {
  createRequiredTextSchema,
  createTextSchema,
  defaultToNull,
  idSchema,
  isDeletedSchema,
  MAX_LENGTH,
} from './fields';

/** A trial's occurrence has the same id as the trial. */
export const trialLessonSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(MAX_LENGTH.name, 'Type their name.'),
  contact: z.nullable(createTextSchema(MAX_LENGTH.email)),
  instrument: createRequiredTextSchema(MAX_LENGTH.instrument, 'Type what they want to learn.'),
  convertedStudentId: defaultToNull(idSchema),
  isDeleted: isDeletedSchema,
});

export type TrialLesson = z.infer<typeof trialLessonSchema>;
