import { TestStudio, TUESDAY_SLOT } from '../../test/builders/testStudio';
import { addAdjustment } from '../edits/adjustmentCommands';
import { archiveStudent } from '../edits/archiveCommands';
import {
  cancelOccurrence,
  markAttendance,
  moveOccurrence,
  restoreOccurrence,
} from '../edits/lessonCommands';
import { updateStudent } from '../edits/studentCommands';
import { getInvoiceStatus } from '../invoices/status';

// Each example has one Tuesday slot at 40.00 from 1 March 2027. Today is 31 March unless set.
let studio;
beforeEach(() => {
  studio = new TestStudio().addStudent();
});

function cancelLesson(date, outcome) {
  studio.applyEdits(cancelOccurrence(studio.getLesson(date), outcome));
}

function moveLesson(date, targetDate) {
  studio.applyEdits(
    moveOccurrence(studio.getStudio(), studio.getLesson(date), targetDate, '16:00'),
  );
}

function changeStudent(changes) {
  studio.applyEdits(
    updateStudent(studio.getRecords(), changes, { date: studio.today, time: '12:00' }),
  );
}

function adjustMarch(amount, label) {
  const adjustment = {
    id: 'adjustment',
    studentId: 'mia',
    amount,
    label,
    billMonth: '2027-03',
    isOpeningBalance: false,
    createdOn: studio.today,
  };
  studio.applyEdits(addAdjustment(adjustment));
}

function listTotals(...months) {
  return months.map((month) => studio.summarizeMonth(month).billed);
}

test('each month bills the Tuesdays that fall in it', () => {
  expect(listTotals('2027-03', '2027-04', '2027-05', '2027-06')).toEqual([
    20000, 16000, 16000, 20000,
  ]);
});

test('an absence is billed', () => {
  studio.applyEdits(markAttendance(studio.getLesson('2027-03-09'), 'absent'));
  studio.recordPayment(4000);
  expect(studio.summarizeMonth('2027-03')).toMatchObject({
    billed: 20000,
    received: 4000,
    pending: 16000,
    collectedPercent: 20,
  });
});

test('a rollover stays on its month and lowers the next', () => {
  cancelLesson('2027-03-16', 'rollover');
  expect(studio.summarizeMonth('2027-03')).toMatchObject({
    expected: 16000,
    rolledOver: 4000,
    billed: 20000,
  });
  expect(listTotals('2027-04')).toEqual([12000]);
});

test('a waiver lowers its month and gives no credit', () => {
  cancelLesson('2027-03-16', 'waived');
  expect(listTotals('2027-03', '2027-04')).toEqual([16000, 16000]);
  expect(studio.getLedgerMonth('2027-04').credits).toEqual([]);
});

test('a waiver after full payment leaves a surplus that covers the next month once it opens', () => {
  studio.recordPayment(20000);
  cancelLesson('2027-03-16', 'waived');
  expect(listTotals('2027-03')).toEqual([16000]);
  expect(studio.getLedger().balance).toBe(-4000);
  studio.today = '2027-04-01';
  expect(studio.summarizeMonth('2027-04')).toMatchObject({ received: 4000, pending: 12000 });
});

test('a move into the next month takes its charge along', () => {
  moveLesson('2027-03-30', '2027-04-01');
  expect(listTotals('2027-03', '2027-04')).toEqual([16000, 20000]);
  expect(studio.getLesson('2027-04-06')).toMatchObject({
    scheduledDate: '2027-04-06',
    startTime: '16:00',
  });
});

test('the payment for a moved lesson follows it', () => {
  studio.recordPayment(20000);
  moveLesson('2027-03-30', '2027-04-01');
  studio.today = '2027-04-01';
  expect(studio.summarizeMonth('2027-03').pending).toBe(0);
  expect(studio.summarizeMonth('2027-04')).toMatchObject({ received: 4000, pending: 16000 });
});

test('credit beyond the next month’s total carries on', () => {
  for (const day of ['02', '09', '16', '23', '30']) cancelLesson(`2027-03-${day}`, 'rollover');
  expect(listTotals('2027-03', '2027-04', '2027-05')).toEqual([20000, 0, 12000]);
});

