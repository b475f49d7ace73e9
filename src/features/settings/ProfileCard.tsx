import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { useAccountEmail } from './account/useAccountEmail';

interface ProfileCardProps {
  name: string;
  avatar: ReactNode;
  onPress?(): void;
}

export function ProfileCard({ name, avatar, onPress }: ProfileCardProps): ReactElement {
  const email = useAccountEmail();
  return (
    <Card accessibilityLabel={`${name}, ${email}`} onPress={onPress} style={styles.card}>
      {avatar}
      <View style={styles.texts}>
        <Text variant="subheading">{name}</Text>
        <Text variant="small" tone="secondary" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </View>
      {onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={22} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  chevron: { marginHorizontal: -spacing.xs },
});
