import { arrayRemove, arrayUnion, doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import type { DocumentReference, Firestore } from 'firebase/firestore';
import type { RecordWrite } from '../../../domain/edits/edit';
import { addReceipt } from './receipts';
import { getCollectionRef, getTeacherRef } from './references';

/**
 * Merges `writes` in one batch that also creates the edit's receipt and keeps
 * `Teacher.activeStudentIds` in step with them.
 */
export function commitWrites(
  firestore: Firestore,
  teacherId: string,
  writes: readonly RecordWrite[],
  editId: string,
  billedStudentId?: string,
): Promise<void> {
  const batch = writeBatch(firestore);
  const teacherRef = getTeacherRef(firestore, teacherId);

  function mergeFields(ref: DocumentReference, fields: object): void {
    batch.set(ref, { ...fields, syncedAt: serverTimestamp() }, { merge: true });
  }

  for (const { collection, id, fields } of writes) {
    const ref =
      collection === 'teachers'
        ? teacherRef
        : doc(getCollectionRef(firestore, teacherId, collection), id);
    mergeFields(ref, fields);
    if (collection === 'students' && fields.status) {
      const activeStudentIds = fields.status === 'active' ? arrayUnion(id) : arrayRemove(id);
      mergeFields(teacherRef, { activeStudentIds });
    }
  }
  addReceipt(batch, firestore, teacherId, editId, billedStudentId);
  return batch.commit();
}
