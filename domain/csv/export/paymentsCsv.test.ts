import { TestStudio } from '../../../test/builders/testStudio';
import { refundPayment } from '../../edits/paymentCommands';
import { createPaymentsCsv } from './paymentsCsv';

function createRefundedStudio() {
  const studio = new TestStudio().addStudent();
  const payment = studio.recordPayment(16_000);
  const refund = { amount: 3750, paidOn: '2027-04-02', method: 'bank', note: '-1 lesson' } as const;
  studio.applyEdits(refundPayment('refund', studio.getRecords(), payment, refund));
  return studio;
}

it('writes a refund as a negative number and its note as text', () => {
  expect(createPaymentsCsv(createRefundedStudio().getStudio(), 2027, '.').split('\r\n')).toEqual([
    '\uFEFFDate,Student,Parent,Type,Amount,Currency,Method,For month,Note',
    '2027-03-31,Mia Chen,Wei Chen,Payment,160,USD,cash,2027-03,',
    "2027-04-02,Mia Chen,Wei Chen,Refund,-37.50,USD,bank,2027-03,'-1 lesson",
    '',
  ]);
});

it('uses semicolons where the decimal separator is a comma', () => {
  const csv = createPaymentsCsv(createRefundedStudio().getStudio(), 2027, ',');
  expect(csv).toContain(';Refund;-37,50;USD;');
});

it('selects payments by the day they were paid, not the month they cover', () => {
  const studio = new TestStudio().addStudent();
  studio.today = '2028-01-01';
  studio.recordPayment(16_000, '2027-12');
  expect(createPaymentsCsv(studio.getStudio(), 2027, '.')).not.toContain('Mia');
  expect(createPaymentsCsv(studio.getStudio(), 2028, '.')).toContain('2028-01-01,Mia');
});
