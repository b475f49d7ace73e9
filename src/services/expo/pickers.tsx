import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { TimeOfDay } from '../../../domain/dates/time';
import type { DatePickerProps, PickerProps, Pickers } from '../device';
import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosPickerSheet } from './IosPickerSheet';
import { createDateOptions, createTimeOptions, toCalendarDate, toTimeOfDay } from './pickerValues';

const NativePicker = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;

function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <NativePicker
      title={props.title}
      options={createDateOptions(props)}
      onConfirm={(selection) => props.onConfirm(toCalendarDate(selection))}
      onDismiss={props.onDismiss}
    />
  );
}

function TimePicker({ title, value, onConfirm, onDismiss }: PickerProps<TimeOfDay>): ReactElement {
  return (
    <NativePicker
      title={title}
      options={createTimeOptions(value)}
      onConfirm={(selection) => onConfirm(toTimeOfDay(selection))}
      onDismiss={onDismiss}
    />
  );
}

export const pickers: Pickers = { DatePicker, TimePicker };
