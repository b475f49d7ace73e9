import type { ReactElement } from 'react';
import { usePickerState } from '../../../components/form';
import { Banner, PickerField, Sheet } from '../../../components/ui';
import { useServices } from '../../../store/StoresProvider';
import { getCityName } from './timeZones';
import { TimeZoneSearch } from './TimeZoneSearch';

interface TimeZoneFieldProps {
  value: string;
  onChange(timeZone: string): void;
}

export function TimeZoneField({ value, onChange }: TimeZoneFieldProps): ReactElement {
  const phoneTimeZone = useServices().region.timeZone;
  const picker = usePickerState(onChange);

  return (
    <>
      <PickerField
        label="Time zone"
        valueText={getCityName(value)}
        hint="Lessons keep their clock times. Reminders and “today” follow this zone."
        icon="expand-more"
        onPress={picker.open}
      />
      {value !== phoneTimeZone && (
        <Banner
          icon="smartphone"
          message={`This phone is on ${getCityName(phoneTimeZone)} time.`}
          action={{ label: 'Use it', onPress: () => onChange(phoneTimeZone) }}
        />
      )}
      {picker.isOpen && (
        <Sheet title="Time zone" isScrollable={false} onClose={picker.close}>
          <TimeZoneSearch selectedTimeZone={value} onSelect={picker.confirm} />
        </Sheet>
      )}
    </>
  );
}
