import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { findPayment } from '../../../domain/billing/recordLookup';
import { getEarlier } from '../../../domain/dates/calendar';
import { getRefundableAmount, refundPayment } from '../../../domain/edits/paymentCommands';
import { requireRecords } from '../../../domain/edits/requireRecords';
import { toAmountText } from '../../../domain/money/amount';
import type { Payment } from '../../../domain/records/payment';
import { FormAmountField } from '../../components/form';
import { Banner, Card, FormScreen, NotFoundScreen, useDiscardGuard } from '../../components/ui';
import { useInitialRecord } from '../../components/useInitialRecord';
import { useSaveEdits } from '../../components/useSaveEdits';
import type { ScreenProps } from '../../navigation/types';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { PaymentDetailFields } from './form/PaymentDetailFields';
import { formatPaymentSummary } from './form/paymentSummaryText';
import { createPositiveAmountSchema, paymentDetailsSchema } from './form/schemas';
import { StudentSummary } from './form/StudentSummary';

export function RefundFormScreen({ route }: ScreenProps<'RefundForm'>): ReactElement {
  const payment = useInitialRecord((studio) => findPayment(studio, route.params.paymentId));
  return payment ? <RefundForm payment={payment} /> : <NotFoundScreen recordName="payment" />;
}

function RefundForm({ payment }: { payment: Payment }): ReactElement {
  const [refundId] = useState(useServices().createId);
  const today = useToday();
  const formatters = useFormatters();
  const separators = formatters.getSeparators();
  const saveEdits = useSaveEdits();
  const { id, studentId } = payment;
  const maxAmount = useInitialRecord((studio) =>
    getRefundableAmount(requireRecords(studio, studentId), payment),
  );
  const maxText = formatters.formatAmount(maxAmount);
  const amountSchema = createPositiveAmountSchema(separators).check(
    z.lte(maxAmount, `You can refund up to ${maxText}.`),
  );
  const form = useForm({
    resolver: zodResolver(z.extend(paymentDetailsSchema, { amount: amountSchema })),
    defaultValues: {
      amount: toAmountText(maxAmount, separators.decimalSeparator),
      paidOn: today,
      method: payment.method,
      note: '',
    },
  });
  const leaveForm = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (details) => {
    const isSaved = await saveEdits(
      (studio) => refundPayment(refundId, requireRecords(studio, studentId, id), payment, details),
      { message: `${formatters.formatAmount(details.amount)} refund recorded.`, canUndo: true },
    );
    if (isSaved) leaveForm();
  });

  return (
    <FormScreen title="Record refund" onSave={submitForm} isSaving={form.formState.isSubmitting}>
      <FormProvider {...form}>
        <StudentSummary
          studentId={studentId}
          subtitle={formatPaymentSummary(payment, formatters)}
        />
        <Card>
          <FormAmountField
            control={form.control}
            name="amount"
            label="Refund amount"
            hint={`Up to ${maxText}`}
          />
        </Card>
        <PaymentDetailFields minDate={getEarlier(payment.paidOn, today)} />
      </FormProvider>
      <Banner message="A refund adds to the family’s balance. If they no longer owe it, also waive the lesson or add a discount." />
    </FormScreen>
  );
}
