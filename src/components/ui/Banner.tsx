import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useIsLargeText, useTheme } from '../../theme';
import type { Tone } from '../../theme';
import type { Action } from './action';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  blue: 'info',
  green: 'check-circle',
  amber: 'warning',
  red: 'error',
  violet: 'info',
  neutral: 'info',
};

interface BannerProps {
  /** Without a message, nothing renders. */
  message: string | null | undefined;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  message,
  tone = 'blue',
  icon = DEFAULT_ICONS[tone],
  action,
}: BannerProps): ReactElement | null {
  const backgroundColor = useTheme().colors.tones[tone].fill;
  const isLargeText = useIsLargeText();
  if (!message) return null;
  return (
    <View style={[styles.banner, !isLargeText && styles.row, { backgroundColor }]}>
      <View style={[styles.row, styles.content, !isLargeText && styles.flexible]}>
        {!isLargeText && <Icon name={icon} size={18} tone={tone} />}
        <Text role="alert" aria-live="polite" variant="small" tone={tone} style={styles.flexible}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable accessibilityLabel={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="smallStrong" tone={tone} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { columnGap: spacing.md, paddingHorizontal: spacing.md, borderRadius: radii.button },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { gap: spacing.sm, paddingVertical: spacing.md },
  flexible: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.xs },
});
