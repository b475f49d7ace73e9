import type { DocumentData } from 'firebase-admin/firestore';
import { getAdminFirestore } from '../emulator/admin';

/**
 * Reads every document of the studio by path. It discovers the collections itself, so it also
 * finds those that export and deletion do not know.
 */
export async function readStudioDocuments(teacherId: string) {
  const firestore = getAdminFirestore();
  const collections = await firestore.listCollections();
  const subcollections = await firestore.doc(`teachers/${teacherId}`).listCollections();
  const queries = [
    ...subcollections,
    ...collections.map((collection) => collection.where('teacherId', '==', teacherId)),
  ];
  const querySnapshots = await Promise.all(queries.map((query) => query.get()));
  const documents = [
    ...(await firestore.getAll(...collections.map((collection) => collection.doc(teacherId)))),
    ...querySnapshots.flatMap(({ docs }) => docs),
  ];
  return Object.fromEntries(
    documents
      .filter(({ exists }) => exists)
      .map((document) => [document.ref.path, document.data()]),
  ) as Record<string, DocumentData>;
}
