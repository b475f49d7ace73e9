import type { RecordLookup } from '../../domain/edits/invertEdits';
import { findBilledStudentId } from '../../domain/families/billedStudent';
import type { DatabaseService, PushOutcome } from '../services/backend';
import type { EditQueue } from './editQueue';
import { getRecordKey } from './queuedEdit';
import type { QueuedEdit } from './queuedEdit';
import { RetryTimer } from './retryTimer';

const MAX_GROUP_SIZE = 100;

/** Each receipt read is a temporary listener, and a whole group of them overloads the listen stream. */
const MAX_CONCURRENT_RECEIPT_READS = 10;

/** A number is the commit time, on the scale of `syncedAt`. */
type PushResult = number | 'refused' | 'deferred';

/**
 * Pushes the queue in order, one group at a time. The edits of a group are sent without waiting
 * for each other and write disjoint records, so retrying one can never overwrite a later one.
 */
export class EditPusher {
  private readonly commitTimes = new WeakMap<QueuedEdit, number>();
  private readonly deniedEdits = new WeakSet<QueuedEdit>();
  private readonly retryTimer = new RetryTimer(() => this.pushEdits());
  private isEnabled = false;
  private isPushing = false;
  private isClosed = false;

  /** `onPushed` is called after the results of each group are recorded. */
  constructor(
    private readonly database: DatabaseService,
    private readonly uid: string,
    private readonly queue: EditQueue,
    private readonly getRecord: RecordLookup,
    private readonly onPushed: () => void,
  ) {}

  /** Returns undefined until the server has acknowledged `edit`. */
  getCommitTime(edit: QueuedEdit): number | undefined {
    return this.commitTimes.get(edit);
  }

  /** Disabling lets the group in flight finish. Enabling pushes at once. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.retryTimer.reset();
    this.pushEdits();
  }

  /** Starts pushing unless a group is already in flight. */
  pushEdits(): void {
    if (this.isPushing) return;
    this.isPushing = true;
    void this.pushGroups();
  }

  close(): void {
    this.isClosed = true;
    this.setEnabled(false);
  }

  private async pushGroups(): Promise<void> {
    let isDeferred = false;
    while (this.isEnabled && !isDeferred) {
      const group = this.selectGroup();
      if (group.length === 0) break;
      isDeferred = !(await this.pushGroup(group));
    }
    this.isPushing = false;
    if (isDeferred && this.isEnabled) this.retryTimer.scheduleRetry();
    else this.retryTimer.reset();
  }

  private selectGroup(): QueuedEdit[] {
    const group: QueuedEdit[] = [];
    const recordKeys = new Set<string>();
    for (const edit of this.queue.getPendingEdits()) {
      if (this.commitTimes.has(edit)) continue;
      const keys = edit.writes.map(getRecordKey);
      if (group.length === MAX_GROUP_SIZE || !this.queue.isPersisted(edit)) break;
      if (keys.some((key) => recordKeys.has(key))) break;
      for (const key of keys) recordKeys.add(key);
      group.push(edit);
    }
    return group;
  }

  /** Returns false if the next push must wait for a retry. */
  private async pushGroup(group: readonly QueuedEdit[]): Promise<boolean> {
    try {
      // An unstored refusal would be pushed again after a restart, behind the edits of this group.
      await this.queue.persist();
    } catch {
      return false;
    }
    if (!this.isEnabled) return false;
    const pushes = await Promise.all(
      group.map(async ({ id, writes }) => {
        const billedStudentId = findBilledStudentId(writes, this.getRecord);
        return {
          id,
          outcome: await this.database.pushWrites(this.uid, writes, id, billedStudentId),
        };
      }),
    );
    const results: PushResult[] = [];
    for (let start = 0; start < pushes.length; start += MAX_CONCURRENT_RECEIPT_READS) {
      const chunk = pushes.slice(start, start + MAX_CONCURRENT_RECEIPT_READS);
      results.push(
        ...(await Promise.all(chunk.map(({ id, outcome }) => this.fetchResult(id, outcome)))),
      );
    }
    if (this.isClosed) return false;

    this.recordResults(group, results);
    this.onPushed();
    return !results.includes('deferred');
  }

  /**
   * A denial is final only when it repeats, because a rule's look-up can fail transiently, and when
   * every earlier edit is settled, because it may only mean that one of those is missing.
   */
  private recordResults(group: readonly QueuedEdit[], results: readonly PushResult[]): void {
    const refusedEdits: QueuedEdit[] = [];
    let isEarlierEditUnsettled = false;
    for (const [index, edit] of group.entries()) {
      const result = results[index];
      if (typeof result === 'number') {
        this.commitTimes.set(edit, result);
      } else if (result === 'refused' && this.deniedEdits.has(edit) && !isEarlierEditUnsettled) {
        refusedEdits.push(edit);
      } else {
        if (result === 'refused') this.deniedEdits.add(edit);
        isEarlierEditUnsettled = true;
      }
    }
    this.queue.refuseEdits(refusedEdits);
  }

  /** The server refuses a replay, so only the receipt tells whether the edit was ever committed. */
  private async fetchResult(editId: string, outcome: PushOutcome): Promise<PushResult> {
    if (outcome === 'deferred' || this.isClosed) return 'deferred';
    try {
      const commitTime = await this.database.fetchCommitTime(this.uid, editId);
      return commitTime ?? (outcome === 'refused' ? 'refused' : 'deferred');
    } catch {
      return 'deferred';
    }
  }
}
