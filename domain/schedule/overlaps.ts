import { addDays, getLater, getWeekStart, MAX_DATE, toDayNumber } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import { MINUTES_PER_DAY, toMinuteOfDay } from '../dates/time';
import type { TimeOfDay } from '../dates/time';
import type { Slot, SlotPattern } from '../records/slot';
import type { Student } from '../records/student';
import type { Studio } from '../studio/studio';
import { listLessons } from './lessons';
import type { Lesson } from './lessons';
import { getPatternDate, getSlotPattern } from './slots';

type WeeklyTime = Pick<SlotPattern, 'weekday' | 'startTime' | 'lengthMin'>;

interface LessonTime {
  actualDate: CalendarDate;
  startTime: TimeOfDay;
  lengthMin: number;
}

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Returns whether two weekly times overlap. Back-to-back lessons do not. */
export function doPatternsOverlap(first: WeeklyTime, second: WeeklyTime): boolean {
  const offset =
    (getMinuteOfWeek(second) - getMinuteOfWeek(first) + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
  return offset < first.lengthMin || MINUTES_PER_WEEK - offset < second.lengthMin;
}

/** Finds the slots of students other than `studentId` that overlap `pattern` on or after `fromDate`. */
export function findOverlappingSlots(
  studio: Studio,
  pattern: WeeklyTime,
  fromDate: CalendarDate,
  studentId: string | null,
): { student: Student; pattern: SlotPattern }[] {
  return [...studio.students.values()]
    .filter(({ student }) => student.id !== studentId)
    .flatMap(({ student, slots }) =>
      slots.flatMap((slot) => {
        const overlap = listPatternsFrom(slot, fromDate).find((other) =>
          doPatternsOverlap(pattern, other),
        );
        return overlap ? [{ student, pattern: overlap }] : [];
      }),
    );
}

/** Finds the non-cancelled lessons other than `occurrenceId` that overlap `time`. */
export function findOverlappingLessons(
  studio: Studio,
  time: LessonTime,
  occurrenceId: string | null,
): Lesson[] {
  const range = { from: addDays(time.actualDate, -1), to: addDays(time.actualDate, 1) };
  const startMinute = getEpochMinute(time);
  return listLessons(studio, range).filter(
    (lesson) =>
      lesson.id !== occurrenceId &&
      lesson.status !== 'cancelled' &&
      getEpochMinute(lesson) < startMinute + time.lengthMin &&
      startMinute < getEpochMinute(lesson) + lesson.lengthMin,
  );
}

/** Lists the patterns under which `slot` still yields a lesson on or after `fromDate`. */
function listPatternsFrom(slot: Slot, fromDate: CalendarDate): SlotPattern[] {
  const firstDate = getLater(fromDate, slot.validFrom);
  const firstWeek = getWeekStart(firstDate);
  const laterWeeks = slot.revisions
    .map(({ beforeWeek }) => beforeWeek)
    .filter((week) => week > firstWeek);
  return [firstWeek, addDays(firstWeek, 7), ...laterWeeks].flatMap((week) => {
    const pattern = getSlotPattern(slot, week);
    const date = getPatternDate(pattern, week);
    return date >= firstDate && date <= (slot.validTo ?? MAX_DATE) ? [pattern] : [];
  });
}

function getMinuteOfWeek({ weekday, startTime }: WeeklyTime): number {
  return (weekday - 1) * MINUTES_PER_DAY + toMinuteOfDay(startTime);
}

function getEpochMinute({ actualDate, startTime }: LessonTime): number {
  return toDayNumber(actualDate) * MINUTES_PER_DAY + toMinuteOfDay(startTime);
}
