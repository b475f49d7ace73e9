import { findPreviousHomework } from '../../../domain/schedule/history';
import type { Occurrence } from '../../../domain/schedule/occurrence';
import { useFormatters } from '../../store/environmentHooks';
import { useStudentRecords } from '../../store/studioHooks';

/** Returns the latest homework that was set before `lesson`, labelled with its date. */
export function usePreviousHomework(lesson: Occurrence): { label: string; text: string } | null {
  const records = useStudentRecords(lesson.studentId);
  const { formatShortDate } = useFormatters();
  const previous = records && findPreviousHomework(records, lesson);
  if (!previous) return null;
  return {
    label: `Homework from ${formatShortDate(previous.actualDate)}`,
    text: previous.homework,
  };
}
