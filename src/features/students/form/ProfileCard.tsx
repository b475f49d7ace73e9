import type { ReactElement, ReactNode } from 'react';
import {
  createNextKeyProps,
  FormAmountField,
  FormDateField,
  FormTextField,
  INPUT_PROPS,
} from '../../../components/form';
import { Card, Columns } from '../../../components/ui';
import { InstrumentField } from '../InstrumentField';
import type { StudentForm } from './useStudentForm';

interface ProfileCardProps {
  form: StudentForm;
  /** Follows the rate and the start date. */
  children: ReactNode;
}

export function ProfileCard({ form, children }: ProfileCardProps): ReactElement {
  const { control, setFocus } = form;
  return (
    <Card>
      <Columns>
        <FormTextField
          control={control}
          name="firstName"
          label="First name"
          {...INPUT_PROPS.name}
          {...createNextKeyProps(() => setFocus('lastName'))}
        />
        <FormTextField
          control={control}
          name="lastName"
          label="Last name"
          {...INPUT_PROPS.name}
          {...createNextKeyProps(() => setFocus('instrument'))}
        />
      </Columns>
      <InstrumentField
        control={control}
        name="instrument"
        {...createNextKeyProps(() => setFocus('ratePerLesson'))}
      />
      <Columns>
        <FormAmountField control={control} name="ratePerLesson" label="Rate per lesson" />
        <FormDateField control={control} name="startDate" label="Start date" />
      </Columns>
      {children}
    </Card>
  );
}
