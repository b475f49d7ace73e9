import type { Transaction } from 'firebase-admin/firestore';
import { createFamilyName, grantStudent, NO_ACCESS } from '../../../domain/families/familyAccess';
import type { FamilyAccess } from '../../../domain/families/familyAccess';
import type { Family } from '../../../domain/records/family';
import type { Student } from '../../../domain/records/student';
import type { Teacher } from '../../../domain/records/teacher';
import type { Membership } from '../../../domain/records/user';
import { queryRecords, readRecord, readUserProfile } from '../shared/readRecords';
import { getUserRef } from '../shared/references';
import { setRecord, updateRecord } from '../shared/writeRecords';

/** A family belongs to one account for life, so its chat never reaches another account. */
export interface FamilyState {
  family: Family;
  parentId: string;
  access: FamilyAccess;
}

/** Returns undefined if the family does not exist or its parent has deleted the account. */
export async function readFamilyState(
  transaction: Transaction,
  teacherId: string,
  familyId: string,
): Promise<FamilyState | undefined> {
  const family = await readRecord(teacherId, 'families', familyId, transaction);
  if (!family?.parentUserSubject) return undefined;
  const [students, profile] = await Promise.all([
    queryRecords(teacherId, 'students', { familyId }, transaction),
    readUserProfile(family.parentUserSubject, transaction),
  ]);
  return {
    family,
    parentId: family.parentUserSubject,
    access: {
      status: family.status,
      studentIds: students.map(({ id }) => id),
      pendingStudentIds: family.pendingStudentIds,
      lastRejectedAt: profile?.memberships[teacherId]?.lastRejectedAt ?? null,
    },
  };
}

/** Writes the family and its parent's membership, which the rules read and must always agree. */
export function writeFamilyState(
  transaction: Transaction,
  teacher: Teacher,
  { family, parentId, access }: FamilyState,
): void {
  const { status, studentIds, pendingStudentIds, lastRejectedAt } = access;
  const membership: Membership = {
    familyId: family.id,
    studioName: teacher.studioName,
    status,
    studentIds,
    pendingStudentCount: pendingStudentIds.length,
    lastRejectedAt,
  };
  setRecord(transaction, teacher.id, 'families', { ...family, status, pendingStudentIds });
  transaction.set(
    getUserRef(parentId),
    { role: 'parent', memberships: { [teacher.id]: membership } },
    { merge: true },
  );
}

/** Gives the family access to `student`. */
export function linkStudent(
  transaction: Transaction,
  teacher: Teacher,
  { family, parentId, access }: FamilyState,
  student: Student,
): void {
  const displayName = access.status === 'approved' ? family.displayName : createFamilyName(student);
  updateRecord(transaction, teacher.id, 'students', student.id, { familyId: family.id });
  writeFamilyState(transaction, teacher, {
    family: { ...family, displayName },
    parentId,
    access: grantStudent(access, student.id),
  });
}

/** Unlinks every student of the family and drops its pending requests. */
export function revokeAccess(transaction: Transaction, teacher: Teacher, state: FamilyState): void {
  for (const studentId of state.access.studentIds) {
    updateRecord(transaction, teacher.id, 'students', studentId, { familyId: null });
  }
  writeFamilyState(transaction, teacher, { ...state, access: NO_ACCESS });
}
