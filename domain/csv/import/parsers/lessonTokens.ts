import { WEEKDAYS } from '../../../dates/calendar';
import type { Weekday } from '../../../dates/calendar';
import type { ParseResult } from '../../../result';
import { WEEKDAY_NAMES } from '../../weekdayNames';
import { parseLength } from './length';
import { CLOCK_TIME_SOURCE, readClockTime } from './time';
import type { ClockTime } from './time';

export type LessonToken =
  | { kind: 'day'; weekday: Weekday }
  | { kind: 'time'; start: ClockTime; end: ClockTime | null }
  | { kind: 'length'; lengthMin: number };

const LENGTH_SOURCE = String.raw`\d+(?:\.\d+)? ?(?:minutes?|mins?|hours?|hrs?)\b`;
const RANGE_SEPARATOR = ' ?(?:[-–—]|to) ?';
/** Captures a length, a start time, an end time, a word or an unexpected character, in that order. */
const TOKEN_PATTERN = new RegExp(
  String.raw`(${LENGTH_SOURCE})|(${CLOCK_TIME_SOURCE})(?:${RANGE_SEPARATOR}(?!${LENGTH_SOURCE})(${CLOCK_TIME_SOURCE}))?(?![\d:])|([a-z]+)|([^\s,;&+/@().\-–—])`,
  'g',
);
const DAY_RANGE_PATTERN = /\b(?:mo|tu|we|th|fr|sa|su)[a-z]*\.? ?[-–—] ?[a-z]/;
const FILLER_WORDS = ['and', 'at', 'every', 'for', 'from', 'on', 'weekly'];
const INVALID_LESSON = {
  isValid: false,
  message: 'Type a weekly day and time, like Tue 4:30 pm.',
} as const;

/** Splits "Tue 4:00-4:30pm, Thu 17:00 (45 min)" into days, times and lengths. */
export function parseLessonTokens(text: string): ParseResult<LessonToken[]> {
  const lowerText = text.toLowerCase().replace(/\bnoon\b/g, '12:00');
  if (DAY_RANGE_PATTERN.test(lowerText)) return INVALID_LESSON;
  const tokens: LessonToken[] = [];
  for (const [, length, start, end, word = ''] of lowerText.matchAll(TOKEN_PATTERN)) {
    if (length) {
      const result = parseLength(length);
      if (!result.isValid) return result;
      tokens.push({ kind: 'length', lengthMin: result.value });
    } else if (start) {
      tokens.push({
        kind: 'time',
        start: readClockTime(start),
        end: end ? readClockTime(end) : null,
      });
    } else if (!FILLER_WORDS.includes(word)) {
      const weekday = findWeekday(word);
      if (!weekday) return INVALID_LESSON;
      tokens.push({ kind: 'day', weekday });
    }
  }
  return { isValid: true, value: tokens };
}

/** Finds the only weekday that `word` abbreviates: "W", "Tues", "Weds" or "Fridays". */
function findWeekday(word: string): Weekday | undefined {
  const prefix = word.replace(/(..)s$/, '$1');
  const matches = WEEKDAYS.filter((_, index) =>
    WEEKDAY_NAMES[index]?.toLowerCase().startsWith(prefix),
  );
  return matches.length === 1 ? matches[0] : undefined;
}
