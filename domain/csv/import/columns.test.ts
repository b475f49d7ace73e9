import { readValidTable } from '../../../test/builders/importPreview';
import { assignColumn, matchColumns, matchTableColumns } from './columns';

it.each([
  ["Student's Name", 'fullName'],
  ['SURNAME', 'lastName'],
  ['Parent/Guardian', 'parentName'],
  ['Parent 1 E-mail', 'email'],
  ['Cell phone #', 'phone'],
  ['Fee ($)', 'rate'],
  ['Rate per lesson', 'rate'],
  ['Day & time', 'lessonDay'],
  ['Start time', 'lessonTime'],
  ['Start', 'startDate'],
  ['Lesson length (mins)', 'length'],
])('matches “%s” to %s', (title, field) => {
  expect(matchColumns([title])).toEqual([field]);
});

it.each([
  'Hourly rate',
  'Rate (per hour)',
  'Monthly fee',
  'Fee (semester)',
  'Price (10 lessons)',
  'Rate (30 min)',
  'Last Lesson',
  'Make-up Credits',
  '#',
])('leaves out “%s”', (title) => {
  expect(matchColumns([title])).toEqual([null]);
});

it.each([
  ['Contact', 'Ngozi Okafor', 'parentName'],
  ['Contact', 'ngozi@example.com', 'email'],
  ['Contact', '(312) 555-0141', 'phone'],
  ['Start', '17/09/2024', 'startDate'],
  ['Start', '3:30', 'lessonTime'],
  ['Lesson', 'Tue 4:00', 'lessonDay'],
  ['Lesson', '45 mins', 'length'],
])('matches “%s” with the value “%s” to %s', (title, value, field) => {
  const table = readValidTable(`Name,${title}\nAda,${value}`);
  expect(matchTableColumns(table)).toEqual(['fullName', field]);
});

it('matches a non-repeatable field once', () => {
  expect(matchColumns(['Rate', 'Fee', 'Day 1', 'Day 2'])).toEqual([
    'rate',
    null,
    'lessonDay',
    'lessonDay',
  ]);
});

it('moves a non-repeatable field to the assigned column', () => {
  expect(assignColumn(['rate', null], 1, 'rate')).toEqual([null, 'rate']);
});
