import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconBadge, ListCard, ListRow, TabScreen, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { SyncBanner } from '../../sync/SyncBanner';

const BENEFITS = [
  {
    icon: 'menu-book',
    tone: 'violet',
    title: 'Lessons and homework',
    subtitle: 'Each family sees only its own children',
  },
  {
    icon: 'receipt-long',
    tone: 'green',
    title: 'Balance and invoices',
    subtitle: 'The same figures that you see',
  },
  { icon: 'forum', tone: 'blue', title: 'Chat', subtitle: 'One conversation with each family' },
  {
    icon: 'link',
    tone: 'amber',
    title: 'Enrollment link',
    subtitle: 'New families ask for lessons online',
  },
] as const;

/** The Families tab of a studio that has no paid plan and no families. */
export function UpgradeOffer(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <TabScreen
      title="Families"
      footer={<Button label="See plans" onPress={() => navigate('Subscription')} />}
    >
      <SyncBanner />
      <View style={styles.introduction}>
        <IconBadge icon="family-restroom" size={72} />
        <Text role="heading" variant="heading" align="center">
          Keep parents in the loop
        </Text>
        <Text tone="secondary" align="center">
          With Pro, your families get their own side of Ledgerline.
        </Text>
      </View>
      <ListCard>
        {BENEFITS.map(({ icon, tone, title, subtitle }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconBadge icon={icon} tone={tone} />}
          />
        ))}
      </ListCard>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
