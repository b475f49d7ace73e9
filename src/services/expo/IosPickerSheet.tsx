import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { useTheme } from '../../theme';
import type { NativePickerProps } from './pickerValues';

export function IosPickerSheet({
  title,
  options,
  onConfirm,
  onDismiss,
}: NativePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const [selection, setSelection] = useState(options.value);
  const isCalendar = options.mode === 'date';

  return (
    <Sheet title={title} onClose={onDismiss} isScrollable={isCalendar}>
      <DateTimePicker
        {...options}
        value={selection}
        onValueChange={(_event, value) => setSelection(value)}
        display={isCalendar ? 'inline' : 'spinner'}
        themeVariant={scheme}
        accentColor={colors.primary}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(selection)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
