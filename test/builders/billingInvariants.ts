import assert from 'node:assert/strict';
import { getLedger } from '../../domain/billing/ledger';
import type { CalendarDate } from '../../domain/dates/calendar';
import { sumBy } from '../../domain/lists';
import type { StudentRecords, Studio } from '../../domain/studio/studio';

/** Totals minus unused credit equal the non-cancelled fees plus the adjustments. */
export function assertChargesAreConserved(records: StudentRecords, today: CalendarDate) {
  const ledger = getLedger(records, today);
  const months = [...ledger.months.values()];
  const lessons = months
    .flatMap(({ occurrences }) => occurrences)
    .filter(({ status }) => status !== 'cancelled');
  assert.equal(
    sumBy(months, ({ totalAmount }) => totalAmount) -
      sumBy(ledger.unusedCredits, ({ amount }) => amount),
    sumBy(lessons, ({ originalFee }) => originalFee) +
      sumBy(records.adjustments, ({ amount }) => amount),
  );
}

/** Received over all months equals payments minus refunds. */
export function assertPaymentsAreConserved(records: StudentRecords, today: CalendarDate) {
  assert.equal(
    sumBy([...getLedger(records, today).months.values()], ({ receivedAmount }) => receivedAmount),
    sumBy(records.payments, ({ amount }) => amount),
  );
}

export function assertAllocationsAreBounded(records: StudentRecords, today: CalendarDate) {
  for (const { month, allocatedAmount, totalAmount } of getLedger(records, today).months.values()) {
    assert.ok(
      allocatedAmount >= 0 && allocatedAmount <= totalAmount,
      `${month}: allocated ${allocatedAmount} of ${totalAmount}`,
    );
  }
}

export function assertLessonsAreUnique(records: StudentRecords, today: CalendarDate) {
  const ids = [...getLedger(records, today).months.values()].flatMap(({ occurrences }) =>
    occurrences.map(({ id }) => id),
  );
  assert.equal(new Set(ids).size, ids.length);
}

export function assertBillingInvariants(studio: Studio, today: CalendarDate) {
  for (const records of studio.students.values()) {
    assertChargesAreConserved(records, today);
    assertPaymentsAreConserved(records, today);
    assertAllocationsAreBounded(records, today);
    assertLessonsAreUnique(records, today);
  }
}
