import { TestStudio } from '../../test/builders/testStudio';
import { deletePayment, refundPayment, updatePayment } from './paymentCommands';

const DETAILS = { amount: 10000, paidOn: '2027-03-31', method: 'cash', note: null };

let studio;
let payment;
beforeEach(() => {
  studio = new TestStudio().addStudent();
  payment = studio.recordPayment(10000);
  studio.applyEdits(
    refundPayment('refund', studio.getRecords(), payment, { ...DETAILS, amount: 3000 }),
  );
});

test('a refund lowers what its payment’s month received', () => {
  expect(studio.summarizeMonth('2027-03')).toMatchObject({ received: 7000, pending: 13000 });
});

test('refunds together cannot exceed the payment', () => {
  expect(() =>
    refundPayment('second', studio.getRecords(), payment, { ...DETAILS, amount: 7001 }),
  ).toThrow('can’t be more');
});

test('a payment cannot drop below its refunds', () => {
  expect(() =>
    updatePayment(studio.getRecords(), payment, { ...DETAILS, billMonth: '2027-03', amount: 2999 }),
  ).toThrow('already refunded');
});

test('a refund follows its payment to another month', () => {
  studio.applyEdits(
    updatePayment(studio.getRecords(), payment, { ...DETAILS, billMonth: '2027-02' }),
  );
  expect(studio.getRecords().payments.map(({ billMonth }) => billMonth)).toEqual([
    '2027-02',
    '2027-02',
  ]);
});

test('deleting a payment deletes its refunds', () => {
  studio.applyEdits(deletePayment(studio.getRecords(), payment));
  expect(studio.getRecords().payments).toEqual([]);
});

describe('after another phone lowered the payment and changed its month', () => {
  beforeEach(() => {
    const details = { ...DETAILS, amount: 5000, billMonth: '2027-02' };
    studio.applyEdits(updatePayment(studio.getRecords(), payment, details));
  });

  test('a new note leaves the refund in the new month', () => {
    const details = { ...DETAILS, billMonth: '2027-03', note: 'Cheque 12' };
    studio.applyEdits(updatePayment(studio.getRecords(), payment, details));
    expect(studio.getLedgerMonth('2027-03').payments).toEqual([]);
  });

  test('a new refund takes the new month', () => {
    studio.applyEdits(
      refundPayment('second', studio.getRecords(), payment, { ...DETAILS, amount: 1000 }),
    );
    expect(studio.getLedgerMonth('2027-03').payments).toEqual([]);
  });

  test('a new refund is limited by the new amount', () => {
    expect(() =>
      refundPayment('second', studio.getRecords(), payment, { ...DETAILS, amount: 2001 }),
    ).toThrow('can’t be more');
  });
});
