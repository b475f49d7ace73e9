import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { getMonth } from '../../../../domain/dates/calendar';
import type { Month } from '../../../../domain/dates/calendar';
import { deleteAdjustment } from '../../../../domain/edits/adjustmentCommands';
import { requireRecords } from '../../../../domain/edits/requireRecords';
import { toAmountText } from '../../../../domain/money/amount';
import type { Adjustment } from '../../../../domain/records/adjustment';
import { EffectsBanner } from '../../../components/EffectsBanner';
import { FormAmountField, FormSegmentedField, FormTextField } from '../../../components/form';
import { Button, Card, Checkbox, FormScreen, useDiscardGuard } from '../../../components/ui';
import { useSaveEdits } from '../../../components/useSaveEdits';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { useServices } from '../../../store/StoresProvider';
import { StudentField } from '../../students/StudentField';
import { buildAdjustmentEdit, createAdjustmentFormSchema } from './adjustmentValues';
import { MonthField } from './MonthField';
import { StudentSummary } from './StudentSummary';

const TYPE_OPTIONS = [
  { value: false, label: 'Charge' },
  { value: true, label: 'Discount' },
];
const CHARGE_SUGGESTIONS = ['Books', 'Recital fee', 'Exam fee'];
const DISCOUNT_SUGGESTIONS = ['Sibling discount', 'Scholarship'];

interface AdjustmentFormProps {
  /** The record to edit. Without one, `studentId` and `month` prefill a new record. */
  adjustment: Adjustment | undefined;
  studentId: string | undefined;
  month: Month | undefined;
}

export function AdjustmentForm({
  adjustment,
  studentId,
  month,
}: AdjustmentFormProps): ReactElement {
  const [newId] = useState(useServices().createId);
  const today = useToday();
  const { formatDate, formatMonthName, getSeparators } = useFormatters();
  const separators = getSeparators();
  const saveEdits = useSaveEdits();
  const schema = createAdjustmentFormSchema(separators);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      studentId: adjustment?.studentId ?? studentId ?? '',
      isDiscount: adjustment !== undefined && adjustment.amount < 0,
      label: adjustment?.label ?? '',
      amount: adjustment
        ? toAmountText(Math.abs(adjustment.amount), separators.decimalSeparator)
        : '',
      billMonth: adjustment?.billMonth ?? month ?? getMonth(today),
      isOpeningBalance: adjustment?.isOpeningBalance ?? false,
    },
  });
  const { control } = form;
  const { isDirty, isSubmitting } = form.formState;
  const leaveForm = useDiscardGuard(isDirty);
  const student = useController({ control, name: 'studentId' });
  const openingBalance = useController({ control, name: 'isOpeningBalance' }).field;
  const inputValues = useWatch({ control });
  const validValues = schema.safeParse(inputValues).data;
  const noun = inputValues.isDiscount ? 'discount' : 'charge';

  const submitForm = form.handleSubmit(async (values) => {
    if (adjustment && !isDirty) return leaveForm();
    const isSaved = await saveEdits(
      (studio) => {
        requireRecords(studio, values.studentId, adjustment?.id);
        return buildAdjustmentEdit(values, adjustment, newId, today);
      },
      {
        message: `“${values.label}” saved for ${formatMonthName(values.billMonth)}.`,
        canUndo: true,
      },
    );
    if (isSaved) leaveForm();
  });

  async function removeAdjustment(record: Adjustment): Promise<void> {
    const options = { message: `“${record.label}” deleted.`, canUndo: true };
    if (await saveEdits(() => deleteAdjustment(record), options)) leaveForm();
  }

  function setIsOpeningBalance(isOpeningBalance: boolean): void {
    openingBalance.onChange(isOpeningBalance);
    if (isOpeningBalance && !inputValues.label) {
      form.setValue('label', 'Opening balance', { shouldValidate: true });
    }
  }

  return (
    <FormScreen
      title={`${adjustment ? 'Edit' : 'New'} ${noun}`}
      onSave={submitForm}
      isSaving={isSubmitting}
    >
      {adjustment && (
        <StudentSummary
          studentId={adjustment.studentId}
          subtitle={`Added on ${formatDate(adjustment.createdOn)}`}
        />
      )}
      <FormProvider {...form}>
        <Card>
          {!adjustment && (
            <StudentField
              value={student.field.value}
              error={student.fieldState.error?.message}
              onChange={student.field.onChange}
            />
          )}
          <FormSegmentedField
            control={control}
            name="isDiscount"
            label="Type"
            options={TYPE_OPTIONS}
          />
          <FormTextField
            control={control}
            name="label"
            label="Description"
            placeholder="Shown on the invoice"
            suggestions={inputValues.isDiscount ? DISCOUNT_SUGGESTIONS : CHARGE_SUGGESTIONS}
          />
          <FormAmountField control={control} name="amount" label="Amount" />
          <MonthField name="billMonth" />
          <Checkbox
            label="Opening balance"
            hint="Carried over from your earlier records"
            value={openingBalance.value}
            onChange={setIsOpeningBalance}
          />
        </Card>
      </FormProvider>
      {validValues && (
        <EffectsBanner
          studentId={validValues.studentId}
          edit={buildAdjustmentEdit(validValues, adjustment, newId, today)}
        />
      )}
      {adjustment && (
        <Button
          label={`Delete ${noun}`}
          icon="delete-outline"
          variant="destructive"
          onPress={() => removeAdjustment(adjustment)}
        />
      )}
    </FormScreen>
  );
}
