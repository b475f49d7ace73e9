import { isRolledOver } from '../billing/charges';
import { causesReissue } from '../billing/effects';
import { getLedger } from '../billing/ledger';
import { addDays, MIN_DATE } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import { isAfterNow } from '../dates/time';
import type { LocalDateTime } from '../dates/time';
import { archiveStudent } from '../edits/archiveCommands';
import { sumBy } from '../lists';
import type { Amount } from '../money/amount';
import { expandOccurrences, findOccurrence } from '../schedule/expand';
import { compareOccurrences } from '../schedule/occurrence';
import type { Occurrence } from '../schedule/occurrence';
import type { StudentRecords } from '../studio/studio';
import { previewEdits } from '../studio/studioIndex';

interface ArchivePreview {
  /** Every month's total, future months included, less payments. Negative when overpaid. */
  closingBalance: Amount;
  /** The rolled-over lessons that become waived, oldest first. */
  waivedLessons: Occurrence[];
  needsReissue: boolean;
}

/** Returns the date of the latest lesson that has started, or yesterday if none has. */
export function getDefaultLastLessonDate(
  records: StudentRecords,
  now: LocalDateTime,
): CalendarDate {
  const startedLessons = expandOccurrences(records, { from: MIN_DATE, to: now.date }).filter(
    ({ actualDate, startTime }) => !isAfterNow(actualDate, startTime, now),
  );
  return startedLessons.pop()?.actualDate ?? addDays(now.date, -1);
}

export function previewArchive(
  records: StudentRecords,
  lastLessonDate: CalendarDate,
  today: CalendarDate,
): ArchivePreview {
  const edit = archiveStudent(records, lastLessonDate, today);
  const { months } = getLedger(previewEdits(records, [edit]), today);
  return {
    closingBalance:
      sumBy([...months.values()], ({ totalAmount }) => totalAmount) -
      sumBy(records.payments, ({ amount }) => amount),
    waivedLessons: edit.writes
      .filter((write) => write.collection === 'occurrences' && write.fields.cancelOutcome)
      .flatMap(({ id }) => findOccurrence(records, id) ?? [])
      .filter(isRolledOver)
      .sort(compareOccurrences),
    needsReissue: causesReissue(records, [edit], today),
  };
}
