import type { CalendarDate, Month } from '../dates/calendar';
import { compareStrings, groupBy, sumBy } from '../lists';
import { memoizeByObject } from '../memoize';
import type { Amount } from '../money/amount';
import type { Student } from '../records/student';
import { getHouseholds } from '../students/households';
import type { Household } from '../students/households';
import { compareStudentNames } from '../students/names';
import type { Studio } from '../studio/studio';
import { getLedger } from './ledger';
import type { LedgerMonth } from './ledger';

const FIGURE_FIELDS = {
  billed: 'totalAmount',
  received: 'receivedAmount',
  pending: 'pendingAmount',
  rolledOver: 'rolloverAmount',
  expected: 'tuitionAmount',
} as const satisfies Record<string, keyof LedgerMonth>;

export type Figure = keyof typeof FIGURE_FIELDS;

export interface StudentMonth {
  student: Student;
  ledgerMonth: LedgerMonth;
}

export interface MonthSummary extends Record<Figure, Amount> {
  /** Null when nothing is billed. */
  collectedPercent: number | null;
}

export interface HouseholdFigure {
  household: Household;
  amount: Amount;
  rows: (StudentMonth & { amount: Amount })[];
}

/** Lists the students, archived ones included, whose ledger reaches `month`. */
export const listStudentMonths = memoizeByObject(
  (studio: Studio, month: Month, today: CalendarDate): readonly StudentMonth[] =>
    [...studio.students.values()].flatMap((records) => {
      const ledgerMonth = getLedger(records, today).months.get(month);
      return ledgerMonth ? [{ student: records.student, ledgerMonth }] : [];
    }),
);

/** Sums each figure over the students, so one family's overpayment never hides another's debt. */
export function summarizeMonth(studio: Studio, month: Month, today: CalendarDate): MonthSummary {
  const studentMonths = listStudentMonths(studio, month, today);

  function sumFigure(figure: Figure): Amount {
    return sumBy(studentMonths, ({ ledgerMonth }) => ledgerMonth[FIGURE_FIELDS[figure]]);
  }

  const billed = sumFigure('billed');
  const pending = sumFigure('pending');
  return {
    billed,
    pending,
    received: sumFigure('received'),
    rolledOver: sumFigure('rolledOver'),
    expected: sumFigure('expected'),
    collectedPercent: billed === 0 ? null : Math.round((100 * (billed - pending)) / billed),
  };
}

/** Lists the households behind one figure of `summarizeMonth`, by name. The amounts sum to that figure. */
export function listFigureHouseholds(
  studio: Studio,
  month: Month,
  figure: Figure,
  today: CalendarDate,
): HouseholdFigure[] {
  const households = getHouseholds(studio.students);
  const rows = listStudentMonths(studio, month, today)
    .map((studentMonth) => ({
      ...studentMonth,
      amount: studentMonth.ledgerMonth[FIGURE_FIELDS[figure]],
    }))
    .filter(
      ({ amount, ledgerMonth }) =>
        amount !== 0 || (figure === 'billed' && ledgerMonth.creditsApplied > 0),
    )
    .sort((first, second) => compareStudentNames(first.student, second.student));
  return [...groupBy(rows, ({ student }) => households.get(student.id))]
    .flatMap(([household, householdRows]) =>
      household
        ? [{ household, rows: householdRows, amount: sumBy(householdRows, ({ amount }) => amount) }]
        : [],
    )
    .sort((first, second) => compareStrings(first.household.name, second.household.name));
}
