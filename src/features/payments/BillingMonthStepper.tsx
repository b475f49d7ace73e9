import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getMonthLimits } from '../../../domain/billing/ledger';
import { addMonths } from '../../../domain/dates/calendar';
import type { Month } from '../../../domain/dates/calendar';
import { Stepper } from '../../components/ui';
import { useFormatters, useToday } from '../../store/environmentHooks';

interface BillingMonthStepperProps {
  month: Month;
  onChange(month: Month): void;
  style?: StyleProp<ViewStyle>;
}

/** Steps through the months within `MONTH_LIMIT` of the current one. */
export function BillingMonthStepper({
  month,
  onChange,
  style,
}: BillingMonthStepperProps): ReactElement {
  const { formatMonth } = useFormatters();
  const { firstMonth, lastMonth } = getMonthLimits(useToday());
  return (
    <Stepper
      title={formatMonth(month)}
      unit="month"
      hasPrevious={month > firstMonth}
      hasNext={month < lastMonth}
      onStep={(stepCount) => onChange(addMonths(month, stepCount))}
      style={style}
    />
  );
}
