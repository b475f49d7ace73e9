import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { updateSettings } from '../../../domain/edits/settingsCommands';
import { emailSchema, MAX_LENGTH } from '../../../domain/records/fields';
import { teacherSettingsSchema } from '../../../domain/records/teacher';
import {
  createNextKeyProps,
  createNullableInputSchema,
  createOptionalInputSchema,
  FormTextField,
  INPUT_PROPS,
} from '../../components/form';
import { Card, FormScreen, useDiscardGuard } from '../../components/ui';
import { useInitialRecord } from '../../components/useInitialRecord';
import { useSaveEdits } from '../../components/useSaveEdits';
import { ACCOUNT_FIELD_PROPS, studioNameInputSchema } from '../auth/credentials';
import { CurrencyField } from './studio/CurrencyField';
import { TimeZoneField } from './studio/TimeZoneField';

const formSchema = z.object({
  studioName: studioNameInputSchema,
  contactEmail: createNullableInputSchema(emailSchema),
  contactPhone: createOptionalInputSchema(MAX_LENGTH.phone),
  currency: teacherSettingsSchema.shape.currency,
  timeZone: teacherSettingsSchema.shape.timeZone,
});

export function StudioSettingsScreen(): ReactElement {
  const initialTeacher = useInitialRecord(({ teacher }) => teacher);
  const saveEdits = useSaveEdits();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      studioName: initialTeacher.studioName,
      contactEmail: initialTeacher.contactEmail ?? '',
      contactPhone: initialTeacher.contactPhone ?? '',
      currency: initialTeacher.currency,
      timeZone: initialTeacher.timeZone,
    },
  });
  const leaveForm = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async (settings) => {
    const edit = updateSettings(initialTeacher, settings);
    if (await saveEdits(() => edit, { message: 'Studio saved.' })) leaveForm();
  });

  return (
    <FormScreen title="Studio" isSaving={formState.isSubmitting} onSave={submitForm}>
      <Card>
        <FormTextField
          control={control}
          name="studioName"
          {...ACCOUNT_FIELD_PROPS.studioName}
          hint={undefined}
          {...createNextKeyProps(() => setFocus('contactEmail'))}
        />
        <FormTextField
          control={control}
          name="contactEmail"
          label="Contact email"
          placeholder="Optional"
          {...INPUT_PROPS.email}
          autoComplete="email"
          {...createNextKeyProps(() => setFocus('contactPhone'))}
        />
        <FormTextField
          control={control}
          name="contactPhone"
          label="Contact phone"
          placeholder="Optional"
          hint="Families see these details on invoices."
          {...INPUT_PROPS.phone}
          autoComplete="tel"
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="currency"
          render={({ field }) => <CurrencyField value={field.value} onChange={field.onChange} />}
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="timeZone"
          render={({ field }) => <TimeZoneField value={field.value} onChange={field.onChange} />}
        />
      </Card>
    </FormScreen>
  );
}
