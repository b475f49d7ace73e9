import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function IncomeReportScreen(): ReactElement {
  return <StackScreen title="IncomeReport" />;
}
