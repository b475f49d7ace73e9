import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint` and marks the field invalid. */
  error?: string;
  /** Defaults to `label`. Distinguishes fields that repeat, such as "Lesson 2 day". */
  accessibilityLabel?: string;
}

/** The label above and the message below any input. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="smallStrong">{label}</Text>
      {children}
      {!!message && (
        <Text variant="caption" tone={error ? 'red' : 'secondary'} aria-live="polite">
          {message}
        </Text>
      )}
    </View>
  );
}

/** Returns the style of an input's outline. */
export function useInputBoxStyle(state: {
  isFocused?: boolean;
  error?: string;
}): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, state.error ? styles.invalidBox : state.isFocused && styles.focusedBox];
}

interface FieldValueProps {
  /** Undefined shows `placeholder`. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
}

export function FieldValue({
  valueText,
  placeholder = 'Choose',
  icon,
}: FieldValueProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.value}>
      <Text tone={valueText === undefined ? 'secondary' : 'default'} style={styles.valueText}>
        {valueText ?? placeholder}
      </Text>
      {icon && <Icon name={icon} size={20} />}
    </View>
  );
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: FieldProps & FieldValueProps & { onPress(): void }): ReactElement {
  const boxStyle = useInputBoxStyle({ error: fieldProps.error });
  return (
    <Field {...fieldProps}>
      <Touchable
        accessibilityLabel={fieldProps.accessibilityLabel ?? fieldProps.label}
        aria-valuetext={valueText}
        onPress={onPress}
        style={boxStyle}
      >
        <FieldValue valueText={valueText} placeholder={placeholder} icon={icon} />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.tones.red.text },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  valueText: { flex: 1, paddingVertical: spacing.sm },
}));
