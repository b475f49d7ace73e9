import { addDays, isCalendarDate } from '../../../dates/calendar';
import type { CalendarDate } from '../../../dates/calendar';
import type { ParseResult } from '../../../result';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The date that a text gives under each order, or null where that order gives none. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
/** Spreadsheets store a date as the number of days since this one. */
const SERIAL_EPOCH: CalendarDate = '1899-12-30';
const WEEKDAY_PREFIX_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_SUFFIX_PATTERN =
  /(?:,? (?:at )?|t)(\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?|\d{1,2} ?[ap]m)$/;

/** Splits "13/01/2027 16:00" into its date and its time, which may be empty. */
export function splitDateTime(text: string): { dateText: string; timeText: string } {
  const lowerText = text.toLowerCase();
  const match = TIME_SUFFIX_PATTERN.exec(lowerText);
  return { dateText: lowerText.slice(0, match?.index), timeText: match?.[1] ?? '' };
}

/** Parses a date and ignores its time. `order` decides only a date that both orders can read. */
export function parseDate(text: string, order: DateOrder): ParseResult<CalendarDate> {
  const readings = readDate(text);
  const date = readings[order] ?? readings.dayFirst ?? readings.monthFirst;
  return date
    ? { isValid: true, value: date }
    : { isValid: false, message: 'Type a date, like 2026-09-17 or 17 Sep 2026.' };
}

export function readDate(text: string): DateReadings {
  const dateText = splitDateTime(text).dateText.replace(WEEKDAY_PREFIX_PATTERN, '');
  const [, first, second, year] = /^(\d\d?)[./-] ?(\d\d?)[./-] ?(\d{4}|\d\d)$/.exec(dateText) ?? [];
  if (first && second && year) {
    return {
      dayFirst: createDate(year, second, first),
      monthFirst: createDate(year, first, second),
    };
  }
  const date = readUnambiguousDate(dateText);
  return { dayFirst: date, monthFirst: date };
}

/** A year alone, or a month and a year, give the first day of that period. */
function readUnambiguousDate(text: string): CalendarDate | null {
  if (/^\d{5}$/.test(text)) {
    const date = addDays(SERIAL_EPOCH, Number(text));
    return isCalendarDate(date) ? date : null;
  }
  const yearFirstText = text.replace(/^(\d\d?)[./-](\d{4})$/, '$2-$1');
  const [, year, month = '1', day = '1'] =
    /^(\d{4})(?:[./-](\d\d?)(?:[./-](\d\d?))?)?$/.exec(yearFirstText) ?? [];
  return year ? createDate(year, month, day) : readNamedMonthDate(text);
}

/** Reads "17 Sep 2024", "September 17th, 2024", "17-Sep-24" and "Sep 2024". */
function readNamedMonthDate(text: string): CalendarDate | null {
  const parts = text.replace(/(\d)(?:st|nd|rd|th)\b/, '$1').split(/[ ,./-]+/);
  const [word = '', ...otherWords] = parts.filter((part) => !/^\d+$/.test(part));
  const [first = '', second, ...otherNumbers] = parts.filter((part) => /^\d+$/.test(part));
  if (word.length < 3 || otherWords.length > 0 || otherNumbers.length > 0) return null;
  const month = String(MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1);
  if (first.length === 4) return createDate(first, month, second ?? '1');
  return second ? createDate(second, month, first) : null;
}

function createDate(year: string, month: string, day: string): CalendarDate | null {
  const century = year.length === 2 ? (year < '50' ? '20' : '19') : '';
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}
