import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { getMonth } from '../../../../domain/dates/calendar';
import { formatCount } from '../../../../domain/formatters';
import { isBillFromEditable, previewFirstBill } from '../../../../domain/students/newStudentEntry';
import { Banner } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { formatNearMonth } from '../../payments/lineText';
import type { StudentControl } from './formSchema';
import { useTuitionEntry } from './useTuitionEntry';

/** Shows the first bill unless `NewBillFromField` already does. */
export function SlotsFirstBill({ control }: { control: StudentControl }): ReactElement | null {
  const startDate = useWatch({ control, name: 'startDate' });
  return isBillFromEditable(startDate, useToday()) ? null : <FirstBillBanner control={control} />;
}

export function FirstBillBanner({ control }: { control: StudentControl }): ReactElement | null {
  const today = useToday();
  const formatters = useFormatters();
  const entry = useTuitionEntry(control);
  const firstBill = entry && previewFirstBill(entry, today);
  if (!firstBill) return null;

  const { month, lessonCount, totalAmount, balance } = firstBill;
  const { formatAmount } = formatters;
  const billText = `First bill: ${formatAmount(totalAmount)} for ${formatCount(lessonCount, 'lesson')} in ${formatNearMonth(month, today, formatters)}.`;
  const balanceText = `With the months since, ${formatAmount(balance)} is due at once.`;
  return (
    <Banner
      icon="receipt-long"
      message={month < getMonth(today) ? `${billText} ${balanceText}` : billText}
    />
  );
}
