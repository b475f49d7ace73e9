import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import type { IconName } from '../../../components/ui';
import { radii, sizes, spacing, useTheme } from '../../../theme';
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

/** A round icon above its label. */
export function ActionButton({
  label,
  icon,
  tone = 'blue',
  isSelected,
  accessibilityLabel = label,
  onPress,
}: ActionButtonProps): ReactElement {
  const { text, fill } = useTheme().colors.tones[tone];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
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
  button: { alignItems: 'center', gap: spacing.sm },
  circle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
