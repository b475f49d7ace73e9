import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { getLater } from '../../../../domain/dates/calendar';
import { updateStudent } from '../../../../domain/edits/studentCommands';
import { findBillingPeriod } from '../../../../domain/students/billFrom';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { previewEdits } from '../../../../domain/studio/studioIndex';
import { DateField } from '../../../components/form';
import { Card } from '../../../components/ui';
import { useNow } from '../../../store/environmentHooks';
import { ChangeEffects } from './ChangeEffects';
import type { StudentControl } from './formSchema';

interface BillFromCardProps {
  control: StudentControl;
  records: StudentRecords;
}

/** Corrects the date of a saved student's first bill. It follows the start date until one is chosen. */
export function BillFromCard({ control, records }: BillFromCardProps): ReactElement | null {
  const startDate = useWatch({ control, name: 'startDate' });
  const { field } = useController({ control, name: 'billFrom' });
  const startDateEdit = updateStudent(records, { profile: { startDate } }, useNow());
  const period = findBillingPeriod(previewEdits(records, [startDateEdit]));
  if (!period) return null;

  const billFrom = getLater(startDate, field.value ?? period.billFrom);
  return (
    <Card>
      <DateField
        label="Bill from"
        hint={
          billFrom === startDate
            ? 'To bill earlier lessons, change the start date too.'
            : 'Unmarked lessons before this date aren’t billed.'
        }
        value={billFrom}
        minDate={startDate}
        maxDate={period.billTo}
        onChange={(date) => field.onChange(date === period.billFrom ? null : date)}
      />
      <ChangeEffects control={control} records={records} section="billFrom" />
    </Card>
  );
}
