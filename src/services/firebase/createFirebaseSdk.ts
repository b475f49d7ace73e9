import type { FirebaseApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import type { Auth, Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import type { Firestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { Functions } from 'firebase/functions';

/** The SDK instances of one Firebase app. */
export interface FirebaseSdk {
  auth: Auth;
  functions: Functions;
  /** The URL that precedes a function's name, without a trailing slash. */
  functionsUrl: string;
  /** An app has one Firestore instance at a time, so terminate the previous one first. */
  createFirestore(): Firestore;
}

export function createFirebaseSdk(app: FirebaseApp, persistence: Persistence): FirebaseSdk {
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);
  return {
    auth,
    functions,
    functionsUrl: `https://${functions.region}-${app.options.projectId}.cloudfunctions.net`,
    createFirestore: () =>
      initializeFirestore(app, {
        // The persisted edit queue is JSON, which also omits undefined fields.
        ignoreUndefinedProperties: true,
        // The app has its own cache. The default collector would keep a second copy of a first sync.
        localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
      }),
  };
}
