import type { InboxMessage } from '../../dev/mail/inboxMessage';
import { getInboxUrl } from '../../dev/mail/mailServer';
import { REJECTED_DOMAIN } from '../../dev/mail/smtpServer';
import {
  approveEnrollmentCallable,
  getEnrollmentStudioCallable,
  rejectEnrollmentCallable,
  setEnrollmentLinkCallable,
  submitEnrollmentCallable,
} from '../../domain/api/enrollment';
import { removeFamilyAccessCallable } from '../../domain/api/families';
import { MILLISECONDS_PER_HOUR } from '../../domain/dates/time';
import { formatJoinCode } from '../../domain/families/joinCode';
import { submitEnrollment } from '../../functions/src/enrollment/submitEnrollment';
import { getThrottleRef } from '../../functions/src/shared/rateLimit';
import { getTeacherRef } from '../../functions/src/shared/references';
import { expirePlan } from '../emulator/admin';
import { closeClients, createClient, createParentClient, signUpClient } from '../emulator/clients';
import type { SignedInClient, TestClient } from '../emulator/clients';
import {
  addEnrollmentRequest,
  approveRequest,
  buildEnrollmentForm,
  callAs,
  createPaidTeacher,
  enableLink,
  listEnrollmentRequests,
  readMembership,
  readStudentFamilyId,
  redeemCode,
  REFUSED,
  requestAccess,
} from './familyFixtures';

let teacher: SignedInClient;
let anonymousClient: TestClient;

function submitForm(token: string, form = buildEnrollmentForm()) {
  return callAs(anonymousClient, submitEnrollmentCallable, { ...form, token });
}

function approveEnrollment(requestId: string, studentId = 'mia') {
  return callAs(teacher, approveEnrollmentCallable, { requestId, studentId });
}

async function listEmails(recipient: string) {
  const query = new URLSearchParams({ recipient });
  const response = await fetch(`${getInboxUrl('test')}/messages?${query}`);
  return (await response.json()) as InboxMessage[];
}

beforeEach(async () => {
  [teacher, anonymousClient] = await Promise.all([createPaidTeacher(), createClient()]);
});
afterAll(closeClients);

describe('the link', () => {
  test('keeps its token when it is turned off and on', async () => {
    const token = await enableLink(teacher);
    await callAs(teacher, setEnrollmentLinkCallable, { enabled: false });
    expect(await enableLink(teacher)).toBe(token);
  });

  test.each([
    ['is off', () => callAs(teacher, setEnrollmentLinkCallable, { enabled: false })],
    ['belongs to an expired plan', () => expirePlan(teacher.uid)],
  ])('reveals and accepts nothing when it %s', async (_condition, closeLink) => {
    const token = await enableLink(teacher);
    await closeLink();

    expect(await callAs(anonymousClient, getEnrollmentStudioCallable, { token })).toBeNull();
    await expect(submitForm(token)).rejects.toMatchObject(REFUSED);
    expect(await listEnrollmentRequests(teacher)).toEqual([]);
  });

  test.each(['unknown', '', 'a/b', '__id__'])('the token %j has no studio', async (token) => {
    expect(await callAs(anonymousClient, getEnrollmentStudioCallable, { token })).toBeNull();
  });
});

describe('submitEnrollment', () => {
  test('creates a pending request with the text as typed', async () => {
    const form = buildEnrollmentForm({ studentName: '<b>Mia</b> & "Leo"' });
    await submitForm(await enableLink(teacher), form);
    expect(await listEnrollmentRequests(teacher)).toMatchObject([{ ...form, status: 'pending' }]);
  });

  test('returns only the studio name', async () => {
    const token = await enableLink(teacher);
    expect(await submitEnrollment({ ...buildEnrollmentForm(), token })).toEqual({
      studioName: 'Maple Street Music',
    });
  });

  test.each(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address list %j',
    async (parentEmail) => {
      const form = buildEnrollmentForm({ parentEmail });
      await expect(submitForm(await enableLink(teacher), form)).rejects.toBeDefined();
      expect(await listEnrollmentRequests(teacher)).toEqual([]);
    },
  );

  // The handler runs in this process, because the emulator starts a process per concurrent call.
  test('admits 10 of 15 simultaneous requests', async () => {
    const token = await enableLink(teacher);

    const results = await Promise.allSettled(
      Array.from({ length: 15 }, () => submitEnrollment({ ...buildEnrollmentForm(), token })),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
      Array(5).fill({ reason: { code: 'resource-exhausted' } }),
    );
    expect(await listEnrollmentRequests(teacher)).toHaveLength(10);
  });

  test('ignores requests older than an hour', async () => {
    const enrollmentRequests = Array(10).fill(Date.now() - MILLISECONDS_PER_HOUR);
    await getThrottleRef(teacher.uid).set({ enrollmentRequests });
    await expect(submitForm(await enableLink(teacher))).resolves.toBeDefined();
  });
});

