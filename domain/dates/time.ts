import type { CalendarDate } from './calendar';

/** A wall-clock time, `HH:mm`. String order equals chronological order. */
export type TimeOfDay = `${number}:${number}`;

/** A wall-clock moment in the studio's time zone. */
export interface LocalDateTime {
  date: CalendarDate;
  time: TimeOfDay;
}

export const MINUTES_PER_DAY = 1440;
export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = 60 * MILLISECONDS_PER_MINUTE;
export const MILLISECONDS_PER_DAY = 24 * MILLISECONDS_PER_HOUR;

export function isTimeOfDay(value: unknown): value is TimeOfDay {
  return typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

/** Returns the minutes from midnight to `time`. */
export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Inverts `toMinuteOfDay`. A `minuteOfDay` outside one day wraps around midnight. */
export function fromMinuteOfDay(minuteOfDay: number): TimeOfDay {
  const wrappedMinute = ((minuteOfDay % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const hours = String(Math.floor(wrappedMinute / 60)).padStart(2, '0');
  const minutes = String(wrappedMinute % 60).padStart(2, '0');
  return `${hours}:${minutes}` as TimeOfDay;
}

export function addMinutes(time: TimeOfDay, minuteCount: number): TimeOfDay {
  return fromMinuteOfDay(toMinuteOfDay(time) + minuteCount);
}

/** Returns whether `date` at `time` is later than `now`. */
export function isAfterNow(date: CalendarDate, time: TimeOfDay, now: LocalDateTime): boolean {
  return date > now.date || (date === now.date && time > now.time);
}
