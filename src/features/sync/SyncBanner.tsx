import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { formatCount } from '../../../domain/formatters';
import { Banner } from '../../components/ui';
import { useIsOnline } from '../../store/environmentHooks';
import { useSession } from '../../store/sessionHooks';
import { useSyncStatus } from '../../store/studioHooks';
import { spacing } from '../../theme';
import { useDelayedFlag } from './useDelayedFlag';

/** A sync that ends sooner shows nothing, so an ordinary save does not shift the layout. */
const SYNCING_DELAY_MS = 2000;

function describeOffline(pendingEditCount: number): string {
  if (pendingEditCount === 0) return 'You’re offline.';
  const subject = formatCount(pendingEditCount, 'change is', 'changes are');
  return `You’re offline. ${subject} saved on this phone.`;
}

/** Shows the connection's state and refused edits. It takes no space while all is well. */
export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const navigation = useNavigation();
  const session = useSession();
  const isOnline = useIsOnline();
  const { pendingEditCount, isSyncing, conflictNotices, hasUnreadableQueue } = useSyncStatus();
  const isSyncSlow = useDelayedFlag(isSyncing, SYNCING_DELAY_MS);
  const isExpired = 'isExpired' in session && session.isExpired;
  const hasProblem = conflictNotices.length > 0 || hasUnreadableQueue;

  function renderConnectionBanner(): ReactElement | null {
    if (!isOnline) {
      return <Banner tone="neutral" icon="cloud-off" message={describeOffline(pendingEditCount)} />;
    }
    if (isExpired) {
      return (
        <Banner
          tone="amber"
          icon="lock-clock"
          message="Your sign-in has expired, so nothing is syncing."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('RenewSignIn') }}
        />
      );
    }
    if (!isSyncSlow) return null;
    if (isSyncing) {
      const message = `Syncing ${formatCount(pendingEditCount, 'change')}…`;
      return <Banner tone="neutral" icon="sync" message={message} />;
    }
    return hasProblem ? null : (
      <Banner tone="green" icon="cloud-done" message="Everything is synced." />
    );
  }

  const connectionBanner = renderConnectionBanner();
  if (!connectionBanner && !hasProblem) return null;
  return (
    <View style={[styles.banners, style]}>
      {connectionBanner}
      {conflictNotices.length > 0 && (
        <Banner
          tone="red"
          icon="sync-problem"
          message={`${formatCount(conflictNotices.length, 'change')} couldn’t be synced.`}
          action={{ label: 'Review', onPress: () => navigation.navigate('ConflictNotices') }}
        />
      )}
      {hasUnreadableQueue && (
        <Banner
          tone="amber"
          message="Some unsynced changes on this phone couldn’t be read. Check your latest entries."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});
