import { useMemo } from 'react';
import { listInvoiceChanges } from '../../../domain/invoices/changes';
import type { StudentInvoice } from '../../../domain/invoices/summary';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { useStudentRecords } from '../../store/studioHooks';

/** Returns what changed since `invoice` was sent. Empty unless it needs a reissue. */
export function useInvoiceChanges({ student, ledgerMonth: { month } }: StudentInvoice): string[] {
  const records = useStudentRecords(student.id);
  const today = useToday();
  const formatters = useFormatters();
  return useMemo(
    () => (records ? listInvoiceChanges(records, month, today, formatters) : []),
    [records, month, today, formatters],
  );
}
