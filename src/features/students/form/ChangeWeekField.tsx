import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { addDays, getWeekStart } from '../../../../domain/dates/calendar';
import type { CalendarDate } from '../../../../domain/dates/calendar';
import { SelectField } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import type { StudentControl } from './formSchema';

const PAST_WEEK_COUNT = 4;
const FUTURE_WEEK_COUNT = 26;
const WEEK_OFFSETS = Array.from(
  { length: PAST_WEEK_COUNT + 1 + FUTURE_WEEK_COUNT },
  (_, index) => index - PAST_WEEK_COUNT,
);
const WEEK_NAMES: Record<number, string> = { [-1]: 'Last week', 0: 'This week', 1: 'Next week' };

interface ChangeWeekFieldProps {
  control: StudentControl;
  index: number;
  /** The chosen Monday, or the default one. */
  week: CalendarDate;
  /** The date of the first lesson under the change. */
  firstDate: CalendarDate;
}

export function ChangeWeekField({
  control,
  index,
  week,
  firstDate,
}: ChangeWeekFieldProps): ReactElement {
  const { field } = useController({ control, name: `slots.${index}.fromWeek` });
  const { formatDayHeading, formatShortDate } = useFormatters();
  const currentWeek = getWeekStart(useToday());
  const options = WEEK_OFFSETS.map((offset) => {
    const value = addDays(currentWeek, offset * 7);
    const dateText = formatShortDate(value);
    const name = WEEK_NAMES[offset];
    return { value, label: name ? `${name} (${dateText})` : `Week of ${dateText}` };
  });
  return (
    <SelectField
      label="Applies from"
      accessibilityLabel={`Lesson ${index + 1} applies from`}
      hint={`Starts ${formatDayHeading(firstDate)}. Earlier lessons stay.`}
      options={options}
      value={week}
      onChange={field.onChange}
    />
  );
}
