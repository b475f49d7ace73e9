import * as z from 'zod/mini';
import type { CalendarDate } from '../../../../domain/dates/calendar';
import { dateSchema, lessonLengthSchema, timeSchema } from '../../../../domain/records/fields';
import { suggestStartTime } from '../../../../domain/schedule/agenda';
import { DEFAULT_LESSON_LENGTH_MIN } from '../../../../domain/students/suggestions';
import type { Studio } from '../../../../domain/studio/studio';
import { createIntegerInputSchema } from '../../../components/form';

/** The form fields of a trial or extra lesson that parse to a `LessonTime`. */
export const lessonTimeInputSchema = z.object({
  date: dateSchema,
  startTime: timeSchema,
  lengthMin: createIntegerInputSchema(lessonLengthSchema),
});

export type LessonTimeInput = z.input<typeof lessonTimeInputSchema>;

export function createLessonTimeInput(studio: Studio, date: CalendarDate): LessonTimeInput {
  return {
    date,
    startTime: suggestStartTime(studio, date),
    lengthMin: String(DEFAULT_LESSON_LENGTH_MIN),
  };
}
