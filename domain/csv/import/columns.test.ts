import { assignColumn, matchColumns } from './columns';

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

it.each(['Hourly rate', 'Rate (per hour)', 'Monthly fee', 'Last Lesson', 'Make-up Credits', '#'])(
  'leaves out “%s”',
  (title) => {
    expect(matchColumns([title])).toEqual([null]);
  },
);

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
