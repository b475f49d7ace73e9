import { useCallback } from 'react';
import type { CalendarDate } from '../../../domain/dates/calendar';
import type { TimeOfDay } from '../../../domain/dates/time';
import { moveOccurrence } from '../../../domain/edits/lessonCommands';
import type { Lesson } from '../../../domain/schedule/lessons';
import { findOverlappingLessons } from '../../../domain/schedule/overlaps';
import { useSaveEdits } from '../../components/useSaveEdits';
import { useFormatters } from '../../store/environmentHooks';
import { useStudioActions } from '../../store/studioHooks';
import { formatMoveMessage } from './moveText';

/** Resolves to whether the move was saved. `startTime` defaults to the lesson's current time. */
export type MoveLesson = (
  lesson: Lesson,
  actualDate: CalendarDate,
  startTime?: TimeOfDay,
) => Promise<boolean>;

/** Returns a function that saves a move and reports it in a toast with Undo. */
export function useMoveLesson(): MoveLesson {
  const { getStudio } = useStudioActions();
  const formatters = useFormatters();
  const saveEdits = useSaveEdits();

  return useCallback(
    (lesson, actualDate, startTime = lesson.startTime) => {
      const time = { actualDate, startTime, lengthMin: lesson.lengthMin };
      const overlaps = findOverlappingLessons(getStudio(), time, lesson.id);
      return saveEdits((studio) => moveOccurrence(studio, lesson, actualDate, startTime), {
        message: formatMoveMessage(lesson, time, overlaps, formatters),
        canUndo: true,
      });
    },
    [formatters, getStudio, saveEdits],
  );
}
