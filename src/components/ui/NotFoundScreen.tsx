import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { StackScreen } from './StackScreen';
import { useGoBack } from './useGoBack';

/** Replaces a screen whose record no longer exists. `recordName` is a noun such as "lesson". */
export function NotFoundScreen({ recordName }: { recordName: string }): ReactElement {
  const goBack = useGoBack();
  return (
    <StackScreen>
      <EmptyState
        icon="search-off"
        tone="neutral"
        title={`This ${recordName} no longer exists`}
        hint="It may have been changed or removed on another phone."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </StackScreen>
  );
}
