import { getLedger } from '../billing/ledger';
import { getLater } from '../dates/calendar';
import type { CalendarDate, Month } from '../dates/calendar';
import { addStudent, getDefaultBillFrom } from '../edits/studentCommands';
import type { NewStudent } from '../edits/studentCommands';
import type { Amount } from '../money/amount';
import { StudioIndex } from '../studio/studioIndex';
import { omitTuitionFields } from './studentEntry';
import type { StudentEntry, TuitionEntry } from './studentEntry';

interface FirstBill {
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
  return billFrom && isBillFromEditable(startDate, today)
    ? getLater(startDate, billFrom)
    : getDefaultBillFrom(startDate, today);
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
