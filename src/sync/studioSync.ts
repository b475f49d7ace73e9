import type { Edit, RecordWrite } from '../../domain/edits/edit';
import { invertEdits } from '../../domain/edits/invertEdits';
import { groupBy } from '../../domain/lists';
import { COLLECTION_NAMES } from '../../domain/records/collections';
import type { CollectionName } from '../../domain/records/collections';
import { CommandError } from '../../domain/result';
import type { Studio } from '../../domain/studio/studio';
import type { Services } from '../services/services';
import { CoalescingWriter } from './coalescingWriter';
import { CollectionPuller } from './collectionPuller';
import type { ConflictNotice } from './conflictNotices';
import { EditPusher } from './editPusher';
import { EditQueue } from './editQueue';
import type { QueuedEdit } from './queuedEdit';
import { QueueStorage } from './queueStorage';
import type { StoredQueue } from './queueStorage';
import { RecordCache } from './recordCache';
import { RetryTimer } from './retryTimer';
import { VisibleRecords } from './visibleRecords';

/** How long a committed edit waits for the listeners before its records are fetched again. */
const PULL_TIMEOUT_MS = 10_000;

export type SyncServices = Pick<Services, 'database' | 'storage' | 'clock' | 'createId'>;

interface SyncSnapshot {
  /** Null until every collection has been pulled once, because a partial studio has wrong balances. */
  studio: Studio | null;
  pendingEditCount: number;
  conflictNotices: readonly ConflictNotice[];
  hasUnreadableQueue: boolean;
  hasPullError: boolean;
}

export interface ConnectionState {
  /** Whether Auth currently holds the uid that owns this studio. */
  isAuthenticated: boolean;
  isOnline: boolean;
}

interface StoredStudio {
  cache: RecordCache;
  visibleRecords: VisibleRecords;
  queueStorage: QueueStorage;
  storedQueue: StoredQueue;
}

/** Reads the studio of `uid` from the device. `onChange` signals that the snapshot may have changed. */
export async function openStudioSync(
  services: SyncServices,
  uid: string,
  onChange: () => void,
): Promise<StudioSync> {
  const cache = new RecordCache(services.storage, uid);
  const visibleRecords = new VisibleRecords((address) => cache.getEntry(address)?.record);
  const queueStorage = new QueueStorage(services.storage, uid);
  const storedQueue = await queueStorage.readQueue();
  await cache.load((collection, { record }) =>
    visibleRecords.index.setRecord(collection, record.id, record),
  );
  const storedStudio = { cache, visibleRecords, queueStorage, storedQueue };
  return new StudioSync(services, uid, storedStudio, onChange);
}

/**
 * Replicates one teacher's studio. An edit leaves the queue only when it is refused, or when the
 * stored cache holds each of its records as of its commit or later.
 */
