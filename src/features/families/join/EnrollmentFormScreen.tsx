import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { enrollmentFormSchema, submitEnrollmentCallable } from '../../../../domain/api/enrollment';
import { createNextKeyProps, FormTextField, INPUT_PROPS } from '../../../components/form';
import {
  Banner,
  Button,
  EmptyState,
  StackScreen,
  Text,
  useDiscardGuard,
} from '../../../components/ui';
import { useServerAction } from '../../../components/useServerAction';
import { useServices } from '../../../store/StoresProvider';
import { AuthScreen } from '../../auth/AuthScreen';

interface EnrollmentFormScreenProps {
  token: string;
  studioName: string;
}

export function EnrollmentFormScreen({
  token,
  studioName,
}: EnrollmentFormScreenProps): ReactElement {
  const { functions } = useServices();
  const { runAction, isPending, errorMessage } = useServerAction();
  const [isSent, setIsSent] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(enrollmentFormSchema),
    defaultValues: { studentName: '', instrument: '', parentName: '', parentEmail: '' },
  });
  const leaveForm = useDiscardGuard(formState.isDirty && !isSent);
  const submitForm = handleSubmit((values) =>
    runAction(async () => {
      await functions.callFunction(submitEnrollmentCallable, { ...values, token });
      setIsSent(true);
    }),
  );

  if (isSent) {
    return (
      <StackScreen>
        <EmptyState
          icon="check"
          tone="green"
          title="Request sent"
          hint={`${studioName} has your request. Once it’s approved, you’ll get an email with a code for this app.`}
          action={{ label: 'Done', onPress: () => leaveForm() }}
        />
      </StackScreen>
    );
  }

  return (
    <AuthScreen
      title={studioName}
      subtitle="Tell the teacher who would like to learn. You don’t need an account."
      actions={
        <Text variant="small" tone="secondary" align="center">
          Only the teacher sees what you send.
        </Text>
      }
    >
      <FormTextField
        control={control}
        name="studentName"
        label="Student’s name"
        {...INPUT_PROPS.name}
        {...createNextKeyProps(() => setFocus('instrument'))}
      />
      <FormTextField
        control={control}
        name="instrument"
        label="Instrument"
        {...createNextKeyProps(() => setFocus('parentName'))}
      />
      <FormTextField
        control={control}
        name="parentName"
        label="Your name"
        {...INPUT_PROPS.name}
        autoComplete="name"
        {...createNextKeyProps(() => setFocus('parentEmail'))}
      />
      <FormTextField
        control={control}
        name="parentEmail"
        label="Your email"
        hint="Your code for the app is sent here."
        {...INPUT_PROPS.email}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <Banner tone="red" message={errorMessage} />
      <Button label="Send request" isLoading={isPending} onPress={submitForm} />
    </AuthScreen>
  );
}
