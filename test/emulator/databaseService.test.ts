import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import type { RecordWrite } from '../../domain/edits/edit';
import { saveLessonNotes } from '../../domain/edits/lessonCommands';
import type { CollectionName } from '../../domain/records/collections';
import type { UserProfile } from '../../domain/records/user';
import { readRecord } from '../../functions/src/shared/readRecords';
import { getRecordRef, getUserRef } from '../../functions/src/shared/references';
import type { PulledRecord } from '../../src/services/backend';
import { TestStudio } from '../builders/testStudio';
import { grantPlan } from './admin';
import {
  closeClients,
  createParentClient,
  createTeacherClient,
  signInClient,
  signUpClient,
} from './clients';
import type { SignedInClient } from './clients';
import { RecordingObserver } from './recordingObserver';

const studio = new TestStudio().addStudent().addStudent({ id: 'leo' });

function createTeacher() {
  return createTeacherClient(studio.listRecords());
}

function pushWrites(
  { services, uid }: SignedInClient,
  writes: RecordWrite[],
  editId = randomUUID(),
) {
  return services.database.pushWrites(uid, writes, editId);
}

function pushStudentFields(client: SignedInClient, id: string, fields: object) {
  return pushWrites(client, [{ collection: 'students', id, fields }]);
}

/** Subscribes and waits for the first report. */
async function watchCollection(
  client: SignedInClient,
  collection: CollectionName,
  afterSyncedAt = 0,
) {
  const observer = new RecordingObserver<PulledRecord[]>();
  client.services.database.watchCollection(client.uid, collection, afterSyncedAt, observer);
  await observer.waitForValue();
  return observer;
}

function listRecords(reports: PulledRecord[][]) {
  return reports.flat().map(({ record }) => record);
}

function hasField(field: string, value: unknown) {
  return (report: PulledRecord[]) =>
    report.some(({ record }) => Reflect.get(record, field) === value);
}

function getCursor({ values }: RecordingObserver<PulledRecord[]>) {
  return Math.max(...values.flat().map(({ syncedAt }) => syncedAt));
}

afterAll(closeClients);
afterEach(() => jest.restoreAllMocks());

describe('watchCollection', () => {
  test('reports every record, then only the changed one', async () => {
    const teacher = await createTeacher();
    const observer = await watchCollection(teacher, 'students');
    await pushStudentFields(teacher, 'mia', { grade: '5' });
    await observer.waitForValue(hasField('grade', '5'));
    const reportedIds = observer.values.map((report) => report.map(({ record }) => record.id));
    expect(reportedIds).toEqual([['leo', 'mia'], ['mia']]);
  });

  test.each(['students', 'teachers'] as const)('%s up to the cursor are omitted', async (name) => {
    const teacher = await createTeacher();
    const cursor = getCursor(await watchCollection(teacher, name));
    expect((await watchCollection(teacher, name, cursor)).values).toEqual([[]]);
    expect((await watchCollection(teacher, name, cursor - 1)).values[0]).not.toEqual([]);
  });

  test('reports a change to the teacher document', async () => {
    const teacher = await createTeacher();
    const observer = await watchCollection(teacher, 'teachers');
    await grantPlan(teacher.uid);
    await observer.waitForValue(hasField('plan', 'pro'));
    expect(listRecords(observer.values)).toMatchObject([{ plan: 'free' }, { plan: 'pro' }]);
  });

  test('reports the whole record after a merge into one that is older than the cursor', async () => {
    const firstPhone = await createTeacher();
    const lesson = studio.getLesson('2027-03-02');
    await pushWrites(firstPhone, saveLessonNotes(lesson, { covered: 'Bach' }).writes);
    const cursor = getCursor(await watchCollection(firstPhone, 'occurrences'));
    const secondPhone = await signInClient(firstPhone.login);
    const observer = await watchCollection(secondPhone, 'occurrences', cursor);
    await pushWrites(secondPhone, saveLessonNotes(lesson, { homework: 'Scales' }).writes);
    await observer.waitForValue(hasField('homework', 'Scales'));
    expect(listRecords(observer.values)).toMatchObject([{ covered: 'Bach', homework: 'Scales' }]);
  });

  test('a refused write is never reported, and the change behind it precedes later ones', async () => {
    const teacher = await createTeacher();
    const secondPhone = await signInClient(teacher.login);
    const observer = await watchCollection(teacher, 'students');
    teacher.goOffline();
    const outcome = pushStudentFields(teacher, 'mia', { school: 'Refused', familyId: 'forged' });
    await pushStudentFields(secondPhone, 'mia', { grade: '5' });
    await pushStudentFields(secondPhone, 'leo', { grade: '6' });
    teacher.goOnline();
    await observer.waitForValue(hasField('grade', '6'));
    expect(await outcome).toBe('refused');
    expect(listRecords(observer.values.slice(1)).slice(-2)).toMatchObject([
      { id: 'mia', grade: '5' },
      { id: 'leo', grade: '6' },
    ]);
    expect(observer.values.some(hasField('school', 'Refused'))).toBe(false);
  });

  test('skips a malformed document with a warning', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const teacher = await createTeacher();
    await getRecordRef(teacher.uid, 'students', 'leo').update({ firstName: FieldValue.delete() });
    const observer = await watchCollection(teacher, 'students');
    expect(listRecords(observer.values)).toMatchObject([{ id: 'mia' }]);
    expect(warn).toHaveBeenCalledTimes(1);
  });

  test('reports an error for another teacher’s studio', async () => {
    const [teacher, otherTeacher] = await Promise.all([createTeacher(), createTeacher()]);
    await expect(
      watchCollection({ ...teacher, uid: otherTeacher.uid }, 'students'),
    ).rejects.toMatchObject({
      code: 'refused',
    });
  });
});

