import { toTimestamp } from '../../domain/dates/timeZone';
import { saveLessonNotes } from '../../domain/edits/lessonCommands';
import { buildStudioOverview } from '../../domain/families/buildOverview';
import type { EnrollmentRequest, Family } from '../../domain/records/family';
import type { Message } from '../../domain/records/message';
import type { Teacher } from '../../domain/records/teacher';
import type { Membership } from '../../domain/records/user';
import type { Studio } from '../../domain/studio/studio';
import { PAID_PLAN } from './plans';
import { TestStudio, TUESDAY_SLOT } from './testStudio';

/** 16 March 2027 at 15:00 in the default studio's zone. */
const FAMILY_TIMESTAMP = toTimestamp({ date: '2027-03-16', time: '15:00' }, 'America/Chicago');

export function buildFamily(overrides: Partial<Family> = {}): Family {
  return {
    id: 'chen',
    parentUserSubject: 'parent',
    parentEmail: 'wei@example.com',
    displayName: 'Chen family',
    status: 'approved',
    joinedVia: 'code',
    pendingStudentIds: [],
    isDeleted: false,
    ...overrides,
  };
}

/** A new account that has redeemed the code of `studentId`. */
export function buildPendingFamily(studentId: string, parentEmail = 'dana@example.com') {
  return buildFamily({
    id: `pending-${studentId}`,
    parentUserSubject: `parent-${studentId}`,
    parentEmail,
    displayName: parentEmail,
    status: 'pending',
    pendingStudentIds: [studentId],
  });
}

export function buildEnrollmentRequest(
  overrides: Partial<EnrollmentRequest> = {},
): EnrollmentRequest {
  return {
    id: 'request1',
    linkToken: 'token1',
    studentName: 'Sam Ortiz',
    instrument: 'Guitar',
    parentName: 'Lucia Ortiz',
    parentEmail: 'lucia@example.com',
    status: 'pending',
    createdAt: FAMILY_TIMESTAMP,
    isDeleted: false,
    ...overrides,
  };
}

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    familyId: 'chen',
    studioName: 'Maple Street Music',
    status: 'approved',
    studentIds: ['mia', 'leo'],
    pendingStudentCount: 0,
    lastRejectedAt: null,
    ...overrides,
  };
}

/** An unread message from the Chens, sent `sequenceNumber` milliseconds after `FAMILY_TIMESTAMP`. */
export function buildMessage(sequenceNumber: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message${sequenceNumber}`,
    familyId: 'chen',
    senderRole: 'parent',
    body: `Message ${sequenceNumber}`,
    sentAt: FAMILY_TIMESTAMP + sequenceNumber,
    readAt: null,
    ...overrides,
  };
}

/** Builds the messages from `newestNumber` down to `oldestNumber`. */
export function buildMessages(newestNumber: number, oldestNumber: number) {
  const length = newestNumber - oldestNumber + 1;
  return Array.from({ length }, (_, index) => buildMessage(newestNumber - index));
}

/** A paid studio with Mia and Leo in the approved Chen family, and Ben Walsh in none. */
export function createChenStudio(teacher: Partial<Teacher> = {}) {
  const studio = new TestStudio({ ...PAID_PLAN, ...teacher })
    .addStudent()
    .addStudent({ id: 'leo', firstName: 'Leo', slots: [{ ...TUESDAY_SLOT, startTime: '16:30' }] })
    .addStudent({
      id: 'ben',
      firstName: 'Ben',
      lastName: 'Walsh',
      slots: [{ ...TUESDAY_SLOT, weekday: 3 }],
    });
  studio.today = '2027-03-16';
  studio.index.setRecord('families', 'chen', buildFamily());
  for (const id of ['mia', 'leo']) {
    studio.index.setRecord('students', id, { ...studio.getRecords(id).student, familyId: 'chen' });
  }
  const notes = { covered: 'Scales', homework: 'Minuet in G' };
  studio.applyEdits(saveLessonNotes(studio.getLesson('2027-03-09'), notes));
  return studio;
}

export function buildChenOverview(studio: Studio = createChenStudio().getStudio()) {
  return buildStudioOverview(
    studio.teacher,
    buildFamily(),
    [...studio.students.values()],
    FAMILY_TIMESTAMP,
  );
}
