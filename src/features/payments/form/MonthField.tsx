import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { getMonthLimits } from '../../../../domain/billing/ledger';
import { getEarlier, getLater, getYear, listMonths } from '../../../../domain/dates/calendar';
import type { Month } from '../../../../domain/dates/calendar';
import { SelectField } from '../../../components/ui';
import type { FieldProps } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';

interface MonthFieldProps extends Pick<FieldProps, 'hint' | 'accessibilityLabel'> {
  /** The path of a `Month` value in the surrounding `FormProvider`. */
  name: string;
  /** Abbreviates the month names to fit half the width. */
  isCompact?: boolean;
}

/** Offers the months that Payments can show, extended to reach the selected month. */
export function MonthField({
  name,
  isCompact = false,
  ...fieldProps
}: MonthFieldProps): ReactElement {
  const { value, onChange } = useController<Record<string, Month>>({ name }).field;
  const { formatMonth, formatMonthName } = useFormatters();
  const { firstMonth, lastMonth } = getMonthLimits(useToday());
  const options = listMonths(getEarlier(firstMonth, value), getLater(lastMonth, value)).map(
    (month) => ({
      value: month,
      label: isCompact
        ? `${formatMonthName(month, 'short')} ${getYear(month)}`
        : formatMonth(month),
    }),
  );
  return (
    <SelectField
      {...fieldProps}
      label="For month"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
