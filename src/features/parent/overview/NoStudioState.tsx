import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { listMembershipNotices } from '../../../../domain/families/membershipNotices';
import { EmptyState, ErrorState, LoadingState } from '../../../components/ui';
import { useIsOnline } from '../../../store/environmentHooks';
import { NOTICE_CONTENT } from './noticeContent';
import { useApprovedMemberships, useMemberships } from './overviewHooks';
import { useOverviewStatus } from './useOverviewLoader';

/** Explains why a parent's tab has no studio to show. */
export function NoStudioState(): ReactElement {
  const { navigate } = useNavigation();
  const [notice] = listMembershipNotices(useMemberships());
  const isApproved = useApprovedMemberships().length > 0;
  const openJoinForm = (): void => navigate('JoinWithCode');

  if (isApproved) return <UnloadedState />;
  if (!notice) {
    return (
      <EmptyState
        icon="vpn-key"
        title="Join a studio"
        hint="Ask your teacher for a code to see lessons, homework and invoices."
        action={{ label: 'Enter a code', onPress: openJoinForm }}
      />
    );
  }
  const { formatMessage, ...appearance } = NOTICE_CONTENT[notice.kind];
  const actions =
    notice.kind === 'pending'
      ? { secondaryAction: { label: 'Enter another code', onPress: openJoinForm } }
      : { action: { label: 'Enter a new code', onPress: openJoinForm } };
  return <EmptyState {...appearance} {...actions} hint={formatMessage(notice.studioName)} />;
}

function UnloadedState(): ReactElement {
  const { isLoading, errorMessage, loadOverview } = useOverviewStatus();
  if (!useIsOnline()) {
    return (
      <ErrorState
        isOffline
        title="Nothing to show yet"
        message="Connect once, and your lessons stay readable offline."
      />
    );
  }
  if (isLoading) return <LoadingState message="Loading your lessons…" />;
  return (
    <ErrorState
      message={errorMessage ?? 'Your studio isn’t available right now.'}
      onRetry={loadOverview}
    />
  );
}
