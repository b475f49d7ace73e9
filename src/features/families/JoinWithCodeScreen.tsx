import type { ReactElement } from 'react';
import { Button, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useSession } from '../../store/sessionHooks';
import { AuthScreen } from '../auth/AuthScreen';
import { useSignOut } from '../auth/useSignOut';
import { JoinForm } from './join/JoinForm';

export function JoinWithCodeScreen({
  route,
  navigation,
}: ScreenProps<'JoinWithCode'>): ReactElement {
  const session = useSession();
  const signOut = useSignOut();
  const initialCode = route.params?.code ?? '';
  const isParent = session.status === 'parent';

  const actions =
    session.status === 'needsSetup' ? (
      <>
        <Text variant="small" tone="secondary" align="center">
          Signed in as {session.user.email}
        </Text>
        <Button label="Use another account" variant="plain" size="small" onPress={signOut} />
      </>
    ) : (
      <Button
        label="How your data is kept private"
        variant="plain"
        size="small"
        onPress={() => navigation.navigate('Privacy')}
      />
    );

  return (
    <AuthScreen
      title={isParent ? 'Add a child or studio' : 'Join with code'}
      subtitle={isParent ? 'Each child has their own code' : 'Lessons, homework and invoices'}
      actions={actions}
    >
      <JoinForm key={initialCode} initialCode={initialCode} />
    </AuthScreen>
  );
}
