import type { ReactElement } from 'react';
import { Banner, EmptyState, StackScreen, useGoBack } from '../../components/ui';
import { useSyncStatus } from '../../store/studioHooks';
import { ConflictNoticeCard } from './ConflictNoticeCard';

export function ConflictNoticesScreen(): ReactElement {
  const goBack = useGoBack();
  const { conflictNotices } = useSyncStatus();
  return (
    <StackScreen title="Not synced">
      {conflictNotices.length === 0 ? (
        <EmptyState
          icon="cloud-done"
          tone="green"
          title="Nothing to review"
          hint="If a change can’t be synced, what you entered is kept here."
          action={{ label: 'Done', onPress: goBack }}
        />
      ) : (
        <Banner
          tone="amber"
          message="These changes were undone. That can follow an edit on another phone, or a student added past the free plan’s limit. What you entered is kept here."
        />
      )}
      {conflictNotices.map((notice) => (
        <ConflictNoticeCard key={notice.id} notice={notice} />
      ))}
    </StackScreen>
  );
}
