import fc from 'fast-check';
import { isCalendarDate } from '../../../dates/calendar';
import { isTimeOfDay } from '../../../dates/time';
import { emailSchema, lessonLengthSchema, signedAmountSchema } from '../../../records/fields';
import type { ParseResult } from '../../../result';
import { parseAmountCell } from './amount';
import { parseDate } from './date';
import { parseLength } from './length';
import { parseLessonTokens } from './lessonTokens';
import { parseEmail, parseStatus } from './text';
import { assembleWeeklyTimes } from './weeklyTimes';

function parseLessons(text: string) {
  const tokens = parseLessonTokens(text);
  return tokens.isValid ? assembleWeeklyTimes(tokens.value, 'unmarked') : tokens;
}

function parseBalance(text: string) {
  return parseAmountCell(text, { groupSeparator: ',', allowsNegative: true });
}

function getValue<Value>(result: ParseResult<Value>) {
  return result.isValid ? result.value : null;
}

it.each([
  ['2024/9/17', '2024-09-17'],
  ['17 Sept 2024', '2024-09-17'],
  ['Tuesday, September 17th, 2024', '2024-09-17'],
  ['17-Sep-24', '2024-09-17'],
  ['9/17/24 4:00 PM', '2024-09-17'],
  ['2024-09-17T00:00:00', '2024-09-17'],
  ['45552', '2024-09-17'],
  ['Sep 2024', '2024-09-01'],
  ['9/2024', '2024-09-01'],
  ['Sep-24', null],
  ['31/02/2024', null],
  ['last autumn', null],
])('parseDate reads “%s” as %s', (text, expected) => {
  expect(getValue(parseDate(text, 'dayFirst'))).toBe(expected);
});

it.each([
  ['45', 45],
  ['30.0', 30],
  ['30 mins', 30],
  ['1 hr 15 min', 75],
  ['1h30', 90],
  ['1.5 hours', 90],
  ['00:45:00', 45],
  ['0.5', 30],
  ['half an hour', 30],
  ['1.30', null],
  ['10', null],
  ['240', null],
])('parseLength reads “%s” as %s', (text, expected) => {
  expect(getValue(parseLength(text))).toBe(expected);
});

it.each([
  ['$40/lesson', 4000],
  ['$ -', 0],
  ['-$55', -5500],
  ['$(55.00)', -5500],
  ['55-', -5500],
  ['40.0000', 4000],
  ['$40/hr', null],
  ['40-45', null],
])('parseAmountCell reads “%s” as %s', (text, expected) => {
  expect(getValue(parseBalance(text))).toBe(expected);
});

it.each([
  ['Ngozi <ngozi@example.com>', 'ngozi@example.com'],
  ['a@example.com; b@example.com', 'a@example.com'],
  ['ngozi at example.com', null],
])('parseEmail reads “%s” as %s', (text, expected) => {
  expect(getValue(parseEmail(text))).toBe(expected);
});

it.each([
  ['Tue 4:00', '2 16:00'],
  ['Weds at 9.30am', '3 09:30'],
  ['5pm Fridays', '5 17:00'],
  ['Sat 12am', '6 00:00'],
  ['Sun noon', '7 12:00'],
  ['Mon & Thu 16h15', '1 16:15, 4 16:15'],
  ['Mon 4 and Thu 5', '1 16:00, 4 17:00'],
  ['Tue 4:00-4:45pm', '2 16:00 45'],
  ['Thu 5:30-6:15', '4 17:30 45'],
  ['Sat 11:30 – 12:15 pm', '6 11:30 45'],
  ['Tue 4pm - 45 min', '2 16:00 45'],
  ['Tue', undefined],
  ['4:00', undefined],
  ['T 4:00', undefined],
  ['Tue 25:00', undefined],
  ['Tue 430', undefined],
  ['Mon-Fri 4pm', undefined],
  ['Mon 4pm, Thu', undefined],
  ['every other Tue 4pm', undefined],
])('weekly lessons read “%s” as %s', (text, expected) => {
  const summary = getValue(parseLessons(text))
    ?.map((time) => Object.values(time).join(' ').trim())
    .join(', ');
  expect(summary).toBe(expected);
});

describe('any text gives a valid value or a message', () => {
  const fragments =
    'Tue|mon|Sep|pm|am|h|min|hour|to|noon|$|€|(|)|-|/|.|,|:|@| |0|00|4|13|30|2024|99999';
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc
      .array(fc.constantFrom(...fragments.split('|')), { maxLength: 8 })
      .map((parts) => parts.join('')),
  );

  function assertTotal<Value>(
    parse: (text: string) => ParseResult<Value>,
    isValidValue: (value: Value) => boolean,
  ) {
    const property = fc.property(textArbitrary, (text) => {
      const result = parse(text);
      return result.isValid ? isValidValue(result.value) : result.message !== '';
    });
    fc.assert(property, { seed: 6, numRuns: 5000 });
  }

  it('as a date', () => assertTotal((text) => parseDate(text, 'monthFirst'), isCalendarDate));

  it('as an amount', () =>
    assertTotal(parseBalance, (value) => signedAmountSchema.safeParse(value).success));

  it('as a length', () =>
    assertTotal(parseLength, (value) => lessonLengthSchema.safeParse(value).success));

  it('as an email address', () =>
    assertTotal(parseEmail, (value) => emailSchema.safeParse(value).success));

  it('as a status', () =>
    assertTotal(parseStatus, (value) => ['active', 'archived'].includes(value)));

  it('as weekly lessons', () =>
    assertTotal(parseLessons, (times) => times.every(({ startTime }) => isTimeOfDay(startTime))));
});
