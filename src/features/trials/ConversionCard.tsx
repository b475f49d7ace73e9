import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrialLesson } from '../../../domain/records/trialLesson';
import { Button, Card, IconBadge, Text } from '../../components/ui';
import { spacing, useIsLargeText } from '../../theme';
import { useStudentLimit } from '../students/useStudentLimit';

/** Shows a trial visitor's contact and opens the student form for them. */
export function ConversionCard({ trial }: { trial: TrialLesson }): ReactElement {
  const { navigate } = useNavigation();
  const { runWithinLimit } = useStudentLimit();
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View style={styles.row}>
        {!isLargeText && <IconBadge icon="person-outline" tone="violet" />}
        <View style={styles.titles}>
          <Text variant="bodyStrong">Not a student yet</Text>
          <Text variant="small" tone="secondary" selectable>
            {trial.contact ?? 'No contact details'}
          </Text>
        </View>
      </View>
      <Button
        label="Convert to student"
        icon="person-add"
        variant="tonal"
        onPress={() => runWithinLimit(() => navigate('StudentForm', { trialId: trial.id }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
