import { REJECTED_DOMAIN } from '../../dev/mail/smtpServer';
import { sendInvoicesCallable } from '../../domain/api/invoices';
import type { SendInvoicesRequest } from '../../domain/api/invoices';
import { cancelOccurrence, moveOccurrence } from '../../domain/edits/lessonCommands';
import { queryRecords } from '../../functions/src/shared/readRecords';
import { TestStudio } from '../builders/testStudio';
import type { StudentOverrides } from '../builders/testStudio';
import {
  closeClients,
  createClient,
  createParentClient,
  createTeacherClient,
  signInClient,
} from '../emulator/clients';
import type { TestClient } from '../emulator/clients';
import { createRecipient, listInboxMessages, readAttachedPdfs } from '../emulator/inbox';

afterAll(closeClients);

/** Creates a teacher with one student, "mia", whose parent has a unique address. */
async function createTeacherWithStudent(student: StudentOverrides = {}, studio = new TestStudio()) {
  const parentEmail = createRecipient();
  studio.addStudent({ parentEmail, ...student });
  return { studio, parentEmail, teacher: await createTeacherClient(studio.listRecords()) };
}

async function sendInvoices(client: TestClient, request: Partial<SendInvoicesRequest> = {}) {
  const results = await client.services.functions.callFunction(sendInvoicesCallable, {
    month: '2027-03',
    studentIds: ['mia'],
    method: 'email',
    ...request,
  });
  return results.map(({ outcome }) => outcome);
}

async function listNumbersByStudent(teacherId: string) {
  const invoices = await queryRecords(teacherId, 'invoices');
  return Object.fromEntries(invoices.map(({ studentId, number }) => [studentId, number]));
}

test('emails a PDF of the snapshot that it stores', async () => {
  const { teacher, parentEmail } = await createTeacherWithStudent();

  expect(await sendInvoices(teacher)).toEqual(['emailed']);

  expect(await queryRecords(teacher.uid, 'invoices')).toMatchObject([
    { number: 1, revision: 1, total: 20000, sentTo: parentEmail },
  ]);
  const messages = await listInboxMessages(parentEmail);
  expect(messages).toMatchObject([
    { senderName: 'Maple Street Music', subject: 'Invoice for Mia Chen, March 2027' },
  ]);
  expect(await readAttachedPdfs(messages[0]!)).toEqual([
    expect.arrayContaining(['No. 0001', 'Mar 30 Piano lesson $40.00', 'Total $200.00']),
  ]);
});

test.each([
  ['the contact email', 'studio@example.com'],
  ['the sign-in email without a contact email', null],
])('sets Reply-To to %s', async (_name, contactEmail) => {
  const { teacher, parentEmail } = await createTeacherWithStudent(
    {},
    new TestStudio({ contactEmail }),
  );

  await sendInvoices(teacher);

  expect(await listInboxMessages(parentEmail)).toMatchObject([
    { replyTo: contactEmail ?? teacher.login.email },
  ]);
});

test('ignores an amount in the request', async () => {
  const { teacher } = await createTeacherWithStudent();

  await sendInvoices(teacher, { total: 1, lines: [] } as object);

  expect(await queryRecords(teacher.uid, 'invoices')).toMatchObject([{ total: 20000 }]);
});

test('skips sent invoices, empty months and missing addresses, and numbers the rest in order', async () => {
  const studio = new TestStudio()
    .addStudent({ id: 'sent', parentEmail: createRecipient() })
    .addStudent({ id: 'later', parentEmail: createRecipient(), billFrom: '2027-04-01' })
    .addStudent({ id: 'paper' })
    .addStudent({ id: 'zoe', parentEmail: createRecipient() });
  studio.issueInvoice('2027-03', 'sent');
  const { teacher } = await createTeacherWithStudent({}, studio);

  const outcomes = await sendInvoices(teacher, {
    studentIds: ['sent', 'later', 'paper', 'zoe', 'mia'],
  });

  expect(outcomes).toEqual(['alreadySent', 'nothingToBill', 'noEmail', 'emailed', 'emailed']);
  expect(await listNumbersByStudent(teacher.uid)).toEqual({ sent: 1, zoe: 2, mia: 3 });
});

test('a rejected recipient stays a draft and does not stop the others', async () => {
  const studio = new TestStudio().addStudent({
    id: 'ben',
    parentEmail: createRecipient(REJECTED_DOMAIN),
  });
  const { teacher } = await createTeacherWithStudent({}, studio);

  expect(await sendInvoices(teacher, { studentIds: ['ben', 'mia'] })).toEqual([
    'recipientRejected',
    'emailed',
  ]);
  expect(await queryRecords(teacher.uid, 'invoices')).toMatchObject([{ studentId: 'mia' }]);
});

