import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { listFamilyInvoices } from '../../../domain/families/overviewQueries';
import type { FamilyInvoice } from '../../../domain/families/overviewQueries';
import { Banner } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { InvoiceViewer } from '../invoices/InvoiceViewer';
import { useStudioFormatters, useStudioOverviews } from './overview/overviewHooks';
import { UnavailableScreen } from './UnavailableScreen';

export function ParentInvoiceScreen({ route }: ScreenProps<'ParentInvoice'>): ReactElement {
  const { teacherId, invoiceId } = route.params;
  const familyInvoice = listFamilyInvoices(useStudioOverviews()).find(
    ({ studio, invoice }) => studio.teacherId === teacherId && invoice.id === invoiceId,
  );
  return familyInvoice ? <FamilyInvoiceViewer {...familyInvoice} /> : <UnavailableScreen />;
}

function FamilyInvoiceViewer({ studio, invoice }: FamilyInvoice): ReactElement {
  const { formatMonth } = useStudioFormatters(studio);
  const documents = useMemo(() => [invoice.document], [invoice.document]);
  return (
    <InvoiceViewer
      title={formatMonth(invoice.billMonth)}
      documents={documents}
      header={
        invoice.status === 'needsReissue' && (
          <Banner
            tone="violet"
            message="This month changed after the invoice was sent. Your balance includes the change."
          />
        )
      }
    />
  );
}
