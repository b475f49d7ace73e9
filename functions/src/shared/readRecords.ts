import { FieldPath } from 'firebase-admin/firestore';
import type { DocumentData, DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import { parseRecord } from '../../../domain/records/collections';
import type { CollectionName, RecordLists, RecordOf } from '../../../domain/records/collections';
import type { Teacher } from '../../../domain/records/teacher';
import { userProfileSchema } from '../../../domain/records/user';
import type { UserProfile } from '../../../domain/records/user';
import type { StudentRecords, Studio } from '../../../domain/studio/studio';
import { buildStudio, StudioIndex } from '../../../domain/studio/studioIndex';
import { getCollectionRef, getRecordRef, getUserRef } from './references';

type RecordSubcollectionName = Exclude<CollectionName, 'teachers'>;

/** The collections whose records have a `studentId`. */
const STUDENT_COLLECTIONS = [
  'slots',
  'occurrences',
  'payments',
  'adjustments',
  'invoices',
] as const;

export async function readUserProfile(
  uid: string,
  transaction?: Transaction,
): Promise<UserProfile | undefined> {
  const data = await readDocument(getUserRef(uid), transaction);
  return data && userProfileSchema.parse(data);
}

/** Reads one record, which may be a tombstone. */
export async function readRecord<Name extends CollectionName>(
  teacherId: string,
  collection: Name,
  id: string,
  transaction?: Transaction,
): Promise<RecordOf<Name> | undefined> {
  const data = await readDocument(getRecordRef(teacherId, collection, id), transaction);
  return data && parseRecord(collection, id, data);
}

/** Reads the records of `collection` whose fields equal those of `filter`, tombstones included. */
export async function queryRecords<Name extends RecordSubcollectionName>(
  teacherId: string,
  collection: Name,
  filter: Partial<RecordOf<Name>> = {},
  transaction?: Transaction,
): Promise<RecordOf<Name>[]> {
  const query = Object.entries(filter).reduce<Query>(
    (filteredQuery, [field, value]) => filteredQuery.where(field, '==', value),
    getCollectionRef(teacherId, collection),
  );
  return runRecordQuery(collection, query, transaction);
}

/** Returns undefined if the student is absent or deleted. */
export async function loadStudentRecords(
  teacherId: string,
  studentId: string,
): Promise<StudentRecords | undefined> {
  const [student, recordLists] = await Promise.all([
    readRecord(teacherId, 'students', studentId),
    queryRecordLists(teacherId, [studentId]),
  ]);
  if (!student) return undefined;
  return new StudioIndex({ ...recordLists, students: [student] }).buildStudentRecords(studentId);
}

/** Reads 1 to 30 students, the limit of an `in` filter, with one query per collection. */
export async function loadStudentGroup(
  teacher: Teacher,
  studentIds: readonly string[],
): Promise<Studio['students']> {
  const [students, recordLists] = await Promise.all([
    runRecordQuery(
      'students',
      getCollectionRef(teacher.id, 'students').where(FieldPath.documentId(), 'in', studentIds),
    ),
    queryRecordLists(teacher.id, studentIds),
  ]);
  return buildStudio({ ...recordLists, students, teachers: [teacher] }).students;
}

async function queryRecordLists(
  teacherId: string,
  studentIds: readonly string[],
): Promise<RecordLists> {
  const entries = await Promise.all(
    STUDENT_COLLECTIONS.map(async (collection) => {
      const query = getCollectionRef(teacherId, collection).where('studentId', 'in', studentIds);
      return [collection, await runRecordQuery(collection, query)];
    }),
  );
  return Object.fromEntries(entries);
}

async function runRecordQuery<Name extends RecordSubcollectionName>(
  collection: Name,
  query: Query,
  transaction?: Transaction,
): Promise<RecordOf<Name>[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => parseRecord(collection, document.id, document.data()));
}

async function readDocument(
  ref: DocumentReference,
  transaction?: Transaction,
): Promise<DocumentData | undefined> {
  const snapshot = await (transaction ? transaction.get(ref) : ref.get());
  return snapshot.data();
}
