import { useState } from 'react';
import { findLikelyDuplicate } from '../../../../domain/billing/paymentEntry';
import type { Month } from '../../../../domain/dates/calendar';
import { recordPayment } from '../../../../domain/edits/paymentCommands';
import type { PaymentDetails } from '../../../../domain/edits/paymentCommands';
import { requireRecords } from '../../../../domain/edits/requireRecords';
import { useConfirm } from '../../../components/ui';
import { useSaveEdits } from '../../../components/useSaveEdits';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { useServices } from '../../../store/StoresProvider';
import { useStudioActions } from '../../../store/studioHooks';
import type { NewPaymentOutput } from './newPaymentValues';

interface StudentPayment {
  studentId: string;
  details: PaymentDetails;
}

/** Resolves to the first saved payment's month, or to null if nothing was saved. */
type RecordPayments = (values: NewPaymentOutput) => Promise<Month | null>;

/** Records one payment per part of `values`, after a warning about a likely duplicate. */
export function useRecordPayments(): RecordPayments {
  const [idPrefix] = useState(useServices().createId);
  const { getStudio } = useStudioActions();
  const today = useToday();
  const { formatAmount, formatMonthName, formatShortDate } = useFormatters();
  const confirm = useConfirm();
  const saveEdits = useSaveEdits();

  function formatDuplicate({ studentId, details }: StudentPayment): string | undefined {
    const records = getStudio().students.get(studentId);
    const duplicate = records && findLikelyDuplicate(records, details, today);
    return (
      duplicate &&
      `${records.student.firstName} already has a ${formatAmount(duplicate.amount)} payment on ${formatShortDate(duplicate.paidOn)} for ${formatMonthName(duplicate.billMonth)}.`
    );
  }

  return async (values) => {
    const payments = listStudentPayments(values);
    const message = payments.flatMap((payment) => formatDuplicate(payment) ?? []).join(' ');
    const isConfirmed =
      message === '' ||
      (await confirm({
        title: 'Record this payment again?',
        message,
        confirmLabel: 'Record anyway',
        cancelLabel: 'Go back',
      }));
    if (!isConfirmed) return null;

    const monthNames = new Set(payments.map(({ details }) => formatMonthName(details.billMonth)));
    const isSaved = await saveEdits(
      (studio) =>
        payments.map(({ studentId, details }, index) =>
          recordPayment(`${idPrefix}_${index}`, requireRecords(studio, studentId), details),
        ),
      {
        message: `${formatAmount(values.amount)} recorded for ${[...monthNames].join(' and ')}.`,
        canUndo: true,
      },
    );
    return isSaved ? (payments[0]?.details.billMonth ?? null) : null;
  };
}

function listStudentPayments(values: NewPaymentOutput): StudentPayment[] {
  const { parts, paidOn, method, note } = values;
  return (parts.length > 0 ? parts : [values]).flatMap(({ studentId, amount, billMonth }) =>
    amount ? [{ studentId, details: { amount, billMonth, paidOn, method, note } }] : [],
  );
}
