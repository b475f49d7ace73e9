import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { emailInputSchema, FormTextField } from '../../components/form';
import { Banner, Button, useGoBack } from '../../components/ui';
import { useServerAction } from '../../components/useServerAction';
import type { ScreenProps } from '../../navigation/types';
import { useSessionActions } from '../../store/sessionHooks';
import { AuthScreen } from './AuthScreen';
import { ACCOUNT_FIELD_PROPS, describePasswordReset } from './credentials';

const resetSchema = z.object({ email: emailInputSchema });

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const goBack = useGoBack();
  const { sendPasswordReset } = useSessionActions();
  const { runAction, isPending, errorMessage } = useServerAction();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const submitForm = handleSubmit(async ({ email }) => {
    if (await runAction(() => sendPasswordReset(email))) setRecipient(email);
  });

  if (recipient !== null) {
    return (
      <AuthScreen title="Check your email" subtitle={describePasswordReset(recipient)}>
        <Banner message="Nothing after a few minutes? Look in your spam folder." />
        <Button label="Back to sign in" onPress={goBack} />
        <Button label="Use another email" variant="tonal" onPress={() => setRecipient(null)} />
      </AuthScreen>
    );
  }

  return (
    <AuthScreen title="Reset your password" subtitle="We’ll email you a reset link.">
      <Banner tone="red" message={errorMessage} />
      <FormTextField
        control={control}
        name="email"
        {...ACCOUNT_FIELD_PROPS.email}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Send reset link" isLoading={isPending} onPress={submitForm} />
    </AuthScreen>
  );
}
