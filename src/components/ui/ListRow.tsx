import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createStyles, spacing, useIsLargeText } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import type { TextTone } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleTone?: TextTone;
  isStruckThrough?: boolean;
  /** Decoration, which large text omits to leave the titles the full width. */
  leading?: ReactNode;
  /** An amount, in bold at the right. */
  value?: string;
  /** A setting's current choice, in secondary text at the right. */
  detail?: string;
  /** Non-interactive content at the right, below `value`. */
  trailing?: ReactNode;
  /** Moves `value`, `detail` and `trailing` below the titles, as large text always does. */
  isStacked?: boolean;
  /** Buttons at the right. They are siblings of the row's target, so screen readers reach them. */
  controls?: ReactNode;
  onPress?(): void;
  /** Defaults to true for a pressable row without `controls`. */
  hasChevron?: boolean;
  /** Defaults to `title`, `subtitle`, `value` and `detail`, separated by commas. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  titleTone,
  isStruckThrough = false,
  leading,
  value,
  detail,
  trailing,
  isStacked = false,
  controls,
  onPress,
  hasChevron = onPress !== undefined && !controls,
  accessibilityLabel = [title, subtitle, value, detail].filter(Boolean).join(', '),
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isColumn = isLargeText || isStacked;
  const contentStyle = [styles.content, isLargeText && styles.wideContent];
  const content = (
    <>
      {!isLargeText && leading}
      <View style={isColumn ? styles.stackedBody : styles.body}>
        <View style={!isColumn && styles.titles}>
          <Text
            variant="bodyStrong"
            tone={isStruckThrough ? 'secondary' : titleTone}
            style={isStruckThrough && styles.struckThrough}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" tone="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {!!(value || detail || trailing) && (
          <View style={isColumn ? styles.stackedTrailing : styles.trailing}>
            {!!value && (
              <Text variant="bodyStrong" isTabular>
                {value}
              </Text>
            )}
            {!!detail && (
              <Text tone="secondary" numberOfLines={isColumn ? undefined : 1}>
                {detail}
              </Text>
            )}
            {trailing}
          </View>
        )}
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={22} />
        </View>
      )}
    </>
  );

  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      {onPress ? (
        <Pressable
          role="button"
          accessibilityLabel={accessibilityLabel}
          onPress={() => onPress()}
          style={({ pressed }) => [contentStyle, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible accessibilityLabel={accessibilityLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {!!controls && (
        <View style={[styles.controls, isLargeText && styles.wrappingControls]}>{controls}</View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.track },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedBody: { flex: 1, gap: spacing.xs },
  titles: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '60%' },
  stackedTrailing: { alignItems: 'flex-start', gap: spacing.xs },
  chevron: { marginHorizontal: -spacing.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: -spacing.xs,
    paddingRight: spacing.lg,
  },
  // With large text, controls that would leave the content less than this width wrap below it.
  wideContent: { minWidth: 256 },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wrappingControls: { paddingVertical: spacing.sm },
}));
