import type { ReactElement } from 'react';
import { BackButton, Banner, Button, HeaderBar, ListCard, Screen } from '../../components/ui';
import { useSession } from '../../store/sessionHooks';
import { useServices } from '../../store/StoresProvider';
import { useSignOut } from '../auth/useSignOut';
import { DeletionEffects } from './account/DeletionEffects';
import { DeletionForm } from './account/DeletionForm';
import { ExportDataRow } from './account/ExportDataRow';

/** Once the server has begun the deletion, this is the account's only screen. */
export function DeleteAccountScreen(): ReactElement {
  const session = useSession();
  const { priceLabel } = useServices().billing;
  const signOut = useSignOut();
  const profile = 'profile' in session ? session.profile : null;
  const hasStarted = profile?.isDeleting === true;

  return (
    <Screen header={<HeaderBar title="Delete account" left={!hasStarted && <BackButton />} />}>
      {!hasStarted && <DeletionEffects role={profile?.role} />}
      {!hasStarted && profile && (
        <ListCard>
          <ExportDataRow title="Export a copy first" />
        </ListCard>
      )}
      {!hasStarted && profile?.role === 'teacher' && priceLabel !== null && (
        <Banner
          tone="neutral"
          message="If you subscribe to Pro, cancel it in your app store too."
        />
      )}
      <DeletionForm hasStarted={hasStarted} />
      {hasStarted && <Button label="Sign out" variant="plain" onPress={signOut} />}
    </Screen>
  );
}
