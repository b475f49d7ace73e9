import { joinDetails } from '../../../../domain/formatters';
import { normalizeText } from '../../../../domain/students/names';
import { TIME_ZONES_BY_COUNTRY } from './timeZonesByCountry';

export interface TimeZoneEntry {
  timeZone: string;
  city: string;
  /** The country, followed by the zone's common name if it has one. */
  area: string;
}

/** For countries where people know their zone by its name and not by its IANA city. */
const COMMON_NAMES: Record<string, string> = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Phoenix': 'Arizona Time',
  'America/Los_Angeles': 'Pacific Time',
  'America/Anchorage': 'Alaska Time',
  'Pacific/Honolulu': 'Hawaii Time',
  'America/Halifax': 'Atlantic Time',
  'America/Toronto': 'Eastern Time',
  'America/Winnipeg': 'Central Time',
  'America/Edmonton': 'Mountain Time',
  'America/Vancouver': 'Pacific Time',
};

export function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Lists the zones whose city, country or common name has a word that starts with `query`. */
export function searchTimeZones(query: string): TimeZoneEntry[] {
  const wordPrefix = ` ${normalizeText(query)}`;
  return Object.entries(TIME_ZONES_BY_COUNTRY)
    .flatMap(([country, timeZones]) =>
      timeZones
        .split(' ')
        .sort(compareByCommonName)
        .map((timeZone) => ({
          timeZone,
          city: getCityName(timeZone),
          area: joinDetails([country, COMMON_NAMES[timeZone]]),
        })),
    )
    .filter(({ city, area }) => ` ${normalizeText(`${city} ${area}`)}`.includes(wordPrefix));
}

/** Orders the zones that have a common name first. */
function compareByCommonName(first: string, second: string): number {
  return Number(second in COMMON_NAMES) - Number(first in COMMON_NAMES);
}
