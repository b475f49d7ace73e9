import type { Callable } from '../../domain/api/callable';
import { setEnrollmentLinkCallable } from '../../domain/api/enrollment';
import type { EnrollmentForm } from '../../domain/api/enrollment';
import {
  approveJoinRequestCallable,
  createJoinCodeCallable,
  redeemJoinCodeCallable,
} from '../../domain/api/families';
import { addMonths, getMonth, getMonthStart } from '../../domain/dates/calendar';
import { toLocalDateTime } from '../../domain/dates/timeZone';
import type { Role } from '../../domain/records/user';
import { createEnrollmentRequest } from '../../functions/src/enrollment/submitEnrollment';
import { queryRecords, readRecord, readUserProfile } from '../../functions/src/shared/readRecords';
import { getCollectionRef } from '../../functions/src/shared/references';
import { buildTeacher, TestStudio } from '../builders/testStudio';
import { grantPlan } from '../emulator/admin';
import { createLogin, createTeacherClient, signUpClient } from '../emulator/clients';
import type { SignedInClient, TestClient } from '../emulator/clients';

export const REFUSED = { code: 'refused' };

export function callAs<Request, Response>(
  client: TestClient,
  callable: Callable<Request, Response>,
  request: Request,
) {
  return client.services.functions.callFunction(callable, request);
}

/** Mia and Leo Chen and Ben Walsh, billed from last month. The server reads the real clock. */
export function buildFamilyStudio() {
  const studio = new TestStudio();
  studio.today = toLocalDateTime(Date.now(), buildTeacher().timeZone).date;
  const billFrom = getMonthStart(addMonths(getMonth(studio.today), -1));
  return studio
    .addStudent({ billFrom })
    .addStudent({ billFrom, id: 'leo', firstName: 'Leo' })
    .addStudent({ billFrom, id: 'ben', firstName: 'Ben', lastName: 'Walsh' });
}

export async function createPaidTeacher(studio = buildFamilyStudio()) {
  const teacher = await createTeacherClient(studio.listRecords());
  await grantPlan(teacher.uid);
  return teacher;
}

export async function createCode(teacher: SignedInClient, studentId = 'mia') {
  return (await callAs(teacher, createJoinCodeCallable, { studentId })).code;
}

export function redeemCode(parent: TestClient, code: string) {
  return callAs(parent, redeemJoinCodeCallable, { code });
}

/** Redeems a new code for `studentId` as `existingParent`, or as a new account. */
export async function requestAccess(
  teacher: SignedInClient,
  studentId = 'mia',
  existingParent?: SignedInClient,
) {
  const parent = existingParent ?? (await signUpClient());
  await redeemCode(parent, await createCode(teacher, studentId));
  return { ...parent, familyId: (await readMembership(parent, teacher))!.familyId };
}

export function approveRequest(
  teacher: TestClient,
  familyId: string,
  studentId = 'mia',
  replacedFamilyId: string | null = null,
) {
  return callAs(teacher, approveJoinRequestCallable, { familyId, studentId, replacedFamilyId });
}

export async function readMembership(parent: SignedInClient, teacher: SignedInClient) {
  return (await readUserProfile(parent.uid))?.memberships[teacher.uid];
}

export async function readStudentFamilyId(teacher: SignedInClient, studentId = 'mia') {
  return (await readRecord(teacher.uid, 'students', studentId))!.familyId;
}

export function addMessage(teacher: SignedInClient, familyId: string, senderRole: Role) {
  const body = `From the ${senderRole}`;
  const message = { familyId, senderRole, body, sentAt: new Date(), readAt: null };
  return getCollectionRef(teacher.uid, 'messages').add(message);
}

export async function enableLink(teacher: SignedInClient) {
  return (await callAs(teacher, setEnrollmentLinkCallable, { enabled: true })).token;
}

export function buildEnrollmentForm(overrides: Partial<EnrollmentForm> = {}): EnrollmentForm {
  return {
    studentName: 'Mia Chen',
    instrument: 'Piano',
    parentName: 'Wei Chen',
    parentEmail: createLogin().email,
    ...overrides,
  };
}

export function listEnrollmentRequests(teacher: SignedInClient) {
  return queryRecords(teacher.uid, 'enrollmentRequests');
}

/** Turns the link on and returns a new pending request. */
export async function addEnrollmentRequest(teacher: SignedInClient, form = buildEnrollmentForm()) {
  await createEnrollmentRequest(await enableLink(teacher), form);
  const requests = await listEnrollmentRequests(teacher);
  return requests.find(({ parentEmail }) => parentEmail === form.parentEmail)!;
}
