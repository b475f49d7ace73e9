import { orderBy, query, startAfter, Timestamp } from 'firebase/firestore';
import type { Firestore, QueryDocumentSnapshot } from 'firebase/firestore';
import { parseRecord } from '../../../domain/records/collections';
import type { CollectionName } from '../../../domain/records/collections';
import type { Observer, PulledRecord } from '../backend';
import type { Unsubscribe } from '../serviceError';
import { parseDocuments } from './parseDocuments';
import { getCollectionRef, getTeacherRef } from './references';
import { mapObserver } from './serverSnapshots';
import type { ServerSnapshots } from './serverSnapshots';

const MICROSECONDS_PER_SECOND = 1_000_000;
const NANOSECONDS_PER_MICROSECOND = 1000;

export function watchCollection(
  firestore: Firestore,
  snapshots: ServerSnapshots,
  teacherId: string,
  collection: CollectionName,
  afterSyncedAt: number,
  observer: Observer<PulledRecord[]>,
): Unsubscribe {
  function toPulledRecords(documents: readonly QueryDocumentSnapshot[]): PulledRecord[] {
    return parseDocuments(documents, (document) => {
      const data = document.data();
      return {
        record: parseRecord(collection, document.id, data),
        syncedAt: toMicroseconds(data.syncedAt),
      };
    }).filter(({ syncedAt }) => syncedAt > afterSyncedAt);
  }

  if (collection === 'teachers') {
    return snapshots.watchDocument(
      getTeacherRef(firestore, teacherId),
      mapObserver(observer, (snapshot) => toPulledRecords(snapshot.exists() ? [snapshot] : [])),
    );
  }
  // A pending server timestamp sorts after every timestamp, but matches no `where` filter. With
  // `startAfter` its document stays in the result and marks the snapshot as pending, so the
  // caller's cursor cannot pass a server change that the pending write hides.
  const changesQuery = query(
    getCollectionRef(firestore, teacherId, collection),
    orderBy('syncedAt'),
    startAfter(fromMicroseconds(afterSyncedAt)),
  );
  return snapshots.watchQuery(
    changesQuery,
    mapObserver(observer, ({ changedDocuments }) => toPulledRecords(changedDocuments)),
  );
}

export function toMicroseconds(value: unknown): number {
  if (!(value instanceof Timestamp)) throw new Error('syncedAt must be a timestamp.');
  return (
    value.seconds * MICROSECONDS_PER_SECOND +
    Math.floor(value.nanoseconds / NANOSECONDS_PER_MICROSECOND)
  );
}

function fromMicroseconds(microseconds: number): Timestamp {
  const seconds = Math.floor(microseconds / MICROSECONDS_PER_SECOND);
  const remainder = microseconds - seconds * MICROSECONDS_PER_SECOND;
  return new Timestamp(seconds, remainder * NANOSECONDS_PER_MICROSECOND);
}
