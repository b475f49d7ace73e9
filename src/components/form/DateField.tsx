import type { ReactElement } from 'react';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { PickerField } from '../ui';
import type { FieldProps } from '../ui';
import { usePickerState } from './usePickerState';

export interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange(value: CalendarDate): void;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices().pickers;
  const { formatDate } = useFormatters();
  const today = useToday();
  const picker = usePickerState(onChange);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value ? formatDate(value) : undefined}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value ?? minDate ?? today}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={picker.confirm}
          onDismiss={picker.close}
        />
      )}
    </>
  );
}
