import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatReference } from '../../../domain/invoices/documentText';
import type { StudentInvoice } from '../../../domain/invoices/summary';
import { Banner } from '../../components/ui';
import { useFormatters } from '../../store/environmentHooks';
import { useInvoiceChanges } from './useInvoiceChanges';

/** States what changed since the invoice was sent, how it was sent, or where it will go. */
export function InvoiceNotice({ invoice }: { invoice: StudentInvoice }): ReactElement {
  const navigation = useNavigation();
  const { formatAmount, formatShortDate } = useFormatters();
  const changes = useInvoiceChanges(invoice);
  const { student, ledgerMonth } = invoice;
  const snapshot = ledgerMonth.invoice;

  if (snapshot && changes.length > 0) {
    const lines = [
      `Changed since you sent it for ${formatAmount(snapshot.total)}:`,
      ...changes.map((change) => `• ${change}`),
    ];
    return <Banner tone="red" icon="history" message={lines.join('\n')} />;
  }
  if (snapshot) {
    const delivery = snapshot.sentTo ? `emailed to ${snapshot.sentTo}` : 'marked as sent';
    const message = `${formatReference(snapshot)} was ${delivery}. Due ${formatShortDate(snapshot.dueOn)}.`;
    return <Banner tone="green" message={message} />;
  }
  if (student.parentEmail) {
    return <Banner icon="mail" message={`Will be emailed to ${student.parentEmail}`} />;
  }
  return (
    <Banner
      tone="amber"
      message="No parent email. Share or print it instead."
      action={{
        label: 'Add email',
        onPress: () => navigation.navigate('StudentForm', { studentId: student.id }),
      }}
    />
  );
}
