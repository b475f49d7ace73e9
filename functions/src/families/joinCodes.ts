import { randomInt } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import type { CollectionReference, DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { IssuedJoinCode } from '../../../domain/api/families';
import { MILLISECONDS_PER_DAY } from '../../../domain/dates/time';
import {
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  JOIN_CODE_VALID_DAYS,
} from '../../../domain/families/joinCode';
import { requirePaidTeacher } from '../shared/callerChecks';
import type { Caller } from '../shared/createCallable';
import { requireStudent } from '../shared/requireStudent';

const JOIN_CODE_VALID_MS = JOIN_CODE_VALID_DAYS * MILLISECONDS_PER_DAY;

/** `joinCodes/{code}`. Timestamps are epoch milliseconds. */
export interface JoinCode {
  teacherId: string;
  studentId: string;
  expiresAt: number;
  usedAt: number | null;
  /** Non-null if the code came from an approved enrollment and needs no second approval. */
  enrollmentRequestId: string | null;
  isEmailSent: boolean;
}

export function getJoinCodesRef(): CollectionReference<JoinCode> {
  return getFirestore().collection('joinCodes') as CollectionReference<JoinCode>;
}

export function createJoinCode(
  { studentId }: { studentId: string },
  caller: Caller,
): Promise<IssuedJoinCode> {
  return getFirestore().runTransaction(async (transaction) => {
    const teacher = await requirePaidTeacher(caller, transaction);
    await requireStudent(transaction, teacher.id, studentId);
    return issueJoinCode(transaction, {
      teacherId: teacher.id,
      studentId,
      enrollmentRequestId: null,
    });
  });
}

/** Stores a new random code. The commit fails rather than overwrite an existing code. */
export function issueJoinCode(
  transaction: Transaction,
  target: Pick<JoinCode, 'teacherId' | 'studentId' | 'enrollmentRequestId'>,
): IssuedJoinCode {
  const code = Array.from({ length: JOIN_CODE_LENGTH }, () =>
    JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length)),
  ).join('');
  const expiresAt = Date.now() + JOIN_CODE_VALID_MS;
  transaction.create(getJoinCodesRef().doc(code), {
    ...target,
    expiresAt,
    usedAt: null,
    isEmailSent: false,
  });
  return { code, expiresAt };
}

/** Lists the student's unused codes that need no second approval. */
export async function listPreapprovedCodeRefs(
  transaction: Transaction,
  teacherId: string,
  studentId: string,
): Promise<DocumentReference<JoinCode>[]> {
  const query = getJoinCodesRef()
    .where('teacherId', '==', teacherId)
    .where('studentId', '==', studentId)
    .where('usedAt', '==', null);
  const { docs } = await transaction.get(query);
  return docs
    .filter((document) => document.data().enrollmentRequestId !== null)
    .map(({ ref }) => ref);
}
