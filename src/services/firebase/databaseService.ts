import { disableNetwork, doc, enableNetwork } from 'firebase/firestore';
import { userProfileSchema } from '../../../domain/records/user';
import type { DatabaseService } from '../backend';
import { ServiceError } from '../serviceError';
import type { FirebaseSdk } from './createFirebaseSdk';
import { mapErrors } from './errors';
import { pushWrites } from './pushWrites';
import { fetchCommitTime } from './receipts';
import { ServerSnapshots } from './serverSnapshots';
import { watchCollection } from './watchCollection';
import { watchStudentChanges } from './watchStudentChanges';

export function createDatabaseService(sdk: FirebaseSdk): DatabaseService {
  const { firestore } = sdk;
  const snapshots = new ServerSnapshots();
  let pendingPushCount = 0;
  let pendingRestart: Promise<void> | null = null;

  /**
   * Overlapping calls share one restart. `enableNetwork` on an enabled network opens a second
   * stream beside each open one, which fails an SDK assertion and stops Firestore until relaunch.
   */
  function restartStreams(): Promise<void> {
    pendingRestart ??= disableNetwork(firestore)
      .then(() => enableNetwork(firestore))
      .finally(() => {
        pendingRestart = null;
      });
    return pendingRestart;
  }

  return {
    watchUserProfile(uid, observer) {
      const unsubscribe = snapshots.watchDocument(doc(firestore, 'users', uid), {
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

    watchCollection: (...parameters) => watchCollection(firestore, snapshots, ...parameters),

    watchStudentChanges: (...parameters) =>
      watchStudentChanges(firestore, snapshots, ...parameters),

    async pushWrites(...parameters) {
      pendingPushCount += 1;
      const outcome = await pushWrites(sdk, ...parameters);
      pendingPushCount -= 1;
      return outcome;
    },

    fetchCommitTime: (teacherId, editId) => fetchCommitTime(firestore, teacherId, editId),

    // Restarting the streams keeps resume tokens and queued writes. A healthy, idle connection is
    // left alone, because Firestore may bill a resumed query as a new one.
    reconnect: () =>
      mapErrors(async () => {
        if (snapshots.isServingCache() || pendingPushCount > 0) await restartStreams();
      }),
  };
}
