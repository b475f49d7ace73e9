import { COLLECTION_NAMES } from '../../domain/records/collections';
import type { CollectionName, RecordLists, RecordOf } from '../../domain/records/collections';
import type { StudioIndex } from '../../domain/studio/studioIndex';

/** Lists every record, tombstones included, with `activeStudentIds` as the server holds it. */
export function listAllRecords(index: StudioIndex): Required<RecordLists> {
  const recordLists = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, index.listRecords(name)]),
  ) as { [Name in CollectionName]: RecordOf<Name>[] };
  const activeStudentIds = recordLists.students
    .filter(({ status }) => status === 'active')
    .map(({ id }) => id);
  return {
    ...recordLists,
    teachers: recordLists.teachers.map((teacher) => ({ ...teacher, activeStudentIds })),
  };
}
