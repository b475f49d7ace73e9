import { getCalendars, getLocales } from 'expo-localization';
import type { Weekday } from '../../../domain/dates/calendar';
import { isTimeZone } from '../../../domain/dates/timeZone';
import { teacherSettingsSchema } from '../../../domain/records/teacher';
import type { RegionSettings } from '../device';

const DEFAULT_LOCALE = 'en-US';
const DEFAULT_CURRENCY = 'USD';
const DEFAULT_TIME_ZONE = 'UTC';

/** Returns the device's settings, with a default for each value that a teacher record rejects. */
export function getRegionSettings(): RegionSettings {
  const [{ languageCode, languageScriptCode, regionCode, currencyCode }] = getLocales();
  const [{ timeZone, firstWeekday, uses24hourClock }] = getCalendars();
  // `languageTag` omits iOS's separate region setting and carries Android's `-u-` extensions.
  const locale = [languageCode, languageScriptCode, regionCode].filter(Boolean).join('-');
  const { shape } = teacherSettingsSchema;

  return {
    locale: shape.locale.safeParse(locale).data ?? DEFAULT_LOCALE,
    currency: shape.currency.safeParse(currencyCode).data ?? DEFAULT_CURRENCY,
    timeZone: timeZone && isTimeZone(timeZone) ? timeZone : DEFAULT_TIME_ZONE,
    firstWeekday: toIsoWeekday(firstWeekday ?? 1),
    uses24HourClock: uses24hourClock ?? undefined,
  };
}

/** Converts `sundayBasedWeekday`, where 1 is Sunday and 7 is Saturday. */
function toIsoWeekday(sundayBasedWeekday: number): Weekday {
  return (sundayBasedWeekday === 1 ? 7 : sundayBasedWeekday - 1) as Weekday;
}
