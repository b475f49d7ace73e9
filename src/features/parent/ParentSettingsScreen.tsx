import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function ParentSettingsScreen(): ReactElement {
  return <StackScreen title="ParentSettings" />;
}
