import { onSnapshot, snapshotEqual } from 'firebase/firestore';
import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
  QuerySnapshot,
  SnapshotMetadata,
} from 'firebase/firestore';
import type { Observer } from '../backend';
import type { Unsubscribe } from '../serviceError';
import { toServiceError } from './errors';

interface QueryResult {
  documents: QueryDocumentSnapshot[];
  /** The documents that were added or modified since the previous result. */
  changedDocuments: QueryDocumentSnapshot[];
}

// A snapshot that becomes confirmed without a data change arrives only as a metadata change.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/**
 * Listens to Firestore and reports only state that the server confirmed. Changes that arrive in a
 * cached or pending snapshot are reported with the next confirmed one.
 */
export class ServerSnapshots {
  private readonly cachedListeners = new Set<object>();

  /** Returns whether a listener's latest snapshot came from the cache, as it does while offline. */
  isServingCache(): boolean {
    return this.cachedListeners.size > 0;
  }

  watchDocument(ref: DocumentReference, observer: Observer<DocumentSnapshot>): Unsubscribe {
    let reportedSnapshot: DocumentSnapshot | undefined;
    return this.trackListener<DocumentSnapshot>(
      (onNext, onError) => onSnapshot(ref, LISTEN_OPTIONS, onNext, onError),
      {
        onError: (error) => observer.onError(error),
        onValue(snapshot) {
          if (!isConfirmed(snapshot.metadata)) return;
          if (reportedSnapshot && snapshotEqual(snapshot, reportedSnapshot)) return;
          reportedSnapshot = snapshot;
          observer.onValue(snapshot);
        },
      },
    );
  }

  watchQuery(query: Query, observer: Observer<QueryResult>): Unsubscribe {
    const changedIds = new Set<string>();
    let hasReported = false;
    return this.trackListener<QuerySnapshot>(
      (onNext, onError) => onSnapshot(query, LISTEN_OPTIONS, onNext, onError),
      {
        onError: (error) => observer.onError(error),
        onValue(snapshot) {
          for (const change of snapshot.docChanges()) changedIds.add(change.doc.id);
          if (!isConfirmed(snapshot.metadata) || (hasReported && changedIds.size === 0)) return;
          const documents = snapshot.docs;
          const changedDocuments = documents.filter(({ id }) => changedIds.has(id));
          changedIds.clear();
          hasReported = true;
          observer.onValue({ documents, changedDocuments });
        },
      },
    );
  }

  private trackListener<Snapshot extends { metadata: SnapshotMetadata }>(
    subscribe: (
      onNext: (snapshot: Snapshot) => void,
      onError: (error: unknown) => void,
    ) => Unsubscribe,
    observer: Observer<Snapshot>,
  ): Unsubscribe {
    const unsubscribe = subscribe(
      (snapshot) => {
        if (snapshot.metadata.fromCache) this.cachedListeners.add(observer);
        else this.cachedListeners.delete(observer);
        observer.onValue(snapshot);
      },
      (error) => {
        this.cachedListeners.delete(observer);
        observer.onError(toServiceError(error));
      },
    );
    return () => {
      this.cachedListeners.delete(observer);
      unsubscribe();
    };
  }
}

/** Returns an observer that passes each value to `observer` through `mapValue`. */
export function mapObserver<Source, Value>(
  observer: Observer<Value>,
  mapValue: (source: Source) => Value,
): Observer<Source> {
  return {
    onValue: (source) => observer.onValue(mapValue(source)),
    onError: (error) => observer.onError(error),
  };
}

function isConfirmed({ fromCache, hasPendingWrites }: SnapshotMetadata): boolean {
  return !fromCache && !hasPendingWrites;
}
