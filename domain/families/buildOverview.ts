import { getLedger, getLedgerMonth } from '../billing/ledger';
import { addDays } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import { toLocalDateTime } from '../dates/timeZone';
import { buildIssuedDocument } from '../invoices/document';
import { getInvoiceStatus } from '../invoices/status';
import { compareStrings, sumBy } from '../lists';
import type { Family } from '../records/family';
import type { Teacher } from '../records/teacher';
import { expandOccurrences } from '../schedule/expand';
import { listLessonNotes } from '../schedule/history';
import { isMoved } from '../schedule/occurrence';
import type { Occurrence } from '../schedule/occurrence';
import { compareStudentNames } from '../students/names';
import { isPlanPaid } from '../studio/plan';
import type { StudentRecords } from '../studio/studio';
import type {
  ChildOverview,
  InvoiceOverview,
  LessonNote,
  LessonOverview,
  StudioOverview,
} from './overview';

/** Per child. These limits keep a family's overview within one AsyncStorage row. */
export const OVERVIEW_LIMITS = {
  upcomingDayCount: 180,
  upcomingLessonCount: 12,
  noteCount: 200,
  noteCharacterCount: 100_000,
  invoiceCount: 36,
} as const;

/** Builds the family's view at `timestamp`. Entries of `students` outside `family` are ignored. */
export function buildStudioOverview(
  teacher: Teacher,
  family: Pick<Family, 'id' | 'displayName'>,
  students: readonly StudentRecords[],
  timestamp: number,
): StudioOverview {
  const today = toLocalDateTime(timestamp, teacher.timeZone).date;
  const children = students
    .filter(({ student }) => student.familyId === family.id)
    .sort((first, second) => compareStudentNames(first.student, second.student))
    .map((records) => buildChildOverview(teacher, records, today));
  return {
    teacherId: teacher.id,
    studioName: teacher.studioName,
    currency: teacher.currency,
    timeZone: teacher.timeZone,
    contactEmail: teacher.contactEmail,
    contactPhone: teacher.contactPhone,
    paymentInstructions: teacher.paymentInstructions,
    isPlanPaid: isPlanPaid(teacher, timestamp),
    familyId: family.id,
    familyName: family.displayName,
    balance: sumBy(children, ({ balance }) => balance),
    children,
  };
}

function buildChildOverview(
  teacher: Teacher,
  records: StudentRecords,
  today: CalendarDate,
): ChildOverview {
  const { id, firstName, lastName, instrument, status } = records.student;
  const upcomingRange = { from: today, to: addDays(today, OVERVIEW_LIMITS.upcomingDayCount) };
  const notedLessons = listLessonNotes(records);
  const notes = takeNewestNotes(notedLessons);
  return {
    id,
    firstName,
    lastName,
    instrument,
    isArchived: status === 'archived',
    balance: getLedger(records, today).balance,
    upcomingLessons: expandOccurrences(records, upcomingRange)
      .slice(0, OVERVIEW_LIMITS.upcomingLessonCount)
      .map(toLessonOverview),
    notes,
    hasEarlierNotes: notes.length < notedLessons.length,
    invoices: listInvoices(teacher, records, today),
  };
}

/** `notedLessons` is ordered newest first. */
function takeNewestNotes(notedLessons: readonly Occurrence[]): LessonNote[] {
  const notes: LessonNote[] = [];
  let characterCount = 0;
  for (const lesson of notedLessons.slice(0, OVERVIEW_LIMITS.noteCount)) {
    const { covered, homework } = lesson;
    characterCount += covered.length + homework.length;
    if (characterCount > OVERVIEW_LIMITS.noteCharacterCount) break;
    notes.push({ ...toLessonOverview(lesson), covered, homework });
  }
  return notes;
}

function listInvoices(
  teacher: Teacher,
  records: StudentRecords,
  today: CalendarDate,
): InvoiceOverview[] {
  return [...records.invoices]
    .sort((first, second) => compareStrings(second.billMonth, first.billMonth))
    .slice(0, OVERVIEW_LIMITS.invoiceCount)
    .map((invoice) => {
      const ledgerMonth = getLedgerMonth(records, invoice.billMonth, today);
      return {
        id: invoice.id,
        billMonth: invoice.billMonth,
        dueOn: invoice.dueOn,
        status: getInvoiceStatus(ledgerMonth),
        pendingAmount: ledgerMonth.pendingAmount,
        document: buildIssuedDocument(teacher, records, invoice, today),
      };
    });
}

function toLessonOverview(occurrence: Occurrence): LessonOverview {
  const { id, actualDate, startTime, lengthMin, location, status } = occurrence;
  return {
    id,
    date: actualDate,
    startTime,
    lengthMin,
    location,
    status,
    isMoved: isMoved(occurrence),
  };
}
