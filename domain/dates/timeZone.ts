import { memoizeByKey } from '../memoize';
import type { CalendarDate } from './calendar';
import { MILLISECONDS_PER_DAY } from './time';
import type { LocalDateTime, TimeOfDay } from './time';

const getZoneFormatter = memoizeByKey(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

/** Returns whether `value` is an IANA time zone that this runtime supports. */
export function isTimeZone(value: string): boolean {
  try {
    getZoneFormatter(value);
    return true;
  } catch {
    return false;
  }
}

/** Converts `timestamp` (epoch milliseconds) to the wall clock of `timeZone`. */
export function toLocalDateTime(timestamp: number, timeZone: string): LocalDateTime {
  const { year, month, day, hour, minute } = Object.fromEntries(
    getZoneFormatter(timeZone)
      .formatToParts(timestamp)
      .map((part) => [part.type, part.value]),
  );
  return {
    date: `${year}-${month}-${day}` as CalendarDate,
    // Hermes on Android asks ICU for the hours 1 to 24 even when `hourCycle` is h23.
    time: `${hour === '24' ? '00' : hour}:${minute}` as TimeOfDay,
  };
}

/**
 * Converts a wall-clock moment in `timeZone` to epoch milliseconds. A repeated time resolves to
 * its first instance and a skipped time moves forward by the daylight-saving offset.
 */
export function toTimestamp(dateTime: LocalDateTime, timeZone: string): number {
  const utcTimestamp = parseAsUtc(dateTime);
  const offsetBefore = getUtcOffset(utcTimestamp - MILLISECONDS_PER_DAY, timeZone);
  const offsetAfter = getUtcOffset(utcTimestamp + MILLISECONDS_PER_DAY, timeZone);
  if (offsetBefore === offsetAfter) return utcTimestamp - offsetBefore;
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffset(utcTimestamp - offset, timeZone) === offset,
  );
  return utcTimestamp - (validOffset ?? offsetBefore);
}

function parseAsUtc({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getUtcOffset(timestamp: number, timeZone: string): number {
  return parseAsUtc(toLocalDateTime(timestamp, timeZone)) - timestamp;
}
