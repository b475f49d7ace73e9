import { Children, isValidElement } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../../theme';

/** Lays `children` out in columns of equal width, or stacks them at large text sizes. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={!isLargeText && styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
