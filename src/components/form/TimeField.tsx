import type { ReactElement } from 'react';
import type { TimeOfDay } from '../../../domain/dates/time';
import { useFormatters } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { PickerField } from '../ui';
import type { FieldProps } from '../ui';
import { usePickerState } from './usePickerState';

interface TimeFieldProps extends FieldProps {
  value: TimeOfDay;
  onChange(value: TimeOfDay): void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { TimePicker } = useServices().pickers;
  const { formatTime } = useFormatters();
  const picker = usePickerState(onChange);
  return (
    <>
      <PickerField {...fieldProps} valueText={formatTime(value)} onPress={picker.open} />
      {picker.isOpen && (
        <TimePicker
          title={fieldProps.label}
          value={value}
          onConfirm={picker.confirm}
          onDismiss={picker.close}
        />
      )}
    </>
  );
}
