import type { ReactElement } from 'react';
import { EmptyState, StackScreen, useGoBack } from '../../components/ui';

/** Replaces a parent's screen whose child or invoice is no longer in the overview. */
export function UnavailableScreen(): ReactElement {
  const goBack = useGoBack();
  return (
    <StackScreen>
      <EmptyState
        icon="lock"
        tone="neutral"
        title="No longer available"
        hint="Your teacher no longer shares this with your account."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </StackScreen>
  );
}
