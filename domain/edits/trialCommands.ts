import type { TrialLesson } from '../records/trialLesson';
import { CommandError } from '../result';
import type { TrialRecords } from '../studio/studio';
import { createEdit, pickChangedFields } from './edit';
import type { Edit } from './edit';
import { toSlotlessFields } from './lessonCommands';
import type { LessonTime } from './lessonCommands';
import { addStudent } from './studentCommands';
import type { NewStudent } from './studentCommands';

type TrialProfile = Pick<TrialLesson, 'name' | 'contact' | 'instrument'>;

export function addTrial(id: string, profile: TrialProfile, time: LessonTime): Edit {
  return createEdit(`Add a trial for ${profile.name}`, [
    { collection: 'trialLessons', id, fields: profile },
    { collection: 'occurrences', id, fields: { trialId: id, ...toSlotlessFields(time), fee: 0 } },
  ]);
}

export function updateTrial(
  { trial, occurrence }: TrialRecords,
  profile: TrialProfile,
  time: LessonTime,
): Edit {
  const { date: actualDate, startTime, lengthMin } = time;
  return createEdit(`Edit ${trial.name}’s trial`, [
    {
      collection: 'trialLessons',
      id: trial.id,
      fields: pickChangedFields<TrialProfile>(trial, profile),
    },
    {
      collection: 'occurrences',
      id: trial.id,
      fields: pickChangedFields(occurrence, { actualDate, startTime, lengthMin }),
    },
  ]);
}

export function deleteTrial({ trial }: TrialRecords): Edit {
  return createEdit(`Delete ${trial.name}’s trial`, [
    { collection: 'trialLessons', id: trial.id, fields: { isDeleted: true } },
    { collection: 'occurrences', id: trial.id, fields: { isDeleted: true } },
  ]);
}

/**
 * Creates a student from a trial and moves the trial's notes to them. The student takes the
 * trial's id, so two offline phones that convert the same trial write the same records.
 */
export function convertTrial({ trial }: TrialRecords, student: Omit<NewStudent, 'id'>): Edit {
  if (trial.convertedStudentId !== null)
    throw new CommandError(`${trial.name} is already a student.`);
  return createEdit(`Convert ${trial.name}’s trial to a student`, [
    ...addStudent({ ...student, id: trial.id }).writes,
    { collection: 'trialLessons', id: trial.id, fields: { convertedStudentId: trial.id } },
    { collection: 'occurrences', id: trial.id, fields: { studentId: trial.id } },
  ]);
}
