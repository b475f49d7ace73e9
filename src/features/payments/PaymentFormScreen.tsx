import type { ReactElement } from 'react';
import { findPayment } from '../../../domain/billing/recordLookup';
import { NotFoundScreen } from '../../components/ui';
import { useInitialRecord } from '../../components/useInitialRecord';
import type { ScreenProps } from '../../navigation/types';
import { EditPaymentForm } from './form/EditPaymentForm';
import { NewPaymentForm } from './form/NewPaymentForm';
import { RefundDetails } from './form/RefundDetails';

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>): ReactElement {
  const { paymentId, ...prefill } = route.params ?? {};
  const payment = useInitialRecord((studio) => paymentId && findPayment(studio, paymentId));
  if (paymentId === undefined) return <NewPaymentForm prefill={prefill} />;
  if (!payment) return <NotFoundScreen recordName="payment" />;
  return payment.amount < 0 ? (
    <RefundDetails refund={payment} />
  ) : (
    <EditPaymentForm payment={payment} />
  );
}
