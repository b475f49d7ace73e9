import type { CalendarDate } from '../../dates/calendar';
import type { Amount } from '../../money/amount';
import type { Student } from '../../records/student';
import type { WeeklyTime } from './parsers/weeklyTimes';
import type { Problem } from './RowReader';

export interface SlotDraft extends WeeklyTime {
  location: string | null;
  /** The cell that gives the slot's time. */
  rowNumber: number;
  columnIndex: number | null;
}

/** A student as the file describes it. Null marks a value that is absent or invalid. */
export interface StudentDraft {
  /** The number of the student's first row, which also identifies the draft. */
  rowNumber: number;
  sourceId: string | null;
  firstName: string;
  lastName: string;
  instrument: string | null;
  parentName: string | null;
  parentEmail: string | null;
  parentPhone: string | null;
  school: string | null;
  grade: string | null;
  startDate: CalendarDate | null;
  rate: Amount | null;
  status: Student['status'] | null;
  /** Positive if the student owes it. Zero is stored as null. */
  openingBalance: Amount | null;
  slots: SlotDraft[];
  problems: Problem[];
}
