import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function RefundFormScreen(): ReactElement {
  return <StackScreen title="RefundForm" />;
}
