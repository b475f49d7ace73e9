import { lessonLengthSchema } from '../../../records/fields';
import type { ParseResult } from '../../../result';
import { parseWithSchema } from './text';

const NUMBER = String.raw`(\d*[.,]?\d+)`;
const MINUTE_UNIT = String.raw`(?:minutes?|mins?|m|['’])\.?`;
const MINUTES_PATTERN = new RegExp(`^${NUMBER}[ -]?(${MINUTE_UNIT})?$`);
const HOURS_PATTERN = new RegExp(
  String.raw`^${NUMBER} ?(?:hours?|hrs?|h)\.?(?: ?(\d\d?) ?(?:${MINUTE_UNIT})?)?$`,
);
const CLOCK_PATTERN = /^0?(\d):([0-5]\d)(?::00)?$/;
const HALF_HOUR_PATTERN = /^(?:half(?: an)?|1\/2)[ -]?(?:hour|hr)$/;

/** Parses a lesson length into minutes: "45", "30 min", "1 hour", "1h30", "0:45" or "0.5". */
export function parseLength(text: string): ParseResult<number> {
  const minuteCount = readMinuteCount(text.toLowerCase());
  return minuteCount === null
    ? { isValid: false, message: 'Type a length, like 30 min or 1 hour.' }
    : parseWithSchema(lessonLengthSchema, minuteCount);
}

function readMinuteCount(text: string): number | null {
  if (HALF_HOUR_PATTERN.test(text)) return 30;
  const [, hours, minutes = '0'] = HOURS_PATTERN.exec(text) ?? CLOCK_PATTERN.exec(text) ?? [];
  if (hours) return isQuarterHours(toNumber(hours)) ? toNumber(hours) * 60 + Number(minutes) : null;
  const [, count, unit] = MINUTES_PATTERN.exec(text) ?? [];
  if (!count) return null;
  return !unit && isQuarterHours(toNumber(count)) ? toNumber(count) * 60 : toNumber(count);
}

/** Other fractions are refused, because "1.30" may mean 90 minutes. */
function isQuarterHours(count: number): boolean {
  return count <= 3 && Number.isInteger(count * 4);
}

function toNumber(text: string): number {
  return Number(text.replace(',', '.'));
}
