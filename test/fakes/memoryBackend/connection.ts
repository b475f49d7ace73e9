import { createEmitter } from '../../../dev/standIns/emitter';
import type { AuthUser, Observer } from '../../../src/services/backend';
import { ServiceError } from '../../../src/services/serviceError';
import type { ServiceErrorCode, Unsubscribe } from '../../../src/services/serviceError';
import type { MemoryServer } from './server';

/** One client's link to the server: who is signed in, and whether the network is up. */
export class MemoryConnection {
  /** Emits when the user or the network changes. */
  readonly changes = createEmitter<void>();
  private readonly listenerErrors = createEmitter<ServiceError>();
  private isOnline = true;

  constructor(
    readonly server: MemoryServer,
    public user: AuthUser | null,
  ) {}

  setUser(user: AuthUser | null) {
    this.user = user;
    this.changes.emit();
  }

  setIsOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.changes.emit();
  }

  assertOnline() {
    if (!this.isOnline) throw new ServiceError('offline');
  }

  requireUser() {
    this.assertOnline();
    if (!this.user) throw new ServiceError('unauthenticated');
    return this.user;
  }

  /** Callers resume in the order of their calls. */
  waitUntilOnline() {
    return new Promise<void>((resolve) => {
      if (this.isOnline) return resolve();
      const unsubscribe = this.changes.subscribe(() => {
        if (!this.isOnline) return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** Ends every open listener with an error. */
  failListeners(code: ServiceErrorCode) {
    this.listenerErrors.emit(new ServiceError(code));
  }

  /**
   * Calls `poll` asynchronously while online: once at first, then after changes on the server.
   * The listener ends with an error as soon as `canRead` is false.
   */
  watchServer(
    canRead: () => boolean,
    observer: Pick<Observer<never>, 'onError'>,
    poll: (isFirstPoll: boolean) => void,
  ): Unsubscribe {
    let isFirstPoll = true;
    let isScheduled = false;
    let isEnded = false;

    const schedulePoll = () => {
      if (isScheduled) return;
      isScheduled = true;
      void Promise.resolve().then(() => {
        isScheduled = false;
        if (isEnded || !this.isOnline) return;
        if (!canRead()) return endWithError(new ServiceError('refused'));
        poll(isFirstPoll);
        isFirstPoll = false;
      });
    };
    const subscriptions = [
      this.server.changes.subscribe(schedulePoll),
      this.changes.subscribe(schedulePoll),
      this.listenerErrors.subscribe(endWithError),
    ];

    function endListener() {
      isEnded = true;
      for (const unsubscribe of subscriptions) unsubscribe();
    }

    function endWithError(error: ServiceError) {
      endListener();
      observer.onError(error);
    }

    schedulePoll();
    return endListener;
  }

  /** Reports a copy of `getValue()` at first and whenever it changes. */
  watchValue<Value>(canRead: () => boolean, observer: Observer<Value>, getValue: () => Value) {
    let reportedJson: string | undefined;
    return this.watchServer(canRead, observer, () => {
      const json = JSON.stringify(getValue());
      if (json === reportedJson) return;
      reportedJson = json;
      this.server.readCount += 1;
      observer.onValue(JSON.parse(json) as Value);
    });
  }

  /** Returns whether the user owns the studio, or is an approved parent in family `familyId`. */
  canReadFamily(teacherId: string, familyId: string | null | undefined) {
    if (!this.user) return false;
    const membership = this.server.getProfile(this.user.uid)?.memberships[teacherId];
    const isParent = membership?.status === 'approved' && membership.familyId === familyId;
    return this.user.uid === teacherId || isParent;
  }
}
