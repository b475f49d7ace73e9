import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function ExtraLessonFormScreen(): ReactElement {
  return <StackScreen title="ExtraLessonForm" />;
}
