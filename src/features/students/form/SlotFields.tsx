import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listWeekdays } from '../../../../domain/dates/calendar';
import {
  FormSelectField,
  FormTextField,
  FormTimeField,
  INPUT_PROPS,
} from '../../../components/form';
import { Button, Columns, Divider, Text } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { useServices } from '../../../store/StoresProvider';
import { spacing } from '../../../theme';
import type { StudentControl } from './formSchema';

interface SlotFieldsProps {
  control: StudentControl;
  index: number;
  /** Adds a heading with a Remove button. */
  onRemove?(): void;
  children: ReactNode;
}

export function SlotFields({ control, index, onRemove, children }: SlotFieldsProps): ReactElement {
  const { firstWeekday } = useServices().region;
  const { formatWeekday } = useFormatters();
  const slotName = `Lesson ${index + 1}`;
  const weekdays = listWeekdays(firstWeekday);

  return (
    <>
      {index > 0 && <Divider />}
      {onRemove && (
        <View style={styles.heading}>
          <Text variant="smallStrong" tone="secondary">
            {slotName}
          </Text>
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${slotName.toLowerCase()}`}
            variant="plain"
            size="small"
            onPress={onRemove}
            style={styles.removeButton}
          />
        </View>
      )}
      <Columns>
        <FormSelectField
          control={control}
          name={`slots.${index}.weekday`}
          label="Day"
          accessibilityLabel={`${slotName} day`}
          options={weekdays.map((value) => ({ value, label: formatWeekday(value) }))}
        />
        <FormTimeField
          control={control}
          name={`slots.${index}.startTime`}
          label="Time"
          accessibilityLabel={`${slotName} time`}
        />
      </Columns>
      <Columns>
        <FormTextField
          control={control}
          name={`slots.${index}.lengthMin`}
          label="Length"
          accessibilityLabel={`${slotName} length`}
          suffix="min"
          {...INPUT_PROPS.integer}
        />
        <FormTextField
          control={control}
          name={`slots.${index}.location`}
          label="Location"
          accessibilityLabel={`${slotName} location`}
          placeholder="Optional"
        />
      </Columns>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  removeButton: { marginVertical: -spacing.md },
});
