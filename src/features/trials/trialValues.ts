import * as z from 'zod/mini';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { MAX_LENGTH } from '../../../domain/records/fields';
import { trialLessonSchema } from '../../../domain/records/trialLesson';
import { resolveSlotlessRecord } from '../../../domain/schedule/expand';
import type { Studio, TrialRecords } from '../../../domain/studio/studio';
import { createOptionalInputSchema, createTrimmedInputSchema } from '../../components/form';
import { createLessonTimeInput, lessonTimeInputSchema } from '../lessons/form/lessonTimeValues';

export const trialInputSchema = z.extend(lessonTimeInputSchema, {
  name: createTrimmedInputSchema(trialLessonSchema.shape.name),
  contact: createOptionalInputSchema(MAX_LENGTH.email),
  instrument: createTrimmedInputSchema(trialLessonSchema.shape.instrument),
});

/** Returns the form's values for `records`, or for a new trial on `date`. */
export function createTrialInput(
  studio: Studio,
  records: TrialRecords | undefined,
  date: CalendarDate,
): z.input<typeof trialInputSchema> {
  const occurrence = records && resolveSlotlessRecord(records.occurrence);
  if (!occurrence) {
    return { ...createLessonTimeInput(studio, date), name: '', contact: '', instrument: '' };
  }
  const { name, contact, instrument } = records.trial;
  return {
    name,
    contact: contact ?? '',
    instrument,
    date: occurrence.actualDate,
    startTime: occurrence.startTime,
    lengthMin: String(occurrence.lengthMin),
  };
}
