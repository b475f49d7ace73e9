import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../theme';
import type { Tone } from '../../theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

/** The longest `value` that fits half of a 360-point screen in the title size. */
const MAX_TITLE_LENGTH = 8;

interface StatCardProps {
  label: string;
  value: string;
  caption?: string;
  icon: IconName;
  tone: Tone;
  onPress?(): void;
}

export function StatCard({
  label,
  value,
  caption,
  icon,
  tone,
  onPress,
}: StatCardProps): ReactElement {
  const accessibilityLabel = [label, value, caption].filter(Boolean).join(', ');
  return (
    <Card accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={icon} tone={tone} size={28} />
        <Text variant="smallStrong" tone="secondary" style={styles.label}>
          {label}
        </Text>
      </View>
      <View>
        <Text
          variant={value.length > MAX_TITLE_LENGTH ? 'subheading' : 'title'}
          isTabular
          style={styles.value}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </Text>
        {!!caption && (
          <Text variant="caption" tone="secondary" style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  value: { lineHeight: typography.title.lineHeight },
  caption: { marginTop: 2 },
});
