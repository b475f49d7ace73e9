import { compareStrings } from '../lists';
import type { Family } from '../records/family';
import type { Student } from '../records/student';
import type { Studio } from '../studio/studio';

/** One redeemed join code that awaits the teacher's decision. */
export interface JoinRequest {
  family: Family;
  studentId: string;
  /** Null if the student has been deleted. Such a request can only be rejected. */
  student: Student | null;
  /** The family that approval takes the student from. The teacher must confirm this first. */
  replacedFamily: Family | null;
}

/** Returns the id of the family that loses `student` when the family `familyId` gains it. */
export function getReplacedFamilyId(
  student: Pick<Student, 'familyId'>,
  familyId: string,
): string | null {
  return student.familyId === familyId ? null : student.familyId;
}

/** Lists the studio's pending requests, ordered by family name. */
export function listJoinRequests(studio: Studio): JoinRequest[] {
  return studio.families
    .flatMap((family) =>
      family.pendingStudentIds.map((studentId): JoinRequest => {
        const student = studio.students.get(studentId)?.student ?? null;
        const replacedFamilyId = student && getReplacedFamilyId(student, family.id);
        const replacedFamily = studio.families.find(({ id }) => id === replacedFamilyId) ?? null;
        return { family, studentId, student, replacedFamily };
      }),
    )
    .sort((first, second) => compareStrings(first.family.displayName, second.family.displayName));
}
