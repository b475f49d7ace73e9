import { getFirestore } from 'firebase-admin/firestore';
import type { Transaction } from 'firebase-admin/firestore';
import type { JoinRequestApproval, JoinRequestKey } from '../../../domain/api/families';
import { rejectStudent, releaseStudent } from '../../../domain/families/familyAccess';
import { getReplacedFamilyId } from '../../../domain/families/joinRequests';
import { requirePaidTeacher, requireTeacher } from '../shared/callerChecks';
import type { Caller } from '../shared/createCallable';
import { createRefusedError } from '../shared/errors';
import { requireStudent } from '../shared/requireStudent';
import { linkStudent, readFamilyState, revokeAccess, writeFamilyState } from './familyState';
import type { FamilyState } from './familyState';
import { listPreapprovedCodeRefs } from './joinCodes';

export function approveJoinRequest(approval: JoinRequestApproval, caller: Caller): Promise<null> {
  const { familyId, studentId } = approval;
  return getFirestore().runTransaction(async (transaction) => {
    const teacher = await requirePaidTeacher(caller, transaction);
    const state = await requireFamilyState(transaction, teacher.id, familyId);
    if (state.access.studentIds.includes(studentId)) return null;
    if (!state.access.pendingStudentIds.includes(studentId)) {
      throw createRefusedError('This request is no longer waiting.');
    }

    const student = await requireStudent(transaction, teacher.id, studentId);
    const preapprovedCodeRefs = await listPreapprovedCodeRefs(transaction, teacher.id, studentId);
    const replacedFamilyId = getReplacedFamilyId(student, familyId);
    if (replacedFamilyId !== null) {
      if (replacedFamilyId !== approval.replacedFamilyId) {
        throw createRefusedError(
          `${student.firstName} is in another family’s account. Approve again to confirm the change.`,
        );
      }
      const replacedState = await requireFamilyState(transaction, teacher.id, replacedFamilyId);
      const access = releaseStudent(replacedState.access, studentId);
      writeFamilyState(transaction, teacher, { ...replacedState, access });
    }
    linkStudent(transaction, teacher, state, student);
    // Otherwise an unused enrollment code would restore access after `removeFamilyAccess`.
    for (const ref of preapprovedCodeRefs) transaction.update(ref, { enrollmentRequestId: null });
    return null;
  });
}

export function rejectJoinRequest(
  { familyId, studentId }: JoinRequestKey,
  caller: Caller,
): Promise<null> {
  return getFirestore().runTransaction(async (transaction) => {
    const teacher = await requireTeacher(caller, transaction);
    const state = await requireFamilyState(transaction, teacher.id, familyId);
    if (state.access.studentIds.includes(studentId)) {
      throw createRefusedError('This request has already been approved.');
    }
    if (state.access.pendingStudentIds.includes(studentId)) {
      const access = rejectStudent(state.access, studentId, Date.now());
      writeFamilyState(transaction, teacher, { ...state, access });
    }
    return null;
  });
}

export function removeFamilyAccess(
  { familyId }: { familyId: string },
  caller: Caller,
): Promise<null> {
  return getFirestore().runTransaction(async (transaction) => {
    const teacher = await requireTeacher(caller, transaction);
    revokeAccess(transaction, teacher, await requireFamilyState(transaction, teacher.id, familyId));
    return null;
  });
}

async function requireFamilyState(
  transaction: Transaction,
  teacherId: string,
  familyId: string,
): Promise<FamilyState> {
  const state = await readFamilyState(transaction, teacherId, familyId);
  if (!state) throw createRefusedError('This family is no longer in your studio.');
  return state;
}
