import { TestStudio } from '../../test/builders/testStudio';
import { toLocalDateTime } from '../dates/timeZone';
import { cancelOccurrence } from '../edits/lessonCommands';
import { recordPayment } from '../edits/paymentCommands';
import { listMonthEffects } from './effects';
import { clampMonth, listUnpaidMonths } from './ledger';

test('three lessons at 20.10 paid with 60.30 leave nothing pending', () => {
  const studio = new TestStudio().addStudent({ ratePerLesson: 2010, billFrom: '2027-03-15' });
  studio.recordPayment(6030);
  expect(studio.summarizeMonth('2027-03')).toMatchObject({
    billed: 6030,
    pending: 0,
    collectedPercent: 100,
  });
});

test.each([
  ['UTC+3', 'Europe/Moscow', '2027-04-01T00:30:00+03:00'],
  ['UTC−8', 'Pacific/Pitcairn', '2027-04-01T23:30:00-08:00'],
])('a payment dated the 1st stays in its month at %s', (_offset, timeZone, instant) => {
  const studio = new TestStudio({ timeZone }).addStudent({ billFrom: '2027-04-01' });
  studio.today = toLocalDateTime(Date.parse(instant), timeZone).date;
  expect(studio.recordPayment(4000)).toMatchObject({ paidOn: '2027-04-01', billMonth: '2027-04' });
  expect(studio.summarizeMonth('2027-04').received).toBe(4000);
});

test('a month with nothing billed has no collected percentage', () => {
  expect(new TestStudio().addStudent().summarizeMonth('2027-02').collectedPercent).toBeNull();
});

test('a future month counts toward the balance once it is invoiced', () => {
  const studio = new TestStudio().addStudent();
  studio.issueInvoice('2027-04');
  expect(studio.getLedger().balance).toBe(36000);
});

test('a surplus covers the oldest unpaid month first', () => {
  const studio = new TestStudio().addStudent();
  studio.today = '2027-05-10';
  studio.recordPayment(38000, '2027-05');
  const unpaidMonths = listUnpaidMonths(studio.getLedger());
  expect(unpaidMonths.map(({ month, pendingAmount }) => [month, pendingAmount])).toEqual([
    ['2027-04', 14000],
  ]);
});

test('money beyond every open month is paid ahead', () => {
  const studio = new TestStudio().addStudent();
  studio.recordPayment(25000);
  expect(studio.getLedger()).toMatchObject({ prepaidAmount: 5000, balance: -5000 });
});

test('an edit to one student keeps the other students’ ledgers', () => {
  const studio = new TestStudio().addStudent().addStudent({ id: 'ben' });
  const ledger = studio.getLedger('ben');
  studio.recordPayment(4000);
  expect(studio.getLedger('ben')).toBe(ledger);
});

test('the effect of a rollover names the month that gets the credit', () => {
  const studio = new TestStudio().addStudent();
  const edit = cancelOccurrence(studio.getLesson('2027-03-16'), 'rollover');
  expect(listMonthEffects(studio.getRecords(), [edit], studio.today)).toEqual([
    { month: '2027-04', totalBefore: 16000, totalAfter: 12000 },
  ]);
});

test('a payment has no effect on any total', () => {
  const studio = new TestStudio().addStudent();
  const details = {
    amount: 4000,
    paidOn: '2027-03-02',
    method: 'cash',
    billMonth: '2027-03',
    note: null,
  };
  const edit = recordPayment('payment', studio.getRecords(), details);
  expect(listMonthEffects(studio.getRecords(), [edit], studio.today)).toEqual([]);
});

test.each([
  ['2026-02', '2026-03'],
  ['2027-07', '2027-07'],
  ['2028-04', '2028-03'],
])('clampMonth limits %s to %s in March 2027', (month, expectedMonth) => {
  expect(clampMonth(month, '2027-03-31')).toBe(expectedMonth);
});
