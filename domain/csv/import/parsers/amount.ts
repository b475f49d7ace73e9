import { parseAmount } from '../../../money/amount';
import type { Amount, AmountSyntax } from '../../../money/amount';
import type { ParseResult } from '../../../result';

export type GroupSeparator = ',' | '.';

const PER_LESSON_PATTERN = / ?(?:\/|per|a) ?lesson$/i;
/** The accounting format writes zero as a currency sign and a dash. */
const ACCOUNTING_ZERO_PATTERN = /^(?:[$£€¥] ?-|- ?[$£€¥])$/;

/** Parses an amount cell. Beyond `parseAmount`, it reads "40/lesson", "$ -" and "37.500". */
export function parseAmountCell(text: string, syntax: AmountSyntax): ParseResult<Amount> {
  if (ACCOUNTING_ZERO_PATTERN.test(text)) return { isValid: true, value: 0 };
  const paddedDecimals = syntax.groupSeparator === '.' ? /(,\d\d)0+\b/ : /(\.\d\d)0+\b/;
  const amountText = text.replace(PER_LESSON_PATTERN, '');
  return parseAmount(
    syntax.groupSeparator ? amountText.replace(paddedDecimals, '$1') : amountText,
    syntax,
  );
}

/** Returns the thousands separator that `text` proves: "37.50" and "1,200,000" both prove a comma. */
export function inferGroupSeparator(text: string): GroupSeparator | null {
  if (/\.(?:\d\d?|\d{4})\D*$|,\d{3},/.test(text)) return ',';
  return /,(?:\d\d?|\d{4})\D*$|\.\d{3}\./.test(text) ? '.' : null;
}

/** Returns the number in `text` if its only separator may mark thousands or decimals: "1,200". */
export function findAmbiguousNumber(text: string): string | null {
  return /^[^\d.,]*([1-9]\d{0,2}[.,]\d{3})[^\d,]*$/.exec(text)?.[1] ?? null;
}
