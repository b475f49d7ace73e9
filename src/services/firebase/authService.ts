import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import type { Auth, User } from 'firebase/auth';
import type { AuthService, AuthUser } from '../backend';
import { getFirebaseErrorCode, mapErrors, toServiceError } from './errors';
import type { FirestoreConnection } from './firestoreConnection';

export function createAuthService(auth: Auth, connection: FirestoreConnection): AuthService {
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
    signOut: () =>
      mapErrors(async () => {
        await connection.reset();
        await signOut(auth);
      }),
  };
}

function toAuthUser({ uid, email }: User): AuthUser {
  return { uid, email: email ?? '' };
}
