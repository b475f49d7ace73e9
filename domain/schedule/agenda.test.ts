import { TestStudio, TUESDAY_SLOT } from '../../test/builders/testStudio';
import type { TimeOfDay } from '../dates/time';
import { cancelOccurrence, markAttendance } from '../edits/lessonCommands';
import { buildAgenda, findFirstLessonAfter, suggestStartTime } from './agenda';

function createSiblingStudio() {
  return new TestStudio()
    .addStudent()
    .addStudent({ id: 'leo', firstName: 'Leo', slots: [{ ...TUESDAY_SLOT, startTime: '16:30' }] });
}

function buildTuesdayAgenda(studio: TestStudio, time: TimeOfDay) {
  return buildAgenda(studio.getStudio(), { date: '2027-03-23', time });
}

describe('buildAgenda', () => {
  it.each([
    ['08:00', 'Mia'],
    ['16:29', 'Mia'],
    ['16:30', 'Leo'],
    ['17:00', undefined],
  ] as const)('at %s has %s as the next lesson', (time, expectedName) => {
    expect(buildTuesdayAgenda(createSiblingStudio(), time).nextLesson?.firstName).toBe(
      expectedName,
    );
  });

  it('skips a lesson that has attendance before its end', () => {
    const studio = createSiblingStudio();
    studio.applyEdits(markAttendance(studio.getLesson('2027-03-23'), 'attended'));
    expect(buildTuesdayAgenda(studio, '16:20').nextLesson?.firstName).toBe('Leo');
  });

  it('lists the ended, unmarked lessons of the last 14 days, newest first', () => {
    const studio = new TestStudio().addStudent();
    studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'waived'));
    const { unmarkedLessons } = buildTuesdayAgenda(studio, '16:30');
    expect(unmarkedLessons.map(({ actualDate }) => actualDate)).toEqual([
      '2027-03-23',
      '2027-03-09',
    ]);
  });
});

describe('findFirstLessonAfter', () => {
  it('skips a cancelled lesson', () => {
    const studio = new TestStudio().addStudent();
    studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-23'), 'waived'));
    expect(findFirstLessonAfter(studio.getStudio(), '2027-03-16')?.actualDate).toBe('2027-03-30');
  });

  it('finds a lesson that is months ahead', () => {
    const studio = new TestStudio().addStudent({ billFrom: '2027-09-01' });
    expect(findFirstLessonAfter(studio.getStudio(), '2027-03-16')?.actualDate).toBe('2027-09-07');
  });
});

describe('suggestStartTime', () => {
  it('follows the last lesson of the day', () => {
    expect(suggestStartTime(createSiblingStudio().getStudio(), '2027-03-16')).toBe('17:00');
  });

  it('uses the default when the last lesson ends after midnight', () => {
    const studio = new TestStudio().addStudent({
      slots: [{ ...TUESDAY_SLOT, startTime: '23:45' }],
    });
    expect(suggestStartTime(studio.getStudio(), '2027-03-16')).toBe('16:00');
  });
});
