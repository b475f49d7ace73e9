import type { CalendarDate } from '../dates/calendar';
import { memoizeByObject } from '../memoize';
import { getFullName, splitFullName } from '../students/names';
import type { StudentRecords, Studio, TrialRecords } from '../studio/studio';
import {
  expandOccurrences,
  findOccurrence,
  resolveSlotlessRecord,
  resolveStoredRecord,
} from './expand';
import { compareOccurrences } from './occurrence';
import type { DateRange, Occurrence } from './occurrence';

/** An occurrence with the name of the student or trial visitor who takes it. */
export interface Lesson extends Occurrence {
  firstName: string;
  fullName: string;
  instrument: string;
}

/** Several ranges are mounted at once: Today, the calendar, a day list and the reminders. */
const CACHED_RANGE_COUNT = 8;

const getRangeCache = memoizeByObject((_records: StudentRecords) => new Map<string, Lesson[]>());

/**
 * Lists the studio's lessons and trials in `range`, in time order. A lesson keeps its object
 * identity between calls with the same `range` until its student's records change.
 */
export function listLessons(studio: Studio, range: DateRange): Lesson[] {
  const lessons: Lesson[] = [];
  for (const records of studio.students.values())
    lessons.push(...listStudentLessons(records, range));
  for (const records of studio.trials.values()) {
    const lesson = resolveTrialLesson(records);
    const isListed = lesson && !belongsToStudent(studio, lesson);
    if (isListed && lesson.actualDate >= range.from && lesson.actualDate <= range.to)
      lessons.push(lesson);
  }
  return lessons.sort(compareOccurrences);
}

export function listDayLessons(studio: Studio, date: CalendarDate): Lesson[] {
  return listLessons(studio, { from: date, to: date });
}

export function listStudentLessons(records: StudentRecords, range: DateRange): readonly Lesson[] {
  const cache = getRangeCache(records);
  const key = range.from + range.to;
  let lessons = cache.get(key);
  if (!lessons) {
    lessons = expandOccurrences(records, range).map((occurrence) => toLesson(records, occurrence));
    if (cache.size === CACHED_RANGE_COUNT) cache.delete(cache.keys().next().value ?? key);
    cache.set(key, lessons);
  }
  return lessons;
}

/** Returns the lesson or trial with `occurrenceId`, or undefined if it is not on the schedule. */
export function findLesson(studio: Studio, occurrenceId: string): Lesson | undefined {
  const trialRecords = studio.trials.get(occurrenceId);
  const trialLesson = trialRecords && resolveTrialLesson(trialRecords);
  if (trialLesson && !belongsToStudent(studio, trialLesson)) return trialLesson;
  const isSlotLesson = occurrenceId.includes('_');
  for (const records of studio.students.values()) {
    if (isSlotLesson && !records.slots.some(({ id }) => occurrenceId.startsWith(id))) continue;
    const occurrence = findOccurrence(records, occurrenceId);
    if (occurrence) return toLesson(records, occurrence);
  }
  return undefined;
}

/** Returns the student's lesson whose document has `occurrenceId`, even if it has left the schedule. */
export function findStoredLesson(studio: Studio, occurrenceId: string): Lesson | undefined {
  for (const records of studio.students.values()) {
    const record = records.occurrences.find(({ id }) => id === occurrenceId);
    const occurrence = record && resolveStoredRecord(records, record);
    if (occurrence) return toLesson(records, occurrence);
  }
  return undefined;
}

/** A converted trial is listed among its student's lessons. */
function belongsToStudent(studio: Studio, { studentId }: Occurrence): boolean {
  return studentId !== null && studio.students.has(studentId);
}

/** Extends `occurrence` in place, which is safe because expansion returns new objects. */
function toLesson({ student }: StudentRecords, occurrence: Occurrence): Lesson {
  const { firstName, instrument } = student;
  return Object.assign(occurrence, { firstName, fullName: getFullName(student), instrument });
}

const resolveTrialLesson = memoizeByObject(
  ({ trial, occurrence }: TrialRecords): Lesson | undefined => {
    const resolved = resolveSlotlessRecord(occurrence);
    const { firstName } = splitFullName(trial.name);
    return (
      resolved && { ...resolved, firstName, fullName: trial.name, instrument: trial.instrument }
    );
  },
);
