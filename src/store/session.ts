import type { Role, UserProfile } from '../../domain/records/user';
import type { AuthUser } from '../services/backend';

interface RoleSession {
  status: Role;
  user: AuthUser;
  profile: UserProfile;
  /** Auth no longer holds this user. The data stays usable, and syncs after `renewSignIn`. */
  isExpired: boolean;
}

/** An account that the server has not given a role yet. */
interface SetupSession {
  status: 'needsSetup';
  user: AuthUser;
  /** The role that the user was signing up for on this device, if any. */
  signUpRole: Role | null;
  /** The studio name that was typed before the sign-up was interrupted, or an empty string. */
  studioName: string;
}

export type Session = { status: 'loading' } | { status: 'signedOut' } | SetupSession | RoleSession;

export interface Credentials {
  email: string;
  password: string;
}

/** Each action rejects with `ServiceError`, and resolves once the session shows its result. */
export interface SessionActions {
  signIn(email: string, password: string): Promise<void>;
  signUpTeacher(details: Credentials & { studioName: string }): Promise<void>;
  /** Creates the account only. The server gives the role when a join code is redeemed. */
  signUpParent(credentials: Credentials): Promise<void>;
  completeStudioSetup(studioName: string): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  renewSignIn(password: string): Promise<void>;
  /** Clears the device, unsent edits included. */
  signOut(): Promise<void>;
}
