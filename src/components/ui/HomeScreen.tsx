import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing, useTheme } from '../../theme';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import type { ScreenProps } from './Screen';
import { Text } from './Text';
import { TopInset } from './TopInset';

interface HomeScreenProps extends ScreenProps {
  /** The line above `title`. */
  greeting: string;
  title: string;
  subtitle?: string;
  onOpenSettings(): void;
}

export function HomeScreen({
  greeting,
  title,
  subtitle,
  onOpenSettings,
  ...screenProps
}: HomeScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const header = (
    <LinearGradient
      colors={colors.headerGradient}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={styles.header}
    >
      <TopInset>
        <View style={styles.row}>
          <View style={styles.titles}>
            <Text numberOfLines={2} variant="small" tone="secondary">
              {greeting}
            </Text>
            <Text numberOfLines={2} role="heading" variant="title">
              {title}
            </Text>
            {!!subtitle && (
              <Text numberOfLines={2} variant="small" tone="secondary">
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton
            variant="surface"
            icon="settings"
            accessibilityLabel="Settings"
            onPress={onOpenSettings}
          />
        </View>
      </TopInset>
    </LinearGradient>
  );
  return <Screen {...screenProps} header={header} />;
}

const useStyles = createStyles(({ shadows }) => ({
  header: {
    marginBottom: spacing.xs,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    boxShadow: shadows.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 20 },
  titles: { flex: 1, gap: 2 },
}));
