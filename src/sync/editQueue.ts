import { ServiceError } from '../services/serviceError';
import { CoalescingWriter } from './coalescingWriter';
import { appendRefusals, listConflictNotices } from './conflictNotices';
import type { ConflictNotice } from './conflictNotices';
import type { QueuedEdit } from './queuedEdit';
import type { QueueStorage } from './queueStorage';

/** The edits that the cache does not hold yet, in order, and the edits that the server refused. */
export class EditQueue {
  private pendingEdits: readonly QueuedEdit[];
  private refusedEdits: readonly QueuedEdit[];
  private readonly unpersistedEdits = new Set<QueuedEdit>();
  private readonly discardedEdits = new WeakSet<QueuedEdit>();
  private readonly writer = new CoalescingWriter(() => this.writeEdits());
  private isDirty = false;

  /** `onRemoved` receives the edits that stop being pending, for any reason. */
  constructor(
    private readonly storage: QueueStorage,
    storedEdits: readonly QueuedEdit[],
    private readonly onRemoved: (edits: readonly QueuedEdit[]) => void,
  ) {
    this.pendingEdits = storedEdits.filter(({ noticeId }) => noticeId === null);
    this.refusedEdits = storedEdits.filter(({ noticeId }) => noticeId !== null);
  }

  getPendingEdits(): readonly QueuedEdit[] {
    return this.pendingEdits;
  }

  getConflictNotices(): readonly ConflictNotice[] {
    return listConflictNotices(this.refusedEdits);
  }

  isPersisted(edit: QueuedEdit): boolean {
    return !this.unpersistedEdits.has(edit);
  }

  /** Appends `edits` synchronously. If they cannot be persisted, removes them and rejects. */
  async appendEdits(edits: readonly QueuedEdit[]): Promise<void> {
    this.pendingEdits = [...this.pendingEdits, ...edits];
    for (const edit of edits) this.unpersistedEdits.add(edit);
    this.isDirty = true;
    const cause = await this.persist().catch((error: unknown) => error);
    if (edits.some((edit) => this.discardedEdits.has(edit))) {
      throw new ServiceError('unknown', { cause });
    }
  }

  removeEdits(edits: readonly QueuedEdit[]): void {
    if (edits.length === 0) return;
    const removedEdits = new Set(edits);
    this.pendingEdits = this.pendingEdits.filter((edit) => !removedEdits.has(edit));
    this.isDirty = true;
    this.onRemoved(edits);
  }

  /** Moves pending `edits` into conflict notices. */
  refuseEdits(edits: readonly QueuedEdit[]): void {
    if (edits.length === 0) return;
    this.refusedEdits = appendRefusals(this.refusedEdits, edits);
    this.removeEdits(edits);
  }

  removeConflictNotice(id: string): void {
    this.refusedEdits = this.refusedEdits.filter(({ noticeId }) => noticeId !== id);
    this.isDirty = true;
  }

  /** Resolves once every change made before this call is stored. */
  persist(): Promise<void> {
    return this.writer.requestWrite();
  }

  waitUntilIdle(): Promise<void> {
    return this.writer.waitUntilIdle();
  }

  private async writeEdits(): Promise<void> {
    if (!this.isDirty) return;
    this.isDirty = false;
    const newEdits = [...this.unpersistedEdits];
    try {
      await this.storage.writeQueue([...this.refusedEdits, ...this.pendingEdits]);
    } catch (error) {
      this.isDirty = true;
      this.discardUnpersistedEdits();
      throw error;
    }
    for (const edit of newEdits) this.unpersistedEdits.delete(edit);
  }

  /** Edits appended during the failed write are discarded too, as they may depend on its edits. */
  private discardUnpersistedEdits(): void {
    const edits = [...this.unpersistedEdits];
    this.unpersistedEdits.clear();
    for (const edit of edits) this.discardedEdits.add(edit);
    this.removeEdits(edits);
  }
}
