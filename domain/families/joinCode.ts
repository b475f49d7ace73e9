import * as z from 'zod/mini';

/** Omits 0, O, 1, I and L, which are easily confused. */
export const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const JOIN_CODE_LENGTH = 8;
export const JOIN_CODE_VALID_DAYS = 7;

/** Converts `text` to upper case and removes whitespace and hyphens. */
function normalizeJoinCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Splits `code` into two groups for display: "K7M2 9XQP". */
export function formatJoinCode(code: string): string {
  return `${code.slice(0, JOIN_CODE_LENGTH / 2)} ${code.slice(JOIN_CODE_LENGTH / 2)}`;
}

/** Accepts a code as typed and outputs it normalized. */
export const joinCodeSchema = z
  .string()
  .check(
    z.overwrite(normalizeJoinCode),
    z.regex(
      new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`),
      `A code has ${JOIN_CODE_LENGTH} letters and numbers.`,
    ),
  );
