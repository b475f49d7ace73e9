import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function DeleteAccountScreen(): ReactElement {
  return <StackScreen title="DeleteAccount" />;
}
