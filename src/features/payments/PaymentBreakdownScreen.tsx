import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useFormatters } from '../../store/environmentHooks';
import { FigureBreakdown } from './breakdown/FigureBreakdown';

export function PaymentBreakdownScreen({ route }: ScreenProps<'PaymentBreakdown'>): ReactElement {
  const { month, figure } = route.params;
  const { formatMonth } = useFormatters();
  return (
    <StackScreen title={formatMonth(month)} isScrollable={false}>
      <FigureBreakdown month={month} figure={figure} />
    </StackScreen>
  );
}
