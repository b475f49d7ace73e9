import type { CalendarDate, Month } from '../dates/calendar';
import { sumBy } from '../lists';
import type { Amount } from '../money/amount';
import { getHouseholds } from '../students/households';
import type { Studio } from '../studio/studio';
import { isRolledOver } from './charges';
import type { LedgerMonth } from './ledger';
import { listBilledLessons } from './lines';
import { listStudentMonths, summarizeMonth } from './monthSummary';
import type { MonthSummary } from './monthSummary';

/** A month's figures with the counts that caption them. */
interface MonthOverview extends MonthSummary {
  /** The part of `received` that no open month needs. */
  prepaidAmount: Amount;
  receivedHouseholdCount: number;
  pendingHouseholdCount: number;
  lessonCount: number;
  rolloverCount: number;
}

export function buildMonthOverview(
  studio: Studio,
  month: Month,
  today: CalendarDate,
): MonthOverview {
  const households = getHouseholds(studio.students);
  const studentMonths = listStudentMonths(studio, month, today);
  const ledgerMonths = studentMonths.map(({ ledgerMonth }) => ledgerMonth);

  function countHouseholds(getAmount: (ledgerMonth: LedgerMonth) => Amount): number {
    const matches = studentMonths.filter(({ ledgerMonth }) => getAmount(ledgerMonth) !== 0);
    return new Set(matches.map(({ student }) => households.get(student.id))).size;
  }

  return {
    ...summarizeMonth(studio, month, today),
    prepaidAmount: sumBy(ledgerMonths, ({ prepaidAmount }) => Math.max(prepaidAmount, 0)),
    receivedHouseholdCount: countHouseholds(({ receivedAmount }) => receivedAmount),
    pendingHouseholdCount: countHouseholds(({ pendingAmount }) => pendingAmount),
    lessonCount: sumBy(ledgerMonths, (ledgerMonth) => listBilledLessons(ledgerMonth).length),
    rolloverCount: sumBy(
      ledgerMonths,
      ({ occurrences }) => occurrences.filter(isRolledOver).length,
    ),
  };
}