describe('approveEnrollment', () => {
  test('emails the returned code to the parent', async () => {
    const request = await addEnrollmentRequest(teacher);
    const { code, isEmailSent } = await approveEnrollment(request.id);

    expect(isEmailSent).toBe(true);
    expect(await listEmails(request.parentEmail)).toMatchObject([
      { recipients: [request.parentEmail], text: expect.stringContaining(formatJoinCode(code)) },
    ]);
  });

  test('the code needs no second approval', async () => {
    const { code } = await approveEnrollment((await addEnrollmentRequest(teacher)).id);
    const parent = await signUpClient();

    expect(await redeemCode(parent, code)).toMatchObject({ status: 'approved' });
    expect(await readMembership(parent, teacher)).toMatchObject({
      familyId: await readStudentFamilyId(teacher),
      status: 'approved',
    });
  });

  test('the code does not take a student from another family', async () => {
    const { code } = await approveEnrollment((await addEnrollmentRequest(teacher)).id);
    const { familyId } = await createParentClient(teacher.uid, ['mia']);

    expect(await redeemCode(await signUpClient(), code)).toMatchObject({ status: 'pending' });
    expect(await readStudentFamilyId(teacher)).toBe(familyId);
  });

  test('the unused code does not restore access that the teacher removed', async () => {
    const { code } = await approveEnrollment((await addEnrollmentRequest(teacher)).id);
    const parent = await requestAccess(teacher);
    await approveRequest(teacher, parent.familyId);
    await callAs(teacher, removeFamilyAccessCallable, { familyId: parent.familyId });

    expect(await redeemCode(parent, code)).toMatchObject({ status: 'pending' });
    expect(await readStudentFamilyId(teacher)).toBeNull();
  });

  test('leaves a tombstone without personal data', async () => {
    await approveEnrollment((await addEnrollmentRequest(teacher)).id);

    expect(await listEnrollmentRequests(teacher)).toMatchObject([
      { status: 'approved', isDeleted: true, parentName: '', parentEmail: '', studentName: '' },
    ]);
  });

  test('a repeated call returns the same code and sends no second email', async () => {
    const request = await addEnrollmentRequest(teacher);
    const invitation = await approveEnrollment(request.id);

    expect(await approveEnrollment(request.id)).toEqual(invitation);
    expect(await listEmails(request.parentEmail)).toHaveLength(1);
  });

  test('refuses a second student for the same request', async () => {
    const { id } = await addEnrollmentRequest(teacher);
    await approveEnrollment(id);
    await expect(approveEnrollment(id, 'leo')).rejects.toMatchObject(REFUSED);
  });

  test('leaves the request pending until the student has synced', async () => {
    const { id } = await addEnrollmentRequest(teacher);
    await expect(approveEnrollment(id, 'unsynced')).rejects.toMatchObject(REFUSED);
    expect(await listEnrollmentRequests(teacher)).toMatchObject([{ status: 'pending' }]);
  });

  test('returns a working code when the email fails', async () => {
    const form = buildEnrollmentForm({ parentEmail: `wei@${REJECTED_DOMAIN}` });
    const { code, isEmailSent } = await approveEnrollment(
      (await addEnrollmentRequest(teacher, form)).id,
    );

    expect(isEmailSent).toBe(false);
    expect(await redeemCode(await signUpClient(), code)).toMatchObject({ status: 'approved' });
  });

  test('sends no email after 30 in a day', async () => {
    const request = await addEnrollmentRequest(teacher);
    await getThrottleRef(teacher.uid).set({ invitationEmails: Array(30).fill(Date.now()) });

    expect(await approveEnrollment(request.id)).toMatchObject({ isEmailSent: false });
    expect(await listEmails(request.parentEmail)).toEqual([]);
  });

  test('the email carries no text from the form', async () => {
    const form = buildEnrollmentForm({
      studentName: 'SPAM',
      instrument: 'SPAM',
      parentName: 'SPAM',
    });
    await approveEnrollment((await addEnrollmentRequest(teacher, form)).id);
    const [email] = await listEmails(form.parentEmail);

    expect(email!.subject + email!.text + email!.html).not.toContain('SPAM');
  });

  test('markup in the studio name stays text in the email', async () => {
    await getTeacherRef(teacher.uid).update({ studioName: '<b>Maple</b>' });
    const request = await addEnrollmentRequest(teacher);
    await approveEnrollment(request.id);
    const [email] = await listEmails(request.parentEmail);

    expect(email!.html).toContain('&lt;b&gt;Maple&lt;/b&gt;');
  });
});

describe('rejectEnrollment', () => {
  test('leaves a tombstone without personal data', async () => {
    const { id } = await addEnrollmentRequest(teacher);
    await callAs(teacher, rejectEnrollmentCallable, { requestId: id });

    expect(await listEnrollmentRequests(teacher)).toMatchObject([
      { status: 'rejected', isDeleted: true, parentName: '', parentEmail: '', studentName: '' },
    ]);
  });

  test('prevents a later approval', async () => {
    const { id } = await addEnrollmentRequest(teacher);
    await callAs(teacher, rejectEnrollmentCallable, { requestId: id });
    await expect(approveEnrollment(id)).rejects.toMatchObject(REFUSED);
  });
});
