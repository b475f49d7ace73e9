import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function PaymentFormScreen(): ReactElement {
  return <StackScreen title="PaymentForm" />;
}
