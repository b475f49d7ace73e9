import { useState } from 'react';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { NotesForm } from './notes/NotesForm';
import { useLesson } from './useLesson';

export function LessonNotesScreen({ route }: ScreenProps<'LessonNotes'>): ReactElement {
  const { occurrenceId, presetStatus } = route.params;
  const currentLesson = useLesson(occurrenceId);
  // The form stays open with its text if another phone takes the lesson off the schedule.
  const [initialLesson] = useState(currentLesson);
  const lesson = currentLesson ?? initialLesson;
  if (lesson?.id !== occurrenceId) return <NotFoundScreen recordName="lesson" />;
  return <NotesForm key={lesson.id} lesson={lesson} presetStatus={presetStatus} />;
}
