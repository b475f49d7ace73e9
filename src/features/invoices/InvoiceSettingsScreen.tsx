import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { addDays } from '../../../domain/dates/calendar';
import { updateSettings } from '../../../domain/edits/settingsCommands';
import { teacherSettingsSchema } from '../../../domain/records/teacher';
import {
  createIntegerInputSchema,
  createTrimmedInputSchema,
  FormTextField,
  INPUT_PROPS,
} from '../../components/form';
import {
  Card,
  FormScreen,
  IconBadge,
  ListCard,
  ListRow,
  useDiscardGuard,
} from '../../components/ui';
import { useSaveEdits } from '../../components/useSaveEdits';
import type { ScreenProps } from '../../navigation/types';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { useTeacher } from '../../store/studioHooks';

const formSchema = z.object({
  invoiceDueDays: createIntegerInputSchema(teacherSettingsSchema.shape.invoiceDueDays),
  paymentInstructions: createTrimmedInputSchema(teacherSettingsSchema.shape.paymentInstructions),
});

const SUGGESTED_DUE_DAYS = ['7', '14', '21', '30'];

export function InvoiceSettingsScreen({
  navigation,
}: ScreenProps<'InvoiceSettings'>): ReactElement {
  const teacher = useTeacher();
  const today = useToday();
  const { formatShortDate } = useFormatters();
  const saveEdits = useSaveEdits();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      invoiceDueDays: String(teacher.invoiceDueDays),
      paymentInstructions: teacher.paymentInstructions,
    },
  });
  const leaveForm = useDiscardGuard(formState.isDirty);
  const dueDays = formSchema.shape.invoiceDueDays.safeParse(
    useWatch({ control, name: 'invoiceDueDays' }),
  ).data;

  const submitForm = handleSubmit(async (settings) => {
    const isSaved = await saveEdits((studio) => updateSettings(studio.teacher, settings), {
      message: 'Invoice settings saved',
    });
    if (isSaved) leaveForm();
  });

  return (
    <FormScreen title="Invoice settings" isSaving={formState.isSubmitting} onSave={submitForm}>
      <Card>
        <FormTextField
          control={control}
          name="invoiceDueDays"
          label="Days to pay"
          suffix="days"
          hint={
            dueDays === undefined
              ? undefined
              : `An invoice sent today is due ${formatShortDate(addDays(today, dueDays))}.`
          }
          suggestions={SUGGESTED_DUE_DAYS}
          {...INPUT_PROPS.integer}
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="paymentInstructions"
          label="Payment instructions"
          placeholder="Your bank details or payment app, or who to make a check out to"
          hint="Appears under “How to pay” on every invoice and in the email."
          multiline
        />
      </Card>
      <ListCard>
        <ListRow
          title={teacher.studioName}
          subtitle={
            [teacher.contactEmail, teacher.contactPhone].filter(Boolean).join('\n') ||
            'Add contact details to your invoices'
          }
          leading={<IconBadge icon="storefront" />}
          onPress={() => navigation.navigate('StudioSettings')}
        />
      </ListCard>
    </FormScreen>
  );
}
