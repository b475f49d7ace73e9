import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function MoveLessonScreen(): ReactElement {
  return <StackScreen title="MoveLesson" />;
}
