import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function DaysOffScreen(): ReactElement {
  return <StackScreen title="DaysOff" />;
}
