import type { Callable } from '../../domain/api/callable';
import type { RecordWrite } from '../../domain/edits/edit';
import type { CollectionName, StudioRecord } from '../../domain/records/collections';
import type { Message } from '../../domain/records/message';
import type { Role, UserProfile } from '../../domain/records/user';
import type { ServiceError, Unsubscribe } from './serviceError';

export interface AuthUser {
  uid: string;
  email: string;
}

/** Methods reject with `ServiceError`. */
export interface AuthService {
  /** Reports the restored user, which can take 60 s offline, and every later change. */
  watchUser(onUser: (user: AuthUser | null) => void): Unsubscribe;
  signIn(email: string, password: string): Promise<AuthUser>;
  signUp(email: string, password: string): Promise<AuthUser>;
  /** Resolves whether or not `email` has an account. */
  sendPasswordReset(email: string): Promise<void>;
  /** Also ends every database listener and discards the pushes that were not sent. */
  signOut(): Promise<void>;
}

export interface FunctionsService {
  /** Rejects with `ServiceError`. */
  callFunction<Request, Response>(
    callable: Callable<Request, Response>,
    request: Request,
  ): Promise<Response>;
  /** Returns the public URL of the HTTP function `name`. */
  getFunctionUrl(name: string): string;
}

export interface PulledRecord {
  record: StudioRecord;
  /** The server's write timestamp in epoch microseconds. */
  syncedAt: number;
}

/**
 * - `committed`: the server applied the writes.
 * - `refused`: the rules denied the writes while the teacher was authenticated.
 * - `deferred`: the teacher is not authenticated or the failure is transient; push again later.
 */
export type PushOutcome = 'committed' | 'refused' | 'deferred';

export interface Observer<Value> {
  onValue(value: Value): void;
  /** The subscription has ended; subscribe again to retry. */
  onError(error: ServiceError): void;
}

/** Observers receive only state that the server confirmed, never cached or pending state. */
export interface DatabaseService {
  /** Reports null when `users/{uid}` does not exist. */
  watchUserProfile(uid: string, observer: Observer<UserProfile | null>): Unsubscribe;
  /**
   * Reports the records whose `syncedAt` is greater than `afterSyncedAt`, then each later change.
   * The first report may be empty.
   */
  watchCollection(
    teacherId: string,
    collection: CollectionName,
    afterSyncedAt: number,
    observer: Observer<PulledRecord[]>,
  ): Unsubscribe;
  /**
   * Commits `writes` atomically with the create-only receipt `teachers/{teacherId}/receipts/{editId}`,
   * so the rules refuse a replay. The promise stays pending while offline and never rejects.
   * The receipt stores `billedStudentId`, which signals the edit to `watchStudentChanges`.
   */
  pushWrites(
    teacherId: string,
    writes: readonly RecordWrite[],
    editId: string,
    billedStudentId?: string,
  ): Promise<PushOutcome>;
  /**
   * Returns the `syncedAt` of the edit's receipt, or null if the edit was never committed. Rejects
   * with `ServiceError` if the server does not answer.
   */
  fetchCommitTime(teacherId: string, editId: string): Promise<number | null>;
  /** Signals a change to the student or any of its records, for that student's parent. */
  watchStudentChanges(teacherId: string, studentId: string, observer: Observer<void>): Unsubscribe;
  /** Skips the SDK's reconnection backoff. */
  reconnect(): Promise<void>;
}

export interface ThreadAddress {
  teacherId: string;
  familyId: string;
}

export interface ChatService {
  /** Reports the newest `messageCount` messages, newest first, and every later change. */
  watchLatestMessages(
    thread: ThreadAddress,
    messageCount: number,
    observer: Observer<Message[]>,
  ): Unsubscribe;
  /** Fetches up to `messageCount` messages older than `oldestMessage`, newest first. */
  fetchEarlierMessages(
    thread: ThreadAddress,
    oldestMessage: Message,
    messageCount: number,
  ): Promise<Message[]>;
  /**
   * Reports the unread messages addressed to `readerRole`. A teacher omits `familyId` to cover
   * every thread.
   */
  watchUnreadMessages(
    scope: { teacherId: string; familyId?: string },
    readerRole: Role,
    observer: Observer<Message[]>,
  ): Unsubscribe;
  sendMessage(
    thread: ThreadAddress,
    message: Pick<Message, 'id' | 'senderRole' | 'body'>,
  ): Promise<void>;
}

interface PlanStatus {
  plan: 'free' | 'pro';
  planExpiresAt: number | null;
}

/** Methods reject with `ServiceError`. */
export interface Billing {
  /** The price text of the store's offer, or null when store purchases are unavailable. */
  priceLabel: string | null;
  getPlan(): Promise<PlanStatus>;
  purchase(): Promise<PlanStatus>;
  restore(): Promise<PlanStatus>;
}
