import { getLedger } from '../../domain/billing/ledger';
import {
  addDays,
  addMonths,
  getEarlier,
  getMonth,
  getMonthStart,
  getWeekday,
  getYear,
} from '../../domain/dates/calendar';
import type { CalendarDate } from '../../domain/dates/calendar';
import { createEdit } from '../../domain/edits/edit';
import { createOccurrenceWrite } from '../../domain/edits/lessonCommands';
import { recordPayment } from '../../domain/edits/paymentCommands';
import { addStudent } from '../../domain/edits/studentCommands';
import { buildInvoiceCharges, createInvoiceId } from '../../domain/invoices/status';
import type { RecordLists } from '../../domain/records/collections';
import type { OccurrenceRecord } from '../../domain/records/occurrence';
import { PAYMENT_METHODS } from '../../domain/records/payment';
import { DEFAULT_TEACHER_SETTINGS } from '../../domain/records/teacher';
import type { Teacher } from '../../domain/records/teacher';
import { expandOccurrences } from '../../domain/schedule/expand';
import { normalizeText } from '../../domain/students/names';
import type { StudentRecords } from '../../domain/studio/studio';
import { StudioIndex } from '../../domain/studio/studioIndex';
import { listAllRecords } from './listAllRecords';
import { createRandom } from './random';
import type { Random } from './random';
import { COVERED_NOTES, createRoster, HOMEWORK_NOTES, RATES_BY_LENGTH } from './roster';
import type { RosterEntry } from './roster';

interface StudioOptions {
  today: CalendarDate;
  studentCount: number;
  /** The number of whole months of history before the current month. */
  monthCount: number;
  seed?: number;
  teacher?: Partial<Teacher>;
}

interface Generation {
  index: StudioIndex;
  random: Random;
  today: CalendarDate;
  billFrom: CalendarDate;
  invoiceCount: number;
}

const PAID_PLAN_DAY_COUNT = 365;

/** Generates a paid studio with notes, cancellations, invoices and payments up to yesterday. */
export function generateStudioIndex(options: StudioOptions): StudioIndex {
  const { today, studentCount, monthCount, seed = 1 } = options;
  const generation: Generation = {
    index: new StudioIndex({ teachers: [createTeacher(options)] }),
    random: createRandom(seed),
    today,
    billFrom: getMonthStart(addMonths(getMonth(today), -monthCount)),
    invoiceCount: 0,
  };
  createRoster(studentCount, generation.random).forEach((entry, rosterIndex) => {
    const studentId = addRosterStudent(generation, entry, rosterIndex);
    addLessonHistory(generation, getStudentRecords(generation.index, studentId));
    addBillingHistory(generation, getStudentRecords(generation.index, studentId), rosterIndex);
  });
  return generation.index;
}

export function generateStudio(options: StudioOptions): Required<RecordLists> {
  return listAllRecords(generateStudioIndex(options));
}

export function getStudentRecords(index: StudioIndex, studentId: string): StudentRecords {
  const records = index.buildStudentRecords(studentId);
  if (!records) throw new Error(`The studio has no student with studentId ${studentId}.`);
  return records;
}

function createTeacher({ today, teacher }: StudioOptions): Teacher {
  const id = teacher?.id ?? 'teacher';
  return {
    ...DEFAULT_TEACHER_SETTINGS,
    id,
    authSubject: id,
    studioName: 'Maple Street Music',
    currency: 'USD',
    timeZone: 'America/Chicago',
    locale: 'en-US',
    contactEmail: 'hello@maplestreet.example',
    contactPhone: '512-555-0100',
    paymentInstructions:
      'Bank transfer to Maple Street Music, account 0123 4567, or cash at the lesson.',
    plan: 'pro',
    planExpiresAt: Date.parse(addDays(today, PAID_PLAN_DAY_COUNT)),
    activeStudentIds: [],
    enrollmentLink: null,
    ...teacher,
  };
}

