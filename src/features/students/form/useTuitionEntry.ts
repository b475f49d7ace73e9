import { useWatch } from 'react-hook-form';
import type { TuitionEntry } from '../../../../domain/students/studentEntry';
import { useFormSchemas } from './formSchema';
import type { StudentControl } from './formSchema';

/** Returns the values that decide what is billed, or undefined while one of them is invalid. */
export function useTuitionEntry(control: StudentControl): TuitionEntry | undefined {
  const [startDate, ratePerLesson, billFrom, rateScope, rateFromDate, replacesLatestRate, slots] =
    useWatch({
      control,
      name: [
        'startDate',
        'ratePerLesson',
        'billFrom',
        'rateScope',
        'rateFromDate',
        'replacesLatestRate',
        'slots',
      ],
    });
  const values = {
    startDate,
    ratePerLesson,
    billFrom,
    rateScope,
    rateFromDate,
    replacesLatestRate,
    slots,
  };
  return useFormSchemas().tuitionSchema.safeParse(values).data;
}
