import { TestStudio } from '../../test/builders/testStudio';
import { addAdjustment } from '../edits/adjustmentCommands';
import { cancelOccurrence } from '../edits/lessonCommands';
import { refundPayment } from '../edits/paymentCommands';
import { buildStatement } from './statement';

function addMarchAdjustment(studio, overrides) {
  studio.applyEdits(
    addAdjustment({
      id: studio.createId(),
      studentId: 'mia',
      billMonth: '2027-03',
      label: 'Books',
      isOpeningBalance: false,
      createdOn: '2027-03-20',
      ...overrides,
    }),
  );
}

function listEntries(studio) {
  return buildStatement(studio.getRecords(), studio.today).entries.map(
    ({ date, line, amount, balance }) => [date, line.kind, amount, balance],
  );
}

it('runs the balance through tuition, a charge, a payment and its refund', () => {
  const studio = new TestStudio().addStudent();
  addMarchAdjustment(studio, { amount: 1850 });
  const payment = studio.recordPayment(20000);
  const details = { amount: 4000, paidOn: studio.today, method: 'cash', note: null } as const;
  studio.applyEdits(refundPayment('a-refund', studio.getRecords(), payment, details));

  expect(listEntries(studio)).toEqual([
    ['2027-03-01', 'lessons', 20000, 20000],
    ['2027-03-20', 'adjustment', 1850, 21850],
    ['2027-03-31', 'payment', -20000, 1850],
    ['2027-03-31', 'payment', 4000, 5850],
  ]);
});

it('starts with the opening balance', () => {
  const studio = new TestStudio().addStudent();
  addMarchAdjustment(studio, { amount: 6000, isOpeningBalance: true });

  expect(listEntries(studio)[0]).toEqual(['2027-03-01', 'adjustment', 6000, 6000]);
});

it('charges a rolled-over lesson in its month and credits it in the next', () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'rollover'));
  studio.today = '2027-04-01';

  expect(listEntries(studio)).toEqual([
    ['2027-03-01', 'lessons', 16000, 16000],
    ['2027-03-01', 'rollover', 4000, 20000],
    ['2027-04-01', 'lessons', 16000, 36000],
    ['2027-04-01', 'credit', -4000, 32000],
  ]);
});

it('keeps the excess of a discount as credit', () => {
  const studio = new TestStudio().addStudent();
  addMarchAdjustment(studio, { amount: -23000 });

  expect(listEntries(studio).at(-1)).toEqual(['2027-03-20', 'excessDiscount', 3000, 0]);
});

it('lists an adjustment of a month that is not open outside the entries', () => {
  const studio = new TestStudio().addStudent();
  addMarchAdjustment(studio, { amount: 1850, billMonth: '2027-05' });

  const { entries, upcomingAdjustments } = buildStatement(studio.getRecords(), studio.today);

  expect(entries.map(({ line }) => line.kind)).toEqual(['lessons']);
  expect(upcomingAdjustments).toMatchObject([{ billMonth: '2027-05' }]);
});

it('includes a future month once its invoice is sent', () => {
  const studio = new TestStudio().addStudent();
  studio.issueInvoice('2027-04');

  expect(listEntries(studio).at(-1)).toEqual(['2027-04-01', 'lessons', 16000, 36000]);
});
