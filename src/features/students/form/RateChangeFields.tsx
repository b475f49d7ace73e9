import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { parseAmount } from '../../../../domain/money/amount';
import type { Student } from '../../../../domain/records/student';
import { FormDateField, FormSegmentedField } from '../../../components/form';
import { useFormatters } from '../../../store/environmentHooks';
import type { StudentControl } from './formSchema';

const SCOPE_OPTIONS = [
  { value: 'fromDate', label: 'From a date' },
  { value: 'fromStart', label: 'From the start' },
] as const;

interface RateChangeFieldsProps {
  control: StudentControl;
  student: Student;
}

/** Renders only while the typed rate differs from the rate of `student`. */
export function RateChangeFields({ control, student }: RateChangeFieldsProps): ReactElement | null {
  const [rateText, rateScope] = useWatch({ control, name: ['ratePerLesson', 'rateScope'] });
  const rate = parseAmount(rateText, useFormatters().getSeparators());
  if (!rate.isValid || rate.value === student.ratePerLesson) return null;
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
