import { collection, doc } from 'firebase/firestore';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase/firestore';
import type { CollectionName } from '../../../domain/records/collections';

export function getTeacherRef(firestore: Firestore, teacherId: string): DocumentReference {
  return doc(firestore, 'teachers', teacherId);
}

export function getCollectionRef(
  firestore: Firestore,
  teacherId: string,
  name: Exclude<CollectionName, 'teachers'> | 'messages' | 'receipts',
): CollectionReference {
  return collection(getTeacherRef(firestore, teacherId), name);
}
