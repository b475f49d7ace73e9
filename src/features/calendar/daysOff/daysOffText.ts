import {
  groupDaysOffLessons,
  isArchivedStudentLesson,
} from '../../../../domain/edits/daysOffCommands';
import type { DaysOff } from '../../../../domain/edits/daysOffCommands';
import { formatCount } from '../../../../domain/formatters';
import type { CancelOutcome } from '../../../../domain/records/occurrence';
import type { Studio } from '../../../../domain/studio/studio';

/** Lists one sentence for each kind of lesson that is left alone or treated differently. */
export function listExceptionNotes(
  studio: Studio,
  daysOff: DaysOff,
  outcome: CancelOutcome | null,
): string[] {
  const { scheduled, attended, absent, cancelled } = groupDaysOffLessons(studio, daysOff);
  const trials = scheduled.filter(({ trialId }) => trialId !== null);
  const waived = scheduled.filter(
    (lesson) => outcome === 'rollover' && lesson.fee > 0 && isArchivedStudentLesson(studio, lesson),
  );
  const notes: [count: number, singular: string, plural: string][] = [
    [trials.length, 'free trial is included.', 'free trials are included.'],
    [
      waived.length,
      'lesson is waived instead, because its student is archived.',
      'lessons are waived instead, because their students are archived.',
    ],
    [attended.length, 'attended lesson is left alone.', 'attended lessons are left alone.'],
    [
      absent.length,
      'absence is left alone and still billed.',
      'absences are left alone and still billed.',
    ],
    [
      cancelled.length,
      'earlier cancellation stays as it is.',
      'earlier cancellations stay as they are.',
    ],
  ];
  return notes.filter(([count]) => count > 0).map((note) => formatCount(...note));
}
