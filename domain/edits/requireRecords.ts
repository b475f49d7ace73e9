import { CommandError } from '../result';
import type { StudentRecords, Studio } from '../studio/studio';

/**
 * Returns the student's records at the moment of saving. Throws if another phone has deleted the
 * student, or the payment or adjustment `recordId`, since the form opened.
 */
export function requireRecords(
  studio: Studio,
  studentId: string,
  recordId?: string,
): StudentRecords {
  const records = studio.students.get(studentId);
  const hasRecord =
    recordId === undefined ||
    [...(records?.payments ?? []), ...(records?.adjustments ?? [])].some(
      ({ id }) => id === recordId,
    );
  if (!records || !hasRecord) throw new CommandError('That was removed on another phone.');
  return records;
}
