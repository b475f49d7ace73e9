import { addDays, getWeekday } from '../../domain/dates/calendar';
import type { CalendarDate } from '../../domain/dates/calendar';
import { saveLessonNotes } from '../../domain/edits/lessonCommands';
import { TestStudio } from './testStudio';

const STUDENTS = [
  ['16:00', 'Wilhelmina', 'Featherstonehaugh-Montgomerie', 'Baroque transverse flute'],
  ['16:30', 'Maximiliana Alexandra', 'Papadopoulos-Reyes', 'Viola da gamba'],
  ['17:00', 'Leo', 'Chen', 'Piano'],
] as const;

/** Builds records with 40-character names and six-digit fees. All lessons fall on `today`'s weekday. */
export function createLongTextStudio(today: CalendarDate) {
  const studio = new TestStudio();
  for (const [index, [startTime, firstName, lastName, instrument]] of STUDENTS.entries()) {
    studio.addStudent({
      id: `student${index}`,
      firstName,
      lastName,
      instrument,
      ratePerLesson: 12_345_650,
      billFrom: addDays(today, -14),
      slots: [{ weekday: getWeekday(today), startTime, lengthMin: 30, location: 'Oak School' }],
    });
  }
  const homework = 'Sonata in A minor, first movement, slowly and with the metronome. '.repeat(4);
  studio.applyEdits(
    saveLessonNotes(studio.getLesson(addDays(today, -7), 'student0'), { homework }),
  );
  return studio.listRecords();
}
