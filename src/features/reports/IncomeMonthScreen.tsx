import type { ReactElement } from 'react';
import { getIncomeKind } from '../../../domain/reports/income';
import { StackScreen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { useIsPlanPaid } from '../../store/studioHooks';
import { FigureBreakdown } from '../payments/breakdown/FigureBreakdown';
import { LockedReport } from './LockedReport';
import { ReceivedPayments } from './ReceivedPayments';

export function IncomeMonthScreen({ route }: ScreenProps<'IncomeMonth'>): ReactElement {
  const { month } = route.params;
  const kind = getIncomeKind(month, useToday());
  const { formatMonth } = useFormatters();
  const isPlanPaid = useIsPlanPaid();
  if (!isPlanPaid) return <LockedReport />;

  return (
    <StackScreen title={formatMonth(month)} isScrollable={false}>
      {kind === 'received' ? (
        <ReceivedPayments month={month} />
      ) : (
        <FigureBreakdown month={month} figure="expected" />
      )}
    </StackScreen>
  );
}
