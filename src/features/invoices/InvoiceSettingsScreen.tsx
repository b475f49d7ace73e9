import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function InvoiceSettingsScreen(): ReactElement {
  return <StackScreen title="InvoiceSettings" />;
}
