import { addDays, getLater, getWeekStart } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import { isAfterNow } from '../dates/time';
import type { LocalDateTime } from '../dates/time';
import type { Amount } from '../money/amount';
import type { Slot } from '../records/slot';
import type { Student } from '../records/student';
import { listStudentLessons } from '../schedule/lessons';
import type { Lesson } from '../schedule/lessons';
import { getRateOn } from '../schedule/rates';
import { getFirstWeek, getPatternDate } from '../schedule/slots';
import type { StudentRecords } from '../studio/studio';

const UPCOMING_DAY_COUNT = 120;

/** Lists the student's lessons that have not started, cancelled ones included, in time order. */
export function listUpcomingLessons(records: StudentRecords, now: LocalDateTime): Lesson[] {
  const range = { from: now.date, to: addDays(now.date, UPCOMING_DAY_COUNT) };
  return listStudentLessons(records, range).filter(({ actualDate, startTime }) =>
    isAfterNow(actualDate, startTime, now),
  );
}

/** Returns the first lesson date under the slot's latest pattern if it is in a later week than `today`. */
export function findFutureSlotStart(
  slot: Slot,
  startDate: CalendarDate,
  today: CalendarDate,
): CalendarDate | null {
  const firstWeek = slot.revisions
    .map(({ beforeWeek }) => beforeWeek)
    .reduce(getLater, getFirstWeek(slot, startDate));
  return firstWeek > getWeekStart(today) ? getPatternDate(slot, firstWeek) : null;
}

/** Lists the rates that take effect after `today`, in date order. */
export function listFutureRates(
  student: Student,
  today: CalendarDate,
): { fromDate: CalendarDate; ratePerLesson: Amount }[] {
  return student.rateHistory
    .filter((entry) => entry.beforeDate > today)
    .filter((entry) => entry.ratePerLesson !== getRateOn(student, entry.beforeDate))
    .map(({ beforeDate }) => ({
      fromDate: beforeDate,
      ratePerLesson: getRateOn(student, beforeDate),
    }));
}
