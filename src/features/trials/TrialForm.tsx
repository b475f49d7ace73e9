import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { addTrial, updateTrial } from '../../../domain/edits/trialCommands';
import { endSentence } from '../../../domain/formatters';
import type { TrialRecords } from '../../../domain/studio/studio';
import { createNextKeyProps, FormTextField, INPUT_PROPS } from '../../components/form';
import { Card, FormScreen, Text, useDiscardGuard } from '../../components/ui';
import { useInitialRecord } from '../../components/useInitialRecord';
import { useSaveEdits } from '../../components/useSaveEdits';
import { useFormatters } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { DaySchedule } from '../lessons/form/DaySchedule';
import { LessonTimeFields } from '../lessons/form/LessonTimeFields';
import { lessonTimeInputSchema } from '../lessons/form/lessonTimeValues';
import { InstrumentField } from '../students/InstrumentField';
import { createTrialInput, trialInputSchema } from './trialValues';

interface TrialFormProps {
  /** The trial to edit, as it was when the form opened. Without one, `date` prefills a new trial. */
  records: TrialRecords | undefined;
  date: CalendarDate;
}

export function TrialForm({ records, date }: TrialFormProps): ReactElement {
  const [newId] = useState(useServices().createId);
  const { formatShortDate } = useFormatters();
  const saveEdits = useSaveEdits();
  const defaultValues = useInitialRecord((studio) => createTrialInput(studio, records, date));
  const form = useForm({ resolver: zodResolver(trialInputSchema), defaultValues });
  const { control, setFocus } = form;
  const { isDirty, isSubmitting } = form.formState;
  const leaveForm = useDiscardGuard(isDirty);
  const validTime = lessonTimeInputSchema.safeParse(useWatch({ control })).data;

  const submitForm = form.handleSubmit(async ({ name, contact, instrument, ...time }) => {
    const profile = { name, contact, instrument };
    const edit = records ? updateTrial(records, profile, time) : addTrial(newId, profile, time);
    const message = endSentence(`${name}’s trial is on ${formatShortDate(time.date)}`);
    const isSaved =
      edit.writes.length === 0 || (await saveEdits(() => edit, { message, canUndo: true }));
    if (isSaved) leaveForm();
  });

  return (
    <FormScreen
      title={records ? 'Edit trial' : 'New trial'}
      onSave={submitForm}
      isSaving={isSubmitting}
    >
      <Card>
        <FormTextField
          {...INPUT_PROPS.name}
          {...createNextKeyProps(() => setFocus('contact'))}
          control={control}
          name="name"
          label="Name"
        />
        <FormTextField
          {...INPUT_PROPS.email}
          {...createNextKeyProps(() => setFocus('instrument'))}
          control={control}
          name="contact"
          label="Contact"
          placeholder="Optional"
          hint="An email address or a phone number."
        />
        <InstrumentField control={control} name="instrument" />
      </Card>
      <Card>
        <FormProvider {...form}>
          <LessonTimeFields />
        </FormProvider>
        <Text variant="small" tone="secondary">
          A trial is free and doesn’t count as a student.
        </Text>
      </Card>
      {validTime && <DaySchedule time={validTime} occurrenceId={records?.trial.id ?? newId} />}
    </FormScreen>
  );
}
