import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';
import { Button, Card, Columns, IconBadge, Text } from '../../components/ui';
import { useDeviceValue } from '../../store/deviceValueHooks';
import { useStudioSelector } from '../../store/studioHooks';
import { spacing } from '../../theme';
import { useNotificationPermission } from './useNotificationPermission';

const isDismissedSchema = z.boolean();

/** Offers reminders once the studio has someone to be reminded of. */
export function ReminderPrompt(): ReactElement | null {
  const { permission, requestPermission } = useNotificationPermission();
  const [isDismissed, setIsDismissed] = useDeviceValue(
    'isReminderPromptDismissed',
    isDismissedSchema,
  );
  const needsReminders = useStudioSelector(
    ({ teacher, students, trials }) =>
      students.size + trials.size > 0 &&
      (teacher.isMorningListEnabled || teacher.preAlertMin !== null),
  );
  if (permission !== 'undetermined' || isDismissed || !needsReminders) return null;

  return (
    <Card>
      <View style={styles.row}>
        <IconBadge icon="notifications-active" tone="blue" />
        <View style={styles.text}>
          <Text variant="bodyStrong">Get reminders</Text>
          <Text variant="small" tone="secondary">
            The day’s lessons each morning, and an alert before each one.
          </Text>
        </View>
      </View>
      <Columns>
        <Button label="Not now" variant="plain" size="small" onPress={() => setIsDismissed(true)} />
        <Button
          label="Turn on"
          accessibilityLabel="Turn on reminders"
          variant="tonal"
          size="small"
          onPress={requestPermission}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
