import type { ReactElement } from 'react';
import type { EnrollmentInvitation } from '../../../../domain/api/enrollment';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  LoadingState,
  StackScreen,
  useGoBack,
} from '../../../components/ui';
import { JoinCodeRow } from './JoinCodeRow';

interface InvitationStepProps {
  firstName: string;
  parentEmail: string;
  /** Null until the request is approved. */
  invitation: EnrollmentInvitation | null;
  isPending: boolean;
  errorMessage: string | null;
  onSend(): void;
}

export function InvitationStep({
  firstName,
  parentEmail,
  invitation,
  isPending,
  errorMessage,
  onSend,
}: InvitationStepProps): ReactElement {
  const goBack = useGoBack();

  if (invitation) {
    const { isEmailSent } = invitation;
    return (
      <StackScreen backIcon="close" footer={<Button label="Done" onPress={goBack} />}>
        <EmptyState
          icon={isEmailSent ? 'mark-email-read' : 'unsubscribe'}
          tone={isEmailSent ? 'green' : 'amber'}
          title={`${firstName} is enrolled`}
          hint={
            isEmailSent
              ? `The code below is on its way to ${parentEmail}. It needs no second approval.`
              : `The email to ${parentEmail} couldn’t be sent. Please share the code below yourself.`
          }
        />
        <Card>
          <JoinCodeRow joinCode={invitation} firstName={firstName} />
        </Card>
      </StackScreen>
    );
  }

  return (
    <StackScreen backIcon="close">
      <Banner tone="red" message={errorMessage} />
      {isPending ? (
        <LoadingState message="Sending the invitation…" />
      ) : (
        <EmptyState
          icon="outgoing-mail"
          title={`${firstName} is saved`}
          hint={`One step is left: approve the request and email a join code to ${parentEmail}.`}
          action={{ label: errorMessage ? 'Try again' : 'Send the invitation', onPress: onSend }}
          secondaryAction={{ label: 'Later', onPress: goBack }}
        />
      )}
    </StackScreen>
  );
}
