import { useState } from 'react';
import type { ReactElement } from 'react';
import { findStoredLesson } from '../../../domain/schedule/lessons';
import { NotFoundScreen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useStudio } from '../../store/studioHooks';
import { NotesForm } from './notes/NotesForm';
import { useLesson } from './useLesson';

export function LessonNotesScreen({ route }: ScreenProps<'LessonNotes'>): ReactElement {
  const { occurrenceId, presetStatus } = route.params;
  const studio = useStudio();
  const scheduledLesson = useLesson(occurrenceId);
  const currentLesson = scheduledLesson ?? findStoredLesson(studio, occurrenceId);
  // The form stays open with its text if another phone takes the lesson off the schedule.
  const [initialLesson] = useState(currentLesson);
  const lesson = currentLesson ?? initialLesson;
  if (lesson?.id !== occurrenceId) return <NotFoundScreen recordName="lesson" />;
  return (
    <NotesForm
      key={lesson.id}
      lesson={lesson}
      isOnSchedule={scheduledLesson !== undefined}
      presetStatus={presetStatus}
    />
  );
}
