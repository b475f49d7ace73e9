import { useState } from 'react';
import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { endSentence } from '../../../domain/formatters';
import { EffectsBanner } from '../../components/EffectsBanner';
import { FormAmountField } from '../../components/form';
import { Card, Field, FormScreen, SegmentedControl, useDiscardGuard } from '../../components/ui';
import type { Option } from '../../components/ui';
import { useSaveEdits } from '../../components/useSaveEdits';
import type { ScreenProps } from '../../navigation/types';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { useStudio } from '../../store/studioHooks';
import { StudentField } from '../students/StudentField';
import { DaySchedule } from './form/DaySchedule';
import { LessonTimeFields } from './form/LessonTimeFields';
import { useExtraLessonForm } from './form/useExtraLessonForm';
import type { FeeType } from './form/useExtraLessonForm';

const FEE_OPTIONS: Option<FeeType>[] = [
  { value: 'usual', label: 'Usual fee' },
  { value: 'other', label: 'Other fee' },
  { value: 'none', label: 'No fee' },
];

export function ExtraLessonFormScreen({ route }: ScreenProps<'ExtraLessonForm'>): ReactElement {
  const today = useToday();
  const { date = today, studentId = '' } = route.params ?? {};
  const [occurrenceId] = useState(useServices().createId);
  const studio = useStudio();
  const { formatAmount, formatShortDate } = useFormatters();
  const saveEdits = useSaveEdits();
  const { form, feeType, setFeeType, usualFee, time, validValues, selectStudent, buildEdit } =
    useExtraLessonForm(occurrenceId, date, studentId);
  const { isDirty, isSubmitting } = form.formState;
  const student = useController({ control: form.control, name: 'studentId' });
  const leaveForm = useDiscardGuard(isDirty);
  const feeHints = {
    usual: usualFee === undefined ? undefined : `Billed at ${formatAmount(usualFee)}.`,
    other: undefined,
    none: 'For a make-up lesson. No bill changes.',
  };

  const submitForm = form.handleSubmit(async (values) => {
    const message = endSentence(`Extra lesson added on ${formatShortDate(values.date)}`);
    const isSaved = await saveEdits((currentStudio) => buildEdit(currentStudio, values), {
      message,
      canUndo: true,
    });
    if (isSaved) leaveForm();
  });

  return (
    <FormScreen title="Extra lesson" onSave={submitForm} isSaving={isSubmitting}>
      <Card>
        <StudentField
          isActiveOnly
          value={student.field.value}
          error={student.fieldState.error?.message}
          onChange={selectStudent}
        />
        <FormProvider {...form}>
          <LessonTimeFields />
        </FormProvider>
        <Field label="Fee" hint={feeHints[feeType]}>
          <SegmentedControl
            accessibilityLabel="Fee"
            options={FEE_OPTIONS}
            value={feeType}
            onChange={setFeeType}
          />
        </Field>
        {feeType === 'other' && (
          <FormAmountField control={form.control} name="otherFee" label="Amount" />
        )}
      </Card>
      {validValues && (
        <EffectsBanner studentId={validValues.studentId} edit={buildEdit(studio, validValues)} />
      )}
      {time && <DaySchedule time={time} occurrenceId={occurrenceId} />}
    </FormScreen>
  );
}
