import type * as z from 'zod/mini';
import { emailSchema } from '../../../records/fields';
import type { Student } from '../../../records/student';
import type { ParseResult } from '../../../result';

const ACTIVE_PATTERN = /^(?:active|current|enrolled|new|trial|yes|y|true|1)\.?$/i;
const ARCHIVED_PATTERN =
  /^(?:archived?|inactive|not active|former|past|left|stopped|paused|on hold|lead|wait(?:ing)?(?: ?list)?|no|n|false|0)\.?$/i;

export function parseWithSchema<Value>(
  schema: z.ZodMiniType<Value>,
  input: unknown,
): ParseResult<Value> {
  const result = schema.safeParse(input);
  return result.success
    ? { isValid: true, value: result.data }
    : { isValid: false, message: result.error.issues.map(({ message }) => message).join(' ') };
}

/** Parses the first address of "a@example.com; b@example.com" or "Ada <a@example.com>". */
export function parseEmail(text: string): ParseResult<string> {
  const [first = ''] = text.replace(/^mailto:/i, '').split(/[,;]| \/ /);
  const address = /<(.*)>/.exec(first)?.[1] ?? first.trim();
  return parseWithSchema(emailSchema, address);
}

export function parseStatus(text: string): ParseResult<Student['status']> {
  if (ACTIVE_PATTERN.test(text)) return { isValid: true, value: 'active' };
  if (ARCHIVED_PATTERN.test(text)) return { isValid: true, value: 'archived' };
  return { isValid: false, message: 'Type Active or Archived.' };
}
