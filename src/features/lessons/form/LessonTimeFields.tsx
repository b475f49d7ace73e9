import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { getDateLimits } from '../../../../domain/billing/ledger';
import { FormDateField, FormTextField, FormTimeField, INPUT_PROPS } from '../../../components/form';
import { Columns } from '../../../components/ui';
import { useToday } from '../../../store/environmentHooks';
import type { LessonTimeInput } from './lessonTimeValues';

/** Requires a `FormProvider` whose values extend `LessonTimeInput`. */
export function LessonTimeFields(): ReactElement {
  const { control } = useFormContext<LessonTimeInput>();
  const dateLimits = getDateLimits(useToday());
  return (
    <>
      <FormDateField control={control} name="date" label="Date" {...dateLimits} />
      <Columns>
        <FormTimeField control={control} name="startTime" label="Time" />
        <FormTextField
          {...INPUT_PROPS.integer}
          control={control}
          name="lengthMin"
          label="Length"
          suffix="min"
        />
      </Columns>
    </>
  );
}
