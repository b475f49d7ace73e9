import { getLater } from '../../dates/calendar';
import type { CalendarDate } from '../../dates/calendar';
import type { NewStudent } from '../../edits/studentCommands';
import type { Amount } from '../../money/amount';
import type { SlotPattern } from '../../records/slot';
import type { Student } from '../../records/student';
import type { Studio } from '../../studio/studio';
import { completeSlots } from './completeSlots';
import type { StudentDraft } from './draft';
import { NameIndex } from './NameIndex';
import type { Problem } from './RowReader';

/** Values for every student whose rows lack them. */
export interface ImportDefaults {
  rate: Amount | null;
  lengthMin: number | null;
  instrument: string | null;
}

export type DefaultableField = keyof ImportDefaults;

export interface ImportOptions {
  defaults: ImportDefaults;
  billFrom: CalendarDate;
  /** How many more students the plan lets become active. */
  remainingStudentCount: number;
  /** The `rowNumber` of each draft that the teacher left out. */
  excludedRowNumbers: ReadonlySet<number>;
}

export interface ImportedStudent extends Omit<NewStudent, 'id' | 'createdAt' | 'importId'> {
  status: Student['status'];
  openingBalance: Amount | null;
}

export type PreviewEntry = { draft: StudentDraft } & (
  | { kind: 'ready'; student: ImportedStudent; isOverLimit: boolean; hasDuplicateName: boolean }
  | { kind: 'invalid'; problems: Problem[]; missingFields: DefaultableField[] }
  | { kind: 'duplicate'; existingStatus: Student['status'] }
  | { kind: 'excluded'; problems: Problem[] }
);

export interface ImportPreview {
  entries: PreviewEntry[];
  /** The students that importing saves. */
  students: ImportedStudent[];
  /** The number of students that problems or missing values keep out. */
  invalidCount: number;
  /** The number of active students that the plan's limit turns into archived ones. */
  overLimitCount: number;
  /** The number of new students whose rows lack each value, whether or not it has a default. */
  missingCounts: Record<DefaultableField, number>;
}

/** Decides what importing does with each of `drafts`. */
export function previewImport(
  drafts: readonly StudentDraft[],
  studio: Studio,
  options: ImportOptions,
): ImportPreview {
  const roster = new NameIndex<Student>();
  for (const { student } of studio.students.values()) roster.add(student);
  const newDrafts = new NameIndex<StudentDraft>();
  const missingCounts = { rate: 0, lengthMin: 0, instrument: 0 };
  let activeCount = 0;

  const entries = drafts.map((draft): PreviewEntry => {
    const existingStudent = roster.findSamePerson({ ...draft, sourceId: null });
    if (existingStudent)
      return { kind: 'duplicate', draft, existingStatus: existingStudent.status };

    const { slots, problems: slotProblems } = completeSlots(
      draft.slots,
      options.defaults.lengthMin,
    );
    const problems = [...draft.problems, ...slotProblems];
    if (options.excludedRowNumbers.has(draft.rowNumber))
      return { kind: 'excluded', draft, problems };

    const absentFields = listAbsentFields(draft);
    for (const field of absentFields) missingCounts[field] += 1;
    const missingFields = absentFields.filter((field) => options.defaults[field] === null);
    const student = createStudent(draft, slots, options);
    if (!student || problems.length > 0 || missingFields.length > 0) {
      return { kind: 'invalid', draft, problems, missingFields };
    }

    if (student.status === 'active') activeCount += 1;
    const isOverLimit = student.status === 'active' && activeCount > options.remainingStudentCount;
    if (isOverLimit) student.status = 'archived';
    const hasDuplicateName = roster.hasName(draft) || newDrafts.hasName(draft);
    newDrafts.add(draft);
    return { kind: 'ready', draft, student, isOverLimit, hasDuplicateName };
  });

  return {
    entries,
    students: entries.flatMap((entry) => (entry.kind === 'ready' ? [entry.student] : [])),
    invalidCount: entries.filter(({ kind }) => kind === 'invalid').length,
    overLimitCount: Math.max(activeCount - options.remainingStudentCount, 0),
    missingCounts,
  };
}

/** Lists the required values that `draft` lacks. A value whose cell is invalid is not absent. */
function listAbsentFields(draft: StudentDraft): DefaultableField[] {
  const invalidFields = new Set(draft.problems.map(({ field }) => field));
  const fields: DefaultableField[] = [];
  if (draft.rate === null && !invalidFields.has('rate')) fields.push('rate');
  if (draft.slots.some(({ lengthMin }) => lengthMin === null) && !invalidFields.has('length')) {
    fields.push('lengthMin');
  }
  if (draft.instrument === null && !invalidFields.has('instrument')) fields.push('instrument');
  return fields;
}

function createStudent(
  draft: StudentDraft,
  slots: SlotPattern[],
  { defaults, billFrom }: ImportOptions,
): ImportedStudent | null {
  const ratePerLesson = draft.rate ?? defaults.rate;
  const instrument = draft.instrument ?? defaults.instrument;
  if (ratePerLesson === null || instrument === null) return null;
  const { firstName, lastName, school, grade, parentEmail, parentPhone, openingBalance } = draft;
  const startDate = draft.startDate ?? billFrom;
  return {
    profile: {
      firstName,
      lastName,
      instrument,
      startDate,
      school,
      grade,
      parentName: draft.parentName ?? '',
      parentEmail,
      parentPhone,
    },
    ratePerLesson,
    slots,
    billFrom: getLater(startDate, billFrom),
    status: draft.status ?? 'active',
    openingBalance,
  };
}
