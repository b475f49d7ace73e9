import { applyWrite } from '../edits/edit';
import type { Edit } from '../edits/edit';
import { COLLECTION_NAMES } from '../records/collections';
import type { CollectionName, RecordLists, RecordOf, StudioRecord } from '../records/collections';
import type { StudentRecords, Studio, TrialRecords } from './studio';

type RecordMaps = { [Name in CollectionName]: Map<string, RecordOf<Name>> };

/** Holds a studio's records and rebuilds only the parts of the `Studio` snapshot that changed. */
export class StudioIndex {
  private readonly records = createRecordMaps();
  private readonly recordsByStudentId = new Map<string, RecordMaps>();
  private readonly changedCollections = new Set<CollectionName>();
  private readonly changedStudentIds = new Set<string>();
  private snapshot: Studio | null = null;

  constructor(recordLists: RecordLists = {}) {
    for (const collection of COLLECTION_NAMES) {
      for (const record of recordLists[collection] ?? [])
        this.setRecord(collection, record.id, record);
    }
  }

  /** Returns the record, which may be a tombstone. */
  getRecord<Name extends CollectionName>(collection: Name, id: string): RecordOf<Name> | undefined {
    return this.records[collection].get(id);
  }

  /** Lists the records of `collection`, tombstones included. */
  listRecords<Name extends CollectionName>(collection: Name): RecordOf<Name>[] {
    return [...this.records[collection].values()];
  }

  /** Stores `record`, or removes the record with `id` if `record` is undefined. */
  setRecord(collection: CollectionName, id: string, record: StudioRecord | undefined): void {
    const records: Map<string, StudioRecord> = this.records[collection];
    const previous = records.get(id);
    if (previous === record) return;
    this.changedCollections.add(collection);
    if (previous) this.markOwnerChanged(collection, previous)?.delete(id);
    if (!record) {
      records.delete(id);
      return;
    }
    records.set(id, record);
    if (isLive(record)) this.markOwnerChanged(collection, record)?.set(id, record);
  }

  applyEdit(edit: Edit): void {
    for (const write of edit.writes) {
      const previous = this.getRecord(write.collection, write.id);
      this.setRecord(write.collection, write.id, applyWrite(previous, write) ?? previous);
    }
  }

  /** Returns the current snapshot, or null while the teacher record is absent. */
  getStudio(): Studio | null {
    const [teacher] = this.records.teachers.values();
    if (!teacher) return null;
    if (this.changedCollections.size === 0) return this.snapshot;
    this.snapshot = {
      teacher,
      students: this.buildStudents(),
      trials: this.buildTrials(),
      families: this.buildList('families', this.snapshot?.families),
      enrollmentRequests: this.buildList('enrollmentRequests', this.snapshot?.enrollmentRequests),
    };
    this.changedCollections.clear();
    this.changedStudentIds.clear();
    return this.snapshot;
  }

  /** Builds one student's records, or returns undefined if the student is absent or deleted. */
  buildStudentRecords(studentId: string): StudentRecords | undefined {
    const ownedRecords = this.recordsByStudentId.get(studentId);
    const student = ownedRecords?.students.get(studentId);
    if (!ownedRecords || !student) return undefined;
    return {
      student,
      slots: [...ownedRecords.slots.values()],
      occurrences: [...ownedRecords.occurrences.values()],
      payments: [...ownedRecords.payments.values()],
      adjustments: [...ownedRecords.adjustments.values()],
      invoices: [...ownedRecords.invoices.values()],
    };
  }

  /** Marks the student who owns `record` as changed and returns that student's part of `collection`. */
  private markOwnerChanged(
    collection: CollectionName,
    record: StudioRecord,
  ): Map<string, StudioRecord> | undefined {
    const studentId =
      collection === 'students' ? record.id : 'studentId' in record && record.studentId;
    if (!studentId) return undefined;
    this.changedStudentIds.add(studentId);
    let ownedRecords = this.recordsByStudentId.get(studentId);
    if (!ownedRecords) {
      ownedRecords = createRecordMaps();
      this.recordsByStudentId.set(studentId, ownedRecords);
    }
    return ownedRecords[collection];
  }

  private buildStudents(): Studio['students'] {
    if (this.snapshot && this.changedStudentIds.size === 0) return this.snapshot.students;
    const students = new Map<string, StudentRecords>(this.snapshot?.students);
    for (const studentId of this.changedStudentIds) {
      const records = this.buildStudentRecords(studentId);
      if (records) students.set(studentId, records);
      else students.delete(studentId);
    }
    return students;
  }

  private buildTrials(): Studio['trials'] {
    const trials = new Map<string, TrialRecords>();
    for (const trial of this.records.trialLessons.values()) {
      const occurrence = this.records.occurrences.get(trial.id);
      if (!occurrence || !isLive(trial)) continue;
      const previous = this.snapshot?.trials.get(trial.id);
      const isUnchanged = previous?.trial === trial && previous.occurrence === occurrence;
      trials.set(trial.id, isUnchanged ? previous : { trial, occurrence });
    }
    return trials;
  }

  private buildList<Name extends CollectionName>(
    collection: Name,
    previous: readonly RecordOf<Name>[] | undefined,
  ): readonly RecordOf<Name>[] {
    if (previous && !this.changedCollections.has(collection)) return previous;
    return this.listRecords(collection).filter(isLive);
  }
}

/** Builds a snapshot from `recordLists`, which must contain the teacher record. */
export function buildStudio(recordLists: RecordLists): Studio {
  const studio = new StudioIndex(recordLists).getStudio();
  if (!studio) throw new Error('recordLists.teachers must contain the teacher record.');
  return studio;
}

/** Returns the records that `records` would hold after `edits`, to show their effect before saving. */
export function previewEdits(records: StudentRecords, edits: readonly Edit[]): StudentRecords {
  const index = new StudioIndex({ ...records, students: [records.student] });
  for (const edit of edits) index.applyEdit(edit);
  return index.buildStudentRecords(records.student.id) ?? records;
}

function createRecordMaps(): RecordMaps {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Map()])) as RecordMaps;
}

function isLive(record: StudioRecord): boolean {
  return !('isDeleted' in record && record.isDeleted);
}
