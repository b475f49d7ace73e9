import { getCalendars, getLocales } from 'expo-localization';
import type { Calendar, Locale } from 'expo-localization';
import { getRegionSettings } from './region';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

function getSettingsFor(locale: Partial<Locale>, calendar: Partial<Calendar> = {}) {
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);
  jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);
  return getRegionSettings();
}

test('reads the device settings', () => {
  const settings = getSettingsFor(
    { languageCode: 'de', regionCode: 'CH', currencyCode: 'CHF' },
    { timeZone: 'Europe/Zurich', firstWeekday: 2, uses24hourClock: true },
  );

  expect(settings).toEqual({
    locale: 'de-CH',
    currency: 'CHF',
    timeZone: 'Europe/Zurich',
    firstWeekday: 1,
    uses24HourClock: true,
  });
});

test.each<[Partial<Locale>, string]>([
  [{ languageTag: 'en-US-u-mu-celsius', languageCode: 'en', regionCode: 'US' }, 'en-US'],
  [{ languageTag: 'en', languageCode: 'en', regionCode: 'GB' }, 'en-GB'],
  [{ languageCode: 'zh', languageScriptCode: 'Hant', regionCode: 'TW' }, 'zh-Hant-TW'],
  [{ languageCode: 'fr', languageScriptCode: '', regionCode: '' }, 'fr'],
  [{ languageCode: null, regionCode: 'DE' }, 'en-US'],
])('converts %j to locale %s', (locale, expected) => {
  expect(getSettingsFor(locale).locale).toBe(expected);
});

test('defaults to USD when the region has no currency', () => {
  expect(getSettingsFor({ currencyCode: null }).currency).toBe('USD');
});

test.each([null, 'Etc/Unknown'])('defaults to UTC for timeZone %s', (timeZone) => {
  expect(getSettingsFor({}, { timeZone }).timeZone).toBe('UTC');
});

test.each([
  [1, 7],
  [7, 6],
])('converts firstWeekday %i to ISO weekday %i', (firstWeekday, expected) => {
  expect(getSettingsFor({}, { firstWeekday }).firstWeekday).toBe(expected);
});
