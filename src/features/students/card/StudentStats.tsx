import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { findStudentDebt } from '../../../../domain/billing/debts';
import { getLedger } from '../../../../domain/billing/ledger';
import { getMonth, getYear } from '../../../../domain/dates/calendar';
import { ATTENDANCE_MONTH_COUNT, summarizeAttendance } from '../../../../domain/schedule/history';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { Columns, StatCard } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';

export function StudentStats({ records }: { records: StudentRecords }): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const formatters = useFormatters();
  const { balance } = getLedger(records, today);
  const debt = findStudentDebt(records, today);
  const { attendedCount, markedCount } = summarizeAttendance(records, today);

  function formatBalanceCaption(): string {
    if (!debt) return balance < 0 ? 'for the next bill' : 'nothing to pay';
    const month = debt.oldestMonth;
    if (month >= getMonth(today)) return `due for ${formatters.formatMonthName(month)}`;
    return `due since ${formatters.formatMonthName(month, 'short')} ${getYear(month)}`;
  }

  return (
    <Columns>
      <StatCard
        label={balance < 0 ? 'Paid ahead' : 'Balance'}
        value={formatters.formatAmount(Math.abs(balance))}
        caption={formatBalanceCaption()}
        icon={debt ? 'schedule' : 'account-balance-wallet'}
        tone={debt ? 'amber' : 'green'}
        onPress={() => navigate('Statement', { studentId: records.student.id })}
      />
      <StatCard
        label="Attendance"
        value={markedCount > 0 ? `${attendedCount} of ${markedCount}` : '—'}
        caption={markedCount > 0 ? `last ${ATTENDANCE_MONTH_COUNT} months` : 'nothing marked yet'}
        icon="check"
        tone="green"
      />
    </Columns>
  );
}
