import { RECORD_SCHEMAS } from '../records/collections';
import type { RecordOf, StudioRecord } from '../records/collections';
import type { TeacherSettings } from '../records/teacher';

type Fields<Name extends keyof typeof RECORD_SCHEMAS> = Partial<Omit<RecordOf<Name>, 'id'>>;

/**
 * Merges `fields` into one record, creating the record if necessary. A write that sets a
 * student's `status` also updates `Teacher.activeStudentIds` in the same Firestore batch.
 */
export type RecordWrite = { id: string } & (
  | { collection: 'teachers'; fields: Partial<TeacherSettings> }
  | { collection: 'students'; fields: Omit<Fields<'students'>, 'familyId'> }
  | { collection: 'slots'; fields: Fields<'slots'> }
  | { collection: 'occurrences'; fields: Fields<'occurrences'> }
  | { collection: 'trialLessons'; fields: Fields<'trialLessons'> }
  | { collection: 'payments'; fields: Fields<'payments'> }
  | { collection: 'adjustments'; fields: Fields<'adjustments'> }
);

/** The writes that succeed or fail together. An edit changes the status of at most one student. */
export interface Edit {
  /** The user-facing label of the change in a conflict notice: "Cancel Mia’s lesson". */
  description: string;
  writes: RecordWrite[];
}

/** Returns `record` with `write` merged in, or undefined if the result is not a valid record. */
export function applyWrite(
  record: StudioRecord | undefined,
  write: RecordWrite,
): StudioRecord | undefined {
  return RECORD_SCHEMAS[write.collection].safeParse({ ...record, ...write.fields, id: write.id })
    .data;
}

/** Returns the entries of `next` that differ from `previous`, so that an edit merges only those. */
export function pickChangedFields<Values extends object>(
  previous: Values,
  next: Partial<Values>,
): Partial<Values> {
  const changedEntries = Object.entries(next).filter(
    ([key, value]) => value !== undefined && value !== previous[key as keyof Values],
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

/** Builds an edit from the `writes` that set at least one field. */
export function createEdit(description: string, writes: readonly RecordWrite[]): Edit {
  return { description, writes: writes.filter((write) => Object.keys(write.fields).length > 0) };
}
