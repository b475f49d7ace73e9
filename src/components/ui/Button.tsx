import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, radii, sizes, spacing, useIsLargeText, useTheme } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { getTextColor, Text } from './Text';
import type { TextTone } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onPrimary',
  tonal: 'blue',
  surface: 'blue',
  plain: 'blue',
  destructive: 'red',
  plainDestructive: 'red',
} as const satisfies Record<string, TextTone>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_TONES;
  size?: 'regular' | 'small';
  /** Omitted with large text, to leave the label the full width. */
  icon?: IconName;
  isPill?: boolean;
  /** Shows a spinner in place of the label, at the same width, and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isPill = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const tone = LABEL_TONES[variant];

  function handlePress(): void {
    if (!isLoading) onPress();
  }

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, styles[size], styles[variant], isPill && styles.pill, style]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && !isLargeText && <Icon name={icon} size={20} tone={tone} />}
        <Text
          variant={size === 'small' ? 'smallStrong' : 'bodyStrong'}
          tone={tone}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator color={getTextColor(colors, tone)} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  regular: { minHeight: sizes.control },
  small: { minHeight: sizes.touchTarget },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.tones.blue.fill },
  surface: { backgroundColor: colors.card },
  plain: { paddingHorizontal: 0 },
  destructive: { backgroundColor: colors.tones.red.fill },
  plainDestructive: { paddingHorizontal: 0 },
  pill: { borderRadius: radii.pill, paddingHorizontal: spacing.xl },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}));
