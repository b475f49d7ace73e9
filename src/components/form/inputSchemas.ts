import * as z from 'zod/mini';
import { parseAmount } from '../../../domain/money/amount';
import type { Amount, AmountSyntax } from '../../../domain/money/amount';
import { createTextSchema, emailSchema } from '../../../domain/records/fields';
import { toLatinDigits } from './toLatinDigits';

/** Parses the text of an input into `Output`. */
export type InputSchema<Output> = z.ZodMiniType<Output, string>;

const trimmedTextSchema = z.string().check(z.trim());

/** Trims the text, then validates it with a record's own `schema`. */
export function createTrimmedInputSchema(schema: InputSchema<string>): InputSchema<string> {
  return z.pipe(trimmedTextSchema, schema);
}

/** Outputs null for blank text, and passes any other text to `schema`, trimmed. */
export function createNullableInputSchema<Output>(
  schema: InputSchema<Output>,
): InputSchema<Output | null> {
  const textOrNullSchema = z.pipe(
    trimmedTextSchema,
    z.transform((text) => text || null),
  );
  return z.pipe(textOrNullSchema, z.nullable(schema));
}

export function createOptionalInputSchema(maxLength: number): InputSchema<string | null> {
  return createNullableInputSchema(createTextSchema(maxLength));
}

export const emailInputSchema: InputSchema<string> = z.pipe(
  trimmedTextSchema.check(z.minLength(1, 'Type an email address.')),
  emailSchema,
);

/** An empty string means that no student is selected. */
export const studentInputSchema = z.string().check(z.minLength(1, 'Choose a student.'));

/** Reads digits only. `schema` validates the number, and supplies the error message for any other text. */
export function createIntegerInputSchema(
  schema: z.ZodMiniType<number, number>,
): InputSchema<number> {
  const numberSchema = z.pipe(
    trimmedTextSchema.check(z.overwrite(toLatinDigits)),
    z.transform((text) => (/^\d+$/.test(text) ? Number(text) : NaN)),
  );
  return z.pipe(numberSchema, schema);
}

interface AmountInputOptions extends AmountSyntax {
  /** Refuses an amount of 0 with this message. */
  zeroMessage?: string;
}

export function createAmountInputSchema({
  zeroMessage,
  ...syntax
}: AmountInputOptions): InputSchema<Amount> {
  return z.pipe(
    z.string(),
    z.transform((text, payload) => {
      const result = parseAmount(toLatinDigits(text), syntax);
      if (result.isValid && (result.value !== 0 || zeroMessage === undefined)) return result.value;
      const message = result.isValid ? zeroMessage : result.message;
      payload.issues.push({ code: 'custom', message, input: text });
      return z.NEVER;
    }),
  );
}
