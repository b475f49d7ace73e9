import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import type { Auth, User } from 'firebase/auth';
import type { AuthService, AuthUser } from '../backend';
import { ServiceError } from '../serviceError';
import type { FirebaseSdk } from './createFirebaseSdk';
import { getFirebaseErrorCode, mapErrors, toServiceError } from './errors';

export function createAuthService({ auth }: FirebaseSdk): AuthService {
  return {
    watchUser: (onUser) => onAuthStateChanged(auth, (user) => onUser(user && toAuthUser(user))),
    signIn: (email, password) =>
      mapErrors(async () => {
        const { user } = await signInWithEmailAndPassword(auth, email, password);
        return toAuthUser(user);
      }),
    signUp: (email, password) =>
      mapErrors(async () => {
        const { user } = await createUserWithEmailAndPassword(auth, email, password);
        return toAuthUser(user);
      }),
    sendPasswordReset: (email) =>
      sendPasswordResetEmail(auth, email).catch((error: unknown) => {
        if (getFirebaseErrorCode(error) !== 'auth/user-not-found') throw toServiceError(error);
      }),
    signOut: () => mapErrors(() => signOut(auth)),
  };
}

/** Waits until the persisted user is restored, and throws if nobody is signed in. */
export async function requireUser(auth: Auth): Promise<User> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new ServiceError('unauthenticated');
  return auth.currentUser;
}

function toAuthUser({ uid, email }: User): AuthUser {
  return { uid, email: email ?? '' };
}
