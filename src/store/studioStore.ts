import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Edit } from '../../domain/edits/edit';
import type { Studio } from '../../domain/studio/studio';
import { ServiceError } from '../services/serviceError';
import type { ConflictNotice } from '../sync/conflictNotices';
import { openStudioSync } from '../sync/studioSync';
import type { ConnectionState, StudioSync, SyncServices } from '../sync/studioSync';
import { waitForState } from './waitForState';

/** `flushEdits` fails when no edit leaves the queue for this long. */
const FLUSH_TIMEOUT_MS = 20_000;

/** `failed` means that the first sync met an error. It is retried automatically. */
export type StudioLoadState = 'loading' | 'failed' | 'ready';

interface SessionConnection extends ConnectionState {
  /** False while Auth is still restoring its user, when `isAuthenticated` is false too. */
  isExpired: boolean;
}

export interface StudioState extends SessionConnection {
  studio: Studio | null;
  loadState: StudioLoadState;
  pendingEditCount: number;
  conflictNotices: readonly ConflictNotice[];
  /** Whether the device holds unsent edits that it could not read. They are kept until sign-out. */
  hasUnreadableQueue: boolean;
}

export interface StudioActions {
  /** Throws if the studio has not loaded. */
  getStudio(): Studio;
  /** Shows `edits` at once. Resolves once they are stored on the device; otherwise reverts them and rejects. */
  saveEdits(edits: readonly Edit[]): Promise<{ undoEdits: Edit[] }>;
  /** Resolves when no edit is pending. Rejects with `ServiceError` if the server cannot be reached. */
  flushEdits(): Promise<void>;
  dismissConflictNotice(id: string): void;
}

export interface StudioStore {
  state: StoreApi<StudioState>;
  actions: StudioActions;
  open(uid: string): Promise<void>;
  /** Resolves when no storage write is running. */
  close(): Promise<void>;
  setConnectionState(connectionState: SessionConnection): void;
}

const CLOSED_STATE = {
  studio: null,
  loadState: 'loading',
  pendingEditCount: 0,
  conflictNotices: [],
  hasUnreadableQueue: false,
  isAuthenticated: false,
  isExpired: false,
} satisfies Partial<StudioState>;

export function createStudioStore(services: SyncServices): StudioStore {
  const state = createStore<StudioState>(() => ({ ...CLOSED_STATE, isOnline: true }));
  let sync: StudioSync | null = null;

  function updateState(changes: Partial<StudioState>): void {
    const nextState = { ...state.getState(), ...changes };
    if (!shallow(state.getState(), nextState)) state.setState(nextState);
  }

  function publishSnapshot(): void {
    if (!sync) return;
    const { hasPullError, ...snapshot } = sync.getSnapshot();
    const unloadedState = hasPullError ? 'failed' : 'loading';
    updateState({ ...snapshot, loadState: snapshot.studio ? 'ready' : unloadedState });
  }

  const actions: StudioActions = {
    getStudio() {
      const { studio } = state.getState();
      if (!studio) throw new Error('getStudio was called before the studio loaded.');
      return studio;
    },

    async saveEdits(edits) {
      if (!sync) throw new ServiceError('unauthenticated');
      return { undoEdits: await sync.saveEdits(edits) };
    },

    async flushEdits() {
      const flushedSync = sync;
      for (let current = state.getState(); current.pendingEditCount > 0;) {
        if (!current.isOnline) throw new ServiceError('offline');
        if (current.isExpired) throw new ServiceError('unauthenticated');
        const { pendingEditCount } = current;
        current = await waitForState(
          state,
          (next) => next.pendingEditCount < pendingEditCount || !next.isOnline || next.isExpired,
          FLUSH_TIMEOUT_MS,
        );
        if (sync !== flushedSync) throw new ServiceError('unauthenticated');
      }
    },

    dismissConflictNotice(id) {
      sync?.dismissConflictNotice(id);
    },
  };

  return {
    state,
    actions,

    async open(uid) {
      sync = await openStudioSync(services, uid, publishSnapshot);
      publishSnapshot();
    },

    async close() {
      const closing = sync?.close();
      sync = null;
      updateState(CLOSED_STATE);
      await closing;
    },

    setConnectionState(connectionState) {
      updateState(connectionState);
      sync?.setConnectionState(connectionState);
    },
  };
}
