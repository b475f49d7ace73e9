import { addDays, getMonth } from '../../domain/dates/calendar';
import type { CalendarDate } from '../../domain/dates/calendar';
import { addAdjustment } from '../../domain/edits/adjustmentCommands';
import { archiveStudent } from '../../domain/edits/archiveCommands';
import { cancelOccurrence, markAttendance } from '../../domain/edits/lessonCommands';
import { addTrial } from '../../domain/edits/trialCommands';
import type { RecordLists } from '../../domain/records/collections';
import type { Teacher } from '../../domain/records/teacher';
import { listStudentLessons } from '../../domain/schedule/lessons';
import type { Lesson } from '../../domain/schedule/lessons';
import type { StudioIndex } from '../../domain/studio/studioIndex';
import { generateStudio, generateStudioIndex, getStudentRecords } from './generateStudio';
import { listAllRecords } from './listAllRecords';

/**
 * A paid studio with 15 active students and one archived student. Today has an attended lesson at
 * 15:00, the Chen siblings at 16:00 and 16:30, a rolled-over lesson at 17:00 and a trial at 17:45.
 */
export function createDemoStudio(
  today: CalendarDate,
  teacher: Partial<Teacher> = {},
): Required<RecordLists> {
  const index = generateStudioIndex({ today, studentCount: 16, monthCount: 5, teacher });
  const lastStudentId = index.listRecords('students').pop()?.id ?? '';
  const edits = [
    markAttendance(getLesson(index, 'noah-patel', today), 'attended'),
    cancelOccurrence(getLesson(index, 'ava-kim', today), 'rollover'),
    markAttendance(getLesson(index, 'ben-walsh', addDays(today, -1)), 'scheduled'),
    addTrial(
      'sam-ortiz',
      { name: 'Sam Ortiz', contact: 'lucia.ortiz@example.com', instrument: 'Guitar' },
      { date: today, startTime: '17:45', lengthMin: 30 },
    ),
    addAdjustment({
      id: 'theo-songbook',
      studentId: 'theo-brandt',
      amount: 1850,
      billMonth: getMonth(today),
      label: 'Songbook',
      isOpeningBalance: false,
      createdOn: today,
    }),
    archiveStudent(getStudentRecords(index, lastStudentId), addDays(today, -1), today),
  ];
  for (const edit of edits) index.applyEdit(edit);
  return listAllRecords(index);
}

/** A free-tier studio at its limit of five students. */
export function createFreeStudio(
  today: CalendarDate,
  teacher: Partial<Teacher> = {},
): Required<RecordLists> {
  return generateStudio({
    today,
    studentCount: 5,
    monthCount: 1,
    teacher: { studioName: 'Birch Lane Lessons', plan: 'free', planExpiresAt: null, ...teacher },
  });
}

/** A free-tier studio without students. */
export function createEmptyStudio(
  today: CalendarDate,
  teacher: Partial<Teacher> = {},
): Required<RecordLists> {
  return generateStudio({
    today,
    studentCount: 0,
    monthCount: 0,
    teacher: { plan: 'free', planExpiresAt: null, paymentInstructions: '', ...teacher },
  });
}

function getLesson(index: StudioIndex, studentId: string, date: CalendarDate): Lesson {
  const [lesson] = listStudentLessons(getStudentRecords(index, studentId), {
    from: date,
    to: date,
  });
  if (!lesson) throw new Error(`Student ${studentId} has no lesson on ${date}.`);
  return lesson;
}
