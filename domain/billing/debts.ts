import { getEarlier, getMonth } from '../dates/calendar';
import type { CalendarDate, Month } from '../dates/calendar';
import { compareStrings, sumBy } from '../lists';
import type { Amount } from '../money/amount';
import { getHouseholds } from '../students/households';
import type { Household } from '../students/households';
import type { StudentRecords, Studio } from '../studio/studio';
import { getLedger, listUnpaidMonths } from './ledger';
import type { StudentBalance } from './payableStudents';

export interface StudentDebt extends StudentBalance {
  /** The oldest open month that is not fully paid. */
  oldestMonth: Month;
}

export interface HouseholdDebt {
  household: Household;
  amount: Amount;
  oldestMonth: Month;
  /** The household's students who owe, by name. */
  debts: StudentDebt[];
}

/** Returns null unless the student's balance is positive. */
export function findStudentDebt(records: StudentRecords, today: CalendarDate): StudentDebt | null {
  const ledger = getLedger(records, today);
  if (ledger.balance <= 0) return null;
  // No month is unpaid when the debt is a refund whose payment was deleted on another phone.
  const oldestMonth = listUnpaidMonths(ledger)[0]?.month ?? getMonth(today);
  return { student: records.student, balance: ledger.balance, oldestMonth };
}

/** Lists the households that owe, archived students included, by oldest debt and then by name. */
export function listHouseholdDebts(studio: Studio, today: CalendarDate): HouseholdDebt[] {
  return [...new Set(getHouseholds(studio.students).values())]
    .flatMap((household) => {
      const debts = household.students.flatMap(({ id }) => {
        const records = studio.students.get(id);
        return (records && findStudentDebt(records, today)) ?? [];
      });
      if (debts.length === 0) return [];
      const oldestMonth = debts.map((debt) => debt.oldestMonth).reduce(getEarlier);
      return { household, debts, oldestMonth, amount: sumBy(debts, ({ balance }) => balance) };
    })
    .sort(
      (first, second) =>
        compareStrings(first.oldestMonth, second.oldestMonth) ||
        compareStrings(first.household.name, second.household.name),
    );
}

/** Sums the positive balances, so that one student's overpayment never hides another's debt. */
export function sumDebts(studio: Studio, today: CalendarDate): Amount {
  return sumBy([...studio.students.values()], (records) =>
    Math.max(getLedger(records, today).balance, 0),
  );
}
