import type { Auth } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import { userProfileSchema } from '../../../domain/records/user';
import type { DatabaseService } from '../backend';
import { ServiceError } from '../serviceError';
import { mapErrors } from './errors';
import type { FirestoreConnection } from './firestoreConnection';
import { pushWrites } from './pushWrites';
import { fetchCommitTime } from './receipts';
import { ServerSnapshots } from './serverSnapshots';
import { watchCollection } from './watchCollection';
import { watchStudentChanges } from './watchStudentChanges';

export function createDatabaseService(
  auth: Auth,
  connection: FirestoreConnection,
): DatabaseService {
  const snapshots = new ServerSnapshots();

  return {
    watchUserProfile(uid, observer) {
      const unsubscribe = snapshots.watchDocument(doc(connection.firestore, 'users', uid), {
        onValue(snapshot) {
          const result = userProfileSchema.safeParse(snapshot.data());
          if (result.success || !snapshot.exists()) {
            observer.onValue(result.data ?? null);
            return;
          }
          unsubscribe();
          observer.onError(new ServiceError('unknown', { cause: result.error }));
        },
        onError: (error) => observer.onError(error),
      });
      return unsubscribe;
    },

    watchCollection: (...parameters) =>
      watchCollection(connection.firestore, snapshots, ...parameters),

    watchStudentChanges: (...parameters) =>
      watchStudentChanges(connection.firestore, snapshots, ...parameters),

    pushWrites: (...parameters) =>
      connection.trackPush(pushWrites(auth, connection.firestore, ...parameters)),

    fetchCommitTime: (teacherId, editId) =>
      fetchCommitTime(connection.firestore, teacherId, editId),

    // Restarting the streams keeps resume tokens and queued writes. A healthy, idle connection is
    // left alone, because Firestore may bill a resumed query as a new one.
    reconnect: () =>
      mapErrors(async () => {
        if (snapshots.isServingCache() || connection.hasPendingPush()) {
          await connection.restartStreams();
        }
      }),
  };
}
