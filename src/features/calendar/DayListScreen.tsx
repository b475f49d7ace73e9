import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function DayListScreen(): ReactElement {
  return <StackScreen title="DayList" />;
}
