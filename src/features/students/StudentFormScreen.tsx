import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function StudentFormScreen(): ReactElement {
  return <StackScreen title="StudentForm" />;
}
