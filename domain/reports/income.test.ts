import { TestStudio } from '../../test/builders/testStudio';
import type { Month } from '../dates/calendar';
import { addAdjustment } from '../edits/adjustmentCommands';
import { refundPayment } from '../edits/paymentCommands';
import { getReportYears, listIncomeTotals, listYearIncome } from './income';

function listIncome(studio: TestStudio, year = 2027) {
  return listYearIncome(studio.getStudio(), year, studio.today);
}

function getIncome(studio: TestStudio, month: Month) {
  return listIncome(studio).find((income) => income.month === month)?.amount;
}

test('520 paid for March on 20 May is income of May', () => {
  const studio = new TestStudio().addStudent();
  studio.today = '2027-05-20';
  studio.recordPayment(520_00, '2027-03');

  expect(listIncome(studio).slice(2, 5)).toEqual([
    { month: '2027-03', kind: 'received', amount: 0 },
    { month: '2027-04', kind: 'received', amount: 0 },
    { month: '2027-05', kind: 'received', amount: 520_00 },
  ]);
});

test('a refund lowers the month in which it was paid out', () => {
  const studio = new TestStudio().addStudent();
  const payment = studio.recordPayment(200_00);
  studio.today = '2027-04-10';
  const details = { amount: 40_00, paidOn: studio.today, method: 'cash', note: null } as const;
  studio.applyEdits(refundPayment('refund', studio.getRecords(), payment, details));

  expect([getIncome(studio, '2027-03'), getIncome(studio, '2027-04')]).toEqual([200_00, -40_00]);
});

test.each([
  ['2027-03', 60_00],
  ['2027-03', -60_00],
  ['2027-04', 60_00],
  ['2027-04', -60_00],
] as const)('an opening balance in %s of %d is not income', (billMonth, amount) => {
  const studio = new TestStudio().addStudent();
  const incomeBefore = listIncome(studio);
  studio.applyEdits(
    addAdjustment({
      id: 'opening',
      studentId: 'mia',
      label: 'Opening balance',
      isOpeningBalance: true,
      createdOn: studio.today,
      billMonth,
      amount,
    }),
  );

  expect(listIncome(studio)).toEqual(incomeBefore);
});

test('a prepayment is received and leaves expected unchanged', () => {
  const studio = new TestStudio().addStudent();
  studio.recordPayment(160_00, '2027-04');

  expect(listIncomeTotals(listIncome(studio))).toEqual([
    { kind: 'received', amount: 160_00, firstMonth: '2027-01', lastMonth: '2027-03' },
    { kind: 'expected', amount: 39 * 40_00, firstMonth: '2027-04', lastMonth: '2027-12' },
  ]);
});

test('months more than twelve ahead are not projected', () => {
  const months = listIncome(new TestStudio().addStudent(), 2028).map(({ month }) => month);

  expect(months).toEqual(['2028-01', '2028-02', '2028-03']);
});

test('the years run from the earliest payment to the projection limit', () => {
  const studio = new TestStudio().addStudent({ billFrom: '2023-09-01' });
  studio.today = '2023-09-05';
  studio.recordPayment(40_00);

  expect(getReportYears(studio.getStudio(), '2027-03-31')).toEqual({
    firstYear: 2023,
    lastYear: 2028,
  });
});
