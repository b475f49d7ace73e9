import { seedRecords } from '../../dev/demo/seedStudio';
import { createJoinCodeCallable } from '../../domain/api/families';
import { MILLISECONDS_PER_DAY } from '../../domain/dates/time';
import { getJoinCodesRef } from '../../functions/src/families/joinCodes';
import { getThrottleRef } from '../../functions/src/shared/rateLimit';
import { queryRecords, readRecord, readUserProfile } from '../../functions/src/shared/readRecords';
import { expirePlan } from '../emulator/admin';
import {
  closeClients,
  createParentClient,
  createTeacherClient,
  signUpClient,
} from '../emulator/clients';
import type { TestClient } from '../emulator/clients';
import {
  callAs,
  createCode,
  createPaidTeacher,
  readMembership,
  readStudentFamilyId,
  redeemCode,
  REFUSED,
  requestAccess,
} from './familyFixtures';

async function guessWrongCodes(parent: TestClient, guessCount: number) {
  for (let index = 0; index < guessCount; index += 1) {
    await expect(redeemCode(parent, '00000000')).rejects.toMatchObject(REFUSED);
  }
}

afterAll(closeClients);

describe('createJoinCode', () => {
  test('returns eight unambiguous characters that last seven days', async () => {
    const teacher = await createPaidTeacher();
    const { code, expiresAt } = await callAs(teacher, createJoinCodeCallable, { studentId: 'mia' });
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect((expiresAt - Date.now()) / MILLISECONDS_PER_DAY).toBeCloseTo(7);
  });

  test('refuses a student that is not in the studio', async () => {
    await expect(createCode(await createPaidTeacher(), 'unknown')).rejects.toMatchObject(REFUSED);
  });
});

describe('redeemJoinCode', () => {
  test('gives the parent role and a pending membership without linking the student', async () => {
    const teacher = await createPaidTeacher();
    const parent = await requestAccess(teacher);
    expect(await readUserProfile(parent.uid)).toMatchObject({
      role: 'parent',
      memberships: { [teacher.uid]: { status: 'pending', studentIds: [], pendingStudentCount: 1 } },
    });
    expect(await readStudentFamilyId(teacher)).toBeNull();
  });

  test('shows the teacher who asked for which student', async () => {
    const teacher = await createPaidTeacher();
    const parent = await requestAccess(teacher);
    expect(await queryRecords(teacher.uid, 'families')).toMatchObject([
      { parentEmail: parent.login.email, status: 'pending', pendingStudentIds: ['mia'] },
    ]);
  });

  test('accepts lower case and spaces', async () => {
    const code = await createCode(await createPaidTeacher());
    const typedCode = ` ${code.slice(0, 4)} ${code.slice(4)} `.toLowerCase();
    expect(await redeemCode(await signUpClient(), typedCode)).toMatchObject({ status: 'pending' });
  });

  test('admits one of two simultaneous redemptions', async () => {
    const teacher = await createPaidTeacher();
    const code = await createCode(teacher);
    const parents = await Promise.all([signUpClient(), signUpClient()]);

    const results = await Promise.allSettled(parents.map((parent) => redeemCode(parent, code)));

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { message: expect.stringContaining('already been used') } },
    ]);
    expect(await queryRecords(teacher.uid, 'families')).toHaveLength(1);
  });

  test('refuses an expired code', async () => {
    const code = await createCode(await createPaidTeacher());
    await getJoinCodesRef()
      .doc(code)
      .update({ expiresAt: Date.now() - 1 });
    await expect(redeemCode(await signUpClient(), code)).rejects.toMatchObject({
      message: 'Code expired, ask your teacher',
    });
  });

  test('refuses a teacher and leaves the code usable', async () => {
    const code = await createCode(await createPaidTeacher());
    await expect(redeemCode(await createTeacherClient(), code)).rejects.toMatchObject(REFUSED);
    await expect(redeemCode(await signUpClient(), code)).resolves.toBeDefined();
  });

  test('refuses a code after the plan has expired', async () => {
    const teacher = await createPaidTeacher();
    const code = await createCode(teacher);
    await expirePlan(teacher.uid);
    await expect(redeemCode(await signUpClient(), code)).rejects.toMatchObject(REFUSED);
  });

  test('refuses the code of a deleted student', async () => {
    const teacher = await createPaidTeacher();
    const code = await createCode(teacher);
    const student = (await readRecord(teacher.uid, 'students', 'mia'))!;
    await seedRecords(teacher.uid, { students: [{ ...student, isDeleted: true }] });
    await expect(redeemCode(await signUpClient(), code)).rejects.toMatchObject(REFUSED);
  });

  test('refuses a code for a child who is already in the account', async () => {
    const teacher = await createPaidTeacher();
    const parent = await createParentClient(teacher.uid, ['mia']);
    await expect(redeemCode(parent, await createCode(teacher))).rejects.toMatchObject({
      message: 'Mia is already in your account.',
    });
  });

  test('keeps the membership of another studio', async () => {
    const firstTeacher = await createPaidTeacher();
    const parent = await createParentClient(firstTeacher.uid, ['mia']);
    await requestAccess(await createPaidTeacher(), 'leo', parent);
    expect(await readMembership(parent, firstTeacher)).toMatchObject({ status: 'approved' });
  });

  test('throttles even a valid code after five wrong guesses', async () => {
    const code = await createCode(await createPaidTeacher());
    const parent = await signUpClient();
    await guessWrongCodes(parent, 5);
    await expect(redeemCode(parent, code)).rejects.toMatchObject({ code: 'throttled' });
  });

  test('ignores wrong guesses older than 15 minutes', async () => {
    const code = await createCode(await createPaidTeacher());
    const parent = await signUpClient();
    const wrongJoinCodes = Array(5).fill(Date.now() - 15 * 60_000);
    await getThrottleRef(parent.uid).set({ wrongJoinCodes });
    await expect(redeemCode(parent, code)).resolves.toBeDefined();
  });
});
