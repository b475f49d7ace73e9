import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { FormTextField } from '../../components/form';
import { Banner, Button, useGoBack, useToast } from '../../components/ui';
import { useServerAction } from '../../components/useServerAction';
import { useSessionActions } from '../../store/sessionHooks';
import { AuthScreen } from './AuthScreen';
import { ACCOUNT_FIELD_PROPS, describePasswordReset, passwordInputSchema } from './credentials';
import { useAccountEmail } from './useAccountEmail';
import { useSignOut } from './useSignOut';

const renewalSchema = z.object({ password: passwordInputSchema });

/** Renews an expired sign-in while the account's data and unsent edits stay on the device. */
export function RenewSignInScreen(): ReactElement {
  const email = useAccountEmail();
  const goBack = useGoBack();
  const signOut = useSignOut();
  const showToast = useToast();
  const { renewSignIn, sendPasswordReset } = useSessionActions();
  const renewal = useServerAction();
  const passwordReset = useServerAction({ showsErrorToast: true });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renewalSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(async ({ password }) => {
    if (await renewal.runAction(() => renewSignIn(password))) goBack();
  });

  async function requestPasswordReset(): Promise<void> {
    if (await passwordReset.runAction(() => sendPasswordReset(email))) {
      showToast({ message: describePasswordReset(email) });
    }
  }

  return (
    <AuthScreen
      title="Sign in again"
      subtitle="Nothing on this phone is lost."
      actions={<Button label="Sign out" variant="plain" onPress={signOut} />}
    >
      <Banner tone="red" message={renewal.errorMessage} />
      <FormTextField
        control={control}
        name="password"
        {...ACCOUNT_FIELD_PROPS.password}
        hint={`For ${email}`}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Sign in" isLoading={renewal.isPending} onPress={submitForm} />
      <Button
        label="Email me a reset link"
        variant="tonal"
        isLoading={passwordReset.isPending}
        onPress={requestPasswordReset}
      />
    </AuthScreen>
  );
}
