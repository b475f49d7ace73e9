import type { ReactElement } from 'react';
import { formatCount } from '../../../../domain/formatters';
import type { Formatters } from '../../../../domain/formatters';
import { buildInvoiceCharges, isInvoiceCurrent } from '../../../../domain/invoices/status';
import type { StudentInvoice } from '../../../../domain/invoices/summary';
import { getFullName } from '../../../../domain/students/names';
import { Avatar, ListRow } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { OUTCOME_MESSAGES } from '../delivery/deliveryText';
import { INVOICE_STATUS_CHIPS, InvoiceStatusChip } from '../InvoiceStatusChip';
import { useInvoiceChanges } from '../useInvoiceChanges';

interface InvoiceRowProps {
  invoice: StudentInvoice;
  /** Why the last attempt to send it failed. */
  failureMessage: string | null;
  onPress?(): void;
}

export function InvoiceRow({ invoice, failureMessage, onPress }: InvoiceRowProps): ReactElement {
  const formatters = useFormatters();
  const changes = useInvoiceChanges(invoice);
  const { student, ledgerMonth, status } = invoice;
  const name = getFullName(student);
  const amount = formatters.formatAmount(ledgerMonth.totalAmount);
  const subtitle =
    failureMessage && !isInvoiceCurrent(status)
      ? failureMessage
      : describeInvoice(invoice, changes, formatters);
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      value={amount}
      leading={<Avatar name={name} />}
      trailing={<InvoiceStatusChip status={status} />}
      accessibilityLabel={[name, subtitle, amount, INVOICE_STATUS_CHIPS[status].label].join(', ')}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

function describeInvoice(
  { student, ledgerMonth }: StudentInvoice,
  [firstChange, ...otherChanges]: readonly string[],
  { formatAmount, formatShortDate }: Formatters,
): string {
  if (firstChange) {
    return otherChanges.length > 0
      ? `${firstChange} and\u00a0${otherChanges.length}\u00a0more`
      : firstChange;
  }
  const { invoice, creditsApplied } = ledgerMonth;
  if (!invoice && !student.parentEmail) return OUTCOME_MESSAGES.noEmail;

  const kinds = buildInvoiceCharges(ledgerMonth).lines.map(({ kind }) => kind);
  const lessonText = formatCount(kinds.filter((kind) => kind === 'lesson').length, 'lesson');
  const rolloverCount = kinds.filter((kind) => kind === 'rollover').length;
  if (invoice) {
    const summary = invoice.total === 0 ? 'Nothing to pay' : lessonText;
    return `${summary} · sent ${formatShortDate(invoice.issuedOn)}`;
  }
  if (rolloverCount > 0) return `${lessonText}, ${rolloverCount} rolled over`;
  return creditsApplied > 0 ? `${lessonText}, ${formatAmount(creditsApplied)} credit` : lessonText;
}
