import fc from 'fast-check';
import { RRule } from 'rrule';
import { TestStudio, TUESDAY_SLOT } from '../../test/builders/testStudio';
import { addDays, getWeekStart } from '../dates/calendar';
import { archiveStudent } from '../edits/archiveCommands';
import {
  cancelOccurrence,
  markAttendance,
  moveOccurrence,
  saveLessonNotes,
} from '../edits/lessonCommands';
import { updateStudent } from '../edits/studentCommands';
import { expandOccurrences } from './expand';
import { findLesson } from './lessons';

const NOW = { date: '2027-03-31', time: '12:00' };
const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const dateArbitrary = fc
  .integer({ min: 0, max: 900 })
  .map((dayCount) => addDays('2026-01-01', dayCount));
const weekdayArbitrary = fc.integer({ min: 1, max: 7 });

function changeWeekday(studio, weekday, fromWeek) {
  const slots = [{ id: 'mia-0', pattern: { ...TUESDAY_SLOT, weekday }, fromWeek }];
  studio.applyEdits(updateStudent(studio.getRecords(), { slots }, NOW));
}

function listDates(studio, range) {
  return expandOccurrences(studio.getRecords(), range).map(({ actualDate }) => actualDate);
}

test('slot expansion agrees with rrule', () => {
  const slotArbitrary = fc.record({
    weekday: weekdayArbitrary,
    startDate: dateArbitrary,
    billFrom: dateArbitrary,
    validTo: dateArbitrary,
  });
  const property = fc.property(slotArbitrary, ({ weekday, startDate, billFrom, validTo }) => {
    const studio = new TestStudio().addStudent({
      startDate,
      billFrom,
      slots: [{ ...TUESDAY_SLOT, weekday }],
    });
    studio.applyEdits(archiveStudent(studio.getRecords(), validTo, studio.today));
    const dtstart = new Date(startDate > billFrom ? startDate : billFrom);
    const rule = new RRule({
      freq: RRule.WEEKLY,
      byweekday: weekday - 1,
      dtstart,
      until: new Date(validTo),
    });
    const expectedDates = rule
      .between(new Date(YEAR.from), new Date(YEAR.to), true)
      .map((date) => date.toISOString().slice(0, 10));
    expect(listDates(studio, YEAR)).toEqual(expectedDates);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('no sequence of weekday changes adds or removes a week’s lesson', () => {
  const changeArbitrary = fc.tuple(weekdayArbitrary, fc.integer({ min: -14, max: 28 }));
  const property = fc.property(
    dateArbitrary,
    fc.array(changeArbitrary, { maxLength: 4 }),
    (billFrom, changes) => {
      const studio = new TestStudio().addStudent({ billFrom });
      const range = { from: '2025-01-06', to: '2029-01-07' };
      const expectedWeeks = listDates(studio, range).map((date) => getWeekStart(date));
      for (const [weekday, dayOffset] of changes)
        changeWeekday(studio, weekday, getWeekStart(addDays(billFrom, dayOffset)));
      expect(listDates(studio, range).map((date) => getWeekStart(date))).toEqual(expectedWeeks);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a 16:00 lesson stays at 16:00 across both daylight-saving changes', () => {
  const studio = new TestStudio({ timeZone: 'America/Los_Angeles' }).addStudent({
    billFrom: '2027-01-01',
  });
  const occurrences = expandOccurrences(studio.getRecords(), YEAR);
  expect(occurrences.map(({ startTime }) => startTime)).toEqual(Array(52).fill('16:00'));
});

test('a cancellation, its credit and its notes survive a change of weekday', () => {
  const studio = new TestStudio().addStudent();
  const lesson = studio.getLesson('2027-03-23');
  studio.applyEdits(
    cancelOccurrence(lesson, 'rollover'),
    saveLessonNotes(lesson, { homework: 'Scales' }),
  );
  changeWeekday(studio, 4, '2027-03-15');
  expect(studio.getLesson('2027-03-25')).toMatchObject({
    id: lesson.id,
    cancelOutcome: 'rollover',
    homework: 'Scales',
  });
  expect(studio.getLedgerMonth('2027-04').creditsApplied).toBe(4000);
});

test('a moved lesson stays put when the weekday changes', () => {
  const studio = new TestStudio().addStudent();
  const lesson = studio.getLesson('2027-03-23');
  studio.applyEdits(moveOccurrence(studio.getStudio(), lesson, '2027-03-27', '10:00'));
  changeWeekday(studio, 4, '2027-03-15');
  expect(findLesson(studio.getStudio(), lesson.id)).toMatchObject({
    actualDate: '2027-03-27',
    startTime: '10:00',
  });
});

test('a moved lesson leaves its scheduled date', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(
    moveOccurrence(studio.getStudio(), studio.getLesson('2027-03-23'), '2027-05-01', '16:00'),
  );
  expect(listDates(studio, { from: '2027-03-23', to: '2027-03-23' })).toEqual([]);
});

test('only lessons with attendance stay after the slot’s end', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(
    markAttendance(studio.getLesson('2027-03-16'), 'absent'),
    cancelOccurrence(studio.getLesson('2027-03-23'), 'waived'),
  );
  studio.applyEdits(archiveStudent(studio.getRecords(), '2027-03-05', studio.today));
  expect(listDates(studio, YEAR)).toEqual(['2027-03-02', '2027-03-16']);
});

test('findLesson returns nothing for a week before the slot starts', () => {
  expect(findLesson(new TestStudio().addStudent().getStudio(), 'mia-0_2027-02-22')).toBeUndefined();
});
