import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function SubscriptionScreen(): ReactElement {
  return <StackScreen title="Subscription" />;
}
