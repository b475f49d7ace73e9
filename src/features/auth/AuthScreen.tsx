import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton, Card, HeaderBar, Screen, Text, TopInset } from '../../components/ui';
import { radii, spacing, useTheme } from '../../theme';
import { Logo } from './Logo';

interface AuthScreenProps {
  title: string;
  subtitle: string;
  /** A home screen has a larger logo and no back button. */
  isHome?: boolean;
  /** Secondary actions below the card. */
  actions?: ReactNode;
  /** The content of the card. */
  children: ReactNode;
}

/** The layout of every screen that creates or opens an account. */
export function AuthScreen({
  title,
  subtitle,
  isHome = false,
  actions,
  children,
}: AuthScreenProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Screen
      header={isHome ? <TopInset /> : <HeaderBar left={<BackButton />} />}
      backdrop={<LinearGradient colors={colors.signInGradient} style={StyleSheet.absoluteFill} />}
    >
      <View style={[styles.content, isHome && styles.centered]}>
        <View style={styles.titles}>
          <Logo size={isHome ? 88 : 56} />
          <Text
            role="heading"
            variant={isHome ? 'display' : 'title'}
            align="center"
            style={styles.title}
          >
            {title}
          </Text>
          <Text tone="secondary" align="center">
            {subtitle}
          </Text>
        </View>
        <Card style={styles.card}>{children}</Card>
        {actions}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.sm },
  centered: { justifyContent: 'center' },
  titles: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  title: { marginTop: spacing.sm },
  card: { gap: spacing.lg, padding: 20, borderRadius: radii.sheet },
});
