import type { ReactElement } from 'react';
import { MAX_DATE, MIN_DATE } from '../../domain/dates/calendar';
import type { TimeOfDay } from '../../domain/dates/time';
import type { DatePickerProps, PickerProps, Pickers } from '../../src/services/device';
import { InputPickerSheet } from './InputPickerSheet';

function DatePicker({
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  ...props
}: DatePickerProps): ReactElement {
  return <InputPickerSheet {...props} type="date" min={minDate} max={maxDate} />;
}

function TimePicker(props: PickerProps<TimeOfDay>): ReactElement {
  return <InputPickerSheet {...props} type="time" />;
}

export const browserPickers: Pickers = { DatePicker, TimePicker };
