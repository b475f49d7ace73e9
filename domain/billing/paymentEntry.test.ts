import fc from 'fast-check';
import { TestStudio } from '../../test/builders/testStudio';
import { refundPayment } from '../edits/paymentCommands';
import { sumBy } from '../lists';
import { findLikelyDuplicate, getDefaultBillMonth, splitAmount } from './paymentEntry';

describe('getDefaultBillMonth', () => {
  function getMonthFor(studio, visibleMonth) {
    return getDefaultBillMonth(studio.getRecords(), visibleMonth, studio.today);
  }

  it('is the oldest sent and unpaid invoice', () => {
    const studio = new TestStudio().addStudent({ billFrom: '2027-01-01' });
    for (const month of ['2027-01', '2027-02', '2027-03'] as const) studio.issueInvoice(month);
    studio.recordPayment(16000, '2027-01');

    expect(getMonthFor(studio, '2027-03')).toBe('2027-02');
  });

  it('is a future month whose invoice is sent and unpaid', () => {
    const studio = new TestStudio().addStudent();
    studio.issueInvoice('2027-04');

    expect(getMonthFor(studio, '2027-03')).toBe('2027-04');
  });

  it('is the visible month when no invoice is unpaid', () => {
    expect(getMonthFor(new TestStudio().addStudent(), '2027-01')).toBe('2027-01');
  });

  it('is at latest the current month', () => {
    expect(getMonthFor(new TestStudio().addStudent(), '2027-06')).toBe('2027-03');
  });
});

describe('findLikelyDuplicate', () => {
  function findDuplicate(studio, amount, paidOn) {
    return findLikelyDuplicate(
      studio.getRecords(),
      { amount, paidOn, billMonth: '2027-03' },
      studio.today,
    );
  }

  it('finds the same amount within three days', () => {
    const studio = new TestStudio().addStudent();
    const payment = studio.recordPayment(4000);

    expect(findDuplicate(studio, 4000, '2027-03-28')).toEqual(payment);
  });

  it('finds the same amount for a month that is already paid', () => {
    const studio = new TestStudio().addStudent();
    const payment = studio.recordPayment(20000);

    expect(findDuplicate(studio, 20000, '2027-03-02')).toEqual(payment);
  });

  it('accepts a weekly payment of the same amount', () => {
    const studio = new TestStudio().addStudent();
    studio.recordPayment(4000);

    expect(findDuplicate(studio, 4000, '2027-03-24')).toBeUndefined();
  });

  it('accepts another amount on the same day', () => {
    const studio = new TestStudio().addStudent();
    studio.recordPayment(4000);

    expect(findDuplicate(studio, 4500, studio.today)).toBeUndefined();
  });

  it('ignores a payment that was refunded in full', () => {
    const studio = new TestStudio().addStudent();
    const payment = studio.recordPayment(4000);
    const details = { amount: 4000, paidOn: studio.today, method: 'cash', note: null } as const;
    studio.applyEdits(refundPayment('refund', studio.getRecords(), payment, details));

    expect(findDuplicate(studio, 4000, studio.today)).toBeUndefined();
  });
});

describe('splitAmount', () => {
  it.each([
    [36000, [20000, 16000]],
    [30000, [20000, 10000]],
    [5000, [5000, 0]],
    [40000, [24000, 16000]],
  ])('splits %i into %j when 20000 and 16000 are due', (totalAmount, expectedParts) => {
    expect(splitAmount(totalAmount, [20000, 16000])).toEqual(expectedParts);
  });

  it('returns non-negative parts that sum to the total', () => {
    fc.assert(
      fc.property(fc.nat(), fc.array(fc.nat(), { minLength: 1 }), (totalAmount, dueAmounts) => {
        const parts = splitAmount(totalAmount, dueAmounts);
        expect(sumBy(parts, (part) => part)).toBe(totalAmount);
        expect(Math.min(...parts)).toBeGreaterThanOrEqual(0);
      }),
      { seed: 1 },
    );
  });
});
