import { createEmitter } from '../../../dev/standIns/emitter';
import type { RecordWrite } from '../../../domain/edits/edit';
import { COLLECTION_NAMES } from '../../../domain/records/collections';
import type { CollectionName, RecordLists, RecordOf } from '../../../domain/records/collections';
import type { Message } from '../../../domain/records/message';
import type { UserProfile } from '../../../domain/records/user';
import type { AuthUser, PulledRecord } from '../../../src/services/backend';
import { ServiceError } from '../../../src/services/serviceError';
import { evaluateWrites } from './rules';
import type { RecordChange } from './rules';

const MIN_PASSWORD_LENGTH = 6;

export interface MemoryAccount extends AuthUser {
  password: string;
}

interface Receipt {
  syncedAt: number;
  commitIndex: number;
  studentId: string | undefined;
}

/** The accounts and documents that every client shares. Its methods bypass the rules, except `commitEdit`. */
export class MemoryServer {
  /** Emits after every change. */
  readonly changes = createEmitter<void>();
  /** Billable document reads and writes by clients. A test may reset them. */
  readCount = 0;
  writeCount = 0;
  /** Returns how long before its commit the next edit got its `syncedAt`. A test may replace it. */
  getCommitDelayMs = () => 0;
  readonly passwordResetEmails: string[] = [];
  private readonly accountsByEmail = new Map<string, MemoryAccount>();
  private readonly profilesByUid = new Map<string, UserProfile>();
  /** Each collection is in commit order. */
  private readonly collections = new Map<string, Map<string, PulledRecord>>();
  private readonly receiptsByPath = new Map<string, Receipt>();
  private readonly messagesByTeacherId = new Map<string, Map<string, Message>>();
  private lastServerTime = 0;
  private accountCount = 0;

  constructor(readonly getTimestamp: () => number) {}

  createAccount(email: string, password: string, uid = `user${++this.accountCount}`): AuthUser {
    if (!email.includes('@')) throw new ServiceError('invalidEmail');
    if (password.length < MIN_PASSWORD_LENGTH) throw new ServiceError('weakPassword');
    if (this.findAccount(email)) throw new ServiceError('emailInUse');
    const user = { uid, email: email.toLowerCase() };
    this.accountsByEmail.set(user.email, { ...user, password });
    return user;
  }

  findAccount(email: string) {
    return this.accountsByEmail.get(email.toLowerCase());
  }

  /** Removes the account, its profile and its studio. Signed-in clients keep their tokens. */
  deleteAccount({ uid, email }: AuthUser) {
    this.accountsByEmail.delete(email);
    for (const collection of COLLECTION_NAMES) this.getCollection(uid, collection).clear();
    this.profilesByUid.delete(uid);
    this.changes.emit();
  }

  getProfile(uid: string) {
    return this.profilesByUid.get(uid) ?? null;
  }

  setProfile(uid: string, profile: UserProfile) {
    this.profilesByUid.set(uid, profile);
    this.changes.emit();
  }

  getRecord<Name extends CollectionName>(teacherId: string, collection: Name, id: string) {
    return this.getCollection(teacherId, collection).get(id)?.record as RecordOf<Name> | undefined;
  }

  /** Lists every record of a studio, tombstones included. */
  listRecords(teacherId: string) {
    return Object.fromEntries(
      COLLECTION_NAMES.map((collection) => [
        collection,
        this.listChanges(teacherId, collection, 0).map(({ record }) => record),
      ]),
    ) as unknown as Required<RecordLists>;
  }

  listChanges(teacherId: string, collection: CollectionName, afterSyncedAt: number) {
    const entries = this.getCollection(teacherId, collection).values();
    return [...entries].filter(({ syncedAt }) => syncedAt > afterSyncedAt);
  }

  /** Creates or replaces records as a Cloud Function would, each with its own `syncedAt`. */
  setRecords(teacherId: string, recordLists: RecordLists) {
    for (const collection of COLLECTION_NAMES) {
      for (const record of recordLists[collection] ?? []) {
        this.storeChanges(teacherId, [{ collection, record }], this.advanceServerTime());
      }
    }
    this.changes.emit();
  }

  /** Commits an edit with its receipt, and returns false if the rules deny it. */
  commitEdit(
    teacherId: string,
    writes: readonly RecordWrite[],
    editId: string,
    studentId?: string,
  ) {
    if (this.getReceipt(teacherId, editId)) return false;
    const changes = evaluateWrites(
      teacherId,
      writes,
      (collection, id) => this.getRecord(teacherId, collection, id),
      this.getTimestamp(),
    );
    if (!changes) return false;
    const syncedAt = this.advanceServerTime() - this.getCommitDelayMs() * 1000;
    this.storeChanges(teacherId, changes, syncedAt);
    const commitIndex = this.receiptsByPath.size;
    this.receiptsByPath.set(`${teacherId}/${editId}`, { syncedAt, commitIndex, studentId });
    this.writeCount += changes.length + 1;
    this.changes.emit();
    return true;
  }

  getReceipt(teacherId: string, editId: string) {
    return this.receiptsByPath.get(`${teacherId}/${editId}`);
  }

  listReceipts(teacherId: string) {
    return [...this.receiptsByPath]
      .filter(([path]) => path.startsWith(`${teacherId}/`))
      .map(([, receipt]) => receipt);
  }

  /** Lists a studio's messages, newest first. */
  listMessages(teacherId: string) {
    const messages = [...(this.messagesByTeacherId.get(teacherId)?.values() ?? [])];
    return messages.reverse().sort((first, second) => second.sentAt - first.sentAt);
  }

  /** Creates or replaces messages by id. */
  setMessages(teacherId: string, messages: readonly Message[]) {
    const messagesById = this.messagesByTeacherId.get(teacherId) ?? new Map<string, Message>();
    for (const message of messages) messagesById.set(message.id, message);
    this.messagesByTeacherId.set(teacherId, messagesById);
    this.changes.emit();
  }

  /** Returns epoch microseconds that increase with each call. */
  private advanceServerTime() {
    this.lastServerTime = Math.max(this.getTimestamp() * 1000, this.lastServerTime + 1);
    return this.lastServerTime;
  }

  private storeChanges(teacherId: string, changes: readonly RecordChange[], syncedAt: number) {
    for (const { collection, record } of changes) {
      const entries = this.getCollection(teacherId, collection);
      entries.delete(record.id);
      entries.set(record.id, { record, syncedAt });
    }
  }

  private getCollection(teacherId: string, collection: CollectionName) {
    const path = `${teacherId}/${collection}`;
    if (!this.collections.has(path)) this.collections.set(path, new Map());
    return this.collections.get(path)!;
  }
}
