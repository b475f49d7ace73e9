import { TestStudio, TUESDAY_SLOT } from '../../test/builders/testStudio';
import { archiveStudent } from '../edits/archiveCommands';
import {
  cancelOccurrence,
  markAttendance,
  moveOccurrence,
  saveLessonNotes,
} from '../edits/lessonCommands';
import { updateStudent } from '../edits/studentCommands';
import { listLessonNotes } from '../schedule/history';
import { findBillingPeriod, listEarlierBilledLessons } from './billFrom';

const NOW = { date: '2027-03-16', time: '12:00' };
const THURSDAY_SLOT = { ...TUESDAY_SLOT, weekday: 4 };

/** Mia began in 2021, and her Tuesday lessons at 40.00 are billed from 1 March 2027. */
function createStudio(overrides = {}) {
  return new TestStudio().addStudent({ startDate: '2021-09-07', ...overrides });
}

function applyChanges(studio, changes) {
  return studio.applyEdits(updateStudent(studio.getRecords(), changes, NOW));
}

function listLessonDays(studio, month) {
  const { occurrences } = studio.getLedgerMonth(month);
  return occurrences.map(({ actualDate }) => Number(actualDate.slice(8)));
}

describe('an earlier billFrom', () => {
  it('bills the lessons since that date', () => {
    const studio = createStudio();
    applyChanges(studio, { billFrom: '2027-02-10' });
    expect(listLessonDays(studio, '2027-02')).toEqual([16, 23]);
    expect(studio.getLedger().balance).toBe(28_000);
  });

  it('does not extend a slot that was added later', () => {
    const studio = createStudio();
    applyChanges(studio, { slots: [{ id: 'new', pattern: THURSDAY_SLOT, fromWeek: NOW.date }] });
    applyChanges(studio, { billFrom: '2027-02-10' });
    expect(listLessonDays(studio, '2027-03')).toEqual([2, 9, 16, 18, 23, 25, 30]);
  });

  it('stops at the start date', () => {
    const studio = createStudio({ startDate: '2027-02-20' });
    applyChanges(studio, { billFrom: '2027-01-01' });
    expect(findBillingPeriod(studio.getRecords()).billFrom).toBe('2027-02-20');
  });

  it('bills nothing for a student who was imported as archived', () => {
    const studio = createStudio({ status: 'archived' });
    applyChanges(studio, { billFrom: '2027-02-01' });
    expect(studio.getLedger().balance).toBe(0);
  });
});

describe('a later billFrom', () => {
  it('removes the unmarked lessons before that date', () => {
    const studio = createStudio({ billFrom: '2021-09-07' });
    applyChanges(studio, { billFrom: '2027-03-17' });
    expect(studio.getLedger().balance).toBe(8000);
  });

  it('postpones a slot that was added later', () => {
    const studio = createStudio();
    applyChanges(studio, { slots: [{ id: 'new', pattern: THURSDAY_SLOT, fromWeek: NOW.date }] });
    applyChanges(studio, { billFrom: '2027-03-24' });
    expect(listLessonDays(studio, '2027-03')).toEqual([25, 30]);
  });

  it('keeps attendance', () => {
    const studio = createStudio();
    studio.applyEdits(markAttendance(studio.getLesson('2027-03-02'), 'attended'));
    applyChanges(studio, { billFrom: '2027-03-17' });
    expect(listLessonDays(studio, '2027-03')).toEqual([2, 23, 30]);
  });

  it('keeps a rolled-over fee and its credit', () => {
    const studio = createStudio();
    studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-09'), 'rollover'));
    applyChanges(studio, { billFrom: '2027-03-17' });
    expect(studio.getLedgerMonth('2027-03').totalAmount).toBe(12_000);
    expect(studio.getLedgerMonth('2027-04').creditsApplied).toBe(4000);
  });

  it('keeps notes', () => {
    const studio = createStudio();
    studio.applyEdits(saveLessonNotes(studio.getLesson('2027-03-09'), { covered: 'Scales' }));
    applyChanges(studio, { billFrom: '2027-03-17' });
    expect(listLessonNotes(studio.getRecords())).toMatchObject([{ covered: 'Scales' }]);
  });

  it('keeps an earlier lesson that was moved past that date', () => {
    const studio = createStudio();
    const lesson = studio.getLesson('2027-03-09');
    studio.applyEdits(moveOccurrence(studio.getStudio(), lesson, '2027-03-19', '16:00'));
    applyChanges(studio, { billFrom: '2027-03-17' });
    expect(listLessonDays(studio, '2027-03')).toEqual([19, 23, 30]);
  });
});

