import {
  createRequiredTextSchema,
  emailSchema,
  lessonLengthSchema,
} from '../../../domain/records/fields';
import {
  createAmountInputSchema,
  createIntegerInputSchema,
  createNullableInputSchema,
  createOptionalInputSchema,
  createTrimmedInputSchema,
} from './inputSchemas';
import type { InputSchema } from './inputSchemas';

function getFirstMessage(schema: InputSchema<unknown>, text: string) {
  return schema.safeParse(text).error?.issues[0]?.message;
}

it('refuses required text that is only spaces', () => {
  expect(
    getFirstMessage(createTrimmedInputSchema(createRequiredTextSchema(10, 'Type it.')), '  '),
  ).toBe('Type it.');
});

it('trims text before checking its length', () => {
  expect(createTrimmedInputSchema(createRequiredTextSchema(3, 'Type it.')).parse('  Mia ')).toBe(
    'Mia',
  );
});

it('reads blank optional text as null', () => {
  expect(createOptionalInputSchema(10).parse(' ')).toBeNull();
});

it('validates optional text that is not blank', () => {
  expect(getFirstMessage(createNullableInputSchema(emailSchema), 'wei@')).toMatch(/email address/);
});

it.each(['37,50', '37.50'])('reads the amount %s as 3750 hundredths', (text) => {
  expect(createAmountInputSchema({ groupSeparator: ',' }).parse(text)).toBe(3750);
});

it('explains an unreadable amount', () => {
  expect(getFirstMessage(createAmountInputSchema({}), 'forty')).toMatch(/Type an amount/);
});

it('refuses an amount of zero only when given a zeroMessage', () => {
  expect(createAmountInputSchema({}).parse('0')).toBe(0);
  expect(getFirstMessage(createAmountInputSchema({ zeroMessage: 'No.' }), '0')).toBe('No.');
});

it.each(['', '3e1', '30.5', '10'])('refuses the lesson length "%s"', (text) => {
  expect(getFirstMessage(createIntegerInputSchema(lessonLengthSchema), text)).toMatch(/15 to 180/);
});

test.each(['٣٧٫٥٠', '۳۷٫۵۰', '३७.५०', '৩৭.৫০'])('an amount accepts the numerals %s', (text) => {
  expect(createAmountInputSchema({}).parse(text)).toBe(3750);
});

test('an integer accepts Arabic numerals', () => {
  expect(createIntegerInputSchema(lessonLengthSchema).parse('٤٥')).toBe(45);
});
