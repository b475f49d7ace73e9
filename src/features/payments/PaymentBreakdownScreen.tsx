import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function PaymentBreakdownScreen(): ReactElement {
  return <StackScreen title="PaymentBreakdown" />;
}
