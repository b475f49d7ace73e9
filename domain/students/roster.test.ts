import { TestStudio } from '../../test/builders/testStudio';
import { searchRoster } from './roster';

const { students } = new TestStudio()
  .addStudent({
    id: 'zoe',
    firstName: 'Zoë',
    lastName: 'Müller',
    instrument: 'Cello',
    parentName: 'Jürgen',
  })
  .addStudent()
  .getStudio();

it.each([
  ['', ['mia', 'zoe']],
  ['ZOE', ['zoe']],
  ['wei', ['mia']],
  ['cel', ['zoe']],
  [' chen  mía ', ['mia']],
  ['mia cello', []],
])('searches for "%s"', (query, expectedIds) => {
  expect(searchRoster(students, query).active.map(({ student }) => student.id)).toEqual(
    expectedIds,
  );
});
