import { getFirestore } from 'firebase-admin/firestore';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import type { CollectionName } from '../../../domain/records/collections';

type SubcollectionName = Exclude<CollectionName, 'teachers'> | 'messages';

export function getUserRef(uid: string): DocumentReference {
  return getFirestore().collection('users').doc(uid);
}

export function getTeacherRef(teacherId: string): DocumentReference {
  return getFirestore().collection('teachers').doc(teacherId);
}

export function getCollectionRef(
  teacherId: string,
  collection: SubcollectionName,
): CollectionReference {
  return getTeacherRef(teacherId).collection(collection);
}

export function getRecordRef(
  teacherId: string,
  collection: CollectionName,
  id: string,
): DocumentReference {
  return collection === 'teachers'
    ? getTeacherRef(teacherId)
    : getCollectionRef(teacherId, collection).doc(id);
}
