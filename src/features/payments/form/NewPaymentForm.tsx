import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';
import { getLedgerMonth } from '../../../../domain/billing/ledger';
import type { LedgerMonth } from '../../../../domain/billing/ledger';
import { listPayableSiblings } from '../../../../domain/billing/payableStudents';
import type { Month } from '../../../../domain/dates/calendar';
import type { Formatters } from '../../../../domain/formatters';
import { AmountField } from '../../../components/form';
import { Card, Checkbox, Columns, FormScreen, useDiscardGuard } from '../../../components/ui';
import type { FieldProps } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { useStudio } from '../../../store/studioHooks';
import { StudentField } from '../../students/StudentField';
import { usePaymentsMonthSetter } from '../usePaymentsMonthSetter';
import { MonthField } from './MonthField';
import type { PaymentPrefill } from './newPaymentValues';
import { PaymentDetailFields } from './PaymentDetailFields';
import { useNewPaymentForm } from './useNewPaymentForm';
import { useRecordPayments } from './useRecordPayments';

export function NewPaymentForm({ prefill }: { prefill: PaymentPrefill }): ReactElement {
  const navigation = useNavigation();
  const studio = useStudio();
  const today = useToday();
  const formatters = useFormatters();
  const recordPayments = useRecordPayments();
  const setPaymentsMonth = usePaymentsMonthSetter();
  const { form, selectStudent, setIsSplit, changeTotal, changePart } = useNewPaymentForm(prefill);
  const { control, formState } = form;
  const leaveForm = useDiscardGuard(formState.isDirty);
  const [studentId, billMonth, parts] = useWatch({
    control,
    name: ['studentId', 'billMonth', 'parts'],
  });
  const records = studio.students.get(studentId);
  const siblingNames = useMemo(
    () =>
      listPayableSiblings(studio, studentId, today)
        .filter(({ student }) => student.id !== studentId)
        .map(({ student }) => student.firstName),
    [studio, studentId, today],
  );
  const isSplit = parts.length > 0;

  function showPayments(month: Month): void {
    navigation.dispatch(
      StackActions.popTo('TeacherTabs', { screen: 'Payments', params: { month } }),
    );
  }

  const submitForm = form.handleSubmit(async (values) => {
    const savedMonth = await recordPayments(values);
    if (!savedMonth) return;
    if (prefill.month) return leaveForm(() => showPayments(savedMonth));
    setPaymentsMonth(savedMonth);
    leaveForm();
  });

  function renderAmountField(
    name: 'amount' | `parts.${number}.amount`,
    fieldProps: FieldProps,
    onChangeText: (text: string) => void,
  ): ReactElement {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <AmountField
            {...fieldProps}
            ref={field.ref}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={onChangeText}
          />
        )}
      />
    );
  }

  return (
    <FormScreen title="Record payment" onSave={submitForm} isSaving={formState.isSubmitting}>
      <FormProvider {...form}>
        <Card>
          <StudentField
            value={studentId}
            error={formState.errors.studentId?.message}
            onChange={selectStudent}
          />
          {renderAmountField('amount', { label: 'Amount' }, changeTotal)}
          {!isSplit && (
            <MonthField
              name="billMonth"
              hint={
                records && formatMonthHint(getLedgerMonth(records, billMonth, today), formatters)
              }
            />
          )}
          {siblingNames.length > 0 && (
            <Checkbox
              label={`Split with ${siblingNames.join(' and ')}`}
              value={isSplit}
              onChange={setIsSplit}
            />
          )}
        </Card>
        {isSplit && (
          <Card>
            {parts.map(({ studentId: partId, firstName, dueAmount }, index) => (
              <Columns key={partId}>
                {renderAmountField(
                  `parts.${index}.amount`,
                  {
                    label: `${firstName}’s part`,
                    hint: `${formatters.formatAmount(dueAmount)} due`,
                  },
                  (text) => changePart(index, text),
                )}
                <MonthField
                  isCompact
                  name={`parts.${index}.billMonth`}
                  accessibilityLabel={`${firstName}’s month`}
                />
              </Columns>
            ))}
          </Card>
        )}
        <PaymentDetailFields />
      </FormProvider>
    </FormScreen>
  );
}

function formatMonthHint(ledgerMonth: LedgerMonth, { formatAmount }: Formatters): string {
  const { invoice, isOpen, pendingAmount } = ledgerMonth;
  if (!isOpen) return 'Counts as paid ahead until that month is billed.';
  if (pendingAmount === 0) return 'Nothing is due. It covers other months or counts as paid ahead.';
  return `${formatAmount(pendingAmount)} due${invoice ? ' on the invoice you sent' : ''}.`;
}
