import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import type { Tone } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Fills the chip with the primary colour. */
  isSelected?: boolean;
  onPress?(): void;
  /** Applies with `onPress`. Defaults to `label`. */
  accessibilityLabel?: string;
}

export const Chip = memo(function Chip({
  label,
  tone = 'blue',
  icon,
  isSelected,
  onPress,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const textTone = isSelected ? 'onPrimary' : tone;
  const backgroundColor = isSelected ? colors.primary : colors.tones[tone].fill;
  const chip = (
    <View style={[styles.chip, onPress && styles.pressableChip, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} tone={textTone} />}
      <Text
        variant={onPress ? 'smallStrong' : 'captionStrong'}
        tone={textTone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );

  if (!onPress) return chip;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      {chip}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  pressableChip: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  label: { flexShrink: 1 },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
});
