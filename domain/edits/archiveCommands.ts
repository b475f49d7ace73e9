import { getLedger } from '../billing/ledger';
import { addDays, getLater, MAX_DATE, MIN_DATE } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import type { SlotPattern } from '../records/slot';
import { findOccurrence } from '../schedule/expand';
import { hasAttendance } from '../schedule/occurrence';
import type { Occurrence } from '../schedule/occurrence';
import { isSamePattern, pickSlotPattern } from '../schedule/slots';
import { getFullName } from '../students/names';
import type { StudentRecords } from '../studio/studio';
import { previewEdits } from '../studio/studioIndex';
import { createEdit } from './edit';
import type { Edit, RecordWrite } from './edit';
import { createOccurrenceWrite } from './lessonCommands';
import { createSlotEndWrite, createSlotWrite } from './studentCommands';

const WAIVED_FIELDS = { status: 'cancelled', cancelOutcome: 'waived' } as const;

/** Ends every slot on `lastLessonDate` and waives the rollovers whose credit no lesson would use. */
export function archiveStudent(
  records: StudentRecords,
  lastLessonDate: CalendarDate,
  today: CalendarDate,
): Edit {
  const { student, slots } = records;
  const edit = createEdit(`Archive ${getFullName(student)}`, [
    { collection: 'students', id: student.id, fields: { status: 'archived' } },
    ...slots
      .filter(({ validTo }) => (validTo ?? MAX_DATE) > lastLessonDate)
      .map((slot) => createSlotEndWrite(slot, lastLessonDate)),
    ...listLaterExtraLessonWrites(records, lastLessonDate),
  ]);
  let rollover = findUnusedRollover(previewEdits(records, [edit]), today);
  while (rollover) {
    edit.writes.push(createOccurrenceWrite(rollover, WAIVED_FIELDS));
    rollover = findUnusedRollover(previewEdits(records, [edit]), today);
  }
  return edit;
}

/** Lists the distinct weekly times that the student had when archived. */
export function listLastSlotPatterns(records: StudentRecords): SlotPattern[] {
  const lastDate = getLastSlotDate(records);
  const slots = records.slots.filter(({ validTo }) => validTo === lastDate);
  return slots
    .filter((slot) => slot === slots.find((other) => isSamePattern(other, slot)))
    .map(pickSlotPattern);
}

/** Reactivates a student with new slots that start today, or after the ended slots if those end later. */
export function unarchiveStudent(
  records: StudentRecords,
  patterns: readonly SlotPattern[],
  today: CalendarDate,
): Edit {
  const { student, slots } = records;
  const validFrom = getLater(today, addDays(getLastSlotDate(records), 1));
  return createEdit(`Unarchive ${getFullName(student)}`, [
    { collection: 'students', id: student.id, fields: { status: 'active' } },
    // The ids are deterministic, so two offline phones that unarchive write the same slots.
    ...patterns.map((pattern, index) =>
      createSlotWrite(`${student.id}-${slots.length + index}`, student.id, pattern, validFrom),
    ),
  ]);
}

function getLastSlotDate({ slots }: StudentRecords): CalendarDate {
  return slots.map(({ validTo }) => validTo ?? MIN_DATE).reduce(getLater, MIN_DATE);
}

/** Deletes the unmarked extra lessons after `lastLessonDate`, but waives one with notes to keep them. */
function listLaterExtraLessonWrites(
  { occurrences }: StudentRecords,
  lastLessonDate: CalendarDate,
): RecordWrite[] {
  return occurrences
    .filter((record) => record.slotId === null && record.trialId === null && !hasAttendance(record))
    .filter(({ actualDate }) => actualDate !== null && actualDate > lastLessonDate)
    .map(({ id, covered, homework }) => ({
      collection: 'occurrences',
      id,
      fields: covered || homework ? WAIVED_FIELDS : { isDeleted: true },
    }));
}

/** Returns the latest rolled-over lesson whose credit is at least partly unused. */
function findUnusedRollover(records: StudentRecords, today: CalendarDate): Occurrence | undefined {
  const occurrenceId = getLedger(records, today)
    .unusedCredits.flatMap(({ sourceOccurrenceId }) => sourceOccurrenceId ?? [])
    .pop();
  return occurrenceId === undefined ? undefined : findOccurrence(records, occurrenceId);
}
