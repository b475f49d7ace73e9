import { addDays, getMonthStart } from './dates/calendar';
import type { CalendarDate, Month, Weekday } from './dates/calendar';
import { addMinutes } from './dates/time';
import type { TimeOfDay } from './dates/time';
import { memoizeByKey } from './memoize';
import type { Amount } from './money/amount';

interface FormatSettings {
  /** BCP 47 language tag. */
  locale: string;
  /** ISO 4217 code. */
  currency: string;
  /** Overrides the hour cycle of `locale`. */
  uses24HourClock?: boolean;
}

/** The examples use en-US and USD. */
export interface Formatters {
  /** "$160" or "$37.50". */
  formatAmount(amount: Amount): string;
  /** "$160.00", with the currency's own number of decimals. */
  formatExactAmount(amount: Amount): string;
  /** "Mar 16". */
  formatShortDate(date: CalendarDate): string;
  /** "Mar 16, 2027". */
  formatDate(date: CalendarDate): string;
  /** "Tuesday, Mar 16". */
  formatDayHeading(date: CalendarDate): string;
  /** "March 2027". */
  formatMonth(month: Month): string;
  /** "March", "Mar" or "M". */
  formatMonthName(month: Month, width?: NameWidth): string;
  /** "Tuesday", "Tue" or "T". */
  formatWeekday(weekday: Weekday, width?: NameWidth): string;
  /** "4:00 PM". */
  formatTime(time: TimeOfDay): string;
  /** "4:00", without the day period. */
  formatCompactTime(time: TimeOfDay): string;
  /** "4:00 – 4:30 PM". */
  formatTimeRange(startTime: TimeOfDay, lengthMin: number): string;
  getCurrencySymbol(): string;
  /** False for a currency such as JPY. */
  hasFractionDigits(): boolean;
  getSeparators(): { decimalSeparator: string; groupSeparator: string };
}

type NameWidth = 'long' | 'short' | 'narrow';

const REFERENCE_MONDAY: CalendarDate = '2024-01-01';

/** Creates the formatters. `Intl` objects are slow to build on Hermes, so each is built on first use. */
export function createFormatters({
  locale,
  currency,
  uses24HourClock,
}: FormatSettings): Formatters {
  const getCurrencyFormat = memoizeByKey(
    (fractionDigits: number | 'default') =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        ...(fractionDigits !== 'default' && {
          minimumFractionDigits: fractionDigits,
          maximumFractionDigits: fractionDigits,
        }),
      }),
  );
  const getSampleNumber = memoizeByKey((value: number) =>
    new Intl.NumberFormat(locale).format(value),
  );

  /** Formats in UTC, so the device's time zone cannot shift a wall-clock value. */
  function createUtcFormatter(options: Intl.DateTimeFormatOptions): (isoText: string) => string {
    let format: Intl.DateTimeFormat | undefined;
    return memoizeByKey((isoText: string) => {
      format ??= new Intl.DateTimeFormat(locale, {
        ...options,
        calendar: 'gregory',
        timeZone: 'UTC',
      });
      return format.format(Date.parse(isoText));
    });
  }

  const getMonthNameFormatter = memoizeByKey((month: NameWidth) => createUtcFormatter({ month }));
  const getWeekdayFormatter = memoizeByKey((weekday: NameWidth) => createUtcFormatter({ weekday }));
  const formatMonthStart = createUtcFormatter({ month: 'long', year: 'numeric' });
  const formatClock = createUtcFormatter({
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== undefined && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  });

  function formatAmount(amount: Amount): string {
    return getCurrencyFormat(amount % 100 === 0 ? 0 : 2).format(amount / 100 || 0);
  }

  function formatTime(time: TimeOfDay): string {
    return formatClock(`${REFERENCE_MONDAY}T${time}:00Z`);
  }

  function formatCompactTime(time: TimeOfDay): string {
    return /\d+[:.]\d+/.exec(formatTime(time))?.[0] ?? formatTime(time);
  }

  return {
    formatAmount,
    // A fractional amount keeps its hundredths even in a currency that has no decimals.
    formatExactAmount: (amount) =>
      amount % 100 === 0
        ? getCurrencyFormat('default').format(amount / 100 || 0)
        : formatAmount(amount),
    formatShortDate: createUtcFormatter({ month: 'short', day: 'numeric' }),
    formatDate: createUtcFormatter({ month: 'short', day: 'numeric', year: 'numeric' }),
    formatDayHeading: createUtcFormatter({ weekday: 'long', month: 'short', day: 'numeric' }),
    formatMonth: (month) => formatMonthStart(getMonthStart(month)),
    formatMonthName: (month, width = 'long') => getMonthNameFormatter(width)(getMonthStart(month)),
    formatWeekday: (weekday, width = 'long') =>
      getWeekdayFormatter(width)(addDays(REFERENCE_MONDAY, weekday - 1)),
    formatTime,
    formatCompactTime,
    formatTimeRange(startTime, lengthMin) {
      const endTime = addMinutes(startTime, lengthMin);
      const isSameDayPeriod = startTime < '12:00' === endTime < '12:00';
      const startText = isSameDayPeriod ? formatCompactTime(startTime) : formatTime(startTime);
      return `${startText} – ${formatTime(endTime)}`;
    },
    // Hermes has NumberFormat.formatToParts on Android only, so both read a formatted sample.
    getCurrencySymbol: () => formatAmount(0).replace(getSampleNumber(0), '').replace(/\s/g, ''),
    hasFractionDigits: () =>
      getCurrencyFormat('default').resolvedOptions().maximumFractionDigits !== 0,
    getSeparators() {
      const decimalSeparator = getSampleNumber(1.5).includes(',') ? ',' : '.';
      return { decimalSeparator, groupSeparator: decimalSeparator === ',' ? '.' : ',' };
    },
  };
}

/** Returns "1 lesson" or "5 lessons". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with middle dots. */
export function joinDetails(parts: readonly (string | null | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Adds a full stop unless `text` has one, as "4:00 p.m." and "1 avr." do. */
export function endSentence(text: string): string {
  return text.endsWith('.') ? text : `${text}.`;
}

/** Replaces the spaces of `text` with non-breaking ones. */
export function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, '\u00a0');
}
