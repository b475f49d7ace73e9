import {
  addMonths,
  getMonth,
  getMonthEnd,
  getWeekday,
  getWeekStart,
  isCalendarDate,
} from './calendar';
import { addMinutes } from './time';
import { isTimeZone, toLocalDateTime, toTimestamp } from './timeZone';

test('stepping from 31 January reaches February', () => {
  expect(addMonths(getMonth('2027-01-31'), 1)).toBe('2027-02');
});

test('stepping back from January reaches the previous year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('February ends on the 29th in a leap year', () => {
  expect(getMonthEnd('2028-02')).toBe('2028-02-29');
});

test.each(['2027-02-29', '2027-13-01', '2027-1-01', '1900-01-01', 20270101])(
  '%s is not a calendar date',
  (value) => {
    expect(isCalendarDate(value)).toBe(false);
  },
);

test.each([
  ['2027-03-01', 1],
  ['2027-03-07', 7],
  ['1965-05-04', 2],
])('%s is ISO weekday %i', (date, weekday) => {
  expect(getWeekday(date)).toBe(weekday);
});

test('a week can start on Sunday', () => {
  expect(getWeekStart('2027-03-06', 7)).toBe('2027-02-28');
});

test('adding minutes wraps at midnight', () => {
  expect(addMinutes('23:45', 30)).toBe('00:15');
});

test('midnight reads as hour 00', () => {
  expect(toLocalDateTime(Date.parse('2027-03-01T06:00:00Z'), 'America/Chicago')).toEqual({
    date: '2027-03-01',
    time: '00:00',
  });
});

test('a runtime that formats midnight as hour 24 gives the same wall clock', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementationOnce(
      (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
    );
  expect(toLocalDateTime(Date.parse('2027-03-01T00:30:00Z'), 'Africa/Accra')).toEqual({
    date: '2027-03-01',
    time: '00:30',
  });
  jest.restoreAllMocks();
});

test.each([
  ['before the spring change', '2027-03-13', '16:00', '2027-03-13T16:00:00-06:00'],
  ['after the spring change', '2027-03-14', '16:00', '2027-03-14T16:00:00-05:00'],
  ['in the skipped hour', '2027-03-14', '02:30', '2027-03-14T03:30:00-05:00'],
  ['in the repeated hour', '2027-11-07', '01:30', '2027-11-07T01:30:00-05:00'],
  ['after the autumn change', '2027-11-07', '16:00', '2027-11-07T16:00:00-06:00'],
])('toTimestamp resolves a time %s', (_title, date, time, expectedInstant) => {
  expect(toTimestamp({ date, time }, 'America/Chicago')).toBe(Date.parse(expectedInstant));
});

test('an unknown time zone is rejected', () => {
  expect(isTimeZone('Mars/Olympus')).toBe(false);
});
