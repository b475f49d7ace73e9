import { addDays } from '../../../domain/dates/calendar';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { fromMinuteOfDay, MINUTES_PER_DAY } from '../../../domain/dates/time';
import type { DatePickerProps } from '../device';
import { createDateOptions, createTimeOptions, toCalendarDate, toTimeOfDay } from './pickerValues';

function getInitialDate(value: CalendarDate, limits: Partial<DatePickerProps> = {}) {
  const props = { title: 'Date', value, onConfirm: jest.fn(), onDismiss: jest.fn(), ...limits };
  return toCalendarDate(createDateOptions(props).value);
}

test('every date of a leap year survives the round trip', () => {
  const dates = Array.from({ length: 366 }, (_, index) => addDays('2028-01-01', index));

  expect(dates.map((date) => getInitialDate(date))).toEqual(dates);
});

test('every minute of the day survives the round trip', () => {
  const times = Array.from({ length: MINUTES_PER_DAY }, (_, index) => fromMinuteOfDay(index));

  expect(times.map((time) => toTimeOfDay(createTimeOptions(time).value))).toEqual(times);
});

test.each([0, 23])('a selection at local hour %i keeps its date', (hour) => {
  expect(toCalendarDate(new Date(2027, 2, 14, hour, 30))).toBe('2027-03-14');
});

test.each([
  ['2027-02-01', '2027-03-01'],
  ['2027-05-01', '2027-03-31'],
] as const)('clamps value %s to the limit %s', (value, expected) => {
  expect(getInitialDate(value, { minDate: '2027-03-01', maxDate: '2027-03-31' })).toBe(expected);
});
