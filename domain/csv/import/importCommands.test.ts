import {
  buildRosterCsv,
  importText,
  readImportFixture,
} from '../../../test/builders/importPreview';
import { TestStudio } from '../../../test/builders/testStudio';
import { addAdjustment } from '../../edits/adjustmentCommands';
import { listLastSlotPatterns } from '../../edits/archiveCommands';
import {
  cancelOccurrence,
  moveOccurrence,
  restoreOccurrence,
  saveLessonNotes,
} from '../../edits/lessonCommands';
import { findLatestImport, summarizeImport, undoImport } from './importCommands';

const OWING_STUDENT_CSV =
  'Name,Instrument,Start date,Rate,Lesson,Length,Owes\nAda,Harp,2021-09-01,40,Tue 4pm,30,60';

function importOwingStudent(options: Parameters<typeof importText>[2] = {}) {
  const studio = new TestStudio();
  const importId = importText(studio, OWING_STUDENT_CSV, { billFrom: '2027-03-17', ...options });
  return { studio, importId, studentId: `${importId}-0` };
}

describe('importStudents', () => {
  it('bills the opening balance and the lessons from “Bill from” in that month', () => {
    const { studio, studentId } = importOwingStudent();
    expect(studio.getLedgerMonth('2027-02', studentId).totalAmount).toBe(0);
    expect(studio.getLedgerMonth('2027-03', studentId).totalAmount).toBe(14_000);
  });

  it('records the opening balance as an adjustment, not a payment', () => {
    const { studio, studentId } = importOwingStudent();
    expect(studio.getRecords(studentId)).toMatchObject({
      adjustments: [{ amount: 6000, isOpeningBalance: true }],
      payments: [],
    });
  });

  it('bills no lesson for a student over the limit, and keeps the slot for unarchiving', () => {
    const { studio, studentId } = importOwingStudent({ remainingStudentCount: 0 });
    expect(studio.getLedgerMonth('2027-03', studentId).totalAmount).toBe(6000);
    expect(studio.getLedgerMonth('2027-04', studentId).totalAmount).toBe(0);
    expect(listLastSlotPatterns(studio.getRecords(studentId))).toMatchObject([{ weekday: 2 }]);
  });

  it('adds nothing when the same file is imported twice', () => {
    const studio = new TestStudio();
    importText(studio, readImportFixture('clean.csv'));
    const records = studio.listRecords();
    importText(studio, readImportFixture('spreadsheet.csv'));
    expect(studio.listRecords()).toEqual(records);
  });

  it('imports 2,000 students', () => {
    const studio = new TestStudio();
    importText(studio, buildRosterCsv(2000));
    expect(studio.getStudio().students.size).toBe(2000);
  });
});

describe('undoImport', () => {
  it('restores the roster and the figures', () => {
    const studio = new TestStudio().addStudent();
    const { students } = studio.getStudio();
    const summary = studio.summarizeMonth('2027-04');
    const importId = importText(studio, readImportFixture('clean.csv'));
    studio.applyEdits(...undoImport(summarizeImport(studio.getStudio(), importId)));
    expect(studio.getStudio().students).toEqual(students);
    expect(studio.summarizeMonth('2027-04')).toEqual(summary);
    expect(studio.listRecords().teachers[0]?.activeStudentIds).toEqual(['mia']);
  });

  it('is allowed again after a cancellation is undone', () => {
    const { studio, importId, studentId } = importOwingStudent();
    const lesson = studio.getLesson('2027-03-23', studentId);
    studio.applyEdits(cancelOccurrence(lesson, 'rollover'), restoreOccurrence(lesson));
    studio.applyEdits(...undoImport(summarizeImport(studio.getStudio(), importId)));
    expect(studio.getStudio().students.size).toBe(0);
  });

  it.each<[string, (studio: TestStudio, studentId: string) => unknown]>([
    ['a payment', (studio, studentId) => studio.recordPayment(4000, '2027-03', studentId)],
    ['an invoice', (studio, studentId) => studio.issueInvoice('2027-03', studentId)],
    [
      'a cancelled lesson',
      (studio, studentId) =>
        studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-23', studentId), 'waived')),
    ],
    [
      'a moved lesson',
      (studio, studentId) =>
        studio.applyEdits(
          moveOccurrence(
            studio.getStudio(),
            studio.getLesson('2027-03-23', studentId),
            '2027-03-24',
            '16:00',
          ),
        ),
    ],
    [
      'notes',
      (studio, studentId) =>
        studio.applyEdits(
          saveLessonNotes(studio.getLesson('2027-03-23', studentId), { homework: 'Scales' }),
        ),
    ],
    [
      'another charge',
      (studio, studentId) =>
        studio.applyEdits(
          addAdjustment({
            id: 'book',
            studentId,
            amount: 1200,
            billMonth: '2027-03',
            label: 'Book',
            isOpeningBalance: false,
            createdOn: studio.today,
          }),
        ),
    ],
  ])('is refused once a student has %s', (_, addRecord) => {
    const { studio, importId, studentId } = importOwingStudent();
    addRecord(studio, studentId);
    expect(() => undoImport(summarizeImport(studio.getStudio(), importId))).toThrow(
      /Ada has other records/,
    );
  });
});

describe('findLatestImport', () => {
  it('finds the newest of two imports', () => {
    const { studio } = importOwingStudent({ createdAt: 1 });
    const importId = importText(studio, buildRosterCsv(2), { createdAt: 2 });
    expect(findLatestImport(studio.getStudio())).toMatchObject({
      importId,
      students: { length: 2 },
    });
  });

  it('ignores students who were added by hand', () => {
    expect(findLatestImport(new TestStudio().addStudent().getStudio())).toBeNull();
  });
});
