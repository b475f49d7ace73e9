import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { findStudentDebt } from '../../../../domain/billing/debts';
import { getLedger } from '../../../../domain/billing/ledger';
import { getFullName } from '../../../../domain/students/names';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { Button, Columns } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { formatNearMonth } from '../lineText';
import { TotalCard } from '../TotalCard';
import { useReminderSharing } from '../useReminderSharing';

export function BalanceCard({ records }: { records: StudentRecords }): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const formatters = useFormatters();
  const shareReminder = useReminderSharing();
  const { balance } = getLedger(records, today);
  const debt = findStudentDebt(records, today);
  const settledCaption = balance < 0 ? 'Paid ahead' : 'Nothing to pay';

  return (
    <TotalCard
      label={getFullName(records.student)}
      amountText={formatters.formatAmount(Math.abs(balance))}
      caption={
        debt ? `Due since ${formatNearMonth(debt.oldestMonth, today, formatters)}` : settledCaption
      }
      icon={debt ? 'schedule' : 'check'}
      tone={debt ? 'amber' : 'green'}
    >
      <Columns>
        <Button
          label="Add charge"
          icon="sell"
          variant="tonal"
          size="small"
          onPress={() => navigate('AdjustmentForm', { studentId: records.student.id })}
        />
        {debt && (
          <Button
            label="Remind"
            icon="send"
            variant="tonal"
            size="small"
            onPress={() => shareReminder([debt])}
          />
        )}
      </Columns>
    </TotalCard>
  );
}
