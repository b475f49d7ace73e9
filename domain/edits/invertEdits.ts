import type { CollectionName, StudioRecord } from '../records/collections';
import { applyWrite } from './edit';
import type { Edit, RecordWrite } from './edit';

export type RecordLookup = (collection: CollectionName, id: string) => StudioRecord | undefined;

/**
 * Returns the edits that undo `edits`. `getRecord` reads the records, tombstones included, as
 * they are before `edits` apply. Only the written fields are restored.
 */
export function invertEdits(edits: readonly Edit[], getRecord: RecordLookup): Edit[] {
  const writtenRecords = new Map<string, StudioRecord | undefined>();

  function invertNextWrite(write: RecordWrite): RecordWrite {
    const key = `${write.collection}/${write.id}`;
    const previous = writtenRecords.get(key) ?? getRecord(write.collection, write.id);
    writtenRecords.set(key, applyWrite(previous, write));
    return invertWrite(write, previous ?? getUneditedOccurrence(write));
  }

  return edits
    .map((edit) => ({
      description: `Undo: ${edit.description}`,
      writes: edit.writes.map(invertNextWrite).reverse(),
    }))
    .reverse();
}

function invertWrite(write: RecordWrite, previous: StudioRecord | undefined): RecordWrite {
  if (previous) {
    const previousEntries = Object.entries(previous).filter(([key]) => key in write.fields);
    return { ...write, fields: Object.fromEntries(previousEntries) };
  }
  // A deleted student is also archived, which removes it from `Teacher.activeStudentIds`.
  const fields =
    write.collection === 'students' ? { isDeleted: true, status: 'archived' } : { isDeleted: true };
  return { ...write, fields } as RecordWrite;
}

/** A slot's lesson exists before its document does, so undoing its first edit restores the defaults. */
function getUneditedOccurrence(write: RecordWrite): StudioRecord | undefined {
  if (write.collection !== 'occurrences' || !write.fields.slotId) return undefined;
  const { slotId, studentId, weekStart } = write.fields;
  return applyWrite(undefined, { ...write, fields: { slotId, studentId, weekStart } });
}
