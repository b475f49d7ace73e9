import { getLater } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import type { LocalDateTime } from '../dates/time';
import { pickChangedFields } from '../edits/edit';
import type { Edit } from '../edits/edit';
import { updateStudent } from '../edits/studentCommands';
import type { SlotChange, StudentChanges } from '../edits/studentCommands';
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
import { previewEdits } from '../studio/studioIndex';
import { omitTuitionFields } from './studentEntry';
import type { SlotEntry, TuitionEntry } from './studentEntry';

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
 * Returns only the values in which `entry` differs from `initialRecords`, the records that the form
 * opened with. Another phone's edits to the other values of `currentRecords` therefore survive.
 */
export function getEntryChanges(
  initialRecords: StudentRecords,
  currentRecords: StudentRecords,
  entry: TuitionEntry & Partial<StudentProfile>,
  now: LocalDateTime,
): StudentChanges {
  const { ratePerLesson, slots, billFrom, rateScope, rateFromDate, replacesLatestRate } = entry;
  const isRateChanged =
    replacesLatestRate || ratePerLesson !== initialRecords.student.ratePerLesson;
  const fromDate = rateScope === 'fromDate' ? rateFromDate : null;
  return {
    profile: pickChangedFields<StudentProfile>(initialRecords.student, omitTuitionFields(entry)),
    rate: isRateChanged
      ? { ratePerLesson, fromDate, replacesLatest: replacesLatestRate }
      : undefined,
    slots: slots.flatMap((slot) => toSlotChange(initialRecords, currentRecords, slot, now) ?? []),
    removedSlotIds: listOpenSlots(initialRecords)
      .map(({ id }) => id)
      .filter((id) => !slots.some(({ slotId }) => slotId === id)),
    billFrom: billFrom ?? undefined,
  };
}

/** Applies `getEntryChanges` to `currentRecords`. Throws `CommandError` if an archived student's slots change. */
export function updateStudentFromEntry(
  initialRecords: StudentRecords,
  currentRecords: StudentRecords,
  entry: TuitionEntry & Partial<StudentProfile>,
  now: LocalDateTime,
): Edit {
  const changes = getEntryChanges(initialRecords, currentRecords, entry, now);
  const { firstName, status } = currentRecords.student;
  if (changes.slots?.length && status === 'archived') {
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
