import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatReference } from '../../../../domain/invoices/documentText';
import type { StudentInvoice } from '../../../../domain/invoices/summary';
import { Banner } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { useInvoiceChanges } from '../useInvoiceChanges';

/** States what changed since the invoice was sent, how it was sent, or where it will go. */
export function InvoiceNotice({ invoice }: { invoice: StudentInvoice }): ReactElement {
  const navigation = useNavigation();
  const { formatAmount, formatShortDate } = useFormatters();
  const today = useToday();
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
    const sentText = `${formatReference(snapshot)} was ${delivery}.`;
    if (ledgerMonth.pendingAmount === 0) return <Banner tone="green" message={sentText} />;
    const isOverdue = today > snapshot.dueOn;
    const dueText = `${formatAmount(ledgerMonth.pendingAmount)} ${isOverdue ? 'was' : 'is'} due ${formatShortDate(snapshot.dueOn)}.`;
    return (
      <Banner
        tone={isOverdue ? 'amber' : 'blue'}
        icon="schedule"
        message={`${sentText} ${dueText}`}
      />
    );
  }
  if (student.parentEmail) {
    return <Banner icon="mail" message={`Will be emailed to ${student.parentEmail}`} />;
  }
  return (
    <Banner
      tone="amber"
      message="No parent email. Mark it as sent to number it, then share or print it."
      action={{
        label: 'Add email',
        onPress: () => navigation.navigate('StudentForm', { studentId: student.id }),
      }}
    />
  );
}
