import { act, useEffect } from 'react';
import type { CalendarDate } from '../../../domain/dates/calendar';
import type { TimeOfDay } from '../../../domain/dates/time';
import type { DatePickerProps, PickerProps, Pickers } from '../../../src/services/device';

type OpenPicker =
  ({ mode: 'date' } & DatePickerProps) | ({ mode: 'time' } & PickerProps<TimeOfDay>);

/** `confirmDate` and `confirmTime` answer the mounted picker inside `act`. */
export interface FakePickers extends Pickers {
  /** Throws for a `date` outside the picker's limits, which a user could not select. */
  confirmDate(date: CalendarDate): Promise<void>;
  confirmTime(time: TimeOfDay): Promise<void>;
}

export function createFakePickers(): FakePickers {
  let openPicker: OpenPicker | null = null;

  function registerPicker(picker: OpenPicker): () => void {
    openPicker = picker;
    return () => {
      openPicker = null;
    };
  }

  return {
    DatePicker: function DatePicker(props) {
      useEffect(() => registerPicker({ mode: 'date', ...props }));
      return null;
    },
    TimePicker: function TimePicker(props) {
      useEffect(() => registerPicker({ mode: 'time', ...props }));
      return null;
    },
    async confirmDate(date) {
      if (openPicker?.mode !== 'date') throw new Error('No date picker is mounted.');
      const { minDate = date, maxDate = date, onConfirm } = openPicker;
      if (date < minDate || date > maxDate) {
        throw new Error(`date ${date} is outside minDate ${minDate} to maxDate ${maxDate}.`);
      }
      await act(async () => onConfirm(date));
    },
    async confirmTime(time) {
      if (openPicker?.mode !== 'time') throw new Error('No time picker is mounted.');
      const { onConfirm } = openPicker;
      await act(async () => onConfirm(time));
    },
  };
}
