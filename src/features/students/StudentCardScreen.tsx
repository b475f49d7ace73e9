import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function StudentCardScreen(): ReactElement {
  return <StackScreen title="StudentCard" />;
}
