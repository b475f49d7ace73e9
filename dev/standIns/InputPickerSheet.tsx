import { useState } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { Button } from '../../src/components/ui/Button';
import { Sheet } from '../../src/components/ui/Sheet';
import type { PickerProps } from '../../src/services/device';
import { fonts, radii, sizes, spacing, typography, useTheme } from '../../src/theme';

interface InputPickerSheetProps<Value extends string> extends PickerProps<Value> {
  type: 'date' | 'time';
  min?: Value;
  max?: Value;
}

/** The input is labelled "Selected date" or "Selected time", and "Done" confirms it. */
export function InputPickerSheet<Value extends string>({
  type,
  title,
  value,
  min,
  max,
  onConfirm,
  onDismiss,
}: InputPickerSheetProps<Value>): ReactElement {
  const { scheme, colors } = useTheme();
  const [selection, setSelection] = useState<string>(value);
  const isValid =
    selection !== '' && selection >= (min ?? selection) && selection <= (max ?? selection);

  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        aria-label={`Selected ${type}`}
        type={type}
        defaultValue={value}
        min={min}
        max={max}
        onChange={(event) => setSelection(event.target.value)}
        style={{
          ...inputStyle,
          colorScheme: scheme,
          color: colors.text,
          borderColor: colors.fieldBorder,
        }}
      />
      <Button label="Done" isDisabled={!isValid} onPress={() => onConfirm(selection as Value)} />
    </Sheet>
  );
}

const inputStyle: CSSProperties = {
  height: sizes.control,
  paddingInline: spacing.md,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radii.field,
  background: 'transparent',
  fontFamily: fonts.regular,
  fontSize: typography.body.fontSize,
};
