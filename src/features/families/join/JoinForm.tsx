import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';
import { joinCodeSchema } from '../../../../domain/families/joinCode';
import { createNextKeyProps, emailInputSchema, FormTextField } from '../../../components/form';
import { Banner, Button, SegmentedControl } from '../../../components/ui';
import { useSession } from '../../../store/sessionHooks';
import { fonts, typography } from '../../../theme';
import {
  ACCOUNT_FIELD_PROPS,
  newPasswordInputSchema,
  passwordInputSchema,
} from '../../auth/credentials';
import { ForgotPasswordButton } from '../../auth/ForgotPasswordButton';
import { useJoinStudio } from './useJoinStudio';
import type { AccountMode } from './useJoinStudio';

type JoinValues = Record<'code' | 'email' | 'password', string>;

const SCHEMAS: Record<AccountMode, z.ZodMiniType<JoinValues, JoinValues>> = {
  signUp: z.object({
    code: joinCodeSchema,
    email: emailInputSchema,
    password: newPasswordInputSchema,
  }),
  signIn: z.object({
    code: joinCodeSchema,
    email: emailInputSchema,
    password: passwordInputSchema,
  }),
  current: z.object({ code: joinCodeSchema, email: z.string(), password: z.string() }),
};

const MODE_OPTIONS = [
  { value: 'signUp', label: 'I’m new' },
  { value: 'signIn', label: 'I have a login' },
] as const;

export function JoinForm({ initialCode }: { initialCode: string }): ReactElement {
  const [selectedMode, setSelectedMode] = useState<'signUp' | 'signIn'>('signUp');
  const isSignedOut = useSession().status === 'signedOut';
  const accountMode = isSignedOut ? selectedMode : 'current';
  const { joinStudio, isPending, errorMessage } = useJoinStudio(accountMode);
  const { control, handleSubmit, setFocus, getValues, clearErrors } = useForm({
    resolver: zodResolver(SCHEMAS[accountMode]),
    defaultValues: { code: initialCode, email: '', password: '' },
  });
  const submitForm = handleSubmit(joinStudio);
  const submitKeyProps = { enterKeyHint: 'go', onSubmitEditing: () => submitForm() } as const;

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label="Code"
        hint="8 letters and numbers, from your teacher."
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        {...(isSignedOut ? createNextKeyProps(() => setFocus('email')) : submitKeyProps)}
        maxFontSizeMultiplier={1.5}
        style={styles.code}
      />
      {isSignedOut && (
        <>
          <SegmentedControl
            accessibilityLabel="Account"
            options={MODE_OPTIONS}
            value={selectedMode}
            onChange={(mode) => {
              setSelectedMode(mode);
              clearErrors('password');
            }}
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
            {...ACCOUNT_FIELD_PROPS[selectedMode === 'signUp' ? 'newPassword' : 'password']}
            {...submitKeyProps}
          />
        </>
      )}
      {accountMode === 'signIn' && <ForgotPasswordButton getEmail={() => getValues('email')} />}
      <Banner tone="red" message={errorMessage} />
      <Button label="Join studio" isLoading={isPending} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: typography.heading.fontSize, letterSpacing: 3 },
});
