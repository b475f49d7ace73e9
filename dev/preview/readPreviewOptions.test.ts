import { readPreviewOptions } from './readPreviewOptions';

test('an empty query selects the real time, granted notifications and the fake store', () => {
  expect(readPreviewOptions('')).toEqual({
    clockOffsetMs: 0,
    fontScale: 1,
    permission: 'granted',
    hasExactAlarmSettings: false,
    hasFakeStore: true,
  });
});

test('store=unavailable keeps the production billing', () => {
  expect(readPreviewOptions('?store=unavailable').hasFakeStore).toBe(false);
});

test.each(['now=noon', 'fontScale=0', 'notifications=off', 'store=none'])(
  'the error for %s names the parameter',
  (parameter) => {
    expect(() => readPreviewOptions(`?${parameter}`)).toThrow(parameter);
  },
);
