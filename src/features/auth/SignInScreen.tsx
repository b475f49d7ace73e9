import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import * as z from 'zod/mini';
import { createNextKeyProps, emailInputSchema, FormTextField } from '../../components/form';
import { Banner, Button, Columns } from '../../components/ui';
import { useServerAction } from '../../components/useServerAction';
import type { ScreenProps } from '../../navigation/types';
import { useSessionActions } from '../../store/sessionHooks';
import { spacing } from '../../theme';
import { AuthScreen } from './AuthScreen';
import { ACCOUNT_FIELD_PROPS, passwordInputSchema } from './credentials';
import { ForgotPasswordButton } from './ForgotPasswordButton';

const signInSchema = z.object({ email: emailInputSchema, password: passwordInputSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { signIn } = useSessionActions();
  const { runAction, isPending, errorMessage } = useServerAction();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(({ email, password }) => {
    // On a small phone the keyboard scrolls the error banner out of view.
    Keyboard.dismiss();
    return runAction(() => signIn(email, password));
  });

  return (
    <AuthScreen
      isHome
      title="Ledgerline"
      subtitle="Lessons and tuition, in one place"
      actions={
        <Columns>
          <Button
            label="Start a studio"
            variant="surface"
            onPress={() => navigation.navigate('SignUp')}
            style={styles.alternative}
          />
          <Button
            label="Join with code"
            variant="surface"
            onPress={() => navigation.navigate('JoinWithCode')}
            style={styles.alternative}
          />
        </Columns>
      }
    >
      <Banner tone="red" message={errorMessage} />
      <FormTextField
        control={control}
        name="email"
        {...ACCOUNT_FIELD_PROPS.email}
        {...createNextKeyProps(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        {...ACCOUNT_FIELD_PROPS.password}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <ForgotPasswordButton getEmail={() => getValues('email')} />
      <Button label="Sign in" isLoading={isPending} onPress={submitForm} />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  alternative: { paddingHorizontal: spacing.sm },
});
