import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getFamilyInvoiceStatus } from '../../../../domain/families/overviewQueries';
import type {
  FamilyInvoice,
  FamilyInvoiceStatus,
} from '../../../../domain/families/overviewQueries';
import { joinDetails } from '../../../../domain/formatters';
import { getFullName } from '../../../../domain/students/names';
import { Avatar, Chip, ListRow } from '../../../components/ui';
import { useZonedNow } from '../../../store/useZonedNow';
import type { Tone } from '../../../theme';
import { INVOICE_STATUS_CHIPS } from '../../invoices/InvoiceStatusChip';
import { formatDueText } from '../dueText';
import { useStudioFormatters } from '../overview/overviewHooks';

const STATUS_CHIPS: Record<FamilyInvoiceStatus, { label: string; tone: Tone }> = {
  due: { label: 'Due', tone: 'amber' },
  overdue: { label: 'Overdue', tone: 'red' },
  partial: INVOICE_STATUS_CHIPS.partial,
  paid: INVOICE_STATUS_CHIPS.paid,
  changed: { label: 'Changed', tone: 'violet' },
};

interface FamilyInvoiceRowProps extends FamilyInvoice {
  showsStudioName: boolean;
}

export function FamilyInvoiceRow(props: FamilyInvoiceRowProps): ReactElement {
  const { studio, child, invoice, showsStudioName } = props;
  const { navigate } = useNavigation();
  const formatters = useStudioFormatters(studio);
  const { formatAmount, formatMonth } = formatters;
  const today = useZonedNow(studio.timeZone).date;
  const chip = STATUS_CHIPS[getFamilyInvoiceStatus(invoice, today)];
  const { id, billMonth, dueOn, pendingAmount, document } = invoice;
  const title = formatMonth(billMonth);
  const amountText = formatAmount(document.total);
  const pendingText = pendingAmount === document.total ? '' : `${formatAmount(pendingAmount)} `;
  const subtitle = joinDetails([
    child.firstName,
    showsStudioName && studio.studioName,
    pendingAmount > 0 && `${pendingText}${formatDueText(dueOn, today, formatters)}`,
  ]);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<Avatar name={getFullName(child)} />}
      value={amountText}
      trailing={<Chip {...chip} />}
      hasChevron={false}
      accessibilityLabel={[title, subtitle, amountText, chip.label].join(', ')}
      onPress={() => navigate('ParentInvoice', { teacherId: studio.teacherId, invoiceId: id })}
    />
  );
}