describe('returning to the original billFrom after a later one', () => {
  const addedSlots = [{ id: 'new', pattern: THURSDAY_SLOT, fromWeek: NOW.date }];

  it('restores the first date of a slot that was added later', () => {
    const studio = createStudio();
    applyChanges(studio, { slots: addedSlots });
    applyChanges(studio, { billFrom: '2027-04-01' });
    applyChanges(studio, { billFrom: '2027-03-01' });
    expect(listLessonDays(studio, '2027-03')).toEqual([2, 9, 16, 18, 23, 25, 30]);
  });

  it('restores a slot that ended before the later date', () => {
    const studio = createStudio();
    applyChanges(studio, { slots: addedSlots, removedSlotIds: ['mia-0'] });
    applyChanges(studio, { billFrom: '2027-04-01' });
    applyChanges(studio, { billFrom: '2027-03-01' });
    expect(listLessonDays(studio, '2027-03')).toEqual([2, 9, 18, 25]);
  });
});

it('refuses to move a kept lesson to a date before billFrom', () => {
  const studio = createStudio();
  const lesson = studio.getLesson('2027-03-09');
  studio.applyEdits(moveOccurrence(studio.getStudio(), lesson, '2027-03-19', '16:00'));
  applyChanges(studio, { billFrom: '2027-03-17' });
  expect(() =>
    moveOccurrence(studio.getStudio(), studio.getLesson('2027-03-19'), '2027-03-12', '16:00'),
  ).toThrow('Mia’s weekly lessons begin after that day.');
});

describe('after a change of weekday', () => {
  it('a rollover before the start date stays off the bill', () => {
    const studio = createStudio();
    studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'rollover'));
    applyChanges(studio, { profile: { startDate: '2027-03-17' } });
    applyChanges(studio, {
      slots: [{ id: 'mia-0', pattern: THURSDAY_SLOT, fromWeek: '2027-03-15' }],
    });
    expect(studio.getLedgerMonth('2027-03').totalAmount).toBe(4000);
  });

  it.each([
    ['Tuesday to Thursday', TUESDAY_SLOT, THURSDAY_SLOT, [25]],
    ['Thursday to Tuesday', THURSDAY_SLOT, TUESDAY_SLOT, [30]],
  ])('from %s, the new weekday decides the first lesson', (_, slot, pattern, expectedDays) => {
    const studio = createStudio({ slots: [slot] });
    applyChanges(studio, { slots: [{ id: 'mia-0', pattern, fromWeek: '2027-03-15' }] });
    applyChanges(studio, { billFrom: '2027-03-24' });
    expect(listLessonDays(studio, '2027-03')).toEqual(expectedDays);
  });

  it('returning to the original billFrom restores the original weekday', () => {
    const studio = createStudio({ billFrom: '2027-03-03' });
    const slots = [{ id: 'mia-0', pattern: THURSDAY_SLOT, fromWeek: '2027-03-15' }];
    applyChanges(studio, { slots });
    applyChanges(studio, { billFrom: '2027-03-24' });
    applyChanges(studio, { billFrom: '2027-03-03' });
    expect(listLessonDays(studio, '2027-03')).toEqual([9, 18, 25]);
  });
});

it('ends the billing period of an archived student on the last lesson date', () => {
  const studio = createStudio();
  studio.applyEdits(archiveStudent(studio.getRecords(), '2027-03-16', NOW.date));
  expect(findBillingPeriod(studio.getRecords())).toEqual({
    billFrom: '2027-03-01',
    billTo: '2027-03-16',
  });
});

it('omits a waived lesson from the earlier billed lessons', () => {
  const studio = createStudio();
  studio.applyEdits(
    cancelOccurrence(studio.getLesson('2027-03-02'), 'waived'),
    markAttendance(studio.getLesson('2027-03-09'), 'absent'),
  );
  applyChanges(studio, { billFrom: '2027-03-17' });
  expect(listEarlierBilledLessons(studio.getRecords(), '2027-03-17')).toMatchObject([
    { actualDate: '2027-03-09' },
  ]);
});
