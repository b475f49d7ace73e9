import type { Weekday } from '../../../dates/calendar';
import type { TimeOfDay } from '../../../dates/time';
import { lessonLengthSchema } from '../../../records/fields';
import type { ParseResult } from '../../../result';
import type { LessonToken } from './lessonTokens';
import { parseWithSchema } from './text';
import { resolveClockTime } from './time';
import type { ClockStyle, ClockTime } from './time';

export interface WeeklyTime {
  weekday: Weekday;
  startTime: TimeOfDay;
  /** Null unless the text gives a length or an end time. */
  lengthMin: number | null;
}

const MINUTES_PER_HALF_DAY = 720;
/** Each letter is a token's kind. One time serves several days only if it stands apart from them. */
const SHARED_TIME_PATTERN = /^(?:d+t|td+)l?$/;

/** Pairs the days, times and lengths of `tokens` in order. */
export function assembleWeeklyTimes(
  tokens: readonly LessonToken[],
  style: ClockStyle,
): ParseResult<WeeklyTime[]> {
  const days = tokens.filter((token) => token.kind === 'day');
  const times = tokens.filter((token) => token.kind === 'time');
  const lengths = tokens.filter((token) => token.kind === 'length');
  const isTimeShared = SHARED_TIME_PATTERN.test(tokens.map(({ kind }) => kind[0]).join(''));
  if (times.length > days.length) {
    return { isValid: false, message: 'Each lesson needs its day, like Tue 4:30 pm.' };
  }
  if (lengths.length > 0 && lengths.length !== times.length) {
    return { isValid: false, message: 'Give every lesson its time and its length.' };
  }
  const weeklyTimes: WeeklyTime[] = [];
  for (const [dayIndex, { weekday }] of days.entries()) {
    const timeIndex = isTimeShared ? 0 : dayIndex;
    const time = times[timeIndex];
    if (!time) return { isValid: false, message: 'Each lesson needs its time, like 4:30 pm.' };
    const { start, end } = time;
    const startTime = resolveClockTime(end ? inheritPeriod(start, end) : start, style);
    if (!startTime.isValid) return startTime;
    const rangeLength = end && parseWithSchema(lessonLengthSchema, countMinutes(start, end));
    if (rangeLength && !rangeLength.isValid) return rangeLength;
    const lengthMin = rangeLength?.value ?? lengths[timeIndex]?.lengthMin ?? null;
    weeklyTimes.push({ weekday, startTime: startTime.value, lengthMin });
  }
  return { isValid: true, value: weeklyTimes };
}

/** In "4:00-4:30pm" the start is pm too; in "11:30-12:15pm" it is am. */
function inheritPeriod(start: ClockTime, end: ClockTime): ClockTime {
  if (start.period || !end.period || start.hour > 12) return start;
  const isSamePeriod = toMinuteOfHalfDay(start) < toMinuteOfHalfDay(end);
  const otherPeriod = end.period === 'p' ? 'a' : 'p';
  return { ...start, period: isSamePeriod ? end.period : otherPeriod };
}

function countMinutes(start: ClockTime, end: ClockTime): number {
  const difference = toMinuteOfHalfDay(end) - toMinuteOfHalfDay(start);
  return (difference + MINUTES_PER_HALF_DAY) % MINUTES_PER_HALF_DAY;
}

function toMinuteOfHalfDay({ hour, minute }: ClockTime): number {
  return (hour % 12) * 60 + minute;
}
