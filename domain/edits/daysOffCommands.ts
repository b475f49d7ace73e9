import { countDaysBetween } from '../dates/calendar';
import type { CancelOutcome, OccurrenceStatus } from '../records/occurrence';
import { CommandError } from '../result';
import { listLessons } from '../schedule/lessons';
import type { Lesson } from '../schedule/lessons';
import type { DateRange } from '../schedule/occurrence';
import type { Studio } from '../studio/studio';
import type { Edit } from './edit';
import { cancelOccurrence } from './lessonCommands';

/** Covers a summer break, and keeps a large studio's edits within one row of the device's storage. */
const MAX_DAYS_OFF = 120;

export interface DaysOff extends DateRange {
  /** Null selects the whole studio, trials included. */
  studentId: string | null;
}

/** Returns the message for the user if `range` is not a valid period of days off. */
export function findDaysOffRangeError({ from, to }: DateRange): string | undefined {
  if (to < from) return 'The last day can’t be before the first.';
  if (countDaysBetween(from, to) >= MAX_DAYS_OFF) return `Choose up to ${MAX_DAYS_OFF} days.`;
  return undefined;
}

/** Groups the lessons of `daysOff` by status. Only the scheduled ones get cancelled. */
export function groupDaysOffLessons(
  studio: Studio,
  daysOff: DaysOff,
): Record<OccurrenceStatus, Lesson[]> {
  const groups: Record<OccurrenceStatus, Lesson[]> = {
    scheduled: [],
    attended: [],
    absent: [],
    cancelled: [],
  };
  for (const lesson of listLessons(studio, daysOff)) {
    if (daysOff.studentId === null || lesson.studentId === daysOff.studentId) {
      groups[lesson.status].push(lesson);
    }
  }
  return groups;
}

/** An archived student may have no later bill that could use a credit. */
export function isArchivedStudentLesson(studio: Studio, { studentId }: Lesson): boolean {
  return studentId !== null && studio.students.get(studentId)?.student.status === 'archived';
}

/** Cancels one lesson of a break. A free lesson, or an archived student's, is always waived. */
export function cancelForDaysOff(studio: Studio, lesson: Lesson, outcome: CancelOutcome): Edit {
  const canRollOver = lesson.fee > 0 && !isArchivedStudentLesson(studio, lesson);
  return cancelOccurrence(lesson, canRollOver ? outcome : 'waived');
}

/**
 * Cancels every scheduled lesson of `daysOff`. Each lesson is its own edit, so that no batch
 * approaches the rules' look-up limit. Throws `CommandError` if the range is invalid or empty.
 */
export function takeDaysOff(studio: Studio, daysOff: DaysOff, outcome: CancelOutcome): Edit[] {
  const rangeError = findDaysOffRangeError(daysOff);
  if (rangeError) throw new CommandError(rangeError);
  const { scheduled } = groupDaysOffLessons(studio, daysOff);
  if (scheduled.length === 0) throw new CommandError('There are no lessons to cancel.');
  return scheduled.map((lesson) => cancelForDaysOff(studio, lesson, outcome));
}
