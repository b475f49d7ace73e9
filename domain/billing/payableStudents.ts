import type { CalendarDate } from '../dates/calendar';
import type { Amount } from '../money/amount';
import type { Student } from '../records/student';
import { getHouseholds } from '../students/households';
import { compareStudentNames } from '../students/names';
import type { Studio } from '../studio/studio';
import { getLedger } from './ledger';

export interface StudentBalance {
  student: Student;
  balance: Amount;
}

/** Lists the active students and the archived students whose balance is not zero, by name. */
export function listPayableStudents(studio: Studio, today: CalendarDate): StudentBalance[] {
  return [...studio.students.values()]
    .map((records) => ({ student: records.student, balance: getLedger(records, today).balance }))
    .filter(({ student, balance }) => student.status === 'active' || balance !== 0)
    .sort((first, second) => compareStudentNames(first.student, second.student));
}

/** Lists the payable students in the household of `studentId`: that student, then the others by name. */
export function listPayableSiblings(
  studio: Studio,
  studentId: string,
  today: CalendarDate,
): StudentBalance[] {
  const households = getHouseholds(studio.students);
  const siblings = listPayableStudents(studio, today).filter(
    ({ student }) => households.get(student.id) === households.get(studentId),
  );
  return [
    ...siblings.filter(({ student }) => student.id === studentId),
    ...siblings.filter(({ student }) => student.id !== studentId),
  ];
}
