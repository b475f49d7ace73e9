import type { ReactElement } from 'react';
import { createNextKeyProps, FormTextField, INPUT_PROPS } from '../../../components/form';
import { Card, Columns } from '../../../components/ui';
import type { StudentForm } from './useStudentForm';

export function ContactCards({ form }: { form: StudentForm }): ReactElement {
  const { control, setFocus } = form;
  return (
    <>
      <Card title="Parent contact">
        <FormTextField
          control={control}
          name="parentName"
          label="Parent’s name"
          {...INPUT_PROPS.name}
          {...createNextKeyProps(() => setFocus('parentEmail'))}
        />
        <FormTextField
          control={control}
          name="parentEmail"
          label="Email"
          hint="Invoices go here. Adults can use their own."
          {...INPUT_PROPS.email}
          {...createNextKeyProps(() => setFocus('parentPhone'))}
        />
        <FormTextField control={control} name="parentPhone" label="Phone" {...INPUT_PROPS.phone} />
      </Card>
      <Card>
        <Columns>
          <FormTextField
            control={control}
            name="school"
            label="School"
            placeholder="Optional"
            {...INPUT_PROPS.name}
            {...createNextKeyProps(() => setFocus('grade'))}
          />
          <FormTextField
            control={control}
            name="grade"
            label="Grade"
            placeholder="Optional"
            {...INPUT_PROPS.name}
          />
        </Columns>
      </Card>
    </>
  );
}
