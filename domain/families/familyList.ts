import { compareStrings, groupBy } from '../lists';
import type { EnrollmentRequest, Family } from '../records/family';
import type { Message } from '../records/message';
import type { Student } from '../records/student';
import { compareStudentNames, normalizeText } from '../students/names';
import type { Studio } from '../studio/studio';
import { listJoinRequests } from './joinRequests';

export interface ApprovedFamily {
  family: Family;
  students: Student[];
  /** Newest first. */
  unreadMessages: Message[];
}

/** Lists the approved families: those with the newest unread message first, then by name. */
export function listApprovedFamilies(
  studio: Studio,
  unreadMessages: readonly Message[],
): ApprovedFamily[] {
  const students = [...studio.students.values()].map(({ student }) => student);
  const studentsByFamilyId = groupBy(students, ({ familyId }) => familyId);
  const messagesByFamilyId = groupBy(
    [...unreadMessages].sort((first, second) => second.sentAt - first.sentAt),
    ({ familyId }) => familyId,
  );
  return studio.families
    .filter(({ status }) => status === 'approved')
    .map((family) => ({
      family,
      students: (studentsByFamilyId.get(family.id) ?? []).sort(compareStudentNames),
      unreadMessages: messagesByFamilyId.get(family.id) ?? [],
    }))
    .sort(compareFamilies);
}

/** Lists the enrollment requests that await a decision, oldest first. */
export function listPendingEnrollments(studio: Studio): EnrollmentRequest[] {
  return studio.enrollmentRequests
    .filter(({ status }) => status === 'pending')
    .sort((first, second) => first.createdAt - second.createdAt);
}

export function countPendingRequests(studio: Studio): number {
  return listJoinRequests(studio).length + listPendingEnrollments(studio).length;
}

function compareFamilies(first: ApprovedFamily, second: ApprovedFamily): number {
  return (
    (second.unreadMessages[0]?.sentAt ?? 0) - (first.unreadMessages[0]?.sentAt ?? 0) ||
    compareStrings(
      normalizeText(first.family.displayName),
      normalizeText(second.family.displayName),
    )
  );
}
