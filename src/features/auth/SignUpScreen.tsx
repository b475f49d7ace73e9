import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { FREE_STUDENT_LIMIT } from '../../../domain/studio/plan';
import { createNextKeyProps, emailInputSchema, FormTextField } from '../../components/form';
import { Banner, Button } from '../../components/ui';
import { useServerAction } from '../../components/useServerAction';
import type { ScreenProps } from '../../navigation/types';
import { useSessionActions } from '../../store/sessionHooks';
import { AuthScreen } from './AuthScreen';
import { ACCOUNT_FIELD_PROPS, newPasswordInputSchema, studioNameInputSchema } from './credentials';

const signUpSchema = z.object({
  studioName: studioNameInputSchema,
  email: emailInputSchema,
  password: newPasswordInputSchema,
});

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { signUpTeacher } = useSessionActions();
  const { runAction, isPending, errorMessage } = useServerAction();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { studioName: '', email: '', password: '' },
  });
  const submitForm = handleSubmit((details) => runAction(() => signUpTeacher(details)));

  return (
    <AuthScreen
      title="Start a studio"
      subtitle={`Free for ${FREE_STUDENT_LIMIT} students. No card needed.`}
      actions={
        <Button
          label="How your data is kept private"
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('Privacy')}
        />
      }
    >
      <FormTextField
        control={control}
        name="studioName"
        {...ACCOUNT_FIELD_PROPS.studioName}
        {...createNextKeyProps(() => setFocus('email'))}
      />
      <FormTextField
        control={control}
        name="email"
        {...ACCOUNT_FIELD_PROPS.email}
        {...createNextKeyProps(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        {...ACCOUNT_FIELD_PROPS.newPassword}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Banner tone="red" message={errorMessage} />
      <Button label="Create studio" isLoading={isPending} onPress={submitForm} />
    </AuthScreen>
  );
}
