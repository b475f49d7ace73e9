import type { CalendarDate } from '../dates/calendar';
import type { Amount } from '../money/amount';
import type { SlotPattern } from '../records/slot';
import type { StudentProfile } from '../records/student';

export interface SlotEntry extends SlotPattern {
  slotId: string;
  /** The Monday from which a change applies, or null for the default week. */
  fromWeek: CalendarDate | null;
}

/** The values of the student form that decide what is billed. */
export interface TuitionEntry {
  startDate: CalendarDate;
  ratePerLesson: Amount;
  /** Null until the teacher chooses a date: a new student gets the default, and a saved one keeps theirs. */
  billFrom: CalendarDate | null;
  /** `rateScope` and `rateFromDate` apply to a changed rate. */
  rateScope: 'fromDate' | 'fromStart';
  rateFromDate: CalendarDate;
  /** Whether the rate fields replace the latest rate change, which lets its date be corrected. */
  replacesLatestRate: boolean;
  slots: SlotEntry[];
}

export type StudentEntry = TuitionEntry & StudentProfile;

export function omitTuitionFields<Entry extends TuitionEntry>(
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
