import { useState } from 'react';
import type { ReactElement } from 'react';
import { createJoinCodeCallable } from '../../../../domain/api/families';
import type { IssuedJoinCode } from '../../../../domain/api/families';
import type { Student } from '../../../../domain/records/student';
import { Banner, Button, Text } from '../../../components/ui';
import { useServerAction } from '../../../components/useServerAction';
import { useIsOnline } from '../../../store/environmentHooks';
import { useServices } from '../../../store/StoresProvider';
import { useStudioActions } from '../../../store/studioHooks';
import { JoinCodeRow } from './JoinCodeRow';

/** The code is not persisted, because the app cannot read whether a code has been used. */
export function JoinCodeIssuer({ student }: { student: Student }): ReactElement {
  const { functions } = useServices();
  const { flushEdits } = useStudioActions();
  const isOnline = useIsOnline();
  const { runAction, isPending, errorMessage } = useServerAction();
  const [joinCode, setJoinCode] = useState<IssuedJoinCode | null>(null);
  const isLinked = student.familyId !== null;

  async function createCode(): Promise<void> {
    // The server issues a code only for a student that it has received.
    await flushEdits();
    setJoinCode(await functions.callFunction(createJoinCodeCallable, { studentId: student.id }));
  }

  if (joinCode) {
    return (
      <>
        <JoinCodeRow joinCode={joinCode} firstName={student.firstName} />
        <Text variant="small" tone="secondary">
          {isLinked
            ? 'If you approve another account, it replaces the current one.'
            : 'You approve the parent in Families once they enter it.'}
        </Text>
      </>
    );
  }

  return (
    <>
      <Banner tone="red" message={errorMessage} />
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-off"
          message="You’re offline. A code needs a connection."
        />
      )}
      <Button
        label={isLinked ? 'Create a code for another account' : 'Create a join code'}
        icon={isLinked ? undefined : 'key'}
        variant={isLinked ? 'plain' : 'tonal'}
        size={isLinked ? 'small' : 'regular'}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={() => runAction(createCode)}
      />
    </>
  );
}
