import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { spacing, useTheme } from '../../theme';
import { Logo } from '../auth/Logo';

export function FirstSyncProgress(): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy style={styles.container}>
      <Logo size={88} />
      <View style={styles.texts}>
        <Text variant="heading" align="center">
          Loading your studio…
        </Text>
        <Text tone="secondary" align="center">
          This happens once on each phone. After that it works offline.
        </Text>
      </View>
      <ActivityIndicator size="large" color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  texts: { gap: spacing.sm },
});
