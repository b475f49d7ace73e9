import type { ReactElement } from 'react';
import type { InvoiceStatus } from '../../../domain/invoices/status';
import { Chip } from '../../components/ui';
import type { Tone } from '../../theme';

export const INVOICE_STATUS_CHIPS: Record<InvoiceStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'blue' },
  partial: { label: 'Partly paid', tone: 'amber' },
  paid: { label: 'Paid', tone: 'green' },
  needsReissue: { label: 'Needs reissue', tone: 'red' },
};

export function InvoiceStatusChip({ status }: { status: InvoiceStatus }): ReactElement {
  return <Chip {...INVOICE_STATUS_CHIPS[status]} />;
}
