import { TestStudio, TUESDAY_SLOT } from '../../test/builders/testStudio';
import { computeDaysOffEffects } from '../billing/daysOffEffects';
import { listMonths, WEEKDAYS } from '../dates/calendar';
import type { CancelOutcome } from '../records/occurrence';
import { findLesson } from '../schedule/lessons';
import { takeDaysOff } from './daysOffCommands';
import type { DaysOff } from './daysOffCommands';
import { cancelOccurrence, markAttendance } from './lessonCommands';
import { addTrial } from './trialCommands';

const MARCH_BREAK: DaysOff = { from: '2027-03-08', to: '2027-03-21', studentId: null };
const WINTER_BREAK: DaysOff = { from: '2027-12-18', to: '2027-12-31', studentId: null };

function applyDaysOff(studio: TestStudio, daysOff: DaysOff, outcome: CancelOutcome) {
  return studio.applyEdits(...takeDaysOff(studio.getStudio(), daysOff, outcome));
}

describe('a two-week break over 40 students', () => {
  /** Two lessons each, at rates from 30.00 to 39.75 in steps of 0.25. */
  const BREAK_FEES = 279_000;

  function createStudio() {
    const studio = new TestStudio();
    studio.today = '2027-12-01';
    for (let index = 0; index < 40; index += 1) {
      studio.addStudent({
        id: `student${index}`,
        ratePerLesson: 3000 + 25 * index,
        slots: [{ ...TUESDAY_SLOT, weekday: WEEKDAYS[index % 7]! }],
        billFrom: '2027-11-01',
      });
      studio.recordPayment(15_000, '2027-11', `student${index}`);
    }
    return studio;
  }

  function listFigures(studio: TestStudio) {
    return listMonths('2027-11', '2028-02').map((month) => studio.summarizeMonth(month));
  }

  it.each([
    ['waived', [0, BREAK_FEES, 0, 0]],
    ['rollover', [0, 0, BREAK_FEES, 0]],
  ] as const)(
    'with outcome %s lowers one month by exactly those fees',
    (outcome, expectedDrops) => {
      const studio = createStudio();
      const figuresBefore = listFigures(studio);
      applyDaysOff(studio, WINTER_BREAK, outcome);
      const drops = listFigures(studio).map(
        ({ billed }, index) => figuresBefore[index]!.billed - billed,
      );
      expect(drops).toEqual(expectedDrops);
    },
  );

  it.each(['waived', 'rollover'] as const)('with outcome %s is fully undone', (outcome) => {
    const studio = createStudio();
    const figuresBefore = listFigures(studio);
    studio.applyEdits(...applyDaysOff(studio, WINTER_BREAK, outcome));
    expect(listFigures(studio)).toEqual(figuresBefore);
  });

  it('is one single-write edit per lesson', () => {
    const edits = takeDaysOff(createStudio().getStudio(), WINTER_BREAK, 'waived');
    expect(edits.map(({ writes }) => writes.length)).toEqual(Array(80).fill(1));
  });

  it.each(['waived', 'rollover'] as const)(
    'with outcome %s matches its preview across New Year',
    (outcome) => {
      const studio = createStudio();
      const daysOff: DaysOff = { ...WINTER_BREAK, to: '2028-01-04' };
      const { months } = computeDaysOffEffects(studio.getStudio(), daysOff, outcome, studio.today);
      const listTotals = () => months.map(({ month }) => studio.summarizeMonth(month).billed);
      expect(months).toHaveLength(outcome === 'waived' ? 2 : 3);
      expect(listTotals()).toEqual(months.map(({ totalBefore }) => totalBefore));
      applyDaysOff(studio, daysOff, outcome);
      expect(listTotals()).toEqual(months.map(({ totalAfter }) => totalAfter));
    },
  );
});

it.each(['attended', 'absent'] as const)('leaves an %s lesson alone', (status) => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(markAttendance(studio.getLesson('2027-03-09'), status));
  applyDaysOff(studio, MARCH_BREAK, 'waived');
  expect(studio.getLesson('2027-03-09').status).toBe(status);
});

it('keeps the outcome of an earlier cancellation', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-09'), 'rollover'));
  applyDaysOff(studio, MARCH_BREAK, 'waived');
  expect(studio.getLesson('2027-03-09').cancelOutcome).toBe('rollover');
});

it('cancels only the chosen student’s lessons', () => {
  const studio = new TestStudio().addStudent().addStudent({ id: 'leo' });
  applyDaysOff(studio, { ...MARCH_BREAK, studentId: 'leo' }, 'waived');
  expect(studio.getLesson('2027-03-09', 'leo').status).toBe('cancelled');
  expect(studio.getLesson('2027-03-09', 'mia').status).toBe('scheduled');
});

it('cancels a trial without a credit', () => {
  const studio = new TestStudio();
  const profile = { name: 'Sam Ortiz', contact: null, instrument: 'Guitar' };
  studio.applyEdits(
    addTrial('sam', profile, { date: '2027-03-10', startTime: '17:00', lengthMin: 30 }),
  );
  applyDaysOff(studio, MARCH_BREAK, 'rollover');
  expect(findLesson(studio.getStudio(), 'sam')?.cancelOutcome).toBe('waived');
});

it('waives an archived student’s lesson instead of rolling it over', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits({
    description: 'Archive',
    writes: [{ collection: 'students', id: 'mia', fields: { status: 'archived' } }],
  });
  applyDaysOff(studio, MARCH_BREAK, 'rollover');
  expect(studio.getLesson('2027-03-09').cancelOutcome).toBe('waived');
});

it('previews both sent invoices that a rollover changes', () => {
  const studio = new TestStudio().addStudent();
  for (const month of listMonths('2027-03', '2027-05')) studio.issueInvoice(month);
  const effects = computeDaysOffEffects(studio.getStudio(), MARCH_BREAK, 'rollover', studio.today);
  expect(effects.changedInvoiceCount).toBe(2);
});

it.each([
  ['2027-03-07', 'The last day can’t be before the first.'],
  ['2027-07-06', 'Choose up to 120 days.'],
  ['2027-03-08', 'There are no lessons to cancel.'],
] as const)('refuses a break from 8 March to %s', (to, expectedMessage) => {
  const studio = new TestStudio().addStudent();
  expect(() => applyDaysOff(studio, { ...MARCH_BREAK, to }, 'waived')).toThrow(expectedMessage);
});
