import { buildStudioOverview } from '../../../domain/families/buildOverview';
import type { FamilyOverview, StudioOverview } from '../../../domain/families/overview';
import { compareStrings } from '../../../domain/lists';
import type { Caller } from '../shared/createCallable';
import {
  loadStudentRecords,
  queryRecords,
  readRecord,
  readUserProfile,
} from '../shared/readRecords';

export async function getFamilyOverview(caller: Caller): Promise<FamilyOverview> {
  const profile = await readUserProfile(caller.uid);
  const studios = await Promise.all(
    Object.entries(profile?.memberships ?? {})
      .filter(([, { status }]) => status === 'approved')
      .map(([teacherId, { familyId }]) => loadStudioOverview(teacherId, familyId)),
  );
  return {
    studios: studios
      .filter((studio) => studio !== undefined)
      .sort((first, second) => compareStrings(first.studioName, second.studioName)),
  };
}

/** Returns undefined if the studio is being deleted, when its amounts would be incomplete. */
async function loadStudioOverview(
  teacherId: string,
  familyId: string,
): Promise<StudioOverview | undefined> {
  const [teacher, family, students] = await Promise.all([
    readRecord(teacherId, 'teachers', teacherId),
    readRecord(teacherId, 'families', familyId),
    queryRecords(teacherId, 'students', { familyId }),
  ]);
  if (!teacher || teacher.isDeleting || !family) return undefined;
  const studentRecords = await Promise.all(
    students.map(({ id }) => loadStudentRecords(teacherId, id)),
  );
  const liveRecords = studentRecords.filter((records) => records !== undefined);
  return buildStudioOverview(teacher, family, liveRecords, Date.now());
}
