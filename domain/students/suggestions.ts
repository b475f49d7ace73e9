import { getWeekday } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import { addMinutes } from '../dates/time';
import { compareStrings, groupBy } from '../lists';
import { memoizeByObject } from '../memoize';
import type { Amount } from '../money/amount';
import type { SlotPattern } from '../records/slot';
import { findOverlappingSlots } from '../schedule/overlaps';
import { listOpenSlots } from '../schedule/slots';
import type { Studio } from '../studio/studio';
import { normalizeText } from './names';

const MAX_SUGGESTION_COUNT = 4;
export const DEFAULT_LESSON_LENGTH_MIN = 30;
const FIRST_START_TIME = '16:00';
/** Every quarter of an hour from `FIRST_START_TIME` to 20:00. */
const START_TIMES = Array.from({ length: 17 }, (_, index) =>
  addMinutes(FIRST_START_TIME, index * 15),
);

/** Lists one value per distinct key, most frequent first and then by key. */
function sortByFrequency<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string = String,
): Value[] {
  return [...groupBy(values, getKey)]
    .sort(
      ([firstKey, first], [secondKey, second]) =>
        second.length - first.length || compareStrings(firstKey, secondKey),
    )
    .flatMap(([, group]) => group.slice(0, 1));
}

const listInstruments = memoizeByObject(({ students, trials }: Studio): string[] =>
  sortByFrequency(
    [
      ...[...students.values()].map(({ student }) => student.instrument),
      ...[...trials.values()].map(({ trial }) => trial.instrument),
    ],
    normalizeText,
  ),
);

/** Suggests the teacher's most frequent instruments, or the rarer ones that `typedText` starts. */
export function suggestInstruments(studio: Studio, typedText: string): string[] {
  const instruments = listInstruments(studio);
  const prefix = normalizeText(typedText);
  const matches = instruments.filter((instrument) => normalizeText(instrument).startsWith(prefix));
  const frequentInstruments = instruments.slice(0, MAX_SUGGESTION_COUNT);
  const rareMatches = matches.filter((instrument) => !frequentInstruments.includes(instrument));
  if (prefix === '' || rareMatches.length === 0) return frequentInstruments;
  return [...new Set([...matches, ...frequentInstruments])].slice(0, MAX_SUGGESTION_COUNT);
}

interface UsualLesson extends Pick<SlotPattern, 'lengthMin' | 'location'> {
  /** Null in a studio without weekly lessons. */
  ratePerLesson: Amount | null;
}

/** Returns the most frequent length and location, and the most frequent rate at that length. */
export function getUsualLesson(studio: Studio): UsualLesson {
  const lessons = [...studio.students.values()].flatMap((records) =>
    listOpenSlots(records).map((slot) => ({ ...slot, rate: records.student.ratePerLesson })),
  );
  const [lengthMin = DEFAULT_LESSON_LENGTH_MIN] = sortByFrequency(
    lessons.map((lesson) => lesson.lengthMin),
  );
  const [location = null] = sortByFrequency(lessons.map((lesson) => lesson.location));
  const [ratePerLesson = null] = sortByFrequency(
    lessons.filter((lesson) => lesson.lengthMin === lengthMin).map(({ rate }) => rate),
  );
  return { lengthMin, location, ratePerLesson };
}

/** Suggests the usual lesson on the weekday of `today`, at the first of `START_TIMES` that is free. */
export function suggestSlot(studio: Studio, today: CalendarDate): SlotPattern {
  const { lengthMin, location } = getUsualLesson(studio);
  const pattern = { weekday: getWeekday(today), lengthMin, location };
  const freeTime = START_TIMES.find(
    (startTime) =>
      findOverlappingSlots(studio, { ...pattern, startTime }, today, null).length === 0,
  );
  return { ...pattern, startTime: freeTime ?? FIRST_START_TIME };
}
