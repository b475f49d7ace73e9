import { getLedger } from '../billing/ledger';
import { getLater } from '../dates/calendar';
import type { CalendarDate, Month } from '../dates/calendar';
import type { LocalDateTime } from '../dates/time';
import { pickChangedFields } from '../edits/edit';
import type { Edit } from '../edits/edit';
import { addStudent, getDefaultBillFrom, updateStudent } from '../edits/studentCommands';
import type { NewStudent, SlotChange } from '../edits/studentCommands';
import type { Amount } from '../money/amount';
import type { SlotPattern } from '../records/slot';
import type { StudentProfile } from '../records/student';
import { CommandError } from '../result';
import {
  getDefaultChangeWeek,
  getFirstWeek,
  getPatternDate,
  isSamePattern,
  listOpenSlots,
  pickSlotPattern,
} from '../schedule/slots';
import type { StudentRecords } from '../studio/studio';
import { previewEdits, StudioIndex } from '../studio/studioIndex';

export interface SlotEntry extends SlotPattern {
  slotId: string;
  /** The Monday from which a change applies, or null for the default week. */
  fromWeek: CalendarDate | null;
}

/** The values of the student form that decide what is billed. */
export interface TuitionEntry {
  startDate: CalendarDate;
  ratePerLesson: Amount;
  /** Applies to a new student whose `startDate` precedes the current month. */
  billFrom: CalendarDate;
  /** `rateScope` and `rateFromDate` apply to a changed rate. */
  rateScope: 'fromDate' | 'fromStart';
  rateFromDate: CalendarDate;
  /** Whether the rate fields replace the latest rate change, which lets its date be corrected. */
  replacesLatestRate: boolean;
  slots: SlotEntry[];
}

export type StudentEntry = TuitionEntry & StudentProfile;

export interface FirstBill {
  month: Month;
  lessonCount: number;
  totalAmount: Amount;
  /** The sum of every month up to the current one. */
  balance: Amount;
}

/** The profile does not affect any amount, so a preview needs none of the typed text. */
const PREVIEW_PROFILE = {
  firstName: 'Preview',
  lastName: '',
  instrument: 'Preview',
  school: null,
  grade: null,
  parentName: '',
  parentEmail: null,
  parentPhone: null,
};

export function isBillFromEditable(startDate: CalendarDate, today: CalendarDate): boolean {
  return startDate < getDefaultBillFrom(startDate, today);
}

export function getBillFrom(
  { startDate, billFrom }: Pick<TuitionEntry, 'startDate' | 'billFrom'>,
  today: CalendarDate,
): CalendarDate {
  return isBillFromEditable(startDate, today) ? getLater(startDate, billFrom) : startDate;
}

export function toNewStudent(
  entry: StudentEntry,
  identity: Pick<NewStudent, 'id' | 'createdAt'>,
  today: CalendarDate,
): NewStudent {
  const { ratePerLesson, slots } = entry;
  const profile = omitTuitionFields(entry);
  return { ...identity, profile, ratePerLesson, slots, billFrom: getBillFrom(entry, today) };
}

/** Returns the first month that a new student is billed for, or null if `entry` yields no lesson. */
export function previewFirstBill(entry: TuitionEntry, today: CalendarDate): FirstBill | null {
  const student = toNewStudent(
    { ...PREVIEW_PROFILE, ...entry },
    { id: 'preview', createdAt: 0 },
    today,
  );
  const index = new StudioIndex();
  index.applyEdit(addStudent(student));
  const records = index.buildStudentRecords(student.id);
  if (!records) return null;
  const { months, balance } = getLedger(records, today);
  const firstMonth = [...months.values()].find(({ occurrences }) => occurrences.length > 0);
  if (!firstMonth) return null;
  const { month, occurrences, totalAmount } = firstMonth;
  return { month, lessonCount: occurrences.length, totalAmount, balance };
}

/** Returns the date of the first lesson under `change`, which cannot precede the slot's first week. */
export function previewChangeDate(
  records: StudentRecords,
  startDate: CalendarDate,
  change: SlotChange,
  now: LocalDateTime,
): CalendarDate {
  const edit = updateStudent(records, { profile: { startDate }, slots: [change] }, now);
  const slot = previewEdits(records, [edit]).slots.find(({ id }) => id === change.id);
  const firstWeek = slot ? getFirstWeek(slot, startDate) : change.fromWeek;
  return getPatternDate(change.pattern, getLater(change.fromWeek, firstWeek));
}

/**
 * Applies to `currentRecords` only the values in which `entry` differs from `initialRecords`, the
 * records that the form opened with. Another phone's edits to the other values therefore survive.
 */
export function updateStudentFromEntry(
  initialRecords: StudentRecords,
  currentRecords: StudentRecords,
  entry: TuitionEntry & Partial<StudentProfile>,
  now: LocalDateTime,
): Edit {
  const { ratePerLesson, slots, rateScope, rateFromDate, replacesLatestRate } = entry;
  const profile = omitTuitionFields(entry);
  const isRateChanged =
    replacesLatestRate || ratePerLesson !== initialRecords.student.ratePerLesson;
  const fromDate = rateScope === 'fromDate' ? rateFromDate : null;
  const changes = {
    profile: pickChangedFields<StudentProfile>(initialRecords.student, profile),
    rate: isRateChanged
      ? { ratePerLesson, fromDate, replacesLatest: replacesLatestRate }
      : undefined,
    slots: slots.flatMap((slot) => toSlotChange(initialRecords, currentRecords, slot, now) ?? []),
    removedSlotIds: listOpenSlots(initialRecords)
      .map(({ id }) => id)
      .filter((id) => !slots.some(({ slotId }) => slotId === id)),
  };
  if (changes.slots.length > 0 && currentRecords.student.status === 'archived') {
    const { firstName } = currentRecords.student;
    throw new CommandError(`${firstName} was archived on another phone, so lessons can’t change.`);
  }
  return updateStudent(currentRecords, changes, now);
}

function toSlotChange(
  initialRecords: StudentRecords,
  currentRecords: StudentRecords,
  entry: SlotEntry,
  now: LocalDateTime,
): SlotChange | null {
  const { slotId: id } = entry;
  const enteredPattern = pickSlotPattern(entry);
  const initialSlot = initialRecords.slots.find((slot) => slot.id === id);
  if (!initialSlot) return { id, pattern: enteredPattern, fromWeek: now.date };
  const currentSlot = currentRecords.slots.find((slot) => slot.id === id);
  if (!currentSlot || isSamePattern(initialSlot, enteredPattern)) return null;
  const pattern = {
    ...pickSlotPattern(currentSlot),
    ...pickChangedFields<SlotPattern>(initialSlot, enteredPattern),
  };
  const fromWeek = entry.fromWeek ?? getDefaultChangeWeek(initialSlot, enteredPattern, now);
  return { id, pattern, fromWeek };
}

function omitTuitionFields<Entry extends TuitionEntry>(
  entry: Entry,
): Omit<
  Entry,
  'ratePerLesson' | 'slots' | 'billFrom' | 'rateScope' | 'rateFromDate' | 'replacesLatestRate'
> {
  const {
    ratePerLesson,
    slots,
    billFrom,
    rateScope,
    rateFromDate,
    replacesLatestRate,
    ...profile
  } = entry;
  return profile;
}
