import * as z from 'zod/mini';
import {
  amountSchema,
  createTextSchema,
  dateSchema,
  defaultToNull,
  idSchema,
  isDeletedSchema,
  lessonLengthSchema,
  MAX_LENGTH,
  timeSchema,
} from './fields';

/**
 * The stored part of a lesson. Readers use the derived `Occurrence` of `domain/schedule`.
 *
 * A slot's lesson has the id `{slotId}_{weekStart}` and stores `slotId`, `studentId`, `weekStart`
 * and what the teacher set; `actualDate` and `startTime` are non-null only while it is moved.
 * A trial or extra lesson has no `slotId` and stores both dates, time, length and fee.
 */
export const occurrenceRecordSchema = z
  .object({
    id: idSchema,
    slotId: defaultToNull(idSchema),
    /** Null for a trial until it is converted. */
    studentId: defaultToNull(idSchema),
    trialId: defaultToNull(idSchema),
    weekStart: defaultToNull(dateSchema),
    scheduledDate: defaultToNull(dateSchema),
    actualDate: defaultToNull(dateSchema),
    startTime: defaultToNull(timeSchema),
    lengthMin: defaultToNull(lessonLengthSchema),
    fee: defaultToNull(amountSchema),
    status: z._default(z.enum(['scheduled', 'attended', 'absent', 'cancelled']), 'scheduled'),
    /** Non-null exactly when `status` is `cancelled`. */
    cancelOutcome: defaultToNull(z.enum(['rollover', 'waived'])),
    covered: z._default(createTextSchema(MAX_LENGTH.lessonNotes), ''),
    homework: z._default(createTextSchema(MAX_LENGTH.lessonNotes), ''),
    isDeleted: isDeletedSchema,
  })
  .check(
    z.refine(
      (record) =>
        record.slotId === null
          ? ![
              record.scheduledDate,
              record.actualDate,
              record.startTime,
              record.lengthMin,
              record.fee,
            ].includes(null)
          : record.weekStart !== null && record.studentId !== null,
      'An occurrence needs slotId, studentId and weekStart, or its own dates, time, length and fee.',
    ),
  );

export type OccurrenceRecord = z.infer<typeof occurrenceRecordSchema>;
export type OccurrenceStatus = OccurrenceRecord['status'];
export type CancelOutcome = NonNullable<OccurrenceRecord['cancelOutcome']>;
