import * as z from 'zod/mini';
import {
  createTextSchema,
  dateSchema,
  defaultToNull,
  idSchema,
  isDeletedSchema,
  lessonLengthSchema,
  MAX_LENGTH,
  timeSchema,
  weekdaySchema,
} from './fields';

export const slotPatternSchema = z.object({
  weekday: weekdaySchema,
  startTime: timeSchema,
  lengthMin: lessonLengthSchema,
  location: z.nullable(createTextSchema(MAX_LENGTH.label)),
});

/** The top-level pattern applies after the last entry of `revisions`. */
export const slotSchema = z.extend(slotPatternSchema, {
  id: idSchema,
  studentId: idSchema,
  validFrom: dateSchema,
  /** The earliest of the values that a corrected "Bill from" replaced in `validFrom`, if any. */
  earliestValidFrom: defaultToNull(dateSchema),
  validTo: z.nullable(dateSchema),
  /**
   * Earlier patterns in ascending order. Each applies to weeks before the Monday `beforeWeek`.
   * The first entry's weekday fixes the slot's first week, even if that entry applies to no week.
   */
  revisions: z.array(z.extend(slotPatternSchema, { beforeWeek: dateSchema })),
  isDeleted: isDeletedSchema,
});

export type SlotPattern = z.infer<typeof slotPatternSchema>;
export type Slot = z.infer<typeof slotSchema>;
