import { TestStudio } from '../../test/builders/testStudio';
import { markAttendance, saveLessonNotes } from '../edits/lessonCommands';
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
