import type { CalendarDate, Month } from '../dates/calendar';
import { cancelForDaysOff, groupDaysOffLessons } from '../edits/daysOffCommands';
import type { DaysOff } from '../edits/daysOffCommands';
import { groupBy, sumBy } from '../lists';
import type { CancelOutcome } from '../records/occurrence';
import type { Studio } from '../studio/studio';
import { listMonthEffects } from './effects';
import type { MonthEffect } from './effects';
import { getLedgerMonth } from './ledger';

interface DaysOffEffects {
  /** Each month that loses a paid lesson or changes its total, in ascending order. */
  months: MonthEffect[];
  /** The number of sent invoices whose lines or total would change. */
  changedInvoiceCount: number;
}

/** Computes what `takeDaysOff` would do to the totals of the studio, or of the one student. */
export function computeDaysOffEffects(
  studio: Studio,
  daysOff: DaysOff,
  outcome: CancelOutcome,
  today: CalendarDate,
): DaysOffEffects {
  const paidLessons = groupDaysOffLessons(studio, daysOff).scheduled.filter(({ fee }) => fee > 0);
  const lessonsByStudentId = groupBy(paidLessons, ({ studentId }) => studentId);
  const selectedRecords = [...studio.students.values()].filter(
    ({ student }) => daysOff.studentId === null || student.id === daysOff.studentId,
  );
  const changesByMonth = new Map<Month, number>();
  let changedInvoiceCount = 0;

  for (const records of selectedRecords) {
    const lessons = lessonsByStudentId.get(records.student.id);
    if (!lessons) continue;
    const edits = lessons.map((lesson) => cancelForDaysOff(studio, lesson, outcome));
    const studentChanges = new Map(lessons.map(({ billMonth }) => [billMonth, 0]));
    for (const { month, totalBefore, totalAfter } of listMonthEffects(records, edits, today)) {
      studentChanges.set(month, totalAfter - totalBefore);
    }
    for (const [month, change] of studentChanges) {
      changesByMonth.set(month, (changesByMonth.get(month) ?? 0) + change);
      if (records.invoices.some(({ billMonth }) => billMonth === month)) changedInvoiceCount += 1;
    }
  }

  const months = [...changesByMonth.keys()].sort().map((month) => {
    const totalBefore = sumBy(
      selectedRecords,
      (records) => getLedgerMonth(records, month, today).totalAmount,
    );
    return { month, totalBefore, totalAfter: totalBefore + (changesByMonth.get(month) ?? 0) };
  });
  return { months, changedInvoiceCount };
}
