import { TestStudio, TUESDAY_SLOT } from '../../test/builders/testStudio';
import { archiveStudent } from '../edits/archiveCommands';
import { doPatternsOverlap, findOverlappingLessons, findOverlappingSlots } from './overlaps';
import { getRateOn, reviseRate } from './rates';
import { getDefaultChangeWeek } from './slots';

describe('getDefaultChangeWeek', () => {
  const [slot] = new TestStudio().addStudent().getRecords().slots;

  test.each([
    ['this week while both times are ahead', 4, '2027-03-15', '2027-03-15'],
    ['next week once the old time has passed', 4, '2027-03-17', '2027-03-22'],
    ['next week once the new time has passed', 1, '2027-03-16', '2027-03-22'],
  ])('returns %s', (_title, weekday, date, expectedWeek) => {
    expect(getDefaultChangeWeek(slot, { ...TUESDAY_SLOT, weekday }, { date, time: '09:00' })).toBe(
      expectedWeek,
    );
  });
});

describe('reviseRate', () => {
  const raisedRates = reviseRate({ ratePerLesson: 4000, rateHistory: [] }, 4500, '2027-05-01');

  test('keeps the earlier rate before the chosen date', () => {
    expect([getRateOn(raisedRates, '2027-04-30'), getRateOn(raisedRates, '2027-05-01')]).toEqual([
      4000, 4500,
    ]);
  });

  test('replaces a change that starts later', () => {
    const rates = reviseRate(raisedRates, 5000, '2027-04-01');
    expect(
      ['2027-03-31', '2027-04-01', '2027-05-01'].map((date) => getRateOn(rates, date)),
    ).toEqual([4000, 5000, 5000]);
  });

  test('corrects every lesson when no date is chosen', () => {
    expect(getRateOn(reviseRate(raisedRates, 400, null), '2020-01-01')).toBe(400);
  });
});

describe('overlaps', () => {
  test('back-to-back patterns do not overlap', () => {
    expect(doPatternsOverlap(TUESDAY_SLOT, { ...TUESDAY_SLOT, startTime: '16:30' })).toBe(false);
  });

  test('a Sunday pattern that passes midnight overlaps Monday', () => {
    const sundayPattern = { weekday: 7, startTime: '23:30', lengthMin: 60 };
    expect(
      doPatternsOverlap({ weekday: 1, startTime: '00:00', lengthMin: 30 }, sundayPattern),
    ).toBe(true);
  });

  test('another student’s slot overlaps while it is valid', () => {
    const studio = new TestStudio().addStudent();
    const overlaps = findOverlappingSlots(
      studio.getStudio(),
      { ...TUESDAY_SLOT, startTime: '16:15' },
      '2027-03-31',
      null,
    );
    expect(overlaps.map(({ student }) => student.id)).toEqual(['mia']);
  });

  test('an ended slot overlaps nothing later', () => {
    const studio = new TestStudio().addStudent();
    studio.applyEdits(archiveStudent(studio.getRecords(), '2027-03-31', studio.today));
    expect(findOverlappingSlots(studio.getStudio(), TUESDAY_SLOT, '2027-03-31', null)).toEqual([]);
  });

  test('a lesson overlaps another student’s lesson but not itself', () => {
    const studio = new TestStudio().addStudent().addStudent({ id: 'ben' });
    const lesson = studio.getLesson('2027-03-16');
    expect(
      findOverlappingLessons(studio.getStudio(), lesson, lesson.id).map(
        ({ studentId }) => studentId,
      ),
    ).toEqual(['ben']);
  });
});
