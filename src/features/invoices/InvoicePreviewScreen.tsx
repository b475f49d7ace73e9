import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function InvoicePreviewScreen(): ReactElement {
  return <StackScreen title="InvoicePreview" />;
}
