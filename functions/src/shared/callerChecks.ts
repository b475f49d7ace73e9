import { getAuth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { Teacher } from '../../../domain/records/teacher';
import type { Membership } from '../../../domain/records/user';
import { isPlanPaid } from '../../../domain/studio/plan';
import type { Caller } from './createCallable';
import { createForbiddenError } from './errors';
import { readRecord, readUserProfile } from './readRecords';

export const ACCOUNT_DELETING_MESSAGE =
  'This account is being deleted. To finish, choose Delete account in Settings again.';

/** Throws if the caller's Auth user is deleted. An ID token outlives its user by up to an hour. */
export async function requireLiveAccount({ uid }: Caller): Promise<void> {
  const { users } = await getAuth().getUsers([{ uid }]);
  if (users.length === 0) throw new HttpsError('unauthenticated', `User ${uid} is deleted.`);
}

/** Returns the caller's teacher record, or throws if the studio is absent or being deleted. */
export async function requireTeacher(
  caller: Pick<Caller, 'uid'>,
  transaction?: Transaction,
): Promise<Teacher> {
  const teacher = await readRecord(caller.uid, 'teachers', caller.uid, transaction);
  if (!teacher) throw createForbiddenError('Only a teacher can do this.');
  if (teacher.isDeleting) throw createForbiddenError(ACCOUNT_DELETING_MESSAGE);
  return teacher;
}

/** Like `requireTeacher`, and also throws unless the plan is paid. */
export async function requirePaidTeacher(
  caller: Caller,
  transaction?: Transaction,
): Promise<Teacher> {
  const teacher = await requireTeacher(caller, transaction);
  if (!isPlanPaid(teacher, Date.now())) {
    throw createForbiddenError('This is part of Ledgerline Pro. Upgrade to use it.');
  }
  return teacher;
}

/** Returns the caller's membership in the studio `teacherId`, or throws unless it is approved. */
export async function requireApprovedFamily(
  caller: Caller,
  teacherId: string,
): Promise<Membership> {
  const membership = (await readUserProfile(caller.uid))?.memberships[teacherId];
  if (membership?.status !== 'approved') {
    throw createForbiddenError('You don’t have access to this studio. Ask your teacher.');
  }
  return membership;
}
