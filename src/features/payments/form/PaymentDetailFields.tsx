import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type * as z from 'zod/mini';
import type { CalendarDate } from '../../../../domain/dates/calendar';
import { PAYMENT_METHODS } from '../../../../domain/records/payment';
import { FormDateField, FormSelectField, FormTextField } from '../../../components/form';
import { Card, Columns } from '../../../components/ui';
import { useToday } from '../../../store/environmentHooks';
import { METHOD_LABELS } from '../methodLabels';
import type { paymentDetailsSchema } from './schemas';

const METHOD_OPTIONS = PAYMENT_METHODS.map((value) => ({ value, label: METHOD_LABELS[value] }));

/** Requires a `FormProvider` whose values include those of `paymentDetailsSchema`. */
export function PaymentDetailFields({ minDate }: { minDate?: CalendarDate }): ReactElement {
  const { control } = useFormContext<z.input<typeof paymentDetailsSchema>>();
  const today = useToday();
  return (
    <Card>
      <Columns>
        <FormDateField
          control={control}
          name="paidOn"
          label="Date"
          minDate={minDate}
          maxDate={today}
        />
        <FormSelectField control={control} name="method" label="Method" options={METHOD_OPTIONS} />
      </Columns>
      <FormTextField control={control} name="note" label="Note" placeholder="Optional" />
    </Card>
  );
}
