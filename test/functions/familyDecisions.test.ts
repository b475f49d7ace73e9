import { rejectJoinRequestCallable, removeFamilyAccessCallable } from '../../domain/api/families';
import { readRecord } from '../../functions/src/shared/readRecords';
import { getRecordRef } from '../../functions/src/shared/references';
import { closeClients, createParentClient } from '../emulator/clients';
import type { SignedInClient } from '../emulator/clients';
import {
  addMessage,
  approveRequest,
  callAs,
  createPaidTeacher,
  readMembership,
  readStudentFamilyId,
  REFUSED,
  requestAccess,
} from './familyFixtures';
import { RecordingObserver } from '../emulator/recordingObserver';

let teacher: SignedInClient;

function rejectRequest(familyId: string, studentId = 'mia') {
  return callAs(teacher, rejectJoinRequestCallable, { familyId, studentId });
}

function removeAccess(familyId: string) {
  return callAs(teacher, removeFamilyAccessCallable, { familyId });
}

beforeEach(async () => {
  teacher = await createPaidTeacher();
});
afterAll(closeClients);

describe('approveJoinRequest', () => {
  test('links the student and approves the family and its membership', async () => {
    const parent = await requestAccess(teacher);
    await approveRequest(teacher, parent.familyId);

    expect(await readStudentFamilyId(teacher)).toBe(parent.familyId);
    expect(await readRecord(teacher.uid, 'families', parent.familyId)).toMatchObject({
      status: 'approved',
      displayName: 'Chen family',
      pendingStudentIds: [],
    });
    expect(await readMembership(parent, teacher)).toMatchObject({
      status: 'approved',
      studentIds: ['mia'],
    });
  });

  test('advances syncedAt of the student, so that the teacher’s phone pulls it', async () => {
    const { familyId } = await requestAccess(teacher);
    const studentRef = getRecordRef(teacher.uid, 'students', 'mia');
    const previousSyncedAt = (await studentRef.get()).get('syncedAt').toMillis();
    await approveRequest(teacher, familyId);
    expect((await studentRef.get()).get('syncedAt').toMillis()).toBeGreaterThan(previousSyncedAt);
  });

  test('succeeds when repeated', async () => {
    const { familyId } = await requestAccess(teacher);
    await approveRequest(teacher, familyId);
    await expect(approveRequest(teacher, familyId)).resolves.toBeNull();
  });

  test('refuses a student that the family did not request', async () => {
    const { familyId } = await requestAccess(teacher);
    await expect(approveRequest(teacher, familyId, 'ben')).rejects.toMatchObject(REFUSED);
  });

  test.each([null, 'another-family'])(
    'does not take a student from a family when replacedFamilyId is %s',
    async (replacedFamilyId) => {
      const currentParent = await createParentClient(teacher.uid, ['mia']);
      const { familyId } = await requestAccess(teacher);
      await expect(
        approveRequest(teacher, familyId, 'mia', replacedFamilyId),
      ).rejects.toMatchObject(REFUSED);
      expect(await readStudentFamilyId(teacher)).toBe(currentParent.familyId);
    },
  );

  test.each([
    [['mia'], { status: 'removed', studentIds: [] }],
    [['mia', 'leo'], { status: 'approved', studentIds: ['leo'] }],
  ])('taking mia from a family with %j leaves it %j', async (studentIds, expectedMembership) => {
    const currentParent = await createParentClient(teacher.uid, studentIds);
    const { familyId } = await requestAccess(teacher);
    await approveRequest(teacher, familyId, 'mia', currentParent.familyId);

    expect(await readStudentFamilyId(teacher)).toBe(familyId);
    expect(await readMembership(currentParent, teacher)).toMatchObject(expectedMembership);
  });
});

describe('a second child', () => {
  let parent: SignedInClient & { familyId: string };

  beforeEach(async () => {
    parent = await createParentClient(teacher.uid, ['mia']);
    await requestAccess(teacher, 'leo', parent);
  });

  test('is pending while the family stays approved', async () => {
    expect(await readMembership(parent, teacher)).toMatchObject({
      familyId: parent.familyId,
      status: 'approved',
      studentIds: ['mia'],
      pendingStudentCount: 1,
    });
  });

  test('joins the same family on approval', async () => {
    await approveRequest(teacher, parent.familyId, 'leo');
    expect(await readStudentFamilyId(teacher, 'leo')).toBe(parent.familyId);
  });

  test('can be rejected without affecting the first', async () => {
    await rejectRequest(parent.familyId, 'leo');
    expect(await readMembership(parent, teacher)).toMatchObject({
      status: 'approved',
      studentIds: ['mia'],
      pendingStudentCount: 0,
      lastRejectedAt: expect.any(Number),
    });
  });
});

describe('rejectJoinRequest', () => {
  test('rejects the membership', async () => {
    const parent = await requestAccess(teacher);
    await rejectRequest(parent.familyId);
    expect(await readMembership(parent, teacher)).toMatchObject({ status: 'rejected' });
  });

  test('lets the parent try again with a new code', async () => {
    const parent = await requestAccess(teacher);
    await rejectRequest(parent.familyId);
    await requestAccess(teacher, 'mia', parent);
    expect(await readMembership(parent, teacher)).toMatchObject({
      status: 'pending',
      lastRejectedAt: null,
    });
  });

  test('refuses a request that is already approved', async () => {
    const { familyId } = await createParentClient(teacher.uid, ['mia']);
    await expect(rejectRequest(familyId)).rejects.toMatchObject(REFUSED);
  });
});

describe('removeFamilyAccess', () => {
  test('unlinks every student and ends the membership', async () => {
    const parent = await createParentClient(teacher.uid, ['mia', 'leo']);
    await removeAccess(parent.familyId);

    expect(await readStudentFamilyId(teacher, 'mia')).toBeNull();
    expect(await readStudentFamilyId(teacher, 'leo')).toBeNull();
    expect(await readMembership(parent, teacher)).toMatchObject({ status: 'removed' });
  });

  test('a parent who rejoins gets only the child of the new code', async () => {
    const parent = await createParentClient(teacher.uid, ['mia', 'leo']);
    await removeAccess(parent.familyId);
    await requestAccess(teacher, 'leo', parent);
    await approveRequest(teacher, parent.familyId, 'leo');

    expect(await readMembership(parent, teacher)).toMatchObject({ studentIds: ['leo'] });
  });

  test('the next account for the same student cannot read the earlier chat', async () => {
    const { familyId } = await createParentClient(teacher.uid, ['mia']);
    await addMessage(teacher, familyId, 'parent');
    await removeAccess(familyId);
    const nextParent = await requestAccess(teacher);
    await approveRequest(teacher, nextParent.familyId);

    const observer = new RecordingObserver();
    nextParent.services.chat.watchLatestMessages({ teacherId: teacher.uid, familyId }, 9, observer);

    await expect(observer.waitForValue()).rejects.toMatchObject(REFUSED);
  });
});
