import { addMonths, getMonth, getMonthStart, WEEKDAYS } from '../../../../domain/dates/calendar';
import type { CalendarDate } from '../../../../domain/dates/calendar';
import { toAmountText } from '../../../../domain/money/amount';
import type { Amount } from '../../../../domain/money/amount';
import type { SlotPattern } from '../../../../domain/records/slot';
import type { StudentProfile } from '../../../../domain/records/student';
import { listOpenSlots } from '../../../../domain/schedule/slots';
import type { StudentPrefill } from '../../../../domain/students/prefill';
import { getUsualLesson, suggestSlot } from '../../../../domain/students/suggestions';
import type { StudentRecords, Studio } from '../../../../domain/studio/studio';
import type { SlotValues, StudentValues } from './formSchema';

export interface ValueContext {
  today: CalendarDate;
  decimalSeparator: string;
}

function toSlotValues(slotId: string, pattern: SlotPattern): SlotValues {
  const { weekday, startTime, lengthMin, location } = pattern;
  return {
    slotId,
    weekday,
    startTime,
    lengthMin: String(lengthMin),
    location: location ?? '',
    fromWeek: null,
  };
}

function toStudentValues(
  student: Partial<StudentProfile> & { ratePerLesson: Amount | null },
  slots: SlotValues[],
  { today, decimalSeparator }: ValueContext,
): StudentValues {
  const { ratePerLesson } = student;
  return {
    firstName: student.firstName ?? '',
    lastName: student.lastName ?? '',
    instrument: student.instrument ?? '',
    school: student.school ?? '',
    grade: student.grade ?? '',
    parentName: student.parentName ?? '',
    parentEmail: student.parentEmail ?? '',
    parentPhone: student.parentPhone ?? '',
    startDate: student.startDate ?? today,
    ratePerLesson: ratePerLesson === null ? '' : toAmountText(ratePerLesson, decimalSeparator),
    billFrom: null,
    rateScope: 'fromDate',
    rateFromDate: getMonthStart(addMonths(getMonth(today), 1)),
    replacesLatestRate: false,
    slots,
  };
}

export function getEditValues(records: StudentRecords, context: ValueContext): StudentValues {
  const slots = listOpenSlots(records).map((slot) => toSlotValues(slot.id, slot));
  return toStudentValues(records.student, slots, context);
}

/** Fills what `prefill` leaves open with the studio's usual lesson. */
export function getNewValues(
  studio: Studio,
  prefill: StudentPrefill,
  slotId: string,
  context: ValueContext,
): StudentValues {
  const { ratePerLesson } = getUsualLesson(studio);
  const slot = toSlotValues(slotId, { ...suggestSlot(studio, context.today), ...prefill.slot });
  return toStudentValues({ ...prefill.profile, ratePerLesson }, [slot], context);
}

/** Copies the last of `slots` to the next weekday that has no lesson. */
export function getAddedSlotValues(
  studio: Studio,
  slots: readonly SlotValues[],
  slotId: string,
  today: CalendarDate,
): SlotValues {
  const lastSlot = slots.at(-1);
  if (!lastSlot) return toSlotValues(slotId, suggestSlot(studio, today));
  const freeWeekdays = WEEKDAYS.filter((day) => slots.every(({ weekday }) => weekday !== day));
  const weekday =
    freeWeekdays.find((day) => day > lastSlot.weekday) ?? freeWeekdays[0] ?? lastSlot.weekday;
  return { ...lastSlot, slotId, weekday, fromWeek: null };
}
