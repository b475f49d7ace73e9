import { memoizeByObject } from '../memoize';
import type { Student } from '../records/student';
import type { StudentRecords, Studio } from '../studio/studio';
import { createQueryMatcher } from './createQueryMatcher';
import { compareStudentNames, getFullName, normalizeText } from './names';

type Roster = Record<Student['status'], readonly StudentRecords[]>;

const sortByName = memoizeByObject((students: Studio['students']): StudentRecords[] =>
  [...students.values()].sort((first, second) =>
    compareStudentNames(first.student, second.student),
  ),
);

const getSearchText = memoizeByObject((student: Student) =>
  normalizeText(`${getFullName(student)} ${student.parentName} ${student.instrument}`),
);

/** Lists, by status and name, the students whose name, parent and instrument contain every word of `query`. */
export function searchRoster(students: Studio['students'], query: string): Roster {
  const matchesQuery = createQueryMatcher(query);
  const matches = sortByName(students).filter(({ student }) =>
    matchesQuery(getSearchText(student)),
  );
  return {
    active: matches.filter(({ student }) => student.status === 'active'),
    archived: matches.filter(({ student }) => student.status === 'archived'),
  };
}
