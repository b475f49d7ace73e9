import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function JoinWithCodeScreen(): ReactElement {
  return <StackScreen title="JoinWithCode" />;
}
