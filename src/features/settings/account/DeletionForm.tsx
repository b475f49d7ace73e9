import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { deleteAccountCallable } from '../../../../domain/api/account';
import { FormTextField } from '../../../components/form';
import { Banner, Button, Card, useConfirm, useToast } from '../../../components/ui';
import { useServerAction } from '../../../components/useServerAction';
import { useSessionActions } from '../../../store/sessionHooks';
import { useServices } from '../../../store/StoresProvider';
import { ACCOUNT_FIELD_PROPS, passwordInputSchema } from '../../auth/credentials';
import { useAccountEmail } from '../../auth/useAccountEmail';

const formSchema = z.object({ password: passwordInputSchema });

/** `hasStarted` means that the server has begun the deletion, so nothing is left to confirm. */
export function DeletionForm({ hasStarted }: { hasStarted: boolean }): ReactElement {
  const email = useAccountEmail();
  const { functions } = useServices();
  const { renewSignIn, signOut } = useSessionActions();
  const { runAction, isPending, errorMessage } = useServerAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });

  function confirmDeletion(): Promise<boolean> {
    return confirm({
      title: 'Delete your account?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
  }

  async function deleteAccount(): Promise<void> {
    await functions.callFunction(deleteAccountCallable, null);
    await signOut();
  }

  const submitForm = handleSubmit(async ({ password }) => {
    if (!(await runAction(() => renewSignIn(password)))) return;
    if (!hasStarted && !(await confirmDeletion())) return;
    // The session ends as soon as the profile is deleted, so only a toast outlasts the call.
    showToast(
      (await runAction(deleteAccount))
        ? { message: 'Your account has been deleted.' }
        : { message: 'Your account isn’t fully deleted yet. Please try again.', isError: true },
    );
  });

  return (
    <>
      {hasStarted && (
        <Banner
          tone="amber"
          message={
            isPending
              ? 'Deleting your account. This can take a few minutes.'
              : 'Deleting your account was interrupted. Type your password to finish.'
          }
        />
      )}
      <Card>
        <FormTextField
          control={control}
          name="password"
          {...ACCOUNT_FIELD_PROPS.password}
          hint={`For ${email}`}
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
        <Banner tone="red" message={errorMessage} />
        <Button
          label={hasStarted ? 'Finish deleting' : 'Delete my account'}
          variant="destructive"
          isLoading={isPending}
          onPress={submitForm}
        />
      </Card>
    </>
  );
}
