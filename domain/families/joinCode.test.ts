import { formatJoinCode, JOIN_CODE_ALPHABET, joinCodeSchema } from './joinCode';

test.each(['K7M29XQP', 'k7m29xqp', ' k7m2 9xqp\n', 'K7M2-9XQP'])('normalizes %j', (text) => {
  expect(joinCodeSchema.parse(text)).toBe('K7M29XQP');
});

test.each(['', 'K7M29XQ', 'K7M29XQPP', 'K7M2/XQP'])('rejects %j', (text) => {
  expect(joinCodeSchema.safeParse(text).success).toBe(false);
});

test('the alphabet has no ambiguous character', () => {
  expect(JOIN_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});

test('a formatted code has two groups', () => {
  expect(formatJoinCode('K7M29XQP')).toBe('K7M2 9XQP');
});
