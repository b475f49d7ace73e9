import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { getBillFrom, isBillFromEditable } from '../../../../domain/students/newStudentEntry';
import { DateField } from '../../../components/form';
import { useToday } from '../../../store/environmentHooks';
import { FirstBillBanner } from './FirstBillBanner';
import type { StudentControl } from './formSchema';

/** Renders only for a start date before the current month. */
export function NewBillFromField({ control }: { control: StudentControl }): ReactElement | null {
  const today = useToday();
  const startDate = useWatch({ control, name: 'startDate' });
  const { field } = useController({ control, name: 'billFrom' });
  if (!isBillFromEditable(startDate, today)) return null;
  return (
    <>
      <DateField
        label="Bill from"
        hint="Lessons before this date aren’t scheduled or billed."
        value={getBillFrom({ startDate, billFrom: field.value }, today)}
        minDate={startDate}
        onChange={field.onChange}
      />
      <FirstBillBanner control={control} />
    </>
  );
}
