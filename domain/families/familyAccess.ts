import type { FamilyStatus } from '../records/family';
import type { Student } from '../records/student';

/** What one parent account may see in one studio. The functions below are its only transitions. */
export interface FamilyAccess {
  status: FamilyStatus;
  studentIds: string[];
  pendingStudentIds: string[];
  lastRejectedAt: number | null;
}

export const NO_ACCESS: FamilyAccess = {
  status: 'removed',
  studentIds: [],
  pendingStudentIds: [],
  lastRejectedAt: null,
};

export function requestStudent(access: FamilyAccess, studentId: string): FamilyAccess {
  const pendingStudentIds = [...omitId(access.pendingStudentIds, studentId), studentId];
  return deriveStatus({ ...access, pendingStudentIds, lastRejectedAt: null });
}

export function grantStudent(access: FamilyAccess, studentId: string): FamilyAccess {
  return deriveStatus({
    ...access,
    studentIds: [...omitId(access.studentIds, studentId), studentId],
    pendingStudentIds: omitId(access.pendingStudentIds, studentId),
  });
}

export function rejectStudent(
  access: FamilyAccess,
  studentId: string,
  timestamp: number,
): FamilyAccess {
  const pendingStudentIds = omitId(access.pendingStudentIds, studentId);
  return deriveStatus({ ...access, pendingStudentIds, lastRejectedAt: timestamp }, 'rejected');
}

/** Applies when another family takes the student. */
export function releaseStudent(access: FamilyAccess, studentId: string): FamilyAccess {
  return deriveStatus({ ...access, studentIds: omitId(access.studentIds, studentId) });
}

/** Names a family after its first approved student. */
export function createFamilyName({
  firstName,
  lastName,
}: Pick<Student, 'firstName' | 'lastName'>): string {
  return lastName ? `${lastName} family` : `${firstName}’s family`;
}

/** `statusWithoutStudents` applies when no student is linked or pending. */
function deriveStatus(
  access: FamilyAccess,
  statusWithoutStudents: FamilyStatus = 'removed',
): FamilyAccess {
  if (access.studentIds.length > 0) return { ...access, status: 'approved' };
  if (access.pendingStudentIds.length > 0) return { ...access, status: 'pending' };
  return { ...access, status: statusWithoutStudents };
}

function omitId(ids: readonly string[], omittedId: string): string[] {
  return ids.filter((id) => id !== omittedId);
}
