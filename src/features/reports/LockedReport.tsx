import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, StackScreen } from '../../components/ui';

export function LockedReport(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <StackScreen title="Income">
      <EmptyState
        icon="bar-chart"
        title="See your year at a glance"
        hint="Pro shows what came in each month and what your schedule will bring."
        action={{
          label: 'Upgrade to Pro',
          icon: 'workspace-premium',
          onPress: () => navigate('Subscription'),
        }}
      />
    </StackScreen>
  );
}
