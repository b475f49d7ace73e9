import { fromMinuteOfDay } from '../../../dates/time';
import type { TimeOfDay } from '../../../dates/time';
import type { ParseResult } from '../../../result';

/** A time as written, before its half of the day is decided. */
export interface ClockTime {
  hour: number;
  minute: number;
  period: 'a' | 'p' | null;
  hasLeadingZero: boolean;
}

/** How a file writes times. In an `unmarked` file no time shows its half of the day. */
export type ClockStyle = 'unmarked' | '12Hour' | '24Hour';

/** Matches "4", "4:30pm", "16.30", "16h30" and "16:30:00" in lower case. */
export const CLOCK_TIME_SOURCE = String.raw`\d\d?(?:[:.h][0-5]\d(?::00)?)?(?: ?(?:[ap]\.?m\.?|[ap]\b|h\b))?`;

const LAST_AFTERNOON_HOUR = 7;

/** Reads a `text` that matches `CLOCK_TIME_SOURCE`. */
export function readClockTime(text: string): ClockTime {
  const [hour = '', minute = '0'] = text.match(/\d+/g) ?? [];
  const period = text.includes('p') ? 'p' : text.includes('a') ? 'a' : null;
  return { hour: Number(hour), minute: Number(minute), period, hasLeadingZero: hour[0] === '0' };
}

export function detectClockStyle(times: readonly ClockTime[]): ClockStyle {
  if (times.some(({ period }) => period !== null)) return '12Hour';
  return times.some(({ hour, hasLeadingZero }) => hour > 12 || hasLeadingZero)
    ? '24Hour'
    : 'unmarked';
}

/** Returns whether `time` has an hour from 1 to 7 and nothing that shows its half of the day. */
export function isPeriodUncertain({ hour, period, hasLeadingZero }: ClockTime): boolean {
  return period === null && !hasLeadingZero && hour <= LAST_AFTERNOON_HOUR;
}

export function resolveClockTime(time: ClockTime, style: ClockStyle): ParseResult<TimeOfDay> {
  const { hour, minute, period } = time;
  if (hour > 23 || (period === 'a' && hour > 12)) {
    return { isValid: false, message: 'Type a time, like 4:30 pm or 16:30.' };
  }
  const isUncertain = isPeriodUncertain(time);
  // Among 24-hour times, 7:30 is a plausible morning lesson and 4:00 is not.
  const isEarlyMorning = style === '24Hour' && hour === LAST_AFTERNOON_HOUR;
  if (isUncertain && style !== 'unmarked' && !isEarlyMorning) {
    return { isValid: false, message: 'This could be morning or afternoon. Add am or pm.' };
  }
  const isAfternoon = period === 'p' || (isUncertain && style === 'unmarked');
  const hourOfDay = isAfternoon ? (hour % 12) + 12 : period === 'a' ? hour % 12 : hour;
  return { isValid: true, value: fromMinuteOfDay(hourOfDay * 60 + minute) };
}
