import { MILLISECONDS_PER_DAY } from './time';

/** A wall-clock date, `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = `${number}-${number}-${number}`;

/** A calendar month, `YYYY-MM`. String order equals chronological order. */
export type Month = `${number}-${number}`;

/** An ISO weekday: 1 is Monday and 7 is Sunday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];
export const MIN_DATE: CalendarDate = '1950-01-01';
export const MAX_DATE: CalendarDate = '2099-12-31';

// Schedule expansion converts the same few thousand dates for every student.
const datesByDayNumber = new Map<number, CalendarDate>();
const dayNumbersByDate = new Map<CalendarDate, number>();
const monthsByDate = new Map<CalendarDate, Month>();

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: CalendarDate): number {
  let dayNumber = dayNumbersByDate.get(date);
  if (dayNumber === undefined) {
    dayNumber = Date.parse(`${date}T00:00:00Z`) / MILLISECONDS_PER_DAY;
    dayNumbersByDate.set(date, dayNumber);
  }
  return dayNumber;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  let date = datesByDayNumber.get(dayNumber);
  if (date === undefined) {
    date = new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10) as CalendarDate;
    datesByDayNumber.set(dayNumber, date);
  }
  return date;
}

/** Returns whether `value` is an existing date between `MIN_DATE` and `MAX_DATE`. */
export function isCalendarDate(value: unknown): value is CalendarDate {
  if (typeof value !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  if (value < MIN_DATE || value > MAX_DATE) return false;
  const dayNumber = toDayNumber(value as CalendarDate);
  return !Number.isNaN(dayNumber) && fromDayNumber(dayNumber) === value;
}

export function isMonth(value: unknown): value is Month {
  return typeof value === 'string' && isCalendarDate(`${value}-01`);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `endDate` minus `startDate` in days. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function getWeekday(date: CalendarDate): Weekday {
  // Day number 0 is a Thursday. Adding 7 keeps the remainder positive before 1970.
  return (((((toDayNumber(date) + 3) % 7) + 7) % 7) + 1) as Weekday;
}

/** Lists the seven weekdays in order, starting with `firstWeekday`. */
export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(firstWeekday - 1), ...WEEKDAYS.slice(0, firstWeekday - 1)];
}

/** Returns the latest `firstWeekday` on or before `date`. The default gives the ISO week. */
export function getWeekStart(date: CalendarDate, firstWeekday: Weekday = 1): CalendarDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

/** Returns the earliest `weekday` on or after `date`. */
export function getNextWeekday(date: CalendarDate, weekday: Weekday): CalendarDate {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

export function getMonth(date: CalendarDate): Month {
  let month = monthsByDate.get(date);
  if (month === undefined) {
    month = date.slice(0, 7) as Month;
    monthsByDate.set(date, month);
  }
  return month;
}

export function getYear(dateOrMonth: CalendarDate | Month): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

/** Builds a month from `year` and a `monthNumber` of 1 to 12. */
export function createMonth(year: number, monthNumber: number): Month {
  return `${year}-${monthNumber < 10 ? '0' : ''}${monthNumber}` as Month;
}

export function addMonths(month: Month, monthCount: number): Month {
  const monthIndex = getYear(month) * 12 + Number(month.slice(5)) - 1 + monthCount;
  return createMonth(Math.floor(monthIndex / 12), (monthIndex % 12) + 1);
}

export function getMonthStart(month: Month): CalendarDate {
  return `${month}-01` as CalendarDate;
}

export function getMonthEnd(month: Month): CalendarDate {
  return addDays(getMonthStart(addMonths(month, 1)), -1);
}

/** Lists the months from `firstMonth` to `lastMonth`, both inclusive. */
export function listMonths(firstMonth: Month, lastMonth: Month): Month[] {
  const months: Month[] = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

export function getEarlier<T extends CalendarDate | Month>(first: T, second: T): T {
  return first < second ? first : second;
}

export function getLater<T extends CalendarDate | Month>(first: T, second: T): T {
  return first > second ? first : second;
}
