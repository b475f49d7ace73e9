import { initializeApp } from 'firebase/app';
import type { FirebaseApp, FirebaseOptions } from 'firebase/app';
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
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The URL that precedes a function's name, without a trailing slash. */
  functionsUrl: string;
}

/** Initializes one Firebase app. Apps with different `appName`s share no user and no cache. */
export function createFirebaseSdk(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseSdk {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = initializeFirestore(app, {
    // The persisted edit queue is JSON, which also omits undefined fields.
    ignoreUndefinedProperties: true,
    // The app has its own cache. The default collector would keep a second copy of a first sync.
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
  const functions = getFunctions(app);
  const functionsUrl = `https://${functions.region}-${options.projectId}.cloudfunctions.net`;
  return { app, auth, firestore, functions, functionsUrl };
}
