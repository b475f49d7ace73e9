import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HouseholdDebt, StudentDebt } from '../../../../domain/billing/debts';
import type { Month } from '../../../../domain/dates/calendar';
import { getFullName } from '../../../../domain/students/names';
import { Chip } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { spacing, useIsLargeText } from '../../../theme';
import { AMOUNT_LINE_INDENT, AmountLine } from '../AmountLine';
import { formatNearMonth } from '../lineText';
import { useReminderSharing } from '../useReminderSharing';
import { HouseholdRow } from './HouseholdRow';
import { prefixSiblingName } from './rowCaption';
import { useStatementChooser } from './useStatementChooser';

export function DebtRows({ entry }: { entry: HouseholdDebt }): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  const shareReminder = useReminderSharing();
  const chooseStatement = useStatementChooser();
  const { household, debts } = entry;
  const hasSubtotals = debts.length > 1;
  const onlyDebt = hasSubtotals ? undefined : debts[0];

  function formatAge(oldestMonth: Month): string {
    return `Since ${formatNearMonth(oldestMonth, today, formatters)}`;
  }

  function formatDebt({ student, oldestMonth }: StudentDebt): string {
    return `${formatAge(oldestMonth)}${student.status === 'archived' ? ' · Archived' : ''}`;
  }

  function recordPayment(): void {
    const amounts = debts.map(({ student, balance }) => [student.id, balance] as const);
    navigate('PaymentForm', {
      studentId: debts[0]?.student.id,
      amountsByStudentId: hasSubtotals ? Object.fromEntries(amounts) : undefined,
    });
  }

  return (
    <>
      <HouseholdRow
        household={household}
        subtitle={
          onlyDebt
            ? prefixSiblingName(household, onlyDebt.student, formatDebt(onlyDebt))
            : formatAge(entry.oldestMonth)
        }
        amount={entry.amount}
        onPress={() => chooseStatement(debts.map(({ student }) => student))}
      />
      {hasSubtotals &&
        debts.map((debt) => (
          <AmountLine
            key={debt.student.id}
            isStrong
            title={getFullName(debt.student)}
            caption={formatDebt(debt)}
            amountText={formatters.formatAmount(debt.balance)}
            onPress={() => navigate('Statement', { studentId: debt.student.id })}
          />
        ))}
      <View style={[styles.actions, !isLargeText && styles.indented]}>
        <Chip
          label="Remind"
          icon="send"
          accessibilityLabel={`Remind ${household.name}`}
          onPress={() => shareReminder(debts)}
        />
        <Chip
          label="Record"
          icon="add"
          accessibilityLabel={`Record payment from ${household.name}`}
          onPress={recordPayment}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.sm,
  },
  indented: { paddingLeft: AMOUNT_LINE_INDENT },
});
