import type { CalendarDate, Month } from '../dates/calendar';
import type { TimeOfDay } from '../dates/time';
import { compareStrings } from '../lists';
import type { Amount } from '../money/amount';
import type { CancelOutcome, OccurrenceStatus } from '../records/occurrence';

/** One lesson with every field resolved, whether or not it has a stored document. */
export interface Occurrence {
  id: string;
  slotId: string | null;
  studentId: string | null;
  trialId: string | null;
  /** The Monday of the slot's week, or null without a slot. */
  weekStart: CalendarDate | null;
  scheduledDate: CalendarDate;
  /** The slot's time in this week, or `startTime` without a slot. */
  scheduledTime: TimeOfDay;
  actualDate: CalendarDate;
  startTime: TimeOfDay;
  lengthMin: number;
  location: string | null;
  status: OccurrenceStatus;
  cancelOutcome: CancelOutcome | null;
  billMonth: Month;
  /** Zero while cancelled. */
  fee: Amount;
  /** The fee when not cancelled. */
  originalFee: Amount;
  covered: string;
  homework: string;
}

/** Both ends are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export function createOccurrenceId(slotId: string, weekStart: CalendarDate): string {
  return `${slotId}_${weekStart}`;
}

export function compareOccurrences(first: Occurrence, second: Occurrence): number {
  return (
    compareStrings(first.actualDate, second.actualDate) ||
    compareStrings(first.startTime, second.startTime) ||
    compareStrings(first.id, second.id)
  );
}

export function isMoved(occurrence: Occurrence): boolean {
  return (
    occurrence.actualDate !== occurrence.scheduledDate ||
    occurrence.startTime !== occurrence.scheduledTime
  );
}

export function hasAttendance({ status }: Pick<Occurrence, 'status'>): boolean {
  return status === 'attended' || status === 'absent';
}

/** Returns whether the lesson was added on its own, as an extra or make-up lesson. */
export function isExtraLesson({ slotId, trialId }: Occurrence): boolean {
  return slotId === null && trialId === null;
}