describe('pushWrites', () => {
  test('keeps activeStudentIds in step with a status', async () => {
    const teacher = await createTeacher();
    expect(await pushStudentFields(teacher, 'mia', { status: 'archived' })).toBe('committed');
    expect(await readRecord(teacher.uid, 'teachers', teacher.uid)).toMatchObject({
      activeStudentIds: ['leo'],
    });
  });

  test('applies no write of a refused batch', async () => {
    const teacher = await createTeacher();
    const outcome = await pushWrites(teacher, [
      { collection: 'students', id: 'mia', fields: { grade: '5' } },
      { collection: 'students', id: 'leo', fields: { firstName: '' } },
    ]);
    expect(outcome).toBe('refused');
    expect(await readRecord(teacher.uid, 'students', 'mia')).toMatchObject({ grade: null });
  });

  test('refuses a write that Firestore cannot encode', async () => {
    expect(await pushStudentFields(await createTeacher(), 'a/b', { grade: '5' })).toBe('refused');
  });

  test('defers while signed out', async () => {
    const teacher = await createTeacher();
    await teacher.services.auth.signOut();
    expect(await pushStudentFields(teacher, 'mia', { grade: '5' })).toBe('deferred');
  });

  test('defers while another account is signed in', async () => {
    const teacher = { ...(await signUpClient()), uid: (await createTeacher()).uid };
    expect(await pushStudentFields(teacher, 'mia', { grade: '5' })).toBe('deferred');
  });

  test('refuses a replay, whose receipt holds the record’s syncedAt', async () => {
    const teacher = await createTeacher();
    const writes: RecordWrite[] = [{ collection: 'students', id: 'mia', fields: { grade: '5' } }];
    const editId = randomUUID();
    await pushWrites(teacher, writes, editId);
    expect(await pushWrites(teacher, writes, editId)).toBe('refused');
    expect(await teacher.services.database.fetchCommitTime(teacher.uid, editId)).toBe(
      getCursor(await watchCollection(teacher, 'students')),
    );
  });
});

