import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { formatCount } from '../../../domain/formatters';
import { buildCurrentDocuments } from '../../../domain/invoices/document';
import { listMonthInvoices } from '../../../domain/invoices/summary';
import { getFullName } from '../../../domain/students/names';
import { NotFoundScreen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/environmentHooks';
import { useStudio } from '../../store/studioHooks';
import { DeliverySheet } from './delivery/DeliverySheet';
import { InvoiceActions } from './delivery/InvoiceActions';
import { useInvoiceDelivery } from './delivery/useInvoiceDelivery';
import { InvoiceNotice } from './detail/InvoiceNotice';
import { InvoiceViewer } from './InvoiceViewer';

export function InvoicePreviewScreen({ route }: ScreenProps<'InvoicePreview'>): ReactElement {
  const { month, studentIds } = route.params;
  const studio = useStudio();
  const today = useToday();
  const delivery = useInvoiceDelivery();
  const invoices = useMemo(
    () =>
      listMonthInvoices(studio, month, today).filter(({ student }) =>
        studentIds.includes(student.id),
      ),
    [studio, month, today, studentIds],
  );
  const documents = useMemo(
    () => buildCurrentDocuments(studio, invoices, today),
    [studio, invoices, today],
  );

  if (invoices.length === 0) return <NotFoundScreen recordName="invoice" />;
  const onlyInvoice = invoices.length === 1 ? invoices[0] : undefined;
  return (
    <>
      <InvoiceViewer
        title={
          onlyInvoice ? getFullName(onlyInvoice.student) : formatCount(invoices.length, 'invoice')
        }
        documents={documents}
        header={onlyInvoice && <InvoiceNotice invoice={onlyInvoice} />}
        footer={<InvoiceActions month={month} invoices={invoices} delivery={delivery} />}
      />
      <DeliverySheet delivery={delivery} />
    </>
  );
}
