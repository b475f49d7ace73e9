import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function ChildDetailScreen(): ReactElement {
  return <StackScreen title="ChildDetail" />;
}
