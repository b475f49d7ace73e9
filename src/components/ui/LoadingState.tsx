import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { Text } from './Text';

export function LoadingState({ message = 'Loading…' }: { message?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy accessibilityLabel={message} style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <Text tone="secondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