test('the next invoice takes the number of a rejected one', async () => {
  const studio = new TestStudio()
    .addStudent({ id: 'ben', parentEmail: createRecipient(REJECTED_DOMAIN) })
    .addStudent({ id: 'zoe', parentEmail: createRecipient() });
  const { teacher } = await createTeacherWithStudent({}, studio);
  await sendInvoices(teacher, { studentIds: ['ben', 'mia'] });

  await sendInvoices(teacher, { studentIds: ['zoe'] });

  expect(await listNumbersByStudent(teacher.uid)).toEqual({ zoe: 1, mia: 2 });
});

test('marks an invoice as sent without an email', async () => {
  const { teacher, parentEmail } = await createTeacherWithStudent();

  expect(await sendInvoices(teacher, { method: 'manual' })).toEqual(['markedAsSent']);

  expect(await queryRecords(teacher.uid, 'invoices')).toMatchObject([{ number: 1, sentTo: null }]);
  expect(await listInboxMessages(parentEmail)).toEqual([]);
});

test('emails a copy of a marked invoice once, without a new revision', async () => {
  const { teacher, parentEmail } = await createTeacherWithStudent();
  await sendInvoices(teacher, { method: 'manual' });

  expect(await sendInvoices(teacher, { method: 'copy' })).toEqual(['emailed']);
  expect(await sendInvoices(teacher, { method: 'copy' })).toEqual(['alreadySent']);

  expect(await queryRecords(teacher.uid, 'invoices')).toMatchObject([{ number: 1, revision: 1 }]);
  expect(await listInboxMessages(parentEmail)).toHaveLength(1);
});

test('reissuing 160 with a credit of 40 still totals 120 and uses the credit once', async () => {
  const studio = new TestStudio().addStudent({ parentEmail: createRecipient() });
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'rollover'));
  const teacher = await createTeacherClient(studio.listRecords());
  await sendInvoices(teacher, { month: '2027-04' });
  const move = moveOccurrence(
    studio.getStudio(),
    studio.getLesson('2027-04-13'),
    '2027-04-15',
    '16:00',
  );
  await teacher.services.database.pushWrites(teacher.uid, move.writes, 'move');

  await sendInvoices(teacher, { month: '2027-04' });
  await sendInvoices(teacher, { month: '2027-05' });

  expect(await queryRecords(teacher.uid, 'invoices')).toMatchObject([
    { billMonth: '2027-04', number: 1, revision: 2, creditsApplied: 4000, total: 12000 },
    { billMonth: '2027-05', number: 2, revision: 1, creditsApplied: 0, total: 16000 },
  ]);
});

test('concurrent calls from two phones give each student one number and one email', async () => {
  const benEmail = createRecipient();
  const studio = new TestStudio().addStudent({ id: 'ben', parentEmail: benEmail });
  const { teacher, parentEmail } = await createTeacherWithStudent({}, studio);
  const secondPhone = await signInClient(teacher.login);

  const outcomes = await Promise.all([
    sendInvoices(teacher, { studentIds: ['mia', 'ben', 'mia'] }),
    sendInvoices(teacher, { studentIds: ['mia', 'ben'] }),
    sendInvoices(secondPhone, { studentIds: ['ben', 'mia'] }),
  ]);

  expect(outcomes.flat().filter((outcome) => outcome === 'emailed')).toHaveLength(2);
  expect(Object.values(await listNumbersByStudent(teacher.uid)).sort()).toEqual([1, 2]);
  expect(await listInboxMessages(parentEmail)).toHaveLength(1);
  expect(await listInboxMessages(benEmail)).toHaveLength(1);
});

test('markup and line breaks in names stay text in the headers and the body', async () => {
  const otherRecipient = createRecipient();
  const { teacher, parentEmail } = await createTeacherWithStudent(
    { firstName: '<b>Tom & Jo', lastName: `\r\nBcc: ${otherRecipient}` },
    new TestStudio({ studioName: 'A&B "Music"\r\n<b>, Inc' }),
  );

  await sendInvoices(teacher);

  const [message] = await listInboxMessages(parentEmail);
  expect(message).toMatchObject({
    recipients: [parentEmail],
    senderName: 'A&B "Music" <b>, Inc',
    subject: `Invoice for <b>Tom & Jo Bcc: ${otherRecipient}, March 2027`,
    html: expect.stringContaining('&lt;b&gt;Tom &amp; Jo'),
  });
  expect(message?.html).not.toContain('<b>');
});

test('another teacher cannot send the studio’s invoices', async () => {
  const { teacher, parentEmail } = await createTeacherWithStudent();
  const otherTeacher = await createTeacherClient();

  expect(await sendInvoices(otherTeacher, { teacherId: teacher.uid } as object)).toEqual([
    'nothingToBill',
  ]);

  expect(await queryRecords(teacher.uid, 'invoices')).toEqual([]);
  expect(await listInboxMessages(parentEmail)).toEqual([]);
});

test('refuses a parent', async () => {
  const { teacher } = await createTeacherWithStudent();
  const parent = await createParentClient(teacher.uid, ['mia']);

  await expect(sendInvoices(parent)).rejects.toMatchObject({ code: 'refused' });
});

test('refuses a signed-out caller', async () => {
  await expect(sendInvoices(await createClient())).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
