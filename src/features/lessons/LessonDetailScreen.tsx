import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function LessonDetailScreen(): ReactElement {
  return <StackScreen title="LessonDetail" />;
}
