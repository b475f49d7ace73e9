import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getMonth } from '../../../domain/dates/calendar';
import type { Month } from '../../../domain/dates/calendar';
import { formatCount, joinDetails } from '../../../domain/formatters';
import { sumBy } from '../../../domain/lists';
import { listMonthPayments } from '../../../domain/reports/income';
import type { StudentPayment } from '../../../domain/reports/income';
import { getFullName } from '../../../domain/students/names';
import { Avatar, CardList, EmptyState, ListRow, Text } from '../../components/ui';
import { useVisibleStudio } from '../../components/useVisibleStudio';
import { useFormatters } from '../../store/environmentHooks';
import { FIGURE_STYLES } from '../payments/figureStyles';
import { formatNearMonth } from '../payments/lineText';
import { METHOD_LABELS } from '../payments/methodLabels';
import { TotalCard } from '../payments/TotalCard';

function formatEntryCounts(entries: readonly StudentPayment[]): string {
  const refundCount = entries.filter(({ payment }) => payment.amount < 0).length;
  const paymentText = formatCount(entries.length - refundCount, 'payment');
  return refundCount > 0 ? `${paymentText}, ${formatCount(refundCount, 'refund')}` : paymentText;
}

export function ReceivedPayments({ month }: { month: Month }): ReactElement {
  const { formatAmount, formatMonthName } = useFormatters();
  const entries = listMonthPayments(useVisibleStudio(), month);

  return (
    <CardList
      items={entries}
      getKey={({ payment }) => payment.id}
      renderRow={(entry) => <PaymentRow {...entry} />}
      header={
        entries.length > 0 && (
          <>
            <TotalCard
              {...FIGURE_STYLES.received}
              amountText={formatAmount(sumBy(entries, ({ payment }) => payment.amount))}
              caption={formatEntryCounts(entries)}
            />
            <Text variant="caption" tone="secondary" align="center">
              Paid in {formatMonthName(month)}, whichever month it was for.
            </Text>
          </>
        )
      }
      emptyState={
        <EmptyState
          icon="payments"
          tone="green"
          title="Nothing received"
          hint={`No payment you’ve recorded is dated in ${formatMonthName(month)}.`}
        />
      }
    />
  );
}

function PaymentRow({ student, payment }: StudentPayment): ReactElement {
  const { navigate } = useNavigation();
  const formatters = useFormatters();
  const { id, amount, paidOn, billMonth, method } = payment;
  const name = getFullName(student);
  const details = [
    formatters.formatShortDate(paidOn),
    amount < 0 ? 'Refund' : METHOD_LABELS[method],
    billMonth !== getMonth(paidOn) && `for\u00a0${formatNearMonth(billMonth, paidOn, formatters)}`,
  ];

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(details)}
      leading={<Avatar name={name} />}
      value={formatters.formatAmount(amount)}
      hasChevron={false}
      onPress={() => navigate('PaymentForm', { paymentId: id })}
    />
  );
}
