import { useMemo } from 'react';
import { findLesson } from '../../../domain/schedule/lessons';
import type { Lesson } from '../../../domain/schedule/lessons';
import { useStudio } from '../../store/studioHooks';

/** Returns undefined if the lesson is not on the schedule. */
export function useLesson(occurrenceId: string): Lesson | undefined {
  const studio = useStudio();
  return useMemo(() => findLesson(studio, occurrenceId), [studio, occurrenceId]);
}
