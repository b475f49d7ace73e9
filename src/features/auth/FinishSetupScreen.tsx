import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';
import { FormTextField } from '../../components/form';
import { Banner, Button, Columns, Text } from '../../components/ui';
import { useServerAction } from '../../components/useServerAction';
import type { ScreenProps } from '../../navigation/types';
import { useSession, useSessionActions } from '../../store/sessionHooks';
import { spacing } from '../../theme';
import { AuthScreen } from './AuthScreen';
import { ACCOUNT_FIELD_PROPS, studioNameInputSchema } from './credentials';
import { useSignOut } from './useSignOut';

const setupSchema = z.object({ studioName: studioNameInputSchema });

/** Resumes a sign-up that created the account but not yet its studio or family. */
export function FinishSetupScreen({ navigation }: ScreenProps<'FinishSetup'>): ReactElement {
  const session = useSession();
  const setup = session.status === 'needsSetup' ? session : null;
  const signOut = useSignOut();
  const { completeStudioSetup } = useSessionActions();
  const { runAction, isPending, errorMessage } = useServerAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(setupSchema),
    defaultValues: { studioName: setup?.studioName ?? '' },
  });
  const submitForm = handleSubmit(({ studioName }) =>
    runAction(() => completeStudioSetup(studioName)),
  );
  const isParentSignUp = setup?.signUpRole === 'parent';

  return (
    <AuthScreen
      isHome
      title="One more step"
      subtitle="Name your studio, or join one with a teacher’s code."
      actions={
        <>
          <Button
            label="Join with code"
            variant={isParentSignUp ? 'primary' : 'surface'}
            onPress={() => navigation.navigate('JoinWithCode')}
          />
          <Text variant="small" tone="secondary" align="center" style={styles.account}>
            Signed in as {setup?.user.email}
          </Text>
          <Columns>
            <Button label="Sign out" variant="plain" onPress={signOut} />
            <Button
              label="Delete account"
              variant="plainDestructive"
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </Columns>
        </>
      }
    >
      <Banner tone="red" message={errorMessage} />
      <FormTextField
        control={control}
        name="studioName"
        {...ACCOUNT_FIELD_PROPS.studioName}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label="Create studio"
        variant={isParentSignUp ? 'tonal' : 'primary'}
        isLoading={isPending}
        onPress={submitForm}
      />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  account: { marginBottom: -spacing.lg },
});
