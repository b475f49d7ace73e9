import { randomUUID } from 'node:crypto';
import { Query } from 'firebase-admin/firestore';
import { collectAccountExport } from '../../domain/account/accountExport';
import { deleteAccountCallable, exportAccountDataCallable } from '../../domain/api/account';
import { removeFamilyAccessCallable } from '../../domain/api/families';
import { sendInvoicesCallable } from '../../domain/api/invoices';
import { createStudioCallable } from '../../domain/api/studio';
import { verifyPurchaseCallable } from '../../domain/api/subscription';
import { getMonth } from '../../domain/dates/calendar';
import { addTrial } from '../../domain/edits/trialCommands';
import { deleteAccount } from '../../functions/src/account/deleteAccount';
import { readUserProfile } from '../../functions/src/shared/readRecords';
import { getCollectionRef, getTeacherRef } from '../../functions/src/shared/references';
import { buildTeacher } from '../builders/testStudio';
import { getAdminAuth, getAdminFirestore } from '../emulator/admin';
import { closeClients, createParentClient, createTeacherClient } from '../emulator/clients';
import type { SignedInClient } from '../emulator/clients';
import { createFakeReceipt } from '../fakes/receiptVerifier';
import {
  addEnrollmentRequest,
  addMessage,
  buildFamilyStudio,
  callAs,
  createCode,
  createPaidTeacher,
  readMembership,
  redeemCode,
  REFUSED,
  requestAccess,
} from './familyFixtures';
import { readStudioDocuments } from './studioDocuments';

const TRIAL_EDIT = addTrial(
  'sam',
  { name: 'Sam Ortiz', contact: null, instrument: 'Guitar' },
  { date: '2027-03-02', startTime: '17:00', lengthMin: 30 },
);

/** A studio with books, a trial, an invoice, a purchase, a link, a code, a family and a message. */
async function createFullStudio() {
  const studio = buildFamilyStudio();
  studio.recordPayment(4000);
  studio.applyEdits(TRIAL_EDIT);
  const teacher = await createTeacherClient(studio.listRecords());
  const month = getMonth(studio.today);
  await callAs(teacher, sendInvoicesCallable, { month, studentIds: ['mia'], method: 'manual' });
  const receipt = createFakeReceipt({ purchaseId: randomUUID(), expiresAt: Date.now() + 60_000 });
  await callAs(teacher, verifyPurchaseCallable, { receipt });
  await addEnrollmentRequest(teacher);
  const parent = await requestAccess(teacher);
  await addMessage(teacher, parent.familyId, 'parent');
  return teacher;
}

async function createFamily() {
  const teacher = await createPaidTeacher();
  const parent = await createParentClient(teacher.uid, ['mia']);
  await addMessage(teacher, parent.familyId, 'teacher');
  await addMessage(teacher, parent.familyId, 'parent');
  return { teacher, parent };
}

async function exportAccount(client: SignedInClient): Promise<Record<string, { id: string }[]>> {
  return JSON.parse(
    await collectAccountExport((cursor) => callAs(client, exportAccountDataCallable, { cursor })),
  );
}

function requestDeletion(client: SignedInClient) {
  return callAs(client, deleteAccountCallable, null);
}

function pushTrial({ services, uid }: SignedInClient) {
  return services.database.pushWrites(uid, TRIAL_EDIT.writes, randomUUID());
}

/** Runs the deletion in this process and fails it at its first bulk delete. */
async function interruptDeletion({ uid }: SignedInClient) {
  jest.spyOn(Query.prototype, 'select').mockImplementation(() => {
    throw new Error('Interrupted');
  });
  await expect(deleteAccount({ uid, email: null, authenticatedAt: Date.now() })).rejects.toThrow(
    'Interrupted',
  );
  jest.restoreAllMocks();
}

afterAll(closeClients);

describe('exportAccountData', () => {
  test('holds every record of the studio', async () => {
    const teacher = await createFullStudio();
    const storedKeys = Object.keys(await readStudioDocuments(teacher.uid))
      .map((path) =>
        path
          .split('/')
          .slice(-2)
          .join('/')
          .replace(/^users/, 'account'),
      )
      .filter((key) => !key.startsWith('throttles/'));

    const exportedKeys = Object.entries(await exportAccount(teacher)).flatMap(([name, records]) =>
      records.map(({ id }) => `${name}/${id}`),
    );

    expect(exportedKeys.sort()).toEqual(storedKeys.sort());
  });

  test('holds the fields of each record on the free plan', async () => {
    const studio = buildFamilyStudio();
    const payment = studio.recordPayment(4000);
    const teacher = await createTeacherClient(studio.listRecords());

    expect(await exportAccount(teacher)).toMatchObject({
      account: [{ email: teacher.login.email }],
      payments: [{ ...payment, syncedAt: expect.any(Number) }],
    });
  });

  test('splits a large studio into pages without losing or repeating a record', async () => {
    const teacher = await createTeacherClient();
    const ids = Array.from({ length: 520 }, (_value, index) => `lesson${1000 + index}`);
    const occurrencesRef = getCollectionRef(teacher.uid, 'occurrences');
    const batch = getAdminFirestore().batch();
    for (const id of ids.slice(10)) batch.set(occurrencesRef.doc(id), { homework: '' });
    await batch.commit();
    // The first page ends within these long notes, and the second page needs two queries.
    for (const id of ids.slice(0, 10)) {
      await occurrencesRef.doc(id).set({ homework: 'x'.repeat(450_000) });
    }

    const firstPage = await callAs(teacher, exportAccountDataCallable, { cursor: null });
    const { occurrences, teachers } = await exportAccount(teacher);

    expect(firstPage.nextCursor).not.toBeNull();
    expect(occurrences!.map(({ id }) => id)).toEqual(ids);
    expect(teachers).toHaveLength(1);
  });

  test('gives a parent their account, family and thread', async () => {
    const { parent } = await createFamily();
    expect(await exportAccount(parent)).toEqual({
      account: [expect.objectContaining({ email: parent.login.email, role: 'parent' })],
      families: [expect.objectContaining({ id: parent.familyId })],
      messages: Array(2).fill(expect.objectContaining({ familyId: parent.familyId })),
    });
  });

  test('gives a removed parent only the messages that they sent', async () => {
    const { teacher, parent } = await createFamily();
    await callAs(teacher, removeFamilyAccessCallable, { familyId: parent.familyId });
    expect(await exportAccount(parent)).toMatchObject({ messages: [{ senderRole: 'parent' }] });
  });
});

