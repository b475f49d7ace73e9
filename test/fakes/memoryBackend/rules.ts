import { applyWrite } from '../../../domain/edits/edit';
import type { RecordWrite } from '../../../domain/edits/edit';
import type { CollectionName, RecordOf, StudioRecord } from '../../../domain/records/collections';
import { FREE_STUDENT_LIMIT, isPlanPaid } from '../../../domain/studio/plan';
import { getRecordKey } from '../../../src/sync/queuedEdit';

type RecordReader = <Name extends CollectionName>(
  collection: Name,
  id: string,
) => RecordOf<Name> | undefined;

export interface RecordChange {
  collection: CollectionName;
  record: StudioRecord;
}

const SERVER_FIELDS = ['familyId', 'plan', 'planExpiresAt', 'authSubject', 'enrollmentLink'];

/** Returns the records that `writes` change, or null where `firestore.rules` would deny them. */
export function evaluateWrites(
  teacherId: string,
  writes: readonly RecordWrite[],
  getRecord: RecordReader,
  timestamp: number,
): RecordChange[] | null {
  const teacher = getRecord('teachers', teacherId);
  if (!teacher) return null;
  const changes = new Map<string, RecordChange>();
  const getRecordAfter = ((collection, id) =>
    changes.get(getRecordKey({ collection, id }))?.record ??
    getRecord(collection, id)) as RecordReader;

  function setRecord(collection: CollectionName, record: StudioRecord) {
    changes.set(getRecordKey({ collection, id: record.id }), { collection, record });
  }

  for (const write of writes) {
    const record = applyWrite(getRecordAfter(write.collection, write.id), write);
    if (!record || SERVER_FIELDS.some((field) => field in write.fields)) return null;
    setRecord(write.collection, record);
    if (write.collection !== 'students' || !write.fields.status) continue;
    const teacherAfter = getRecordAfter('teachers', teacherId)!;
    const activeStudentIds = new Set(teacherAfter.activeStudentIds);
    if (write.fields.status === 'active') activeStudentIds.add(write.id);
    else activeStudentIds.delete(write.id);
    setRecord('teachers', { ...teacherAfter, activeStudentIds: [...activeStudentIds] });
  }

  const activeCount = getRecordAfter('teachers', teacherId)!.activeStudentIds.length;
  const exceedsLimit = activeCount > Math.max(teacher.activeStudentIds.length, FREE_STUDENT_LIMIT);
  if (exceedsLimit && !isPlanPaid(teacher, timestamp)) return null;
  const isAllowed = [...changes.values()].every(({ record }) =>
    isConsistent(record, getRecordAfter),
  );
  return isAllowed ? [...changes.values()] : null;
}

function isConsistent(record: StudioRecord, getRecord: RecordReader) {
  const studentId =
    ('studentId' in record && record.studentId) ||
    ('convertedStudentId' in record && record.convertedStudentId);
  if (studentId && !getRecord('students', studentId)) return false;
  if ('rateHistory' in record) return !(record.isDeleted && record.status === 'active');
  if (!('cancelOutcome' in record)) return true;
  if (record.trialId && !getRecord('trialLessons', record.trialId)) return false;
  return (record.status === 'cancelled') === (record.cancelOutcome !== null);
}
