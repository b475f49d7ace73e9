import { useMemo } from 'react';
import { createPaymentsCsv } from '../../../domain/csv/export/paymentsCsv';
import { createStudentsCsv } from '../../../domain/csv/export/studentsCsv';
import { useToast } from '../../components/ui';
import { useFormatters } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { useStudioActions } from '../../store/studioHooks';

/** Each function opens the share sheet with a CSV file. A failure shows a toast and never rejects. */
interface CsvExport {
  exportStudents(): Promise<void>;
  exportPayments(year: number): Promise<void>;
}

export function useCsvExport(): CsvExport {
  const { mediaStore, sharing } = useServices();
  const { getStudio } = useStudioActions();
  const { getSeparators } = useFormatters();
  const showToast = useToast();

  return useMemo(() => {
    async function shareCsv(fileName: string, csv: string): Promise<void> {
      try {
        await sharing.shareFile(await mediaStore.put(fileName, csv), 'text/csv');
      } catch {
        showToast({ message: 'The file couldn’t be shared. Please try again.', isError: true });
      }
    }

    return {
      exportStudents: () =>
        shareCsv('students.csv', createStudentsCsv(getStudio(), getSeparators().decimalSeparator)),
      exportPayments: (year) =>
        shareCsv(
          `payments-${year}.csv`,
          createPaymentsCsv(getStudio(), year, getSeparators().decimalSeparator),
        ),
    };
  }, [getSeparators, getStudio, mediaStore, sharing, showToast]);
}
