import { addDays, getEarlier, getLater, getMonth, getMonthStart } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import { isAfterNow } from '../dates/time';
import type { LocalDateTime } from '../dates/time';
import type { Amount } from '../money/amount';
import type { Slot, SlotPattern } from '../records/slot';
import type { StudentProfile } from '../records/student';
import { expandOccurrences } from '../schedule/expand';
import { revertLatestRate, reviseRate } from '../schedule/rates';
import { isSamePattern, listOpenSlots, pickSlotPattern, reviseSlot } from '../schedule/slots';
import { listBillFromWrites, listFirstWeekdayWrites } from '../students/billFrom';
import { getFullName } from '../students/names';
import type { StudentRecords } from '../studio/studio';
import { previewEdits } from '../studio/studioIndex';
import { createEdit, pickChangedFields } from './edit';
import type { Edit, RecordWrite } from './edit';

export const MAX_OPEN_SLOT_COUNT = 14;

export interface NewStudent {
  id: string;
  profile: StudentProfile;
  ratePerLesson: Amount;
  slots: readonly SlotPattern[];
  /** The first date on which the slots yield lessons. */
  billFrom: CalendarDate;
  /** Epoch milliseconds. */
  createdAt: number;
  status?: 'active' | 'archived';
  importId?: string;
}

export interface SlotChange {
  /** An open slot's id, or a new UUID. */
  id: string;
  pattern: SlotPattern;
  /** The Monday from which a changed `pattern` applies. Ignored for a new or unchanged slot. */
  fromWeek: CalendarDate;
}

export interface StudentChanges {
  /** Only the fields that differ from the student are written. */
  profile?: Partial<StudentProfile>;
  rate?: {
    ratePerLesson: Amount;
    /** Null corrects the rate from the start. */
    fromDate: CalendarDate | null;
    /** Replaces the latest rate change instead of following it. */
    replacesLatest?: boolean;
  };
  slots?: readonly SlotChange[];
  removedSlotIds?: readonly string[];
  /** Corrects the first date on which the slots yield lessons. */
  billFrom?: CalendarDate;
}

/** Returns the later of `startDate` and the first of the current month, so a long-standing student starts without debt. */
export function getDefaultBillFrom(startDate: CalendarDate, today: CalendarDate): CalendarDate {
  return getLater(startDate, getMonthStart(getMonth(today)));
}

export function addStudent(student: NewStudent): Edit {
  const { id, profile, ratePerLesson, createdAt, status = 'active', importId = null } = student;
  // An archived student's slots end before they begin: they bill nothing, and unarchiving offers them.
  const validTo = status === 'archived' ? addDays(student.billFrom, -1) : null;
  return createEdit(`Add ${getFullName(profile)}`, [
    {
      collection: 'students',
      id,
      fields: {
        ...profile,
        ratePerLesson,
        rateHistory: [],
        status,
        importId,
        createdAt,
        isDeleted: false,
      },
    },
    // Slot ids derive from the student id, so repeating this command cannot duplicate a slot.
    ...student.slots.map((pattern, index) =>
      createSlotWrite(`${id}-${index}`, id, pattern, student.billFrom, validTo),
    ),
  ]);
}

export function updateStudent(
  records: StudentRecords,
  changes: StudentChanges,
  now: LocalDateTime,
): Edit {
  const { student } = records;
  const { profile = {}, rate, slots = [], removedSlotIds = [], billFrom } = changes;
  const baseRates = rate?.replacesLatest ? revertLatestRate(student) : student;
  const fields = {
    ...pickChangedFields<StudentProfile>(student, profile),
    ...(rate && reviseRate(baseRates, rate.ratePerLesson, rate.fromDate)),
  };
  const removedSlots = listOpenSlots(records).filter(({ id }) => removedSlotIds.includes(id));
  const edit = createEdit(`Edit ${getFullName(student)}`, [
    { collection: 'students', id: student.id, fields },
    ...(fields.startDate ? listEarlierStartWrites(records, fields.startDate, now.date) : []),
    ...slots.map((change) => createSlotChangeWrite(records, change, now.date)),
    ...removedSlots.map((slot) => createSlotEndWrite(slot, getRemovalDate(records, slot, now))),
  ]);
  if (billFrom) edit.writes.push(...listBillFromWrites(previewEdits(records, [edit]), billFrom));
  if (billFrom || fields.startDate) {
    edit.writes.push(...listFirstWeekdayWrites(records, previewEdits(records, [edit])));
  }
  return edit;
}

export function createSlotWrite(
  id: string,
  studentId: string,
  pattern: SlotPattern,
  validFrom: CalendarDate,
  validTo: CalendarDate | null = null,
): RecordWrite {
  return {
    collection: 'slots',
    id,
    fields: {
      studentId,
      ...pickSlotPattern(pattern),
      validFrom,
      validTo,
      revisions: [],
      isDeleted: false,
    },
  };
}

export function createSlotEndWrite({ id }: Slot, validTo: CalendarDate): RecordWrite {
  return { collection: 'slots', id, fields: { validTo } };
}

function createSlotChangeWrite(
  records: StudentRecords,
  change: SlotChange,
  today: CalendarDate,
): RecordWrite {
  const slot = records.slots.find(({ id }) => id === change.id);
  if (!slot) return createSlotWrite(change.id, records.student.id, change.pattern, today);
  const fields = isSamePattern(slot, change.pattern)
    ? {}
    : reviseSlot(slot, change.pattern, change.fromWeek);
  return { collection: 'slots', id: slot.id, fields };
}

/** A removed slot ends today, or yesterday if today's lesson has not started. */
function getRemovalDate(records: StudentRecords, slot: Slot, now: LocalDateTime): CalendarDate {
  const hasLessonAhead = expandOccurrences(records, { from: now.date, to: now.date }).some(
    ({ slotId, actualDate, startTime }) =>
      slotId === slot.id && isAfterNow(actualDate, startTime, now),
  );
  return hasLessonAhead ? addDays(now.date, -1) : now.date;
}

/** Open slots that began on a mistyped start date follow its correction, as far back as this month's first day. */
function listEarlierStartWrites(
  records: StudentRecords,
  startDate: CalendarDate,
  today: CalendarDate,
): RecordWrite[] {
  const { student } = records;
  const validFrom = getEarlier(getDefaultBillFrom(startDate, today), student.startDate);
  return listOpenSlots(records)
    .filter((slot) => slot.validFrom === student.startDate && validFrom < slot.validFrom)
    .map(({ id }) => ({ collection: 'slots', id, fields: { validFrom } }));
}
