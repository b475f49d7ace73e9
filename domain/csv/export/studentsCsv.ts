import { listLastSlotPatterns } from '../../edits/archiveCommands';
import type { SlotPattern } from '../../records/slot';
import type { Student } from '../../records/student';
import { listOpenSlots } from '../../schedule/slots';
import { compareStudentNames } from '../../students/names';
import type { StudentRecords, Studio } from '../../studio/studio';
import { WEEKDAY_NAMES } from '../weekdayNames';
import { writeCsv } from './writeCsv';
import type { CsvCell } from './writeCsv';

const COLUMNS: Record<string, (student: Student, slot: SlotPattern | null) => CsvCell> = {
  'First name': (student) => student.firstName,
  'Last name': (student) => student.lastName,
  Instrument: (student) => student.instrument,
  Parent: (student) => student.parentName,
  'Parent email': (student) => student.parentEmail,
  'Parent phone': (student) => student.parentPhone,
  School: (student) => student.school,
  Grade: (student) => student.grade,
  'Start date': (student) => student.startDate,
  Rate: (student) => ({ amount: student.ratePerLesson }),
  Status: (student) => (student.status === 'active' ? 'Active' : 'Archived'),
  Day: (_, slot) => (slot && WEEKDAY_NAMES[slot.weekday - 1]) ?? null,
  Time: (_, slot) => slot?.startTime ?? null,
  Length: (_, slot) => slot && String(slot.lengthMin),
  Location: (_, slot) => slot?.location ?? null,
  // The id keeps two students with the same name and contact apart on import.
  'Student ID': (student) => student.id,
};

/** Writes one row per weekly lesson, or a single row for a student who has none. */
export function createStudentsCsv(studio: Studio, decimalSeparator: string): string {
  const rows = [...studio.students.values()]
    .sort((first, second) => compareStudentNames(first.student, second.student))
    .flatMap(listStudentRows);
  return writeCsv([Object.keys(COLUMNS), ...rows], decimalSeparator);
}

function listStudentRows(records: StudentRecords): CsvCell[][] {
  const { student } = records;
  const slots =
    student.status === 'active' ? listOpenSlots(records) : listLastSlotPatterns(records);
  return (slots.length > 0 ? slots : [null]).map((slot) =>
    Object.values(COLUMNS).map((getCell) => getCell(student, slot)),
  );
}
