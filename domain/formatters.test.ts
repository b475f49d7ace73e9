import { createFormatters } from './formatters';

const dollars = createFormatters({ locale: 'en-US', currency: 'USD' });
const yen = createFormatters({ locale: 'en-US', currency: 'JPY' });

function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

test('an amount shows decimals only when it has a fraction', () => {
  expect([dollars.formatAmount(16000), dollars.formatAmount(3750)]).toEqual(['$160', '$37.50']);
});

test('an exact amount has the currency’s own decimals', () => {
  expect([dollars.formatExactAmount(4000), yen.formatExactAmount(4000)]).toEqual(['$40.00', '¥40']);
});

test('a fraction is never rounded away in a currency without decimals', () => {
  expect(yen.formatExactAmount(3750)).toBe('¥37.50');
});

test('negative zero has no sign', () => {
  expect(dollars.formatAmount(-0)).toBe('$0');
});

test('the first of a month is formatted as that day in any device time zone', () => {
  expect(dollars.formatDate('2027-03-01')).toBe('Mar 1, 2027');
});

test.each([
  ['16:00', '4:00 – 4:30 PM'],
  ['11:45', '11:45 AM – 12:15 PM'],
])('a range from %s reads %s', (startTime, expectedText) => {
  expect(normalizeSpaces(dollars.formatTimeRange(startTime, 30))).toBe(expectedText);
});

test('the phone’s 24-hour setting overrides the locale', () => {
  expect(
    createFormatters({ locale: 'en-US', currency: 'USD', uses24HourClock: true }).formatTime(
      '16:00',
    ),
  ).toBe('16:00');
});

test('a German locale uses a decimal comma', () => {
  expect(
    createFormatters({ locale: 'de-DE', currency: 'EUR' }).getSeparators().decimalSeparator,
  ).toBe(',');
});

test('the currency symbol has no digit in a locale with its own numerals', () => {
  expect(createFormatters({ locale: 'bn-BD', currency: 'BDT' }).getCurrencySymbol()).toBe('৳');
});
