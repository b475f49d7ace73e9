import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function LessonNotesScreen(): ReactElement {
  return <StackScreen title="LessonNotes" />;
}