test('reconnect keeps a pending write and does not repeat reported records', async () => {
  const teacher = await createTeacher();
  const observer = await watchCollection(teacher, 'students');
  teacher.goOffline();
  const outcome = pushStudentFields(teacher, 'mia', { grade: '5' });
  await teacher.services.database.reconnect();
  teacher.goOnline();
  await teacher.services.database.reconnect();
  await observer.waitForValue(hasField('grade', '5'));
  expect(await outcome).toBe('committed');
  expect(listRecords(observer.values.slice(1))).toMatchObject([{ id: 'mia' }]);
});

test('a write that is pending at sign-out does not commit after the next sign-in', async () => {
  const teacher = await createTeacher();
  const { auth } = teacher.services;
  const { email, password } = teacher.login;
  teacher.goOffline();
  void pushStudentFields(teacher, 'mia', { grade: '5' });
  // A failed request gives the SDK time to queue the write and closes Auth's dead connection.
  await auth.signIn(email, password).catch(() => undefined);
  await auth.signOut();
  teacher.goOnline();
  await auth.signIn(email, password);
  // Writes commit in order, so a surviving write would precede this one.
  await pushStudentFields(teacher, 'leo', { grade: '6' });
  expect(await readRecord(teacher.uid, 'students', 'mia')).toMatchObject({ grade: null });
});

test('a pending write commits after overlapping calls of reconnect', async () => {
  const teacher = await createTeacher();
  const { database } = teacher.services;
  await pushStudentFields(teacher, 'mia', { grade: '4' });
  const outcome = pushStudentFields(teacher, 'mia', { grade: '5' });
  await Promise.all([database.reconnect(), database.reconnect()]);
  expect(await outcome).toBe('committed');
});

describe('watchUserProfile', () => {
  test('reports null, then the created profile', async () => {
    const { services, uid } = await signUpClient();
    const observer = new RecordingObserver<UserProfile | null>();
    services.database.watchUserProfile(uid, observer);
    await observer.waitForValue();
    await getUserRef(uid).set({ role: 'teacher', memberships: {} });
    await observer.waitForValue((profile) => profile !== null);
    expect(observer.values).toEqual([null, { role: 'teacher', memberships: {} }]);
  });

  test('reports a malformed profile as an error', async () => {
    const { services, uid } = await createTeacher();
    await getUserRef(uid).set({ role: 'administrator' });
    const observer = new RecordingObserver<UserProfile | null>();
    services.database.watchUserProfile(uid, observer);
    expect(await observer.waitForError()).toMatchObject({ code: 'unknown' });
  });
});

describe('watchStudentChanges', () => {
  async function watchAsParent(studentId: string) {
    const teacher = await createTeacher();
    const { services } = await createParentClient(teacher.uid, ['mia']);
    const observer = new RecordingObserver<void>();
    services.database.watchStudentChanges(teacher.uid, studentId, observer);
    return { teacher, observer };
  }

  test('signals once when current and again for an edit to an older lesson', async () => {
    const { teacher, observer } = await watchAsParent('mia');
    await observer.waitForValue();
    const dates = ['2027-03-02', '2027-03-09', '2027-03-02'] as const;
    for (const [index, date] of dates.entries()) {
      await pushWrites(
        teacher,
        saveLessonNotes(studio.getLesson(date), { homework: `${index}` }).writes,
      );
      await observer.waitForValue(() => observer.values.length >= index + 2);
    }
    expect(observer.values).toHaveLength(dates.length + 1);
  });

  test('signals a payment', async () => {
    const { teacher, observer } = await watchAsParent('mia');
    await observer.waitForValue();
    const { id, ...fields } = new TestStudio().addStudent().recordPayment(4000);
    const writes: RecordWrite[] = [{ collection: 'payments', id, fields }];
    await teacher.services.database.pushWrites(teacher.uid, writes, randomUUID(), 'mia');
    await observer.waitForValue(() => observer.values.length === 2);
  });

  test('ends with one error for another family’s student', async () => {
    const { observer } = await watchAsParent('leo');
    await observer.waitForError();
    expect(observer).toMatchObject({ values: [], errors: [{ code: 'refused' }] });
  });
});
