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
  const slots = listBillableSlots(records);
  if (slots.length === 0) return null;
  return {
    billFrom: slots.map((slot) => getSlotStart(records, slot)).reduce(getEarlier),
    billTo: slots.map(({ validTo }) => validTo ?? MAX_DATE).reduce(getLater),
  };
}

/**
 * Makes the student's lessons begin on `billFrom`, or on the start date if that is later. An earlier
 * date extends only the first slots, and a later one postpones every slot that begins before it.
 */
export function listBillFromWrites(records: StudentRecords, billFrom: CalendarDate): RecordWrite[] {
  const period = findBillingPeriod(records);
  const validFrom = getLater(billFrom, records.student.startDate);
  if (!period || validFrom === period.billFrom) return [];
  return listBillableSlots(records)
    .filter((slot) => {
      const slotStart = getSlotStart(records, slot);
      return slotStart === period.billFrom || slotStart < validFrom;
    })
    .map(({ id }) => ({ collection: 'slots', id, fields: { validFrom } }));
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

/** Omits the slots that end before they begin, such as those of a student imported as archived. */
function listBillableSlots(records: StudentRecords): Slot[] {
  return records.slots.filter((slot) => getSlotStart(records, slot) <= (slot.validTo ?? MAX_DATE));
}
