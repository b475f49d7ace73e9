import fc from 'fast-check';
import { MAX_AMOUNT, parseAmount, toAmountText } from './amount';

test.each([
  ['37,50', 3750],
  ['37.50', 3750],
  ['37.5', 3750],
  [' 40 ', 4000],
  ['.5', 50],
  ['40.', 4000],
  ['$40', 4000],
  ['37,50 €', 3750],
  ['CHF 40', 4000],
  ['40 eur', 4000],
  ['1,234.50', 123450],
  ['1.234,50', 123450],
  ['1 234,50', 123450],
  ['1’234.50', 123450],
  ['1,20,000', 12000000],
])('parseAmount reads %j as %i hundredths', (text, value) => {
  expect(parseAmount(text)).toEqual({ isValid: true, value });
});

test.each(['-55', '−55,00 €', '-$55', '$-55', '(55.00)'])(
  'parseAmount reads %j as negative where allowed',
  (text) => {
    expect(parseAmount(text, { allowsNegative: true })).toEqual({ isValid: true, value: -5500 });
  },
);

test.each(['', 'forty', '4 0', '1.2.3', '1e3', '40.1234', '-40', '100000000000'])(
  'parseAmount rejects %j',
  (text) => {
    expect(parseAmount(text).isValid).toBe(false);
  },
);

test.each(['120 pcm', '40 phr', '12-Dec'])('parseAmount finds no currency code in %j', (text) => {
  expect(parseAmount(text, { allowsNegative: true }).isValid).toBe(false);
});

test('a lone thousands separator is ambiguous unless it is the writer’s own', () => {
  expect(parseAmount('1,200', { groupSeparator: ',' })).toEqual({ isValid: true, value: 120000 });
  expect(parseAmount('1.200', { groupSeparator: ',' }).message).toContain('two ways');
});

test('parseAmount inverts toAmountText', () => {
  const property = fc.property(
    fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }),
    fc.constantFrom('.', ','),
    (value, separator) => {
      expect(parseAmount(toAmountText(value, separator), { allowsNegative: true })).toEqual({
        isValid: true,
        value,
      });
    },
  );
  fc.assert(property, { seed: 1 });
});
