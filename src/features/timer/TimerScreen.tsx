import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function TimerScreen(): ReactElement {
  return <StackScreen title="Timer" />;
}
