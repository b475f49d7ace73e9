import { doc, limit, orderBy, query, where } from 'firebase/firestore';
import type { Firestore } from 'firebase/firestore';
import type { Observer } from '../backend';
import type { Unsubscribe } from '../serviceError';
import { getCollectionRef } from './references';
import type { ServerSnapshots } from './serverSnapshots';

/** A parent may not read slots, payments or adjustments. Their edits' receipts name the student. */
const WATCHED_COLLECTIONS = ['occurrences', 'invoices', 'receipts'] as const;

/**
 * Every write sets `syncedAt`, so the newest document of a collection reveals any change to it:
 * subscribing costs four document reads, and each change one more. The first signal comes when
 * all listeners are current, which covers a change made before that moment.
 */
export function watchStudentChanges(
  firestore: Firestore,
  snapshots: ServerSnapshots,
  teacherId: string,
  studentId: string,
  observer: Observer<void>,
): Unsubscribe {
  const loadingCollections = new Set<string>();

  function createObserver(collection: string): Observer<unknown> {
    loadingCollections.add(collection);
    return {
      onValue() {
        loadingCollections.delete(collection);
        if (loadingCollections.size === 0) observer.onValue();
      },
      onError(error) {
        unsubscribeAll();
        observer.onError(error);
      },
    };
  }

  function unsubscribeAll(): void {
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  const studentRef = doc(getCollectionRef(firestore, teacherId, 'students'), studentId);
  const subscriptions = [
    snapshots.watchDocument(studentRef, createObserver('students')),
    ...WATCHED_COLLECTIONS.map((collection) => {
      const newestRecordQuery = query(
        getCollectionRef(firestore, teacherId, collection),
        where('studentId', '==', studentId),
        orderBy('syncedAt', 'desc'),
        limit(1),
      );
      return snapshots.watchQuery(newestRecordQuery, createObserver(collection));
    }),
  ];
  return unsubscribeAll;
}
