import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { createStyles, fonts, useTheme } from '../../theme';
import { Button } from './Button';
import { Field, FieldValue, PickerField, useInputBoxStyle } from './Field';
import type { FieldProps } from './Field';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Shown while no option has `value`. */
  placeholder?: string;
}

/** Opens a wheel in a sheet on iOS and a dropdown on Android. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const selectedIndex = options.findIndex((option) => option.value === value);
  const Select = Platform.OS === 'ios' ? WheelSelect : DropdownSelect;

  function selectIndex(index: number): void {
    const option = options[index];
    if (option && index !== selectedIndex) onChange(option.value);
  }

  return (
    <Select
      {...fieldProps}
      labels={options.map((option) => option.label)}
      placeholder={placeholder}
      selectedIndex={selectedIndex}
      onSelect={selectIndex}
    />
  );
}

/** The native pickers carry only strings and numbers, so an option is identified by its index. */
interface SelectProps extends FieldProps {
  labels: readonly string[];
  placeholder: string;
  /** -1 when nothing is selected. */
  selectedIndex: number;
  onSelect(index: number): void;
}

function WheelSelect({
  labels,
  selectedIndex,
  onSelect,
  ...fieldProps
}: SelectProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [wheelIndex, setWheelIndex] = useState<number | null>(null);

  function confirmIndex(index: number): void {
    setWheelIndex(null);
    onSelect(index);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={labels[selectedIndex]}
        icon="expand-more"
        onPress={() => setWheelIndex(Math.max(selectedIndex, 0))}
      />
      {wheelIndex !== null && (
        <Sheet title={fieldProps.label} isScrollable={false} onClose={() => setWheelIndex(null)}>
          <Picker
            accessibilityLabel={`${fieldProps.accessibilityLabel ?? fieldProps.label} options`}
            selectedValue={wheelIndex}
            onValueChange={(index) => setWheelIndex(Number(index))}
            itemStyle={styles.wheelItem}
          >
            {labels.map((label, index) => (
              <Picker.Item key={index} label={label} value={index} color={colors.text} />
            ))}
          </Picker>
          <Button label="Done" onPress={() => confirmIndex(wheelIndex)} />
        </Sheet>
      )}
    </>
  );
}

function DropdownSelect({
  labels,
  placeholder,
  selectedIndex,
  onSelect,
  ...fieldProps
}: SelectProps): ReactElement {
  const styles = useStyles();
  const boxStyle = useInputBoxStyle({ error: fieldProps.error });
  return (
    <Field {...fieldProps}>
      <View style={boxStyle}>
        <FieldValue
          valueText={labels[selectedIndex]}
          placeholder={placeholder}
          icon="expand-more"
        />
        <Picker
          mode="dropdown"
          accessibilityLabel={fieldProps.accessibilityLabel ?? fieldProps.label}
          selectedValue={selectedIndex}
          onValueChange={(index) => onSelect(Number(index))}
          style={[StyleSheet.absoluteFill, styles.dropdown]}
        >
          {selectedIndex === -1 && (
            <Picker.Item label={placeholder} value={-1} style={styles.dropdownItem} />
          )}
          {labels.map((label, index) => (
            <Picker.Item key={index} label={label} value={index} style={styles.dropdownItem} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  wheelItem: { fontFamily: fonts.regular, color: colors.text },
  // The picker covers the styled value to receive its taps. TalkBack skips a view of opacity 0.
  dropdown: { opacity: 0.004 },
  dropdownItem: { backgroundColor: colors.card, color: colors.text },
}));
