import type { ReactElement } from 'react';
import { deletePayment } from '../../../../domain/edits/paymentCommands';
import { requireRecords } from '../../../../domain/edits/requireRecords';
import type { Payment } from '../../../../domain/records/payment';
import { Button, ListCard, ListRow, StackScreen, useGoBack } from '../../../components/ui';
import { useSaveEdits } from '../../../components/useSaveEdits';
import { useFormatters } from '../../../store/environmentHooks';
import { METHOD_LABELS } from '../methodLabels';
import { formatPaymentSummary } from './paymentSummaryText';
import { StudentSummary } from './StudentSummary';

/** A refund is bound to its payment's amount and month, so it is deleted rather than edited. */
export function RefundDetails({ refund }: { refund: Payment }): ReactElement {
  const formatters = useFormatters();
  const saveEdits = useSaveEdits();
  const goBack = useGoBack();

  async function removeRefund(): Promise<void> {
    const isSaved = await saveEdits(
      (studio) => deletePayment(requireRecords(studio, refund.studentId, refund.id), refund),
      { message: `${formatters.formatAmount(-refund.amount)} refund deleted.`, canUndo: true },
    );
    if (isSaved) goBack();
  }

  return (
    <StackScreen title="Refund" backIcon="close">
      <StudentSummary
        studentId={refund.studentId}
        subtitle={formatPaymentSummary(refund, formatters)}
      />
      <ListCard>
        <ListRow title="For month" detail={formatters.formatMonth(refund.billMonth)} />
        <ListRow title="Method" detail={METHOD_LABELS[refund.method]} />
        {refund.note !== null && <ListRow title="Note" subtitle={refund.note} />}
      </ListCard>
      <Button
        label="Delete refund"
        icon="delete-outline"
        variant="destructive"
        onPress={removeRefund}
      />
    </StackScreen>
  );
}
