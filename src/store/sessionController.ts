import { createStore } from 'zustand/vanilla';
import type { UserProfile } from '../../domain/records/user';
import type { AuthUser } from '../services/backend';
import type { Unsubscribe } from '../services/serviceError';
import type { Services } from '../services/services';
import { RetryingSubscription } from '../sync/retryingSubscription';
import { RetryTimer } from '../sync/retryTimer';
import type { DeviceValueStore } from './deviceValueStore';
import type { Session } from './session';
import {
  clearRemindersAndMedia,
  clearStorage,
  EMPTY_SESSION,
  readSession,
  writeSession,
} from './sessionStorage';
import type { Account, SignUp } from './sessionStorage';
import type { StudioStore } from './studioStore';

export type SessionServices = Pick<
  Services,
  'auth' | 'database' | 'storage' | 'push' | 'mediaStore'
>;

/**
 * Derives the session from the stored account, Auth and the server's profile, and opens and closes
 * the account's stores. Every transition runs as one task of a serial queue.
 */
export class SessionController {
  readonly state = createStore<Session>(() => ({ status: 'loading' }));
  /** The account whose stores are open. */
  private account: Account | null = null;
  private signUp: SignUp | null = null;
  /** Undefined until Auth has restored its user. */
  private authUser: AuthUser | null | undefined;
  private isOnline = true;
  private hasProfileError = false;
  private isSetupHidden = false;
  private isClearingPending = false;
  private isDisposed = false;
  private lastTask: Promise<void> = Promise.resolve();
  private profileSubscription: RetryingSubscription<UserProfile | null> | null = null;
  private unsubscribeFromAuth: Unsubscribe | null = null;
  private readonly restartTimer = new RetryTimer(() => this.start());

  constructor(
    private readonly services: SessionServices,
    private readonly studioStore: StudioStore,
    private readonly deviceValueStore: DeviceValueStore,
  ) {}

  /** Opens the stored account without waiting for Auth, which can take a minute offline. */
  start(): void {
    this.runTransition(async () => {
      if (!this.account) {
        const { account, signUp, isSigningOut } = await readSession(this.services.storage);
        this.signUp = signUp;
        if (isSigningOut) await this.finishSignOut();
        else if (account) await this.openAccount(account);
      }
      this.unsubscribeFromAuth?.();
      this.unsubscribeFromAuth = this.services.auth.watchUser((user) =>
        this.runTransition(async () => this.handleAuthUser(user)),
      );
    });
  }

