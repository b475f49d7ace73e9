import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function TrialFormScreen(): ReactElement {
  return <StackScreen title="TrialForm" />;
}
