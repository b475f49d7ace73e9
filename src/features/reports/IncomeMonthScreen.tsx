import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function IncomeMonthScreen(): ReactElement {
  return <StackScreen title="IncomeMonth" />;
}
