import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../components/ui';
import { spacing, useIsLargeText } from '../../theme';
import { useAccountEmail } from '../auth/useAccountEmail';

interface ProfileCardProps {
  name: string;
  avatar: ReactNode;
  onPress?(): void;
}

export function ProfileCard({ name, avatar, onPress }: ProfileCardProps): ReactElement {
  const email = useAccountEmail();
  const isLargeText = useIsLargeText();
  return (
    <Card accessibilityLabel={`${name}, ${email}`} onPress={onPress} style={styles.card}>
      {!isLargeText && avatar}
      <View style={styles.texts}>
        <Text variant="subheading">{name}</Text>
        <Text
          variant="small"
          tone="secondary"
          numberOfLines={isLargeText ? undefined : 1}
          ellipsizeMode="middle"
        >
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
