import { getPaperSize } from './paper';

test.each([
  ['en-US', 'Letter'],
  ['fr-CA', 'Letter'],
  ['zh-Hant-US', 'Letter'],
  ['en-GB', 'A4'],
  ['ja-JP', 'A4'],
  ['de', 'A4'],
])('uses for %s the paper size %s', (locale, expected) => {
  expect(getPaperSize(locale)).toBe(expected);
});
