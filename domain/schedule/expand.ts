import {
  fromDayNumber,
  getEarlier,
  getLater,
  getMonth,
  getWeekStart,
  isCalendarDate,
  toDayNumber,
} from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import type { OccurrenceRecord } from '../records/occurrence';
import type { Slot } from '../records/slot';
import type { Student } from '../records/student';
import type { StudentRecords } from '../studio/studio';
import { compareOccurrences, createOccurrenceId, hasAttendance } from './occurrence';
import type { DateRange, Occurrence } from './occurrence';
import { getRateOn } from './rates';
import { getFirstWeek, getPatternDate, getSlotPattern } from './slots';

/** Lists the student's lessons whose `actualDate` is in `range`, in time order. */
export function expandOccurrences(records: StudentRecords, range: DateRange): Occurrence[] {
  const { student, slots } = records;
  const { from, to } = range;
  const firstWeek = getWeekStart(from);
  const occurrences: Occurrence[] = [];
  const storedRecords = records.occurrences.filter(
    ({ weekStart, actualDate }) =>
      isBetween(weekStart, firstWeek, to) || isBetween(actualDate, from, to),
  );

  for (const record of storedRecords) {
    const occurrence = resolveRecord(records, record);
    if (occurrence && isBetween(occurrence.actualDate, from, to)) occurrences.push(occurrence);
  }

  for (const slot of slots) {
    const storedWeeks = new Set(
      storedRecords.filter(({ slotId }) => slotId === slot.id).map(({ weekStart }) => weekStart),
    );
    const lastDate = getEarlier(slot.validTo ?? to, to);
    const lastDay = toDayNumber(lastDate);
    const firstDay = toDayNumber(getLater(getFirstWeek(slot, student.startDate), firstWeek));
    for (let dayNumber = firstDay; dayNumber <= lastDay; dayNumber += 7) {
      const weekStart = fromDayNumber(dayNumber);
      if (storedWeeks.has(weekStart)) continue;
      const occurrence = createSlotOccurrence(student, slot, weekStart, undefined);
      // Only the first and the last week can reach outside the range.
      const isInnerWeek = dayNumber > firstDay && dayNumber + 7 <= lastDay;
      if (isInnerWeek || isBetween(occurrence.actualDate, from, lastDate)) {
        occurrences.push(occurrence);
      }
    }
  }

  const isSorted = slots.length === 1 && storedRecords.length === 0;
  return isSorted ? occurrences : occurrences.sort(compareOccurrences);
}

/** Returns the student's lesson with `occurrenceId`, or undefined if it is not on the schedule. */
export function findOccurrence(
  records: StudentRecords,
  occurrenceId: string,
): Occurrence | undefined {
  const slot = records.slots.find(({ id }) => occurrenceId.startsWith(`${id}_`));
  const record = records.occurrences.find(({ id }) => id === occurrenceId);
  if (record) return resolveRecord(records, record);
  const weekStart = occurrenceId.slice(-10);
  if (!slot || !isCalendarDate(weekStart)) return undefined;
  return resolveSlotWeek(records.student, slot, weekStart, undefined);
}

/** Resolves a trial or extra lesson. Returns undefined if `record` lacks its own schedule fields. */
export function resolveSlotlessRecord(record: OccurrenceRecord): Occurrence | undefined {
  const { scheduledDate, actualDate, startTime, lengthMin, fee } = record;
  if (!scheduledDate || !actualDate || !startTime || !lengthMin || fee === null) return undefined;
  return {
    id: record.id,
    slotId: null,
    studentId: record.studentId,
    trialId: record.trialId,
    weekStart: null,
    scheduledDate,
    scheduledTime: startTime,
    actualDate,
    startTime,
    lengthMin,
    location: null,
    status: record.status,
    cancelOutcome: record.cancelOutcome,
    billMonth: getMonth(actualDate),
    fee: record.status === 'cancelled' ? 0 : fee,
    originalFee: fee,
    covered: record.covered,
    homework: record.homework,
  };
}

/** Resolves a stored lesson. Returns undefined if it has left the schedule. */
function resolveRecord(records: StudentRecords, record: OccurrenceRecord): Occurrence | undefined {
  if (record.weekStart === null) return resolveSlotlessRecord(record);
  const slot = records.slots.find(({ id }) => id === record.slotId);
  return slot && resolveSlotWeek(records.student, slot, record.weekStart, record);
}

/** Resolves a stored lesson whether or not it is on the schedule. */
export function resolveStoredRecord(
  records: StudentRecords,
  record: OccurrenceRecord,
): Occurrence | undefined {
  if (record.weekStart === null) return resolveSlotlessRecord(record);
  const slot = records.slots.find(({ id }) => id === record.slotId);
  return slot && createSlotOccurrence(records.student, slot, record.weekStart, record);
}

/** A lesson with attendance stays on the schedule even outside its slot's validity. */
function resolveSlotWeek(
  student: Student,
  slot: Slot,
  weekStart: CalendarDate,
  record: OccurrenceRecord | undefined,
): Occurrence | undefined {
  const occurrence = createSlotOccurrence(student, slot, weekStart, record);
  if (hasAttendance(occurrence)) return occurrence;
  const hasStarted =
    weekStart >= getFirstWeek(slot, student.startDate) ||
    (record !== undefined &&
      isKeptBeforeFirstWeek(student, slot, record, occurrence.scheduledDate));
  const hasEnded = slot.validTo !== null && occurrence.actualDate > slot.validTo;
  return hasStarted && !hasEnded ? occurrence : undefined;
}

/** A later `slot.validFrom` keeps a cancellation, with its credit, and a lesson moved past that date. */
function isKeptBeforeFirstWeek(
  { startDate }: Student,
  slot: Slot,
  { status, actualDate }: OccurrenceRecord,
  scheduledDate: CalendarDate,
): boolean {
  const isAfterStart = slot.validFrom > startDate && scheduledDate >= startDate;
  const isMovedPast = actualDate !== null && actualDate >= slot.validFrom;
  return isAfterStart && (status === 'cancelled' || isMovedPast);
}

function createSlotOccurrence(
  student: Student,
  slot: Slot,
  weekStart: CalendarDate,
  record: OccurrenceRecord | undefined,
): Occurrence {
  const pattern = getSlotPattern(slot, weekStart);
  const scheduledDate = getPatternDate(pattern, weekStart);
  const actualDate = record?.actualDate ?? scheduledDate;
  const status = record?.status ?? 'scheduled';
  const originalFee = getRateOn(student, scheduledDate);
  return {
    id: record?.id ?? createOccurrenceId(slot.id, weekStart),
    slotId: slot.id,
    studentId: student.id,
    trialId: null,
    weekStart,
    scheduledDate,
    scheduledTime: pattern.startTime,
    actualDate,
    startTime: record?.startTime ?? pattern.startTime,
    lengthMin: pattern.lengthMin,
    location: pattern.location,
    status,
    cancelOutcome: record?.cancelOutcome ?? null,
    billMonth: getMonth(actualDate),
    fee: status === 'cancelled' ? 0 : originalFee,
    originalFee,
    covered: record?.covered ?? '',
    homework: record?.homework ?? '',
  };
}

function isBetween(date: CalendarDate | null, from: CalendarDate, to: CalendarDate): boolean {
  return date !== null && date >= from && date <= to;
}
