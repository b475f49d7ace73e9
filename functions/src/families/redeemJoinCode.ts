import { randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import type { Transaction } from 'firebase-admin/firestore';
import type { JoinCodeRedemption } from '../../../domain/api/families';
import { MILLISECONDS_PER_MINUTE } from '../../../domain/dates/time';
import { NO_ACCESS, requestStudent } from '../../../domain/families/familyAccess';
import type { UserProfile } from '../../../domain/records/user';
import { isPlanPaid } from '../../../domain/studio/plan';
import { ACCOUNT_DELETING_MESSAGE, requireLiveAccount } from '../shared/callerChecks';
import type { Caller } from '../shared/createCallable';
import { createForbiddenError, createRefusedError, createThrottledError } from '../shared/errors';
import { readRateLimit } from '../shared/rateLimit';
import type { RateLimit } from '../shared/rateLimit';
import { readRecord, readUserProfile } from '../shared/readRecords';
import { linkStudent, readFamilyState, writeFamilyState } from './familyState';
import type { FamilyState } from './familyState';
import { getJoinCodesRef } from './joinCodes';
import type { JoinCode } from './joinCodes';

const WRONG_GUESS_LIMIT: RateLimit = {
  name: 'wrongJoinCodes',
  maxCount: 5,
  windowMs: 15 * MILLISECONDS_PER_MINUTE,
};

export async function redeemJoinCode(
  { code }: { code: string },
  caller: Caller,
): Promise<JoinCodeRedemption> {
  await requireLiveAccount(caller);
  const redemption = await getFirestore().runTransaction(async (transaction) => {
    const profile = await readUserProfile(caller.uid, transaction);
    if (profile?.role === 'teacher') {
      throw createForbiddenError(
        'This is a teacher’s account. Use another email to join a studio.',
      );
    }
    if (profile?.isDeleting) throw createForbiddenError(ACCOUNT_DELETING_MESSAGE);
    const wrongGuesses = await readRateLimit(transaction, caller.uid, WRONG_GUESS_LIMIT);
    if (wrongGuesses.isExhausted) {
      throw createThrottledError('Too many wrong codes. Try again in 15 minutes.');
    }

    const codeRef = getJoinCodesRef().doc(code);
    const joinCode = (await transaction.get(codeRef)).data();
    if (!joinCode) {
      // Throwing here would roll back the recorded guess.
      wrongGuesses.recordEvent();
      return null;
    }
    if (joinCode.usedAt !== null) {
      throw createRefusedError('That code has already been used. Ask your teacher for a new one.');
    }
    if (joinCode.expiresAt <= Date.now()) {
      throw createRefusedError('Code expired, ask your teacher');
    }

    const result = await joinStudio(transaction, caller, profile, joinCode);
    transaction.update(codeRef, { usedAt: Date.now() });
    return result;
  });
  if (!redemption) {
    throw createRefusedError('We don’t recognize that code. Check it and try again.');
  }
  return redemption;
}

async function joinStudio(
  transaction: Transaction,
  caller: Caller,
  profile: UserProfile | undefined,
  joinCode: JoinCode,
): Promise<JoinCodeRedemption> {
  const { teacherId, studentId, enrollmentRequestId } = joinCode;
  const teacher = await readRecord(teacherId, 'teachers', teacherId, transaction);
  if (!teacher || teacher.isDeleting || !isPlanPaid(teacher, Date.now())) {
    throw createRefusedError('This studio can’t add families right now. Ask your teacher.');
  }
  const student = await readRecord(teacherId, 'students', studentId, transaction);
  if (!student || student.isDeleted) {
    throw createRefusedError('That code no longer works. Ask your teacher for a new one.');
  }
  const familyId = profile?.memberships[teacherId]?.familyId;
  const existingState = familyId && (await readFamilyState(transaction, teacherId, familyId));
  const state = existingState || createFamilyState(caller, joinCode);
  if (student.familyId === state.family.id) {
    throw createRefusedError(`${student.firstName} is already in your account.`);
  }

  // Taking a student from another family always needs the teacher's confirmation.
  const isPreapproved = enrollmentRequestId !== null && student.familyId === null;
  const requestedState = { ...state, access: requestStudent(state.access, studentId) };
  if (isPreapproved) linkStudent(transaction, teacher, requestedState, student);
  else writeFamilyState(transaction, teacher, requestedState);
  return {
    teacherId,
    studioName: teacher.studioName,
    status: isPreapproved ? 'approved' : 'pending',
  };
}

function createFamilyState({ uid, email }: Caller, joinCode: JoinCode): FamilyState {
  return {
    family: {
      id: randomUUID(),
      parentUserSubject: uid,
      parentEmail: email,
      displayName: email ?? 'New family',
      status: 'pending',
      joinedVia: joinCode.enrollmentRequestId === null ? 'code' : 'link',
      pendingStudentIds: [],
      isDeleted: false,
    },
    parentId: uid,
    access: NO_ACCESS,
  };
}
