import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { parseAmount } from '../../../../domain/money/amount';
import type { Student } from '../../../../domain/records/student';
import { getRateOn } from '../../../../domain/schedule/rates';
import { listFutureRates } from '../../../../domain/students/upcoming';
import { FormDateField, FormSegmentedField } from '../../../components/form';
import { Text } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import type { StudentControl } from './formSchema';

const SCOPE_OPTIONS = [
  { value: 'fromDate', label: 'From a date' },
  { value: 'fromStart', label: 'From the start' },
] as const;

interface RateChangeFieldsProps {
  control: StudentControl;
  student: Student;
}

/** Asks when the typed rate applies, if it differs from the latest rate of `student`. */
export function RateChangeFields({ control, student }: RateChangeFieldsProps): ReactElement {
  const [rateText, rateScope] = useWatch({ control, name: ['ratePerLesson', 'rateScope'] });
  const rate = parseAmount(rateText, useFormatters().getSeparators());
  if (!rate.isValid || rate.value === student.ratePerLesson) {
    return <FutureRateNote student={student} />;
  }
  const isFromStart = rateScope === 'fromStart';
  return (
    <>
      <FormSegmentedField
        control={control}
        name="rateScope"
        label="The new rate applies"
        hint={isFromStart ? 'Corrects every lesson and credit, past ones too.' : undefined}
        options={SCOPE_OPTIONS}
      />
      {!isFromStart && (
        <FormDateField
          control={control}
          name="rateFromDate"
          label="New rate from"
          hint="Earlier lessons keep their rate."
        />
      )}
    </>
  );
}

/** The form shows the latest rate, which may not apply yet. */
function FutureRateNote({ student }: { student: Student }): ReactElement | null {
  const today = useToday();
  const { formatAmount, formatShortDate } = useFormatters();
  const latestRate = listFutureRates(student, today).pop();
  if (!latestRate) return null;
  return (
    <Text variant="caption" tone="secondary">
      {formatAmount(latestRate.ratePerLesson)} applies from {formatShortDate(latestRate.fromDate)}.
      Today’s rate is {formatAmount(getRateOn(student, today))}.
    </Text>
  );
}