export class StudioSync {
  private readonly cache: RecordCache;
  private readonly visibleRecords: VisibleRecords;
  private readonly queue: EditQueue;
  private readonly pusher: EditPusher;
  private readonly pullers: Map<CollectionName, CollectionPuller>;
  private readonly hasUnreadableQueue: boolean;
  private readonly failedCollections = new Set<CollectionName>();
  private readonly checkpointWriter = new CoalescingWriter(() => this.writeCheckpoint());
  private readonly checkpointRetryTimer = new RetryTimer(() => this.requestCheckpoint());
  private readonly refetchedWrites = new WeakSet<RecordWrite>();
  private awaitedEdit: QueuedEdit | undefined;
  private pullTimeout: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly services: SyncServices,
    uid: string,
    { cache, visibleRecords, queueStorage, storedQueue }: StoredStudio,
    private readonly onChange: () => void,
  ) {
    this.cache = cache;
    this.visibleRecords = visibleRecords;
    this.hasUnreadableQueue = storedQueue.hasUnreadableQueue;
    this.queue = new EditQueue(queueStorage, storedQueue.edits, (edits) => {
      visibleRecords.removeEdits(edits);
      onChange();
    });
    visibleRecords.addEdits(this.queue.getPendingEdits());
    this.pusher = new EditPusher(
      services.database,
      uid,
      this.queue,
      (collection, id) => visibleRecords.index.getRecord(collection, id),
      () => this.requestCheckpoint(),
    );
    this.pullers = new Map(COLLECTION_NAMES.map((name) => [name, this.createPuller(uid, name)]));
  }

  getSnapshot(): SyncSnapshot {
    return {
      studio: this.cache.isComplete() ? this.visibleRecords.index.getStudio() : null,
      pendingEditCount: this.queue.getPendingEdits().length,
      conflictNotices: this.queue.getConflictNotices(),
      hasUnreadableQueue: this.hasUnreadableQueue,
      hasPullError: this.failedCollections.size > 0,
    };
  }

  /** Also runs every delayed retry at once. */
  setConnectionState({ isAuthenticated, isOnline }: ConnectionState): void {
    for (const puller of this.pullers.values()) {
      puller.setEnabled(isAuthenticated);
      puller.skipRetryDelay();
    }
    this.pusher.setEnabled(isAuthenticated && isOnline);
    this.checkpointRetryTimer.skipDelay();
  }

  /** Shows `edits` synchronously, and resolves to the edits that undo them once they are stored. */
  async saveEdits(edits: readonly Edit[]): Promise<Edit[]> {
    const actionId = this.services.createId();
    const queuedEdits = edits
      .filter(({ writes }) => writes.length > 0)
      .map(({ description, writes }, index): QueuedEdit => {
        // The copies give each queued write its own identity, even if an edit is saved twice.
        const ownWrites = writes.map((write) => ({ ...write }));
        const id = `${actionId}-${index}`;
        return { id, actionId, noticeId: null, description, writes: ownWrites };
      });
    if (queuedEdits.length === 0) return [];
    if (!this.visibleRecords.canApplyEdits(queuedEdits)) {
      throw new CommandError('That change couldn’t be saved. Check it and try again.');
    }
    const { index } = this.visibleRecords;
    const undoEdits = invertEdits(queuedEdits, (collection, id) => index.getRecord(collection, id));
    this.visibleRecords.addEdits(queuedEdits);
    const persistence = this.queue.appendEdits(queuedEdits);
    this.onChange();
    await persistence;
    this.pusher.pushEdits();
    return undoEdits;
  }

  dismissConflictNotice(id: string): void {
    this.queue.removeConflictNotice(id);
    this.onChange();
    this.requestCheckpoint();
  }

  /** Stops syncing. Resolves when no storage write is running, and none will start. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.checkpointRetryTimer.reset();
    clearTimeout(this.pullTimeout);
    this.pusher.close();
    for (const puller of this.pullers.values()) puller.setEnabled(false);
    await this.checkpointWriter.waitUntilIdle();
    await this.queue.waitUntilIdle();
  }

  private createPuller(uid: string, collection: CollectionName): CollectionPuller {
    return new CollectionPuller(this.services, uid, collection, this.cache, {
      onValue: (entries) => {
        this.failedCollections.delete(collection);
        for (const { record } of entries) {
          this.visibleRecords.refreshRecord({ collection, id: record.id });
        }
        this.onChange();
        this.requestCheckpoint();
      },
      onError: () => {
        this.failedCollections.add(collection);
        this.onChange();
      },
    });
  }

  private requestCheckpoint(): void {
    this.checkpointWriter.requestWrite().then(
      () => this.checkpointRetryTimer.reset(),
      () => {
        if (!this.isClosed) this.checkpointRetryTimer.scheduleRetry();
      },
    );
  }

  /** Stores the cache, then removes the edits that it now holds from the front of the queue. */
  private async writeCheckpoint(): Promise<void> {
    const pendingEdits = this.queue.getPendingEdits();
    const unpulledIndex = pendingEdits.findIndex((edit) => !this.isPulled(edit));
    await this.cache.persist();
    this.queue.removeEdits(unpulledIndex < 0 ? pendingEdits : pendingEdits.slice(0, unpulledIndex));
    this.updatePullTimeout();
    await this.queue.persist();
  }

  private isPulled(edit: QueuedEdit): boolean {
    const commitTime = this.pusher.getCommitTime(edit) ?? Infinity;
    return edit.writes.every(
      (write) =>
        this.refetchedWrites.has(write) ||
        (this.cache.getEntry(write)?.syncedAt ?? 0) >= commitTime,
    );
  }

  /**
   * Timestamps can commit out of order, so the listeners may never show a record as of its edit's
   * commit time. Fetching the record again keeps that edit from blocking the front of the queue.
   */
  private updatePullTimeout(): void {
    const [edit] = this.queue.getPendingEdits();
    if (edit && edit === this.awaitedEdit) return;
    clearTimeout(this.pullTimeout);
    const commitTime = edit && this.pusher.getCommitTime(edit);
    if (!edit || commitTime === undefined || this.isClosed) return;
    this.awaitedEdit = edit;
    this.pullTimeout = setTimeout(() => {
      for (const [collection, writes] of groupBy(edit.writes, (write) => write.collection)) {
        this.pullers.get(collection)?.refetchSince(commitTime, () => {
          for (const write of writes) this.refetchedWrites.add(write);
        });
      }
    }, PULL_TIMEOUT_MS);
  }
}
