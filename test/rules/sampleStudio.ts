import { addAdjustment } from '../../domain/edits/adjustmentCommands';
import { addExtraLesson, saveLessonNotes } from '../../domain/edits/lessonCommands';
import { recordPayment } from '../../domain/edits/paymentCommands';
import { addTrial } from '../../domain/edits/trialCommands';
import type { Teacher } from '../../domain/records/teacher';
import { TestStudio } from '../builders/testStudio';

export const LESSON_ID = 'mia-0_2027-03-01';
export const LESSON_TIME = { date: '2027-03-10', startTime: '10:00', lengthMin: 30 } as const;
export const TRIAL_PROFILE = { name: 'Sam Ortiz', contact: null, instrument: 'Guitar' };

/** Builds a studio with the students "mia" and "leo" and one record of each kind that a teacher writes. */
export function buildSampleStudio(teacher: Partial<Teacher> = {}) {
  const studio = new TestStudio(teacher).addStudent().addStudent({ id: 'leo', firstName: 'Leo' });
  const records = studio.getRecords();
  studio.applyEdits(
    saveLessonNotes(studio.getLesson('2027-03-02'), { homework: 'Scales' }),
    addExtraLesson('extra', records.student, LESSON_TIME, 2000),
    addTrial('trial', TRIAL_PROFILE, LESSON_TIME),
    recordPayment('payment', records, {
      amount: 4000,
      paidOn: '2027-03-02',
      method: 'cash',
      billMonth: '2027-03',
      note: null,
    }),
    addAdjustment({
      id: 'adjustment',
      studentId: 'mia',
      amount: 1500,
      billMonth: '2027-03',
      label: 'Recital',
      isOpeningBalance: false,
      createdOn: '2027-03-02',
    }),
  );
  return studio;
}
