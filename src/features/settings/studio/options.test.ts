import { isTimeZone } from '../../../../domain/dates/timeZone';
import { listCurrencyOptions } from './currencyOptions';
import { searchTimeZones } from './timeZones';

test('a withdrawn currency stays an option while it is current', () => {
  expect(listCurrencyOptions('HRK')).toContainEqual({ value: 'HRK', label: 'HRK' });
});

test('every listed time zone exists', () => {
  expect(searchTimeZones('').filter(({ timeZone }) => !isTimeZone(timeZone))).toEqual([]);
});

test.each([
  ['são paulo', 'America/Sao_Paulo'],
  ['INDIA', 'Asia/Kolkata'],
  ['pacific time', 'America/Los_Angeles'],
])('the query "%s" finds %s', (query, timeZone) => {
  expect(searchTimeZones(query)).toContainEqual(expect.objectContaining({ timeZone }));
});
