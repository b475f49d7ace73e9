import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Chip, Text } from '../../../components/ui';
import { spacing } from '../../../theme';

const STEPS = [
  'Open a student’s card and share a code from Family access.',
  'The parent installs Ledgerline and taps “Join with code”.',
  'You approve them here.',
];

export function InviteStepsCard(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Card title="Invite a student’s family">
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.number}>
            <Chip label={String(index + 1)} />
          </View>
          <Text variant="small" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
      <Button
        label="Choose a student"
        variant="tonal"
        size="small"
        onPress={() => navigate('TeacherTabs', { screen: 'Students' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: { minWidth: 28 },
  text: { flex: 1 },
});
