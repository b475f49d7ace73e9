import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { parseAmount } from '../../../../domain/money/amount';
import type { Student } from '../../../../domain/records/student';
import { getRateOn } from '../../../../domain/schedule/rates';
import { FormDateField, FormSegmentedField } from '../../../components/form';
import { Banner } from '../../../components/ui';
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

/** Asks when the typed rate applies, if it is new or the teacher corrects its date. */
export function RateChangeFields({ control, student }: RateChangeFieldsProps): ReactElement {
  const [rateText, rateScope, replacesLatestRate] = useWatch({
    control,
    name: ['ratePerLesson', 'rateScope', 'replacesLatestRate'],
  });
  const rate = parseAmount(rateText, useFormatters().getSeparators());
  const isNewRate = rate.isValid && rate.value !== student.ratePerLesson;
  if (!isNewRate && !replacesLatestRate) {
    return <LatestRateNote control={control} student={student} />;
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

/** The form shows the latest rate. This note dates it and offers to correct that date. */
function LatestRateNote({ control, student }: RateChangeFieldsProps): ReactElement | null {
  const today = useToday();
  const { formatAmount, formatDate, formatShortDate } = useFormatters();
  const rateFromDate = useController({ control, name: 'rateFromDate' }).field;
  const replacesLatestRate = useController({ control, name: 'replacesLatestRate' }).field;
  const previousRate = student.rateHistory.at(-1);
  if (!previousRate || previousRate.ratePerLesson === student.ratePerLesson) return null;

  const { beforeDate } = previousRate;
  const rateText = formatAmount(student.ratePerLesson);
  const message =
    beforeDate > today
      ? `${rateText} applies from ${formatShortDate(beforeDate)}. Today’s rate is ${formatAmount(getRateOn(student, today))}.`
      : `${rateText} since ${formatDate(beforeDate)}. It was ${formatAmount(previousRate.ratePerLesson)} before.`;

  function editDate(): void {
    rateFromDate.onChange(beforeDate);
    replacesLatestRate.onChange(true);
  }

  return (
    <Banner
      tone="violet"
      icon="sell"
      message={message}
      action={{ label: 'Change date', onPress: editDate }}
    />
  );
}
