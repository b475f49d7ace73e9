import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconBadge, Text } from '../../components/ui';
import type { IconName } from '../../components/ui';
import { spacing, useIsLargeText } from '../../theme';
import type { Tone } from '../../theme';

/** The longest `amountText` that fits a 360-point screen in the display size. */
const MAX_DISPLAY_LENGTH = 9;

interface TotalCardProps {
  label: string;
  amountText: string;
  caption: string;
  icon: IconName;
  tone: Tone;
  onPress?(): void;
  /** Buttons below the amount. A card with `onPress` has none. */
  children?: ReactNode;
}

/** The one large amount at the top of a screen. */
export function TotalCard({
  label,
  amountText,
  caption,
  icon,
  tone,
  onPress,
  children,
}: TotalCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const accessibilityLabel = `${label}, ${amountText}, ${caption}`;
  const summary = (
    <>
      {!isLargeText && <IconBadge icon={icon} tone={tone} size={48} />}
      <View style={styles.texts}>
        <Text variant="smallStrong" tone="secondary">
          {label}
        </Text>
        <Text
          variant={amountText.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {amountText}
        </Text>
        <Text variant="small" tone="secondary">
          {caption}
        </Text>
      </View>
    </>
  );

  return onPress ? (
    <Card accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.row}>
      {summary}
      <Icon name="chevron-right" size={22} />
    </Card>
  ) : (
    <Card>
      <View accessible accessibilityLabel={accessibilityLabel} style={styles.row}>
        {summary}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
