import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { comparePayments } from '../../../../domain/billing/ledger';
import {
  deletePayment,
  getRefundableAmount,
  listRefunds,
  updatePayment,
} from '../../../../domain/edits/paymentCommands';
import { requireRecords } from '../../../../domain/edits/requireRecords';
import { toAmountText } from '../../../../domain/money/amount';
import type { Payment } from '../../../../domain/records/payment';
import { FormAmountField } from '../../../components/form';
import {
  Button,
  Card,
  Columns,
  FormScreen,
  IconBadge,
  ListCard,
  ListRow,
  useDiscardGuard,
} from '../../../components/ui';
import { useSaveEdits } from '../../../components/useSaveEdits';
import { useFormatters } from '../../../store/environmentHooks';
import { useStudentRecords } from '../../../store/studioHooks';
import { usePaymentsMonthSetter } from '../usePaymentsMonthSetter';
import { MonthField } from './MonthField';
import { PaymentDetailFields } from './PaymentDetailFields';
import { formatPaymentSummary } from './paymentSummaryText';
import { billedDetailsSchema, createPositiveAmountSchema } from './schemas';
import { StudentSummary } from './StudentSummary';

export function EditPaymentForm({ payment }: { payment: Payment }): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const separators = formatters.getSeparators();
  const saveEdits = useSaveEdits();
  const setPaymentsMonth = usePaymentsMonthSetter();
  const { id, studentId, paidOn, method, billMonth } = payment;
  const records = useStudentRecords(studentId);
  const refunds = records ? listRefunds(records, payment).sort(comparePayments) : [];
  const form = useForm({
    resolver: zodResolver(
      z.extend(billedDetailsSchema, { amount: createPositiveAmountSchema(separators) }),
    ),
    defaultValues: {
      amount: toAmountText(payment.amount, separators.decimalSeparator),
      note: payment.note ?? '',
      paidOn,
      method,
      billMonth,
    },
  });
  const { isDirty, isSubmitting } = form.formState;
  const leaveForm = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(async (details) => {
    if (!isDirty) return leaveForm();
    const isSaved = await saveEdits(
      (studio) => updatePayment(requireRecords(studio, studentId, id), payment, details),
      {
        message: `Payment saved for ${formatters.formatMonthName(details.billMonth)}.`,
        canUndo: true,
      },
    );
    if (!isSaved) return;
    setPaymentsMonth(details.billMonth);
    leaveForm();
  });

  async function removePayment(): Promise<void> {
    const refundsText = refunds.length > 0 ? ', with what was refunded' : '';
    const isSaved = await saveEdits(
      (studio) => deletePayment(requireRecords(studio, studentId, id), payment),
      {
        message: `${formatters.formatAmount(payment.amount)} payment deleted${refundsText}.`,
        canUndo: true,
      },
    );
    if (isSaved) leaveForm();
  }

  return (
    <FormScreen title="Edit payment" onSave={submitForm} isSaving={isSubmitting}>
      <FormProvider {...form}>
        <StudentSummary
          studentId={studentId}
          subtitle={formatPaymentSummary(payment, formatters)}
        />
        <Card>
          <FormAmountField control={form.control} name="amount" label="Amount" />
          <MonthField name="billMonth" />
        </Card>
        <PaymentDetailFields />
      </FormProvider>
      {refunds.length > 0 && (
        <ListCard>
          {refunds.map((refund) => (
            <ListRow
              key={refund.id}
              title="Refund"
              subtitle={formatters.formatDate(refund.paidOn)}
              leading={<IconBadge icon="undo" tone="red" />}
              value={formatters.formatAmount(refund.amount)}
              onPress={() =>
                navigation.dispatch(StackActions.push('PaymentForm', { paymentId: refund.id }))
              }
            />
          ))}
        </ListCard>
      )}
      <Columns>
        {records && getRefundableAmount(records, payment) > 0 && (
          <Button
            label="Refund"
            icon="undo"
            variant="tonal"
            onPress={() => navigation.navigate('RefundForm', { paymentId: id })}
          />
        )}
        <Button
          label="Delete"
          accessibilityLabel="Delete payment"
          icon="delete-outline"
          variant="destructive"
          onPress={removePayment}
        />
      </Columns>
    </FormScreen>
  );
}
