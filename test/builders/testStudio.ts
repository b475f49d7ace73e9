import { listAllRecords } from '../../dev/demo/listAllRecords';
import { getLedger, getLedgerMonth } from '../../domain/billing/ledger';
import { summarizeMonth } from '../../domain/billing/monthSummary';
import { getMonth } from '../../domain/dates/calendar';
import type { CalendarDate, Month } from '../../domain/dates/calendar';
import type { Edit } from '../../domain/edits/edit';
import { invertEdits } from '../../domain/edits/invertEdits';
import { recordPayment } from '../../domain/edits/paymentCommands';
import { addStudent } from '../../domain/edits/studentCommands';
import type { NewStudent } from '../../domain/edits/studentCommands';
import { buildInvoiceCharges, createInvoiceId } from '../../domain/invoices/status';
import type { SlotPattern } from '../../domain/records/slot';
import type { StudentProfile } from '../../domain/records/student';
import { DEFAULT_TEACHER_SETTINGS } from '../../domain/records/teacher';
import type { Teacher } from '../../domain/records/teacher';
import { listDayLessons } from '../../domain/schedule/lessons';
import { StudioIndex } from '../../domain/studio/studioIndex';

export const TUESDAY_SLOT: SlotPattern = {
  weekday: 2,
  startTime: '16:00',
  lengthMin: 30,
  location: null,
};

export function buildTeacher(overrides: Partial<Teacher> = {}): Teacher {
  const id = overrides.id ?? 'teacher';
  return {
    ...DEFAULT_TEACHER_SETTINGS,
    id,
    authSubject: id,
    studioName: 'Maple Street Music',
    currency: 'USD',
    timeZone: 'America/Chicago',
    locale: 'en-US',
    plan: 'free',
    planExpiresAt: null,
    activeStudentIds: [],
    enrollmentLink: null,
    ...overrides,
  };
}

export type StudentOverrides = Partial<Omit<NewStudent, 'profile'> & StudentProfile>;

/** Defaults to Mia Chen with one Tuesday slot at 40.00 from 1 March 2027. */
export function buildNewStudent(overrides: StudentOverrides = {}): NewStudent {
  const {
    id = 'mia',
    ratePerLesson = 4000,
    slots = [TUESDAY_SLOT],
    billFrom = '2027-03-01',
    createdAt = 0,
    status,
    importId,
    ...profile
  } = overrides;
  return {
    id,
    ratePerLesson,
    slots,
    billFrom,
    createdAt,
    status,
    importId,
    profile: {
      firstName: 'Mia',
      lastName: 'Chen',
      instrument: 'Piano',
      startDate: billFrom,
      school: null,
      grade: null,
      parentName: 'Wei Chen',
      parentEmail: null,
      parentPhone: null,
      ...profile,
    },
  };
}

/** An in-memory studio that applies domain edits. A `studentId` parameter defaults to "mia". */
export class TestStudio {
  readonly index: StudioIndex;
  today: CalendarDate = '2027-03-31';
  private idCount = 0;

  constructor(teacher: Partial<Teacher> = {}) {
    this.index = new StudioIndex({ teachers: [buildTeacher(teacher)] });
  }

  getStudio() {
    return this.index.getStudio()!;
  }

  getRecords(studentId = 'mia') {
    return this.getStudio().students.get(studentId)!;
  }

  listRecords() {
    return listAllRecords(this.index);
  }

  createId() {
    this.idCount += 1;
    return `id${this.idCount}`;
  }

  /** Applies `edits` and returns the edits that undo them. */
  applyEdits(...edits: Edit[]) {
    const undoEdits = invertEdits(edits, (collection, id) => this.index.getRecord(collection, id));
    for (const edit of edits) this.index.applyEdit(edit);
    return undoEdits;
  }

  addStudent(overrides: StudentOverrides = {}) {
    this.applyEdits(addStudent(buildNewStudent(overrides)));
    return this;
  }

  getLesson(date: CalendarDate, studentId = 'mia') {
    const lesson = listDayLessons(this.getStudio(), date).find(
      (candidate) => candidate.studentId === studentId,
    );
    if (!lesson) throw new Error(`Student ${studentId} has no lesson on ${date}.`);
    return lesson;
  }

  recordPayment(amount: number, billMonth: Month = getMonth(this.today), studentId = 'mia') {
    const id = this.createId();
    const details = { amount, billMonth, paidOn: this.today, method: 'cash' as const, note: null };
    this.applyEdits(recordPayment(id, this.getRecords(studentId), details));
    return this.index.getRecord('payments', id)!;
  }

  /** Stores the snapshot that sending the invoice would store. */
  issueInvoice(billMonth: Month, studentId = 'mia') {
    const id = createInvoiceId(studentId, billMonth);
    const previous = this.index.getRecord('invoices', id);
    this.index.setRecord('invoices', id, {
      ...buildInvoiceCharges(this.getLedgerMonth(billMonth, studentId)),
      id,
      studentId,
      billMonth,
      number: previous?.number ?? this.index.listRecords('invoices').length + 1,
      revision: (previous?.revision ?? 0) + 1,
      issuedOn: this.today,
      dueOn: this.today,
      sentAt: Date.parse(this.today),
      sentTo: null,
    });
  }

  getLedger(studentId = 'mia') {
    return getLedger(this.getRecords(studentId), this.today);
  }

  getLedgerMonth(month: Month, studentId = 'mia') {
    return getLedgerMonth(this.getRecords(studentId), month, this.today);
  }

  summarizeMonth(month: Month) {
    return summarizeMonth(this.getStudio(), month, this.today);
  }
}
