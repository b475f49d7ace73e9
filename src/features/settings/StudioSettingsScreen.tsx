import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function StudioSettingsScreen(): ReactElement {
  return <StackScreen title="StudioSettings" />;
}
