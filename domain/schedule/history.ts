import { addMonths, getMonth, getMonthStart } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import { memoizeByObject } from '../memoize';
import type { StudentRecords } from '../studio/studio';
import { resolveStoredRecord } from './expand';
import { compareOccurrences, hasAttendance } from './occurrence';
import type { Occurrence } from './occurrence';

export const ATTENDANCE_MONTH_COUNT = 6;

/** Lists the student's lessons that have a stored document, on the schedule or not, newest first. */
const listStoredOccurrences = memoizeByObject((records: StudentRecords): readonly Occurrence[] =>
  records.occurrences
    .flatMap((record) => resolveStoredRecord(records, record) ?? [])
    .sort((first, second) => compareOccurrences(second, first)),
);

/** Lists the student's lessons that have notes or homework, newest first. */
export function listLessonNotes(records: StudentRecords): Occurrence[] {
  return listStoredOccurrences(records).filter(({ covered, homework }) => covered || homework);
}

/** Returns the latest lesson before `occurrence` that has homework. */
export function findPreviousHomework(
  records: StudentRecords,
  occurrence: Occurrence,
): Occurrence | undefined {
  return listStoredOccurrences(records).find(
    (candidate) => candidate.homework !== '' && compareOccurrences(candidate, occurrence) < 0,
  );
}

/** Counts the lessons marked attended or absent in the last `ATTENDANCE_MONTH_COUNT` months. */
export function summarizeAttendance(
  records: StudentRecords,
  today: CalendarDate,
): { attendedCount: number; markedCount: number } {
  const firstDate = getMonthStart(addMonths(getMonth(today), 1 - ATTENDANCE_MONTH_COUNT));
  const markedLessons = listStoredOccurrences(records).filter(
    (occurrence) => hasAttendance(occurrence) && occurrence.actualDate >= firstDate,
  );
  return {
    attendedCount: markedLessons.filter(({ status }) => status === 'attended').length,
    markedCount: markedLessons.length,
  };
}
