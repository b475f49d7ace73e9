import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function SettingsScreen(): ReactElement {
  return <StackScreen title="Settings" />;
}
