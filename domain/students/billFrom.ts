import { addDays, getEarlier, getLater, getWeekStart, MAX_DATE, MIN_DATE } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import type { RecordWrite } from '../edits/edit';
import type { Slot } from '../records/slot';
import { expandOccurrences } from '../schedule/expand';
import type { Occurrence } from '../schedule/occurrence';
import { getSlotPattern, pickSlotPattern } from '../schedule/slots';
import type { StudentRecords } from '../studio/studio';

interface BillingPeriod {
  /** The first date on which a slot yields lessons. */
  billFrom: CalendarDate;
  /** The last such date, or `MAX_DATE` while a slot is open. */
  billTo: CalendarDate;
}

/** Returns null if no slot of the student is valid on any date. */
export function findBillingPeriod(records: StudentRecords): BillingPeriod | null {
  const slots = records.slots.filter((slot) => isValidOnOrAfter(slot, getSlotStart(records, slot)));
  if (slots.length === 0) return null;
  return {
    billFrom: slots.map((slot) => getSlotStart(records, slot)).reduce(getEarlier),
    billTo: slots.map(({ validTo }) => validTo ?? MAX_DATE).reduce(getLater),
  };
}

/**
 * Makes the student's lessons begin on `billFrom`, or on the start date if that is later. The first
 * slots begin on that date. Any other begins no earlier than it first did, so that one correction
 * reverses another.
 */
export function listBillFromWrites(records: StudentRecords, billFrom: CalendarDate): RecordWrite[] {
  const { startDate } = records.student;
  const firstDate = getLater(billFrom, startDate);
  const period = findBillingPeriod(records);
  if (!period || firstDate === period.billFrom) return [];

  const getEarliestStart = (slot: Slot): CalendarDate =>
    getLater(startDate, getEarliestValidFrom(slot));
  const slots = records.slots.filter((slot) => isValidOnOrAfter(slot, getEarliestStart(slot)));
  const firstSlotStart = slots.map(getEarliestStart).reduce(getEarlier);
  return slots.flatMap((slot): RecordWrite[] => {
    const earliestStart = getEarliestStart(slot);
    const validFrom =
      earliestStart === firstSlotStart ? firstDate : getLater(firstDate, earliestStart);
    if (validFrom === slot.validFrom) return [];
    const fields = { validFrom, earliestValidFrom: getEarliestValidFrom(slot) };
    return [{ collection: 'slots', id: slot.id, fields }];
  });
}

/**
 * Makes the weekday in force on a slot's changed first date decide its first lesson. `getFirstWeek`
 * reads the first revision, so this prepends one that applies to no week and keeps the others.
 */
export function listFirstWeekdayWrites(
  previousRecords: StudentRecords,
  records: StudentRecords,
): RecordWrite[] {
  return records.slots.flatMap((slot): RecordWrite[] => {
    const slotStart = getSlotStart(records, slot);
    const previousSlot = previousRecords.slots.find(({ id }) => id === slot.id);
    if (!previousSlot || getSlotStart(previousRecords, previousSlot) === slotStart) return [];
    const pattern = pickSlotPattern(getSlotPattern(slot, getWeekStart(slotStart)));
    if (pattern.weekday === (slot.revisions[0] ?? slot).weekday) return [];
    const revisions = [
      { ...pattern, beforeWeek: MIN_DATE },
      ...slot.revisions.filter(({ beforeWeek }) => beforeWeek !== MIN_DATE),
    ];
    return [{ collection: 'slots', id: slot.id, fields: { revisions } }];
  });
}

/** Lists the lessons before `billFrom` that are still billed: marked, rolled-over and extra ones. */
export function listEarlierBilledLessons(
  records: StudentRecords,
  billFrom: CalendarDate,
): Occurrence[] {
  return expandOccurrences(records, { from: MIN_DATE, to: addDays(billFrom, -1) }).filter(
    ({ originalFee, cancelOutcome }) => originalFee > 0 && cancelOutcome !== 'waived',
  );
}

function getSlotStart({ student }: StudentRecords, slot: Slot): CalendarDate {
  return getLater(student.startDate, slot.validFrom);
}

function getEarliestValidFrom({ validFrom, earliestValidFrom }: Slot): CalendarDate {
  return getEarlier(validFrom, earliestValidFrom ?? validFrom);
}

/** A slot can end before it begins, as those of a student imported as archived do. */
function isValidOnOrAfter({ validTo }: Slot, date: CalendarDate): boolean {
  return date <= (validTo ?? MAX_DATE);
}
