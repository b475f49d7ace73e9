import { doc, getDocFromServer, serverTimestamp } from 'firebase/firestore';
import type { DocumentReference, Firestore, WriteBatch } from 'firebase/firestore';
import { mapErrors } from './errors';
import { getCollectionRef } from './references';
import { toMicroseconds } from './watchCollection';

/** The rules let a receipt be created but not updated, so a batch that repeats `editId` is denied. */
export function addReceipt(
  batch: WriteBatch,
  firestore: Firestore,
  teacherId: string,
  editId: string,
  billedStudentId: string | undefined,
): void {
  batch.set(getReceiptRef(firestore, teacherId, editId), {
    ...(billedStudentId && { studentId: billedStudentId }),
    syncedAt: serverTimestamp(),
  });
}

export function fetchCommitTime(
  firestore: Firestore,
  teacherId: string,
  editId: string,
): Promise<number | null> {
  return mapErrors(async () => {
    const receipt = await getDocFromServer(getReceiptRef(firestore, teacherId, editId));
    return receipt.exists() ? toMicroseconds(receipt.get('syncedAt')) : null;
  });
}

function getReceiptRef(firestore: Firestore, teacherId: string, editId: string): DocumentReference {
  return doc(getCollectionRef(firestore, teacherId, 'receipts'), editId);
}
