import { memoizeByObject } from '../memoize';
import { listLessonNotes } from '../schedule/history';
import type { Occurrence } from '../schedule/occurrence';
import type { StudentRecords } from '../studio/studio';
import { createQueryMatcher } from './createQueryMatcher';
import { normalizeText } from './names';

const getSearchText = memoizeByObject(({ covered, homework }: Occurrence) =>
  normalizeText(`${covered} ${homework}`),
);

/** Lists, newest first, the lessons whose notes contain every word of `query`. */
export function searchNotes(records: StudentRecords, query: string): Occurrence[] {
  const matchesQuery = createQueryMatcher(query);
  return listLessonNotes(records).filter((lesson) => matchesQuery(getSearchText(lesson)));
}
