import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function WhoOwesScreen(): ReactElement {
  return <StackScreen title="WhoOwes" />;
}
