import type { ReactElement } from 'react';
import { buildCurrentDocument } from '../../../../domain/invoices/document';
import type { StudentInvoice } from '../../../../domain/invoices/summary';
import { ListCard } from '../../../components/ui';
import { useToday } from '../../../store/environmentHooks';
import { useStudentRecords, useTeacher } from '../../../store/studioHooks';
import { InvoiceRow } from '../list/InvoiceRow';
import { InvoiceLinesCard } from './InvoiceLinesCard';
import { InvoiceNotice } from './InvoiceNotice';

interface StudentInvoiceDetailProps {
  invoice: StudentInvoice;
  failureMessage: string | null;
  onPreview(): void;
}

export function StudentInvoiceDetail({
  invoice,
  failureMessage,
  onPreview,
}: StudentInvoiceDetailProps): ReactElement | null {
  const teacher = useTeacher();
  const records = useStudentRecords(invoice.student.id);
  const today = useToday();
  if (!records) return null;
  const document = buildCurrentDocument(teacher, records, invoice.ledgerMonth.month, today);
  return (
    <>
      <ListCard>
        <InvoiceRow invoice={invoice} failureMessage={failureMessage} onPress={onPreview} />
      </ListCard>
      <InvoiceNotice invoice={invoice} />
      <InvoiceLinesCard document={document} onPreview={onPreview} />
    </>
  );
}
