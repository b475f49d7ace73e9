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
        hint="With Pro, the income report shows what came in each month and what your schedule will bring, ready to export at tax time."
        action={{
          label: 'Upgrade to Pro',
          icon: 'workspace-premium',
          onPress: () => navigate('Subscription'),
        }}
      />
    </StackScreen>
  );
}
