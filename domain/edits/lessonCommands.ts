import type { CalendarDate } from '../dates/calendar';
import type { TimeOfDay } from '../dates/time';
import type { Amount } from '../money/amount';
import type { CancelOutcome, OccurrenceRecord } from '../records/occurrence';
import type { Student } from '../records/student';
import { CommandError } from '../result';
import { findOccurrence } from '../schedule/expand';
import type { Lesson } from '../schedule/lessons';
import type { Occurrence } from '../schedule/occurrence';
import type { Studio } from '../studio/studio';
import { previewEdits } from '../studio/studioIndex';
import { pickChangedFields } from './edit';
import type { Edit, RecordWrite } from './edit';

export type Attendance = 'scheduled' | 'attended' | 'absent';

export interface LessonTime {
  date: CalendarDate;
  startTime: TimeOfDay;
  lengthMin: number;
}

/** Writes `fields` to a lesson. A slot's lesson carries its identity, because its document may not exist. */
export function createOccurrenceWrite(
  occurrence: Occurrence,
  fields: Partial<OccurrenceRecord>,
): RecordWrite {
  const { id, slotId, studentId, weekStart } = occurrence;
  const identity = slotId === null ? {} : { slotId, studentId, weekStart };
  return { collection: 'occurrences', id, fields: { ...identity, ...fields } };
}

/** Sets or clears attendance. On a cancelled lesson this also undoes the cancellation. */
export function markAttendance(lesson: Lesson, status: Attendance): Edit {
  return createLessonEdit(`Mark ${lesson.firstName}’s lesson ${status}`, lesson, {
    status,
    cancelOutcome: null,
  });
}

/** Cancels a lesson, or switches a cancelled one between rollover and waiver. */
export function cancelOccurrence(lesson: Lesson, cancelOutcome: CancelOutcome): Edit {
  return createLessonEdit(`Cancel ${lesson.firstName}’s lesson`, lesson, {
    status: 'cancelled',
    cancelOutcome,
  });
}

export function restoreOccurrence(lesson: Lesson): Edit {
  return createLessonEdit(`Restore ${lesson.firstName}’s lesson`, lesson, {
    status: 'scheduled',
    cancelOutcome: null,
  });
}

/** Moves one lesson. Throws `CommandError` if it is cancelled or would leave the schedule. */
export function moveOccurrence(
  studio: Studio,
  lesson: Lesson,
  actualDate: CalendarDate,
  startTime: TimeOfDay,
): Edit {
  if (lesson.status === 'cancelled')
    throw new CommandError('Restore this lesson before moving it.');
  const isRegularTime =
    lesson.slotId !== null &&
    actualDate === lesson.scheduledDate &&
    startTime === lesson.scheduledTime;
  const fields = isRegularTime ? { actualDate: null, startTime: null } : { actualDate, startTime };
  const edit = createLessonEdit(`Move ${lesson.firstName}’s lesson`, lesson, fields);

  const records = studio.students.get(lesson.studentId ?? '');
  const slot = records?.slots.find(({ id }) => id === lesson.slotId);
  if (!records || !slot) return edit;
  const isBeforeSlot = actualDate < slot.validFrom;
  const isAfterSlot = slot.validTo !== null && actualDate > slot.validTo;
  if ((isBeforeSlot || isAfterSlot) && !findOccurrence(previewEdits(records, [edit]), lesson.id)) {
    throw new CommandError(
      `${lesson.firstName}’s weekly lessons ${isAfterSlot ? 'end before' : 'begin after'} that day. Add an extra lesson instead.`,
    );
  }
  return edit;
}

/** Writes only the values that differ from `lesson`, so notes never overwrite another phone's cancellation. */
export function saveLessonNotes(
  lesson: Lesson,
  notes: { covered?: string; homework?: string; status?: Attendance },
): Edit {
  const changes = pickChangedFields<Pick<Occurrence, 'covered' | 'homework' | 'status'>>(
    lesson,
    notes,
  );
  const fields = changes.status ? { ...changes, cancelOutcome: null } : changes;
  const description = `Notes for ${lesson.firstName}’s lesson`;
  return Object.keys(fields).length > 0
    ? createLessonEdit(description, lesson, fields)
    : { description, writes: [] };
}

/** Adds an extra or make-up lesson. A `fee` of zero leaves every total unchanged. */
export function addExtraLesson(id: string, student: Student, time: LessonTime, fee: Amount): Edit {
  return {
    description: `Add an extra lesson for ${student.firstName}`,
    writes: [
      {
        collection: 'occurrences',
        id,
        fields: { studentId: student.id, ...toSlotlessFields(time), fee },
      },
    ],
  };
}

export function deleteExtraLesson(lesson: Lesson): Edit {
  if (lesson.slotId !== null)
    throw new CommandError('A weekly lesson can be cancelled, but not deleted.');
  return createLessonEdit(`Delete ${lesson.firstName}’s extra lesson`, lesson, { isDeleted: true });
}

export function toSlotlessFields({
  date,
  startTime,
  lengthMin,
}: LessonTime): Partial<OccurrenceRecord> {
  return { scheduledDate: date, actualDate: date, startTime, lengthMin };
}

function createLessonEdit(
  description: string,
  occurrence: Occurrence,
  fields: Partial<OccurrenceRecord>,
): Edit {
  return { description, writes: [createOccurrenceWrite(occurrence, fields)] };
}
