import { buildNewStudent, TestStudio, TUESDAY_SLOT } from '../../test/builders/testStudio';
import { listDayLessons } from '../schedule/lessons';
import { archiveStudent, listLastSlotPatterns, unarchiveStudent } from './archiveCommands';
import { addExtraLesson, cancelOccurrence, markAttendance } from './lessonCommands';
import { addStudent, getDefaultBillFrom, updateStudent } from './studentCommands';

const NOW = { date: '2027-03-10', time: '12:00' };

function listLessonDays(studio, month) {
  return studio
    .getLedgerMonth(month)
    .occurrences.map(({ actualDate }) => Number(actualDate.slice(8)));
}

test('a student who began years ago is billed from the first of this month', () => {
  expect(getDefaultBillFrom('2021-09-01', '2027-03-17')).toBe('2027-03-01');
});

test('a student who starts later is billed from the start date', () => {
  expect(getDefaultBillFrom('2027-04-06', '2027-03-17')).toBe('2027-04-06');
});

test('undoing an added student removes them from the active count', () => {
  const studio = new TestStudio();
  studio.applyEdits(...studio.applyEdits(addStudent(buildNewStudent())));
  expect(studio.getStudio().students.size).toBe(0);
  expect(studio.listRecords().teachers[0].activeStudentIds).toEqual([]);
});

test('a profile edit writes only the changed field', () => {
  const records = new TestStudio().addStudent().getRecords();
  const edit = updateStudent(
    records,
    { profile: { firstName: 'Mia', grade: '5' } },
    { date: '2027-03-31', time: '12:00' },
  );
  expect(edit.writes).toEqual([{ collection: 'students', id: 'mia', fields: { grade: '5' } }]);
});

test('a slot added later starts today', () => {
  const studio = new TestStudio().addStudent({ slots: [] });
  const slots = [{ id: 'new', pattern: TUESDAY_SLOT, fromWeek: '2027-03-01' }];
  studio.applyEdits(
    updateStudent(studio.getRecords(), { slots }, { date: '2027-03-17', time: '12:00' }),
  );
  expect(listLessonDays(studio, '2027-03')).toEqual([23, 30]);
});

test.each([
  ['before', '15:00', [2, 9]],
  ['after', '17:00', [2, 9, 16]],
])('removing a slot %s today’s lesson', (_title, time, expectedDays) => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(
    updateStudent(studio.getRecords(), { removedSlotIds: ['mia-0'] }, { date: '2027-03-16', time }),
  );
  expect(listLessonDays(studio, '2027-03')).toEqual(expectedDays);
});

test('correcting a start date to an earlier day adds the lessons between', () => {
  const studio = new TestStudio().addStudent({ billFrom: '2027-03-23' });
  studio.applyEdits(
    updateStudent(
      studio.getRecords(),
      { profile: { startDate: '2027-03-16' } },
      { date: '2027-03-10', time: '12:00' },
    ),
  );
  expect(listLessonDays(studio, '2027-03')).toEqual([16, 23, 30]);
});

test.each([
  ['later', '2027-03-25', [25]],
  ['earlier', '2027-03-18', [18, 25]],
])('a new weekday yields a lesson on the new, %s start date', (_title, startDate, expectedDays) => {
  const studio = new TestStudio().addStudent({ billFrom: '2027-03-23' });
  const slots = [{ id: 'mia-0', pattern: { ...TUESDAY_SLOT, weekday: 4 }, fromWeek: '2027-03-15' }];
  studio.applyEdits(updateStudent(studio.getRecords(), { profile: { startDate }, slots }, NOW));
  expect(listLessonDays(studio, '2027-03')).toEqual(expectedDays);
});

test('a later start date leaves an attended lesson on its original weekday', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(markAttendance(studio.getLesson('2027-03-02'), 'attended'));
  const slots = [{ id: 'mia-0', pattern: { ...TUESDAY_SLOT, weekday: 4 }, fromWeek: '2027-03-15' }];
  const profile = { startDate: '2027-03-22' };
  studio.applyEdits(updateStudent(studio.getRecords(), { profile, slots }, NOW));
  expect(listLessonDays(studio, '2027-03')).toEqual([2, 25]);
});

test('an earlier start date bills nothing for a student who was archived before any lesson', () => {
  const studio = new TestStudio().addStudent({ billFrom: '2027-03-10', status: 'archived' });
  const profile = { startDate: '2021-09-01' };
  studio.applyEdits(updateStudent(studio.getRecords(), { profile }, NOW));
  expect(listLessonDays(studio, '2027-03')).toEqual([]);
});

test('replacing the latest rate change postpones it', () => {
  const studio = new TestStudio().addStudent();
  const rate = { ratePerLesson: 4500, fromDate: '2027-04-01' };
  studio.applyEdits(updateStudent(studio.getRecords(), { rate }, NOW));
  const postponedRate = { ...rate, fromDate: '2027-05-01', replacesLatest: true };
  studio.applyEdits(updateStudent(studio.getRecords(), { rate: postponedRate }, NOW));
  expect(['2027-04-27', '2027-05-04'].map((date) => studio.getLesson(date).fee)).toEqual([
    4000, 4500,
  ]);
});

test('archiving keeps a rollover whose credit was used', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'rollover'));
  studio.applyEdits(archiveStudent(studio.getRecords(), '2027-04-30', studio.today));
  expect(studio.getLesson('2027-03-16').cancelOutcome).toBe('rollover');
});

test('archiving removes extra lessons after the last lesson', () => {
  const studio = new TestStudio().addStudent();
  const time = { date: '2027-04-10', startTime: '10:00', lengthMin: 30 };
  studio.applyEdits(addExtraLesson('extra', studio.getRecords().student, time, 4000));
  studio.applyEdits(archiveStudent(studio.getRecords(), '2027-03-31', studio.today));
  expect(listDayLessons(studio.getStudio(), '2027-04-10')).toEqual([]);
});

test('unarchiving bills nothing for the gap', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(archiveStudent(studio.getRecords(), '2027-03-31', studio.today));
  studio.applyEdits(
    unarchiveStudent(studio.getRecords(), listLastSlotPatterns(studio.getRecords()), '2027-05-15'),
  );
  expect([listLessonDays(studio, '2027-04'), listLessonDays(studio, '2027-05')]).toEqual([
    [],
    [18, 25],
  ]);
});

test('unarchiving on the day of the last lesson does not repeat it', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(archiveStudent(studio.getRecords(), '2027-03-16', '2027-03-16'));
  studio.applyEdits(
    unarchiveStudent(studio.getRecords(), listLastSlotPatterns(studio.getRecords()), '2027-03-16'),
  );
  expect(listLessonDays(studio, '2027-03')).toEqual([2, 9, 16, 23, 30]);
});

test('archiving again before the first new lesson offers the weekly time once', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(archiveStudent(studio.getRecords(), '2027-03-09', '2027-03-10'));
  studio.applyEdits(unarchiveStudent(studio.getRecords(), [TUESDAY_SLOT], '2027-03-10'));
  studio.applyEdits(archiveStudent(studio.getRecords(), '2027-03-09', '2027-03-10'));
  expect(listLastSlotPatterns(studio.getRecords())).toEqual([TUESDAY_SLOT]);
});
