import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function StatementScreen(): ReactElement {
  return <StackScreen title="Statement" />;
}
