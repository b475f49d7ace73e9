import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import type { IconName } from '../../../components/ui';
import { radii, sizes, spacing, useIsLargeText, useTheme } from '../../../theme';
import type { Tone } from '../../../theme';

interface ActionButtonProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  /** Inverts the circle's colours. Undefined for a button that is not a toggle. */
  isSelected?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress(): void;
}

/** A round icon above its label, or beside it with large text. */
export function ActionButton({
  label,
  icon,
  tone = 'blue',
  isSelected,
  accessibilityLabel = label,
  onPress,
}: ActionButtonProps): ReactElement {
  const { text, fill } = useTheme().colors.tones[tone];
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={isLargeText ? styles.row : styles.column}
    >
      <View style={[styles.circle, { backgroundColor: isSelected ? text : fill }]}>
        <Icon name={icon} color={isSelected ? fill : text} />
      </View>
      <Text variant="captionStrong" tone={isSelected ? tone : 'default'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  circle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
