import Constants from 'expo-constants';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BackButton, HeaderBar, Screen, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { SyncBanner } from '../sync/SyncBanner';
import { AccountSections } from './account/AccountSections';

/** Surrounds one role's settings with the title and the sections that both roles have. */
export function SettingsLayout({ children }: { children: ReactNode }): ReactElement {
  const heading = (
    <>
      <BackButton />
      <Text role="heading" variant="display">
        Settings
      </Text>
    </>
  );
  return (
    <Screen header={<HeaderBar left={heading} />}>
      <SyncBanner />
      {children}
      <AccountSections />
      <Text variant="caption" tone="secondary" align="center" style={styles.version}>
        Ledgerline {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: spacing.sm },
});
