import { groupBy } from '../lists';
import { memoizeByObject } from '../memoize';
import type { Student } from '../records/student';
import type { Studio } from '../studio/studio';
import { compareStudentNames, getFullName } from './names';

/** Students who share a family account or a parent email, directly or through a sibling. */
export interface Household {
  /** The smallest id among `students`. */
  id: string;
  /** "Chen family" for siblings, or the student's name. */
  name: string;
  students: readonly Student[];
}

/** Maps each student id to that student's household. */
export const getHouseholds = memoizeByObject(
  (students: Studio['students']): ReadonlyMap<string, Household> => {
    const parentKeys = new Map<string, string>();

    function findRootKey(key: string): string {
      const parentKey = parentKeys.get(key);
      return parentKey === undefined ? key : findRootKey(parentKey);
    }

    const allStudents = [...students.values()].map(({ student }) => student);
    for (const student of allStudents) {
      for (const linkKey of listLinkKeys(student)) {
        const [studentRoot, linkRoot] = [findRootKey(student.id), findRootKey(linkKey)];
        if (studentRoot !== linkRoot) parentKeys.set(studentRoot, linkRoot);
      }
    }

    const households = new Map<string, Household>();
    for (const siblings of groupBy(allStudents, ({ id }) => findRootKey(id)).values()) {
      const household = createHousehold(siblings);
      for (const { id } of siblings) households.set(id, household);
    }
    return households;
  },
);

/** Lists the other students in the household of `studentId`, by name. */
export function listSiblings(students: Studio['students'], studentId: string): Student[] {
  const household = getHouseholds(students).get(studentId);
  return household?.students.filter(({ id }) => id !== studentId) ?? [];
}

function listLinkKeys({ familyId, parentEmail }: Student): string[] {
  return [
    ...(familyId ? [`family:${familyId}`] : []),
    ...(parentEmail ? [`email:${parentEmail.toLowerCase()}`] : []),
  ];
}

function createHousehold(siblings: Student[]): Household {
  const students = siblings.sort(compareStudentNames);
  const id = students
    .map((student) => student.id)
    .reduce((first, second) => (first < second ? first : second));
  const lastNames = [...new Set(students.map(({ lastName }) => lastName).filter(Boolean))];
  const name =
    students.length > 1 && lastNames.length > 0
      ? `${lastNames.join(' and ')} family`
      : students.map(getFullName).join(' and ');
  return { id, name, students };
}
