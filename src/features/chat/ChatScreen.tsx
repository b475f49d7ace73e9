import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function ChatScreen(): ReactElement {
  return <StackScreen title="Chat" />;
}
