import type { Month } from '../../domain/dates/calendar';
import { addAdjustment } from '../../domain/edits/adjustmentCommands';
import { buildCurrentDocument } from '../../domain/invoices/document';
import type { Teacher } from '../../domain/records/teacher';
import { TestStudio, TUESDAY_SLOT } from './testStudio';
import type { StudentOverrides } from './testStudio';

/** Two lessons on each of four weekdays, which makes 38 lessons in March 2027. */
const DAILY_SLOTS = ([1, 2, 3, 4] as const).flatMap((weekday) => [
  { ...TUESDAY_SLOT, weekday },
  { ...TUESDAY_SLOT, weekday, startTime: '17:00' as const },
]);

export function getCurrentDocument(studio: TestStudio, month: Month = '2027-03') {
  const { teacher } = studio.getStudio();
  return buildCurrentDocument(teacher, studio.getRecords(), month, studio.today);
}

/** Builds the issued March 2027 invoice of the default student. */
export function buildMarchDocument(student: StudentOverrides = {}, teacher: Partial<Teacher> = {}) {
  const studio = new TestStudio(teacher).addStudent(student);
  studio.issueInvoice('2027-03');
  return getCurrentDocument(studio);
}

/** Builds an issued invoice of 38 lessons and 2 adjustments that totals 1,545.00. */
export function buildFortyLineDocument() {
  const studio = new TestStudio().addStudent({ slots: DAILY_SLOTS });
  addMarchAdjustment(studio, 'Exam fee', 4500);
  addMarchAdjustment(studio, 'Sibling discount', -2000);
  studio.issueInvoice('2027-03');
  return getCurrentDocument(studio);
}

export function addMarchAdjustment(studio: TestStudio, label: string, amount: number) {
  studio.applyEdits(
    addAdjustment({
      id: studio.createId(),
      studentId: 'mia',
      billMonth: '2027-03',
      label,
      amount,
      isOpeningBalance: false,
      createdOn: studio.today,
    }),
  );
}