test('a future rollover lowers that month’s expected income and the following total', () => {
  cancelLesson('2027-05-11', 'rollover');
  expect(listTotals('2027-04')).toEqual([16000]);
  expect(studio.summarizeMonth('2027-05')).toMatchObject({ expected: 12000, billed: 16000 });
  expect(studio.summarizeMonth('2027-06')).toMatchObject({ expected: 20000, billed: 16000 });
});

test('undoing a credited rollover reopens the next month and flags both invoices', () => {
  cancelLesson('2027-03-16', 'rollover');
  studio.issueInvoice('2027-03');
  studio.issueInvoice('2027-04');
  studio.recordPayment(20000, '2027-03');
  studio.recordPayment(12000, '2027-04');
  studio.today = '2027-04-10';
  studio.applyEdits(restoreOccurrence(studio.getLesson('2027-03-16')));
  expect(studio.summarizeMonth('2027-04')).toMatchObject({ billed: 16000, pending: 4000 });
  expect(getInvoiceStatus(studio.getLedgerMonth('2027-03'))).toBe('needsReissue');
  expect(getInvoiceStatus(studio.getLedgerMonth('2027-04'))).toBe('needsReissue');
});

test('one late payment covers every open month', () => {
  studio.today = '2027-05-20';
  studio.recordPayment(52000, '2027-03');
  const percents = ['2027-03', '2027-04', '2027-05'].map(
    (month) => studio.summarizeMonth(month).collectedPercent,
  );
  expect(percents).toEqual([100, 100, 100]);
});

test('a moved lesson keeps the rate of its scheduled date', () => {
  changeStudent({ rate: { ratePerLesson: 4500, fromDate: '2027-05-01' } });
  moveLesson('2027-04-27', '2027-05-03');
  expect(listTotals('2027-04', '2027-05', '2027-06')).toEqual([12000, 22000, 22500]);
});

test('a waiver follows its week to a new weekday', () => {
  cancelLesson('2027-03-23', 'waived');
  changeStudent({
    slots: [{ id: 'mia-0', pattern: { ...TUESDAY_SLOT, weekday: 4 }, fromWeek: '2027-03-15' }],
  });
  expect(
    studio
      .getLedgerMonth('2027-03')
      .occurrences.map(({ actualDate, status }) => [actualDate, status]),
  ).toEqual([
    ['2027-03-02', 'scheduled'],
    ['2027-03-09', 'scheduled'],
    ['2027-03-18', 'scheduled'],
    ['2027-03-25', 'cancelled'],
  ]);
  expect(listTotals('2027-03', '2027-04')).toEqual([12000, 20000]);
});

test('an opening balance adds to the lessons after the billing start', () => {
  studio = new TestStudio().addStudent({ billFrom: '2027-03-17', startDate: '2021-09-01' });
  adjustMarch(6000, 'Opening balance');
  expect(listTotals('2027-03')).toEqual([14000]);
});

test('a discount beyond the month’s charges carries on', () => {
  adjustMarch(-23000, 'Discount');
  expect(listTotals('2027-03', '2027-04')).toEqual([0, 13000]);
});

test('archiving turns an unusable rollover into a waiver', () => {
  studio.today = '2027-06-30';
  studio.recordPayment(72000, '2027-03');
  cancelLesson('2027-06-29', 'rollover');
  studio.applyEdits(archiveStudent(studio.getRecords(), '2027-06-30', studio.today));
  expect(listTotals('2027-06', '2027-07', '2027-08')).toEqual([16000, 0, 0]);
  expect(studio.getLedger().balance).toBe(-4000);
});

test('one family’s overpayment does not hide another’s debt', () => {
  studio.addStudent({ id: 'ben', firstName: 'Ben' });
  studio.recordPayment(40000);
  expect(studio.summarizeMonth('2027-03')).toMatchObject({ pending: 20000, collectedPercent: 50 });
});
