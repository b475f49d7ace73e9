import type { ReactElement } from 'react';
import { Button, EmptyState, ErrorState, Screen, TopInset } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../store/environmentHooks';
import { useSession } from '../../store/sessionHooks';
import { useStudioLoadState } from '../../store/studioHooks';
import { useSignOut } from '../auth/useSignOut';
import { FirstSyncProgress } from './FirstSyncProgress';

/** Replaces the teacher's screens until this device has the studio. */
export function FirstSyncScreen({ navigation }: ScreenProps<'FirstSync'>): ReactElement {
  const session = useSession();
  const isOnline = useIsOnline();
  const loadState = useStudioLoadState();
  const signOut = useSignOut();

  function renderState(): ReactElement {
    if (!isOnline) {
      return (
        <ErrorState
          isOffline
          message="Connect once to bring your studio onto this phone. After that it works offline."
        />
      );
    }
    if ('isExpired' in session && session.isExpired) {
      return (
        <EmptyState
          icon="lock-clock"
          tone="amber"
          title="Your sign-in has expired"
          hint="Sign in again to bring your studio onto this phone."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('RenewSignIn') }}
        />
      );
    }
    if (loadState === 'failed') {
      return (
        <ErrorState
          title="Your studio didn’t load"
          message="Ledgerline keeps trying by itself. If this goes on, sign out and sign in again."
        />
      );
    }
    return <FirstSyncProgress />;
  }

  return (
    <Screen header={<TopInset />}>
      {renderState()}
      <Button label="Sign out" variant="plain" onPress={signOut} />
    </Screen>
  );
}
