import { getLater } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import { cancelOccurrence } from '../edits/lessonCommands';
import type { Formatters } from '../formatters';
import { sumBy } from '../lists';
import type { Amount } from '../money/amount';
import type { CancelOutcome } from '../records/occurrence';
import type { Lesson } from '../schedule/lessons';
import type { StudentRecords } from '../studio/studio';
import { previewEdits } from '../studio/studioIndex';
import { causesReissue, listMonthEffects } from './effects';
import { formatMonthEffects } from './effectsText';
import { getLedger, getLedgerMonth } from './ledger';

/** Lists sentences that state, in amounts, what cancelling `lesson` with `outcome` would change. */
export function describeCancellation(
  records: StudentRecords,
  lesson: Lesson,
  outcome: CancelOutcome,
  today: CalendarDate,
  formatters: Formatters,
): string[] {
  const { formatAmount, formatMonthName } = formatters;
  // A ledger ends about a year after its date. Totals do not depend on that date.
  const ledgerDate = getLater(today, lesson.actualDate);
  const edits = [cancelOccurrence(lesson, outcome)];
  const editedRecords = previewEdits(records, edits);
  const effects = listMonthEffects(records, edits, ledgerDate);
  const sentences = formatMonthEffects(effects, formatters);

  if (effects[0]?.month !== lesson.billMonth) {
    const { totalAmount } = getLedgerMonth(records, lesson.billMonth, ledgerDate);
    sentences.unshift(`${formatMonthName(lesson.billMonth)} stays ${formatAmount(totalAmount)}.`);
  }

  const unusedAmount =
    sumUnusedCredits(editedRecords, ledgerDate) - sumUnusedCredits(records, ledgerDate);
  if (unusedAmount > 0) {
    sentences.push(`No later lesson uses the ${formatAmount(unusedAmount)} credit yet.`);
  } else if (outcome === 'waived' && effects.every(({ month }) => month === lesson.billMonth)) {
    sentences.push('No credit.');
  }

  if (causesReissue(records, edits, ledgerDate)) sentences.push('Invoice needs a reissue.');
  return sentences;
}

function sumUnusedCredits(records: StudentRecords, date: CalendarDate): Amount {
  return sumBy(getLedger(records, date).unusedCredits, ({ amount }) => amount);
}
