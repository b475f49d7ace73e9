import * as z from 'zod/mini';
import { isCalendarDate, isMonth } from '../dates/calendar';
import type { CalendarDate, Month } from '../dates/calendar';
import { isTimeOfDay } from '../dates/time';
import type { TimeOfDay } from '../dates/time';
import { MAX_AMOUNT } from '../money/amount';

/** Maximum text lengths. `firestore.rules` enforces the same values. */
export const MAX_LENGTH = {
  id: 128,
  name: 80,
  instrument: 40,
  email: 254,
  phone: 40,
  label: 120,
  note: 1000,
  lessonNotes: 10_000,
  message: 2000,
} as const;

const MIN_LESSON_LENGTH_MIN = 15;
const MAX_LESSON_LENGTH_MIN = 180;

export const idSchema = z.string().check(z.regex(/^[\w-]+$/), z.maxLength(MAX_LENGTH.id));
export const dateSchema = z.custom<CalendarDate>(isCalendarDate, 'Choose a date.');
export const monthSchema = z.custom<Month>(isMonth, 'Choose a month.');
export const timeSchema = z.custom<TimeOfDay>(isTimeOfDay, 'Choose a time.');
export const weekdaySchema = z.literal([1, 2, 3, 4, 5, 6, 7], 'Choose a day.');
/** Epoch milliseconds. */
export const timestampSchema = z.int();
export const signedAmountSchema = z.int().check(z.gte(-MAX_AMOUNT), z.lte(MAX_AMOUNT));
export const amountSchema = z.int().check(z.gte(0), z.lte(MAX_AMOUNT));
/** A deleted record stays as a tombstone, so that other devices pull the deletion. */
export const isDeletedSchema = z._default(z.boolean(), false);

const LESSON_LENGTH_MESSAGE = `A lesson lasts ${MIN_LESSON_LENGTH_MIN} to ${MAX_LESSON_LENGTH_MIN} minutes.`;
export const lessonLengthSchema = z
  .int(LESSON_LENGTH_MESSAGE)
  .check(
    z.gte(MIN_LESSON_LENGTH_MIN, LESSON_LENGTH_MESSAGE),
    z.lte(MAX_LESSON_LENGTH_MIN, LESSON_LENGTH_MESSAGE),
  );

export function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.maxLength(maxLength, `Use ${maxLength} characters or fewer.`));
}

export function createRequiredTextSchema(
  maxLength: number,
  message: string,
): z.ZodMiniString<string> {
  return createTextSchema(maxLength).check(z.minLength(1, message));
}

/** Accepts exactly one address: no list separator, display name or line break. */
export const emailSchema = createTextSchema(MAX_LENGTH.email).check(
  z.regex(
    /^[^\s@,;:<>()[\]"\\]+@[^\s@,;:<>()[\]"\\.]+(\.[^\s@,;:<>()[\]"\\.]+)+$/,
    'That doesn’t look like an email address.',
  ),
);

/** Wraps `schema` so that an absent field reads as null. */
export function defaultToNull<Schema extends z.ZodMiniType>(
  schema: Schema,
): z.ZodMiniDefault<z.ZodMiniNullable<Schema>> {
  return z._default(z.nullable(schema), null);
}
