import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function ParentInvoiceScreen(): ReactElement {
  return <StackScreen title="ParentInvoice" />;
}