/** Returns the student's id, such as "mia-chen". */
function addRosterStudent(
  { index, random, today, billFrom }: Generation,
  entry: RosterEntry,
  rosterIndex: number,
): string {
  const { firstName, lastName, instrument, parentFirstName, dayOffset, startTime, lengthMin } =
    entry;
  const id = normalizeText(`${firstName}-${lastName}`);
  const hasEmail = rosterIndex !== 6;
  const weekday = getWeekday(addDays(today, dayOffset));
  index.applyEdit(
    addStudent({
      id,
      profile: {
        firstName,
        lastName,
        instrument,
        startDate: `${getYear(billFrom) - random.drawInteger(1, 3)}-09-01` as CalendarDate,
        school: random.pickItem(['Oak School', 'Riverside Academy', 'Lincoln Middle']),
        grade: `Grade ${random.drawInteger(2, 9)}`,
        parentName: `${parentFirstName} ${lastName}`,
        parentEmail: hasEmail ? normalizeText(`${parentFirstName}.${lastName}@example.com`) : null,
        parentPhone: `512-555-01${String(rosterIndex % 100).padStart(2, '0')}`,
      },
      ratePerLesson: RATES_BY_LENGTH[lengthMin] ?? 0,
      slots: [{ weekday, startTime, lengthMin, location: 'Home studio' }],
      billFrom,
      createdAt: Date.parse(billFrom),
    }),
  );
  return id;
}

function addLessonHistory(
  { index, random, today, billFrom }: Generation,
  records: StudentRecords,
): void {
  const writes = expandOccurrences(records, { from: billFrom, to: addDays(today, -1) }).map(
    (occurrence) => {
      const isRecent = occurrence.actualDate >= addDays(today, -7);
      return createOccurrenceWrite(occurrence, drawLessonOutcome(random, isRecent));
    },
  );
  index.applyEdit(createEdit('Lesson history', writes));
}

function drawLessonOutcome(random: Random, isRecent: boolean): Partial<OccurrenceRecord> {
  if (!isRecent && random.drawBoolean(0.05)) {
    return { status: 'cancelled', cancelOutcome: random.pickItem(['rollover', 'waived'] as const) };
  }
  if (!isRecent && random.drawBoolean(0.04)) return { status: 'absent' };
  return {
    status: 'attended',
    covered: random.pickItem(COVERED_NOTES),
    homework: random.pickItem(HOMEWORK_NOTES),
  };
}

/** Invoices and pays each month. `rosterIndex` selects who is unbilled, partly paid or late. */
function addBillingHistory(
  generation: Generation,
  records: StudentRecords,
  rosterIndex: number,
): void {
  const { index, random, today } = generation;
  const { id: studentId, parentEmail } = records.student;
  const currentMonth = getMonth(today);
  const method = random.pickItem(PAYMENT_METHODS.filter((candidate) => candidate !== 'other'));
  const isLatePayer = rosterIndex % 15 === 3;

  for (const ledgerMonth of getLedger(records, today).months.values()) {
    const { month: billMonth, totalAmount } = ledgerMonth;
    const isCurrent = billMonth === currentMonth;
    if (billMonth > currentMonth || totalAmount === 0 || (isCurrent && rosterIndex % 7 === 3))
      continue;
    const id = createInvoiceId(studentId, billMonth);
    const issuedOn = getMonthStart(billMonth);
    generation.invoiceCount += 1;
    index.setRecord('invoices', id, {
      ...buildInvoiceCharges(ledgerMonth),
      id,
      studentId,
      billMonth,
      number: generation.invoiceCount,
      revision: 1,
      issuedOn,
      dueOn: addDays(issuedOn, DEFAULT_TEACHER_SETTINGS.invoiceDueDays),
      sentAt: Date.parse(`${issuedOn}T15:00:00Z`),
      sentTo: parentEmail,
    });

    if (
      isCurrent ? rosterIndex % 15 === 0 : isLatePayer && billMonth === addMonths(currentMonth, -1)
    )
      continue;
    const amount = isCurrent && rosterIndex % 15 === 8 ? totalAmount / 2 : totalAmount;
    const paidOn = getEarlier(addDays(issuedOn, random.drawInteger(0, 12)), today);
    index.applyEdit(
      recordPayment(`${id}-payment`, records, { amount, paidOn, method, billMonth, note: null }),
    );
  }
}
