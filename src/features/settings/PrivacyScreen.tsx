import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function PrivacyScreen(): ReactElement {
  return <StackScreen title="Privacy" />;
}
