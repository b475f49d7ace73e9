import { getMonth } from '../../dates/calendar';
import type { CalendarDate } from '../../dates/calendar';
import { addAdjustment } from '../../edits/adjustmentCommands';
import { createEdit } from '../../edits/edit';
import type { Edit, RecordWrite } from '../../edits/edit';
import { addStudent } from '../../edits/studentCommands';
import type { OccurrenceRecord } from '../../records/occurrence';
import type { Student } from '../../records/student';
import { CommandError } from '../../result';
import { getFullName } from '../../students/names';
import type { StudentRecords, Studio } from '../../studio/studio';
import type { ImportedStudent } from './preview';

interface ImportContext {
  /** A new UUID. Every record's id derives from it, so repeating the command adds nothing. */
  importId: string;
  /** The opening balances are billed in this date's month. */
  billFrom: CalendarDate;
  today: CalendarDate;
  /** Epoch milliseconds. */
  createdAt: number;
}

interface ImportSummary {
  importId: string;
  students: StudentRecords[];
  /** A student who has other records by now. The import can be undone only while this is null. */
  blockingStudent: Student | null;
}

/** Returns one edit per student, with the student's slots and opening balance. */
export function importStudents(
  students: readonly ImportedStudent[],
  { importId, billFrom, today, createdAt }: ImportContext,
): Edit[] {
  return students.map(({ openingBalance, ...student }, index) => {
    const id = `${importId}-${index}`;
    const edit = addStudent({ ...student, id, importId, createdAt });
    if (openingBalance === null) return edit;
    const { writes } = addAdjustment({
      id: getOpeningBalanceId(id),
      studentId: id,
      amount: openingBalance,
      billMonth: getMonth(billFrom),
      label: 'Opening balance',
      isOpeningBalance: true,
      createdOn: today,
    });
    return createEdit(edit.description, [...edit.writes, ...writes]);
  });
}

export function summarizeImport(studio: Studio, importId: string): ImportSummary {
  const students = [...studio.students.values()].filter(
    ({ student }) => student.importId === importId,
  );
  return { importId, students, blockingStudent: students.find(hasOtherRecords)?.student ?? null };
}

/** Finds the most recent import that still has students on the roster. */
export function findLatestImport(
  studio: Studio,
): (ImportSummary & Pick<Student, 'createdAt'>) | null {
  let latestStudent: Student | undefined;
  for (const { student } of studio.students.values()) {
    if (student.importId && (!latestStudent || student.createdAt > latestStudent.createdAt))
      latestStudent = student;
  }
  if (!latestStudent?.importId) return null;
  return { ...summarizeImport(studio, latestStudent.importId), createdAt: latestStudent.createdAt };
}

/** Deletes the students of an import together with their slots, lessons and opening balances. */
export function undoImport({ students, blockingStudent }: ImportSummary): Edit[] {
  if (blockingStudent) {
    throw new CommandError(
      `This import can’t be undone, because ${getFullName(blockingStudent)} has other records now.`,
    );
  }
  const fields = { isDeleted: true };
  return students.map(({ student, slots, occurrences, adjustments }) =>
    createEdit(`Undo importing ${getFullName(student)}`, [
      ...adjustments.map(({ id }): RecordWrite => ({ collection: 'adjustments', id, fields })),
      ...occurrences.map(({ id }): RecordWrite => ({ collection: 'occurrences', id, fields })),
      ...slots.map(({ id }): RecordWrite => ({ collection: 'slots', id, fields })),
      // Archiving removes the student from `Teacher.activeStudentIds`.
      { collection: 'students', id: student.id, fields: { ...fields, status: 'archived' } },
    ]),
  );
}

function getOpeningBalanceId(studentId: string): string {
  return `${studentId}-opening`;
}

function hasOtherRecords(records: StudentRecords): boolean {
  const { student, occurrences, payments, invoices, adjustments } = records;
  return (
    student.familyId !== null ||
    payments.length + invoices.length > 0 ||
    occurrences.some(hasEdits) ||
    adjustments.some(({ id }) => id !== getOpeningBalanceId(student.id))
  );
}

/** A slot's lesson keeps its document after every edit to it is undone. */
function hasEdits({ slotId, status, actualDate, covered, homework }: OccurrenceRecord): boolean {
  return (
    slotId === null || status !== 'scheduled' || actualDate !== null || covered + homework !== ''
  );
}
