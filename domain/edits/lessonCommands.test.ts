import { buildNewStudent, TestStudio } from '../../test/builders/testStudio';
import { listLessonNotes } from '../schedule/history';
import { findLesson, listDayLessons } from '../schedule/lessons';
import { archiveStudent } from './archiveCommands';
import {
  addExtraLesson,
  cancelOccurrence,
  moveOccurrence,
  saveLessonNotes,
} from './lessonCommands';
import { addTrial, convertTrial } from './trialCommands';

const SATURDAY = { date: '2027-03-20', startTime: '10:00', lengthMin: 30 };

test('a cancelled lesson cannot be moved', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'waived'));
  expect(() =>
    moveOccurrence(studio.getStudio(), studio.getLesson('2027-03-16'), '2027-03-17', '16:00'),
  ).toThrow('Restore this lesson');
});

test('a lesson cannot be moved past the end of its slot', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(archiveStudent(studio.getRecords(), '2027-03-31', studio.today));
  expect(() =>
    moveOccurrence(studio.getStudio(), studio.getLesson('2027-03-30'), '2027-04-01', '16:00'),
  ).toThrow('end before that day');
});

test('undoing the first edit of a weekly lesson restores the lesson', () => {
  const studio = new TestStudio().addStudent();
  const lesson = studio.getLesson('2027-03-16');
  studio.applyEdits(
    ...studio.applyEdits(moveOccurrence(studio.getStudio(), lesson, '2027-04-01', '09:00')),
  );
  expect(studio.getLesson('2027-03-16')).toEqual(lesson);
});

test('notes with unchanged attendance do not write the status', () => {
  const lesson = new TestStudio().addStudent().getLesson('2027-03-16');
  const [write] = saveLessonNotes(lesson, { covered: 'Minuet', status: 'scheduled' }).writes;
  expect(write.fields).not.toHaveProperty('status');
});

test('a make-up lesson at no fee changes no total', () => {
  const studio = new TestStudio().addStudent();
  const expectedSummary = studio.summarizeMonth('2027-03');
  studio.applyEdits(addExtraLesson('extra', studio.getRecords().student, SATURDAY, 0));
  expect(studio.summarizeMonth('2027-03')).toEqual(expectedSummary);
});

test('an extra lesson adds its own fee', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(addExtraLesson('extra', studio.getRecords().student, SATURDAY, 2500));
  expect(studio.summarizeMonth('2027-03').billed).toBe(22500);
});

describe('a converted trial', () => {
  const newStudent = buildNewStudent({ firstName: 'Sam', billFrom: '2027-03-21' });
  let studio;
  beforeEach(() => {
    studio = new TestStudio();
    studio.applyEdits(
      addTrial('sam', { name: 'Sam Ortiz', contact: null, instrument: 'Guitar' }, SATURDAY),
    );
    studio.applyEdits(
      saveLessonNotes(findLesson(studio.getStudio(), 'sam'), { covered: 'Open chords' }),
    );
    studio.applyEdits(convertTrial(studio.getStudio().trials.get('sam'), newStudent));
  });

  test('keeps its notes in the student’s history', () => {
    expect(listLessonNotes(studio.getRecords('sam'))).toMatchObject([
      { covered: 'Open chords', fee: 0 },
    ]);
  });

  test('is listed once', () => {
    expect(listDayLessons(studio.getStudio(), SATURDAY.date)).toHaveLength(1);
  });

  test('cannot be converted again', () => {
    expect(() => convertTrial(studio.getStudio().trials.get('sam'), newStudent)).toThrow(
      'already a student',
    );
  });
});