describe('deleting a teacher', () => {
  test('leaves no document of the studio and no Auth user', async () => {
    const teacher = await createFullStudio();
    await requestDeletion(teacher);

    expect(await readStudioDocuments(teacher.uid)).toEqual({});
    await expect(getAdminAuth().getUser(teacher.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('ends only this studio’s membership of a parent', async () => {
    const { teacher, parent } = await createFamily();
    const otherTeacher = await createPaidTeacher();
    await requestAccess(otherTeacher, 'mia', parent);
    await requestDeletion(teacher);

    expect(Object.keys((await readUserProfile(parent.uid))!.memberships)).toEqual([
      otherTeacher.uid,
    ]);
  });

  test('requires a sign-in within five minutes', async () => {
    const { uid } = await createTeacherClient();
    const caller = { uid, email: null, authenticatedAt: Date.now() - 301_000 };

    await expect(deleteAccount(caller)).rejects.toThrow('Enter your password again');
    expect((await getTeacherRef(uid).get()).get('isDeleting')).toBeUndefined();
  });

  test('completes when it is repeated after an interruption', async () => {
    const teacher = await createFullStudio();
    await interruptDeletion(teacher);
    await requestDeletion(teacher);
    expect(await readStudioDocuments(teacher.uid)).toEqual({});
  });

  test('succeeds when it is repeated after a lost response', async () => {
    const teacher = await createTeacherClient();
    await requestDeletion(teacher);
    await expect(requestDeletion(teacher)).resolves.toBeNull();
  });

  test('makes the rules refuse writes from the start', async () => {
    const teacher = await createTeacherClient();
    expect(await pushTrial(teacher)).toBe('committed');
    await interruptDeletion(teacher);
    expect(await pushTrial(teacher)).toBe('refused');
  });

  test('makes the functions refuse writes from the start', async () => {
    const { teacher, parent } = await createFamily();
    const code = await createCode(teacher, 'leo');
    await interruptDeletion(teacher);

    await expect(createCode(teacher)).rejects.toMatchObject(REFUSED);
    await expect(redeemCode(parent, code)).rejects.toMatchObject(REFUSED);
  });

  test('an ID token that outlives the account cannot recreate the studio', async () => {
    const teacher = await createTeacherClient();
    await requestDeletion(teacher);

    await expect(callAs(teacher, createStudioCallable, buildTeacher())).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect(await pushTrial(teacher)).not.toBe('committed');
  });
});

describe('deleting a parent', () => {
  test('leaves no trace of the account', async () => {
    const { teacher, parent } = await createFamily();
    await requestDeletion(parent);

    const studioJson = JSON.stringify(await readStudioDocuments(teacher.uid));
    for (const text of [parent.uid, parent.login.email, 'From the parent']) {
      expect(studioJson).not.toContain(text);
    }
    expect(await readUserProfile(parent.uid)).toBeUndefined();
    await expect(getAdminAuth().getUser(parent.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('leaves the teacher’s books as they were before the family joined', async () => {
    const studio = buildFamilyStudio();
    studio.recordPayment(4000);
    const teacher = await createPaidTeacher(studio);
    const documents = await readStudioDocuments(teacher.uid);
    const studentPath = `teachers/${teacher.uid}/students/mia`;

    await requestDeletion(await createParentClient(teacher.uid, ['mia']));

    expect(await readStudioDocuments(teacher.uid)).toMatchObject({
      ...documents,
      [studentPath]: { ...documents[studentPath], syncedAt: expect.anything() },
    });
  });

  test('reaches the teacher’s phone as a tombstone with a new syncedAt', async () => {
    const { teacher, parent } = await createFamily();
    const familiesRef = getCollectionRef(teacher.uid, 'families');
    const syncedAt = (await familiesRef.doc(parent.familyId).get()).get('syncedAt');
    await requestDeletion(parent);

    const { docs } = await familiesRef.where('syncedAt', '>', syncedAt).get();

    expect(docs.map((document) => document.get('isDeleted'))).toEqual([true]);
  });

  test('leaves other families and their threads', async () => {
    const { teacher, parent } = await createFamily();
    const otherParent = await createParentClient(teacher.uid, ['ben']);
    const message = await addMessage(teacher, otherParent.familyId, 'parent');
    await requestDeletion(parent);

    expect(await readMembership(otherParent, teacher)).toMatchObject({ status: 'approved' });
    expect((await message.get()).exists).toBe(true);
  });

  test('completes when it is repeated after an interruption', async () => {
    const { teacher, parent } = await createFamily();
    await interruptDeletion(parent);
    await requestDeletion(parent);
    expect((await getCollectionRef(teacher.uid, 'messages').get()).size).toBe(0);
  });
});
