import type { ReactElement } from 'react';
import { NotFoundScreen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { MoveForm } from './form/MoveForm';
import { useLesson } from './useLesson';

export function MoveLessonScreen({ route }: ScreenProps<'MoveLesson'>): ReactElement {
  const lesson = useLesson(route.params.occurrenceId);
  return lesson ? <MoveForm lesson={lesson} /> : <NotFoundScreen recordName="lesson" />;
}
