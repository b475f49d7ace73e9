import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconBadge, StackScreen, Text } from '../../components/ui';
import type { IconName } from '../../components/ui';
import { spacing } from '../../theme';

const SECTIONS: readonly { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'block',
    title: 'No ads, no tracking',
    text: 'Ledgerline has no ads and no analytics. Student data, including children’s, is never sold or used for training.',
  },
  {
    icon: 'visibility',
    title: 'Who sees what',
    text: 'Only the teacher sees the studio. An approved family sees its own children’s details, lessons, notes, balance and invoices, and its own chat. The teacher sees a parent’s email. The enrollment form shows only the studio’s name.',
  },
  {
    icon: 'cloud',
    title: 'Where it’s kept',
    text: 'Accounts and records are stored with Google’s Firebase. Invoices and invitations pass through an email service when the teacher sends them.',
  },
  {
    icon: 'smartphone',
    title: 'On this phone',
    text: 'A copy stays here so the app works offline, and signing out erases it. Reminders are made on the phone and can show students’ names on the lock screen.',
  },
  {
    icon: 'cloud-download',
    title: 'Yours to take or delete',
    text: 'In Settings you can export your data or delete your account, on any plan. When a parent deletes theirs, the teacher keeps the studio’s own records.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <StackScreen title="Privacy">
      {SECTIONS.map(({ icon, title, text }) => (
        <Card key={title} style={styles.card}>
          <View style={styles.header}>
            <IconBadge icon={icon} size={32} />
            <Text role="heading" variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
          </View>
          <Text variant="small" tone="secondary">
            {text}
          </Text>
        </Card>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
