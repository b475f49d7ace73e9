import { FieldValue } from 'firebase-admin/firestore';
import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';
import type { CollectionName, RecordOf } from '../../../domain/records/collections';
import { getRecordRef } from './references';

/** A `Transaction` or a `WriteBatch`. */
interface Writer {
  set(ref: DocumentReference, data: DocumentData): unknown;
  update(ref: DocumentReference, data: DocumentData): unknown;
}

/** Creates or replaces `record`. Devices pull by `syncedAt`, so every write of a record must set it. */
export function setRecord<Name extends CollectionName>(
  writer: Writer,
  teacherId: string,
  collection: Name,
  { id, ...fields }: RecordOf<Name>,
): void {
  writer.set(getRecordRef(teacherId, collection, id), addSyncedAt(fields));
}

/** Changes `fields` of an existing record. The commit fails if the record does not exist. */
export function updateRecord<Name extends CollectionName>(
  writer: Writer,
  teacherId: string,
  collection: Name,
  id: string,
  fields: Partial<Omit<RecordOf<Name>, 'id'>>,
): void {
  writer.update(getRecordRef(teacherId, collection, id), addSyncedAt(fields));
}

function addSyncedAt(fields: object): DocumentData {
  return { ...fields, syncedAt: FieldValue.serverTimestamp() };
}
