import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import { createStyles, sizes, spacing, useIsLargeText } from '../../theme';

const CHEVRON_SIZE = 22;
/** Aligns the title with that of a `ListRow` with an avatar. */
export const AMOUNT_LINE_INDENT = 68;

interface AmountLineProps {
  title: string;
  caption?: string;
  amountText: string;
  /** Marks a sibling's subtotal. */
  isStrong?: boolean;
  onPress?(): void;
}

/** An indented line that itemizes the `ListRow` above it. */
export function AmountLine({
  title,
  caption,
  amountText,
  isStrong = false,
  onPress,
}: AmountLineProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const variant = isStrong ? 'smallStrong' : 'small';
  const accessibilityLabel = [title, caption, amountText].filter(Boolean).join(', ');
  const style = [styles.line, !isLargeText && styles.indented, isStrong && styles.subtotal];
  const content = (
    <>
      <View style={styles.body}>
        <View style={!isLargeText && styles.row}>
          <Text variant={variant} style={!isLargeText && styles.title}>
            {title}
          </Text>
          <Text variant={variant} isTabular>
            {amountText}
          </Text>
        </View>
        {!!caption && (
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        )}
      </View>
      <View style={styles.chevron}>
        {onPress && <Icon name="chevron-right" size={CHEVRON_SIZE} />}
      </View>
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible accessibilityLabel={accessibilityLabel} style={style}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  indented: { paddingLeft: AMOUNT_LINE_INDENT },
  pressed: { backgroundColor: colors.track },
  body: { flex: 1 },
  row: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  subtotal: { marginTop: spacing.xs },
  chevron: { width: CHEVRON_SIZE, marginTop: -1, marginHorizontal: -spacing.xs },
}));
