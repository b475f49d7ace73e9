import { applyWrite } from '../../domain/edits/edit';
import type { Edit, RecordWrite } from '../../domain/edits/edit';
import type { StudioRecord } from '../../domain/records/collections';
import { StudioIndex } from '../../domain/studio/studioIndex';
import { getRecordKey } from './queuedEdit';
import type { RecordAddress } from './queuedEdit';

/** The server's records with the pending edits applied on top, updated one record at a time. */
export class VisibleRecords {
  readonly index = new StudioIndex();
  private readonly writesByRecordKey = new Map<string, RecordWrite[]>();

  constructor(
    private readonly getServerRecord: (address: RecordAddress) => StudioRecord | undefined,
  ) {}

  /** Returns whether every write of `edits`, applied in order, yields a valid record. */
  canApplyEdits(edits: readonly Edit[]): boolean {
    const records = new Map<string, StudioRecord | undefined>();
    return edits
      .flatMap(({ writes }) => writes)
      .every((write) => {
        const key = getRecordKey(write);
        const previous = records.get(key) ?? this.index.getRecord(write.collection, write.id);
        const record = applyWrite(previous, write);
        records.set(key, record);
        return record !== undefined;
      });
  }

  addEdits(edits: readonly Edit[]): void {
    for (const write of edits.flatMap(({ writes }) => writes)) {
      const key = getRecordKey(write);
      const writes = this.writesByRecordKey.get(key);
      if (writes) writes.push(write);
      else this.writesByRecordKey.set(key, [write]);
      this.setRecord(write, mergeWrite(this.index.getRecord(write.collection, write.id), write));
    }
  }

  removeEdits(edits: readonly Edit[]): void {
    const removedWrites = new Set(edits.flatMap(({ writes }) => writes));
    const addresses = new Map([...removedWrites].map((write) => [getRecordKey(write), write]));
    for (const [key, address] of addresses) {
      const writes = this.writesByRecordKey.get(key)?.filter((write) => !removedWrites.has(write));
      if (writes?.length) this.writesByRecordKey.set(key, writes);
      else this.writesByRecordKey.delete(key);
      this.refreshRecord(address);
    }
  }

  /** Recomputes one record from its server copy and its pending writes. */
  refreshRecord(address: RecordAddress): void {
    const writes = this.writesByRecordKey.get(getRecordKey(address)) ?? [];
    this.setRecord(address, writes.reduce(mergeWrite, this.getServerRecord(address)));
  }

  /** An equal record keeps its identity, so the server's echo of an edit renders nothing. */
  private setRecord({ collection, id }: RecordAddress, record: StudioRecord | undefined): void {
    if (!isDeepEqual(this.index.getRecord(collection, id), record)) {
      this.index.setRecord(collection, id, record);
    }
  }
}

function mergeWrite(
  record: StudioRecord | undefined,
  write: RecordWrite,
): StudioRecord | undefined {
  return applyWrite(record, write) ?? record;
}

/** Compares two JSON values. */
function isDeepEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!isObject(first) || !isObject(second)) return false;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => isDeepEqual(first[key], second[key]))
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
