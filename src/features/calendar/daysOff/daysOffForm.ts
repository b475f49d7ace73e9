import * as z from 'zod/mini';
import { findDaysOffRangeError } from '../../../../domain/edits/daysOffCommands';
import type { DaysOff } from '../../../../domain/edits/daysOffCommands';
import { dateSchema } from '../../../../domain/records/fields';

const selectionSchema = z.object({
  scope: z.enum(['studio', 'student']),
  studentId: z.nullable(z.string()),
  from: dateSchema,
  to: dateSchema,
});

type Selection = z.infer<typeof selectionSchema>;

export const daysOffFormSchema = z
  .extend(selectionSchema, { outcome: z.nullable(z.enum(['rollover', 'waived'])) })
  .check(
    z.superRefine((values, context) => {
      const messagesByField = {
        studentId: isStudentMissing(values) ? 'Choose a student.' : undefined,
        to: findDaysOffRangeError(values),
        outcome: values.outcome ? undefined : 'Choose what happens to the fees.',
      };
      for (const [field, message] of Object.entries(messagesByField)) {
        if (message) context.addIssue({ code: 'custom', path: [field], message });
      }
    }),
  );

function isStudentMissing({ scope, studentId }: Selection): boolean {
  return scope === 'student' && studentId === null;
}

/** Returns null while `selection` is incomplete or invalid. */
export function toDaysOff(selection: Selection): DaysOff | null {
  if (isStudentMissing(selection) || findDaysOffRangeError(selection)) return null;
  const { scope, studentId, from, to } = selection;
  return { from, to, studentId: scope === 'student' ? studentId : null };
}
