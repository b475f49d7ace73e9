import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';
import { TopInset } from './TopInset';

interface HeaderBarProps {
  title?: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function HeaderBar({ title, left, right }: HeaderBarProps): ReactElement {
  const slotStyle = [styles.slot, !!right && styles.wideSlot];
  return (
    <TopInset>
      <View style={styles.bar}>
        <View style={styles.side}>
          <View style={slotStyle}>{left}</View>
        </View>
        {!!title && (
          <Text
            role="heading"
            variant="subheading"
            align="center"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <View style={[styles.side, styles.right]}>
          <View style={[slotStyle, styles.right]}>{right}</View>
        </View>
      </View>
    </TopInset>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
  },
  // Slots of equal width centre the title; a wider slot pushes it over and never overlaps it.
  side: { flexGrow: 1, flexDirection: 'row' },
  slot: { flexDirection: 'row', alignItems: 'center', minWidth: spacing.xxl },
  wideSlot: { minWidth: 72 },
  right: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
