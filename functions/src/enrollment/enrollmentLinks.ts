import { randomBytes } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import type { Teacher } from '../../../domain/records/teacher';
import { isPlanPaid } from '../../../domain/studio/plan';
import { requirePaidTeacher, requireTeacher } from '../shared/callerChecks';
import type { Caller } from '../shared/createCallable';
import { readRecord } from '../shared/readRecords';
import { updateRecord } from '../shared/writeRecords';

const TOKEN_BYTE_COUNT = 12;
const TOKEN_PATTERN = /^[A-Za-z0-9][\w-]{0,127}$/;

/** `enrollmentLinks/{token}` maps a token to its studio. `Teacher.enrollmentLink` holds its state. */
export function getEnrollmentLinksRef(): CollectionReference {
  return getFirestore().collection('enrollmentLinks');
}

export function setEnrollmentLink(
  { enabled }: { enabled: boolean },
  caller: Caller,
): Promise<NonNullable<Teacher['enrollmentLink']>> {
  return getFirestore().runTransaction(async (transaction) => {
    const teacher = enabled
      ? await requirePaidTeacher(caller, transaction)
      : await requireTeacher(caller, transaction);
    const token = teacher.enrollmentLink?.token ?? randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    const enrollmentLink = { token, enabled };
    transaction.set(getEnrollmentLinksRef().doc(token), { teacherId: teacher.id });
    updateRecord(transaction, teacher.id, 'teachers', teacher.id, { enrollmentLink });
    return enrollmentLink;
  });
}

/** Returns the teacher whose link `token` currently accepts requests. `token` is untrusted. */
export async function findEnrollingTeacher(
  token: string,
  transaction?: Transaction,
): Promise<Teacher | undefined> {
  if (!TOKEN_PATTERN.test(token)) return undefined;
  const link = await getEnrollmentLinksRef().doc(token).get();
  if (!link.exists) return undefined;
  const teacherId: string = link.get('teacherId');
  const teacher = await readRecord(teacherId, 'teachers', teacherId, transaction);
  if (!teacher?.enrollmentLink?.enabled || teacher.isDeleting) return undefined;
  return isPlanPaid(teacher, Date.now()) ? teacher : undefined;
}

export async function getEnrollmentStudio({
  token,
}: {
  token: string;
}): Promise<{ studioName: string } | null> {
  const teacher = await findEnrollingTeacher(token);
  return teacher ? { studioName: teacher.studioName } : null;
}
