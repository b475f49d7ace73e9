import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import {
  ENROLLMENT_CLOSED_MESSAGE,
  getEnrollmentStudioCallable,
} from '../../../domain/api/enrollment';
import { EmptyState, ErrorState, LoadingState, StackScreen, useGoBack } from '../../components/ui';
import { getErrorMessage } from '../../components/useServerAction';
import type { ScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { EnrollmentFormScreen } from './join/EnrollmentFormScreen';

type LinkState =
  | { status: 'loading' }
  | { status: 'closed' }
  | { status: 'failed'; message: string }
  | { status: 'open'; studioName: string };

export function EnrollmentScreen({ route }: ScreenProps<'Enrollment'>): ReactElement {
  return <EnrollmentLink key={route.params.token} token={route.params.token} />;
}

function EnrollmentLink({ token }: { token: string }): ReactElement {
  const { functions } = useServices();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const [link, setLink] = useState<LinkState>({ status: 'loading' });
  const isLoading = link.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    functions.callFunction(getEnrollmentStudioCallable, { token }).then(
      (studio) => setLink(studio ? { status: 'open', ...studio } : { status: 'closed' }),
      (error: unknown) => setLink({ status: 'failed', message: getErrorMessage(error) }),
    );
  }, [functions, token, isLoading]);

  if (link.status === 'open')
    return <EnrollmentFormScreen token={token} studioName={link.studioName} />;
  return (
    <StackScreen title="Request lessons">
      {link.status === 'loading' && <LoadingState />}
      {link.status === 'failed' && (
        <ErrorState
          isOffline={!isOnline}
          message={isOnline ? link.message : 'Connect to the internet to open this form.'}
          onRetry={() => setLink({ status: 'loading' })}
        />
      )}
      {link.status === 'closed' && (
        <EmptyState
          icon="pause"
          tone="neutral"
          title="Enrollment is closed"
          hint={ENROLLMENT_CLOSED_MESSAGE}
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </StackScreen>
  );
}
