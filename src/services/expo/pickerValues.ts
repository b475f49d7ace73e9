import { getEarlier, getLater, MAX_DATE, MIN_DATE } from '../../../domain/dates/calendar';
import type { CalendarDate } from '../../../domain/dates/calendar';
import type { TimeOfDay } from '../../../domain/dates/time';
import type { DatePickerProps, PickerProps } from '../device';

/** The native picker's options, which both platforms accept. */
interface NativePickerOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName?: string;
}

export interface NativePickerProps extends Omit<PickerProps<Date>, 'value'> {
  options: NativePickerOptions;
}

/**
 * Dates are noon in the device's time zone: the native calendars mark today and apply their limits
 * in that zone, and no daylight-saving change skips noon.
 */
export function createDateOptions({
  value,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
}: DatePickerProps): NativePickerOptions {
  return {
    mode: 'date',
    value: toLocalNoon(getEarlier(getLater(value, minDate), maxDate)),
    minimumDate: toLocalNoon(minDate),
    maximumDate: toLocalNoon(maxDate),
  };
}

export function toCalendarDate(selection: Date): CalendarDate {
  const utcTimestamp = Date.UTC(selection.getFullYear(), selection.getMonth(), selection.getDate());
  return new Date(utcTimestamp).toISOString().slice(0, 10) as CalendarDate;
}

/** Times are in UTC, where every wall-clock time exists exactly once a day. */
export function createTimeOptions(time: TimeOfDay): NativePickerOptions {
  return { mode: 'time', value: new Date(`2001-01-01T${time}:00Z`), timeZoneName: 'UTC' };
}

export function toTimeOfDay(selection: Date): TimeOfDay {
  return selection.toISOString().slice(11, 16) as TimeOfDay;
}

function toLocalNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}
