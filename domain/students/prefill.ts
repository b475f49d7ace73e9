import { addDays, getLater, getNextWeekday, getWeekday } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import type { EnrollmentRequest } from '../records/family';
import type { SlotPattern } from '../records/slot';
import type { Student, StudentProfile } from '../records/student';
import { resolveSlotlessRecord } from '../schedule/expand';
import type { TrialRecords } from '../studio/studio';
import { splitFullName } from './names';
import { parseContact } from './parseContact';

/** A new student's initial values, copied from another record. */
export interface StudentPrefill {
  profile?: Partial<StudentProfile>;
  slot?: Partial<SlotPattern>;
}

export function getSiblingPrefill(sibling: Student): StudentPrefill {
  const { lastName, parentName, parentEmail, parentPhone } = sibling;
  return { profile: { lastName, parentName, parentEmail, parentPhone } };
}

export function getEnrollmentPrefill(request: EnrollmentRequest): StudentPrefill {
  const { studentName, instrument, parentName, parentEmail } = request;
  return { profile: { ...splitFullName(studentName), instrument, parentName, parentEmail } };
}

/** Lessons start on the trial's weekday after the trial, and never before `today`. */
export function getTrialPrefill(
  { trial, occurrence }: TrialRecords,
  today: CalendarDate,
): StudentPrefill {
  const profile = {
    ...splitFullName(trial.name),
    ...parseContact(trial.contact ?? ''),
    instrument: trial.instrument,
  };
  const lesson = resolveSlotlessRecord(occurrence);
  if (!lesson) return { profile };
  const { actualDate, startTime, lengthMin } = lesson;
  const weekday = getWeekday(actualDate);
  const startDate = getNextWeekday(getLater(addDays(actualDate, 1), today), weekday);
  return { profile: { ...profile, startDate }, slot: { weekday, startTime, lengthMin } };
}
