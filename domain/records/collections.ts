import type * as z from 'zod/mini';
import { adjustmentSchema } from './adjustment';
import { enrollmentRequestSchema, familySchema } from './family';
import { invoiceSchema } from './invoice';
import { occurrenceRecordSchema } from './occurrence';
import { paymentSchema } from './payment';
import { slotSchema } from './slot';
import { studentSchema } from './student';
import { teacherSchema } from './teacher';
import { trialLessonSchema } from './trialLesson';

/**
 * The collections that a teacher's device replicates. `teachers` holds the single document
 * `teachers/{uid}`; the others are its subcollections. A document stores its record without `id`
 * and with the server timestamp `syncedAt`.
 */
export const RECORD_SCHEMAS = {
  teachers: teacherSchema,
  students: studentSchema,
  slots: slotSchema,
  occurrences: occurrenceRecordSchema,
  trialLessons: trialLessonSchema,
  payments: paymentSchema,
  adjustments: adjustmentSchema,
  invoices: invoiceSchema,
  families: familySchema,
  enrollmentRequests: enrollmentRequestSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;
export type StudioRecord = RecordOf<CollectionName>;
export type RecordLists = { [Name in CollectionName]?: readonly RecordOf<Name>[] };

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

/** Validates a stored document and fills in absent optional fields. Throws if `data` is malformed. */
export function parseRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  data: object,
): RecordOf<Name> {
  return RECORD_SCHEMAS[collection].parse({ ...data, id }) as RecordOf<Name>;
}
