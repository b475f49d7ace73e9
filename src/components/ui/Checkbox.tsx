import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Checkbox({ label, hint, value, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      accessibilityLabel={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'check-box' : 'check-box-outline-blank'}
        tone={value ? 'blue' : 'secondary'}
      />
      <View style={styles.labels}>
        <Text>{label}</Text>
        {!!hint && (
          <Text variant="small" tone="secondary">
            {hint}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
