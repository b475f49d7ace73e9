import { TestStudio } from '../../test/builders/testStudio';
import { archiveStudent } from '../edits/archiveCommands';
import { addExtraLesson, markAttendance, saveLessonNotes } from '../edits/lessonCommands';
import { updateStudent } from '../edits/studentCommands';
import { findPreviousHomework, listLessonNotes, summarizeAttendance } from './history';

function createStudioWithNotes() {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(
    saveLessonNotes(studio.getLesson('2027-03-02'), { homework: 'Scales', status: 'attended' }),
    saveLessonNotes(studio.getLesson('2027-03-09'), { covered: 'Minuet', status: 'attended' }),
    markAttendance(studio.getLesson('2027-03-16'), 'absent'),
  );
  return studio;
}

test('notes are listed newest first', () => {
  const dates = listLessonNotes(createStudioWithNotes().getRecords()).map(
    ({ actualDate }) => actualDate,
  );
  expect(dates).toEqual(['2027-03-09', '2027-03-02']);
});

test.each([
  [
    'its slot is removed',
    (records) =>
      updateStudent(records, { removedSlotIds: ['mia-0'] }, { date: '2027-03-17', time: '12:00' }),
  ],
  ['the student is archived', (records) => archiveStudent(records, '2027-03-16', '2027-03-17')],
])('an unmarked lesson’s notes stay listed after %s', (_, buildEdit) => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(saveLessonNotes(studio.getLesson('2027-03-23'), { covered: 'Minuet' }));
  studio.applyEdits(buildEdit(studio.getRecords()));
  expect(listLessonNotes(studio.getRecords())).toMatchObject([
    { actualDate: '2027-03-23', covered: 'Minuet' },
  ]);
});

test('archiving keeps a later extra lesson’s notes without billing it', () => {
  const studio = new TestStudio().addStudent();
  const time = { date: '2027-04-10', startTime: '10:00', lengthMin: 30 };
  studio.applyEdits(addExtraLesson('extra', studio.getRecords().student, time, 4000));
  studio.applyEdits(saveLessonNotes(studio.getLesson(time.date), { covered: 'Minuet' }));
  studio.applyEdits(archiveStudent(studio.getRecords(), '2027-03-31', studio.today));
  expect(listLessonNotes(studio.getRecords())).toMatchObject([{ covered: 'Minuet', fee: 0 }]);
});

test('the previous homework skips lessons that set none', () => {
  const studio = createStudioWithNotes();
  expect(findPreviousHomework(studio.getRecords(), studio.getLesson('2027-03-23')).homework).toBe(
    'Scales',
  );
});

test('attendance counts only marked lessons', () => {
  expect(summarizeAttendance(createStudioWithNotes().getRecords(), '2027-03-31')).toEqual({
    attendedCount: 2,
    markedCount: 3,
  });
});
