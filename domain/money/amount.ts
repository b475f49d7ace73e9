import type { ParseResult } from '../result';
import { CURRENCY_NAMES } from './currencyNames';

/** Integer hundredths of the studio's currency, in every currency. */
export type Amount = number;

export const MAX_AMOUNT: Amount = 99_999_999_99;

export interface AmountSyntax {
  /** The writer's thousands separator. It resolves "1,234", which is otherwise ambiguous. */
  groupSeparator?: string;
  allowsNegative?: boolean;
}

/** Only real codes, because other letters change the meaning: "120 pcm" is a monthly fee. */
const CURRENCY_CODES = [...Object.keys(CURRENCY_NAMES), 'NIS', 'RMB'].join('|');
const CURRENCY_AFFIX = String.raw`(?:[A-Z]{0,2}[$¢£¥₠-⃀﷼＄￥円元원฿]|${CURRENCY_CODES}|kr\.?|Fr\.?|zł|Kč|Ft|lei|Rs\.?)`;
const CURRENCY_PATTERN = new RegExp(`^(-?)${CURRENCY_AFFIX}|${CURRENCY_AFFIX}$`, 'gi');
const PLAIN_PATTERN = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d{0,2}))?$/;

/** Parses an amount as people type it: "37.50", "37,50 €", "$1,200", "1 200,5" or "(55)". */
export function parseAmount(text: string, syntax: AmountSyntax = {}): ParseResult<Amount> {
  const { digits, isNegative } = stripSignAndCurrency(text);
  const plain = PLAIN_PATTERN.exec(digits);
  const grouped = GROUPED_PATTERN.exec(digits);
  if (!/\d/.test(digits) || (!plain && !grouped)) {
    return { isValid: false, message: 'Type an amount, like 40 or 37.50.' };
  }
  const wholeDigits = (plain?.[1] ?? grouped?.[1] ?? '').replace(/\D/g, '');
  if (/^\d+[.,]\d{3}$/.test(digits) && grouped?.[2] !== syntax.groupSeparator) {
    const message = `“${digits}” can be read two ways. Type ${wholeDigits}, or use two decimals.`;
    return { isValid: false, message };
  }
  const fractionDigits = (plain ? plain[2] : grouped?.[3]) ?? '';
  const magnitude = Number(wholeDigits) * 100 + Number(fractionDigits.padEnd(2, '0'));
  if (magnitude > MAX_AMOUNT) return { isValid: false, message: 'That amount is too large.' };
  if (!isNegative || magnitude === 0) return { isValid: true, value: magnitude };
  return syntax.allowsNegative
    ? { isValid: true, value: -magnitude }
    : { isValid: false, message: 'The amount can’t be negative.' };
}

function stripSignAndCurrency(text: string): { digits: string; isNegative: boolean } {
  const signedText = text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[−–]/g, '-')
    .replace(/^([^\d(]*)\(([^)]*)\)(\D*)$/, '-$1$2$3')
    .replace(CURRENCY_PATTERN, '$1')
    .trim()
    // "40,-" is a whole amount, and "55-" is how some ledgers write a negative one.
    .replace(/[.,]-+$/, '')
    .replace(/^(\d.*?) ?-$/, '-$1');
  return { digits: signedText.replace(/^[-+] ?/, ''), isNegative: signedText.startsWith('-') };
}

/** Writes `amount` without grouping or currency, as `parseAmount` reads it: "40" or "37.50". */
export function toAmountText(amount: Amount, decimalSeparator: string = '.'): string {
  return amount % 100 === 0
    ? String(amount / 100)
    : (amount / 100).toFixed(2).replace('.', decimalSeparator);
}
