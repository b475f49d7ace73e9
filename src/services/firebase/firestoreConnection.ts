import { disableNetwork, enableNetwork, terminate } from 'firebase/firestore';
import type { Firestore } from 'firebase/firestore';

/** Holds the current Firestore instance. Read `firestore` for each call, because `reset` replaces it. */
export class FirestoreConnection {
  firestore: Firestore;
  private readonly pendingPushes = new Set<Promise<unknown>>();
  private pendingRestart: Promise<void> | null = null;

  constructor(private readonly createFirestore: () => Firestore) {
    this.firestore = createFirestore();
  }

  /** Counts `push` as pending until it settles. */
  trackPush<Outcome>(push: Promise<Outcome>): Promise<Outcome> {
    this.pendingPushes.add(push);
    return push.finally(() => this.pendingPushes.delete(push));
  }

  hasPendingPush(): boolean {
    return this.pendingPushes.size > 0;
  }

  /**
   * Overlapping calls share one restart. `enableNetwork` on an enabled network opens a second
   * stream beside each open one, which fails an SDK assertion and stops Firestore until relaunch.
   */
  restartStreams(): Promise<void> {
    const { firestore } = this;
    this.pendingRestart ??= disableNetwork(firestore)
      .then(() => enableNetwork(firestore))
      .finally(() => {
        this.pendingRestart = null;
      });
    return this.pendingRestart;
  }

  /**
   * Ends every listener and discards the unsent writes, whose promises never settle. An instance
   * keeps those writes across a sign-out and sends them at the same user's next sign-in.
   */
  async reset(): Promise<void> {
    const termination = terminate(this.firestore);
    this.firestore = this.createFirestore();
    this.pendingPushes.clear();
    this.pendingRestart = null;
    await termination;
  }
}
