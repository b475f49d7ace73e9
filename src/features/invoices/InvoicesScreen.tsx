import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function InvoicesScreen(): ReactElement {
  return <StackScreen title="Invoices" />;
}