  /** Also runs every delayed retry at once. */
  setIsOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.restartTimer.skipDelay();
    this.profileSubscription?.skipRetryDelay();
    this.runTransition(async () => undefined);
  }

  /** Hides `needsSetup` while a sign-up is still on its way to creating the studio. */
  setIsSetupHidden(isSetupHidden: boolean): Promise<void> {
    return this.runTask(async () => {
      this.isSetupHidden = isSetupHidden;
    });
  }

  rememberSignUp(signUp: SignUp): Promise<void> {
    return this.runTask(async () => {
      this.signUp = signUp;
      await this.storeSession();
    });
  }

  signOut(): Promise<void> {
    return this.runTask(() => this.endSession());
  }

  /** Stops syncing at once, and resolves when no storage write is running. */
  async dispose(): Promise<void> {
    this.isDisposed = true;
    this.restartTimer.reset();
    this.profileSubscription?.stop();
    this.studioStore.setConnectionState({
      isAuthenticated: false,
      isExpired: false,
      isOnline: false,
    });
    await this.lastTask;
    this.unsubscribeFromAuth?.();
    this.state.setState({ status: 'loading' }, true);
    await this.closeAccount();
  }

  private runTask(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(async () => {
      if (this.isDisposed) return;
      await task();
      this.publishSession();
    });
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** A transition fails only when the device does. `start` then derives the session again. */
  private runTransition(task: () => Promise<void>): void {
    this.runTask(task).catch(() => {
      if (!this.isDisposed) this.restartTimer.scheduleRetry();
    });
  }

  private handleAuthUser(user: AuthUser | null): void {
    this.authUser = user;
    this.hasProfileError = false;
    this.profileSubscription?.stop();
    this.profileSubscription = null;
    if (!user) return;
    this.profileSubscription = new RetryingSubscription<UserProfile | null>(
      (observer) => this.services.database.watchUserProfile(user.uid, observer),
      {
        onValue: (profile) => this.runTransition(() => this.handleProfile({ user, profile })),
        onError: () =>
          this.runTransition(async () => {
            this.hasProfileError = true;
          }),
      },
    );
    this.profileSubscription.start();
  }

  private async handleProfile(account: Account): Promise<void> {
    const { uid } = account.user;
    if (uid !== this.authUser?.uid) return;
    const previous = this.account;
    const isSameUser = previous?.user.uid === uid;
    // The server removes a profile only when it deletes the account.
    if (isSameUser && previous.profile && !account.profile) return this.endSession();
    // The data that remains after a failed sign-out is incomplete, and must not be opened.
    if (this.isClearingPending) await this.clearDevice();
    if (previous && !isSameUser) {
      await this.closeAccount();
      await clearRemindersAndMedia(this.services);
    }
    await this.openAccount(account);
    if (account.profile) this.signUp = null;
    this.publishSession();
    await this.storeSession();
  }

  private async openAccount(account: Account): Promise<void> {
    const { user, profile } = account;
    if (!this.account) await this.deviceValueStore.open(user.uid);
    if (profile?.role === 'teacher' && this.account?.profile?.role !== 'teacher') {
      await this.studioStore.open(user.uid);
    }
    if (JSON.stringify(account) !== JSON.stringify(this.account)) this.account = account;
  }

  /** The session changes in the same tick as the stores, so no screen renders without its data. */
  private async closeAccount(): Promise<void> {
    this.account = null;
    this.publishSession();
    await Promise.all([this.studioStore.close(), this.deviceValueStore.close()]);
  }

  private async endSession(): Promise<void> {
    await writeSession(this.services.storage, { ...EMPTY_SESSION, isSigningOut: true });
    this.handleAuthUser(null);
    this.signUp = null;
    await this.closeAccount();
    await this.finishSignOut();
  }

  private async finishSignOut(): Promise<void> {
    this.isClearingPending = true;
    await this.services.auth.signOut();
    await this.clearDevice();
  }

  private async clearDevice(): Promise<void> {
    await clearRemindersAndMedia(this.services);
    await clearStorage(this.services.storage);
    this.isClearingPending = false;
  }

  private storeSession(): Promise<void> {
    const { account, signUp, isClearingPending: isSigningOut } = this;
    return writeSession(this.services.storage, { account, signUp, isSigningOut });
  }

  private publishSession(): void {
    if (this.isDisposed) return;
    const session = this.deriveSession();
    const previous = this.state.getState();
    if (JSON.stringify(session) !== JSON.stringify(previous)) this.state.setState(session, true);
    const isAuthenticated = this.account !== null && this.account.user.uid === this.authUser?.uid;
    const isExpired = this.authUser === null;
    this.studioStore.setConnectionState({ isAuthenticated, isExpired, isOnline: this.isOnline });
  }

  private deriveSession(): Session {
    const { account, authUser } = this;
    const isOtherUser = Boolean(authUser) && authUser?.uid !== account?.user.uid;
    if (!account || isOtherUser) {
      const isProfileExpected = Boolean(authUser) && this.isOnline && !this.hasProfileError;
      const isLaunching = this.state.getState().status === 'loading';
      const isWaiting = authUser === undefined || (isProfileExpected && isLaunching);
      return { status: isWaiting ? 'loading' : 'signedOut' };
    }
    const { user, profile } = account;
    if (profile) return { status: profile.role, user, profile, isExpired: authUser === null };
    if (authUser === null || this.isSetupHidden) return { status: 'signedOut' };
    const signUp = this.signUp?.email === user.email.toLowerCase() ? this.signUp : null;
    return {
      status: 'needsSetup',
      user,
      signUpRole: signUp?.role ?? null,
      studioName: signUp?.studioName ?? '',
    };
  }
}
