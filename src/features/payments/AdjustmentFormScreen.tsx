import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function AdjustmentFormScreen(): ReactElement {
  return <StackScreen title="AdjustmentForm" />;
}
