import { TestStudio } from '../../test/builders/testStudio';
import { saveLessonNotes } from '../edits/lessonCommands';
import { searchNotes } from './searchNotes';

const studio = new TestStudio().addStudent();
studio.applyEdits(
  saveLessonNotes(studio.getLesson('2027-03-02'), { covered: 'Étude 3', homework: 'Scales' }),
  saveLessonNotes(studio.getLesson('2027-03-09'), { homework: 'Scales and the minuet' }),
);

it.each([
  ['', ['2027-03-09', '2027-03-02']],
  ['etude', ['2027-03-02']],
  ['MINUET scales', ['2027-03-09']],
  ['sonata', []],
])('searches for "%s"', (query, expectedDates) => {
  expect(searchNotes(studio.getRecords(), query).map(({ actualDate }) => actualDate)).toEqual(
    expectedDates,
  );
});
