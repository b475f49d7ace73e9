import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Student } from '../../../../domain/records/student';
import { Banner, Button, Card, IconBadge, IconButton, ListRow, Text } from '../../../components/ui';
import { useIsPlanPaid, useStudioSelector, useTeacher } from '../../../store/studioHooks';
import { spacing } from '../../../theme';
import { JoinCodeIssuer } from './JoinCodeIssuer';

export function FamilyAccessCard({ student }: { student: Student }): ReactElement {
  const { navigate } = useNavigation();
  const families = useStudioSelector((studio) => studio.families);
  const isPlanPaid = useIsPlanPaid();
  const family = families.find(({ id }) => id === student.familyId);
  const pendingFamilies = families.filter(({ pendingStudentIds }) =>
    pendingStudentIds.includes(student.id),
  );

  return (
    <Card title="Family access">
      {family ? (
        <View style={styles.familyRow}>
          <ListRow
            title={family.displayName}
            // The zero-width space lets a long address wrap before its domain.
            subtitle={family.parentEmail?.replace('@', '\u200b@')}
            accessibilityLabel={[family.displayName, family.parentEmail].filter(Boolean).join(', ')}
            leading={<IconBadge icon="family-restroom" tone="green" />}
            controls={
              <IconButton
                icon="chat"
                variant="tonal"
                accessibilityLabel={`Chat with ${family.displayName}`}
                onPress={() => navigate('Chat', { familyId: family.id })}
              />
            }
          />
        </View>
      ) : (
        <Text variant="small" tone="secondary">
          Let {student.firstName}’s family see lessons, your notes and invoices, and chat with you.
        </Text>
      )}
      {pendingFamilies.map(({ id, displayName }) => (
        <Banner
          key={id}
          tone="amber"
          icon="hourglass-top"
          message={`${displayName} is waiting for your approval.`}
          action={{
            label: 'Review',
            onPress: () => navigate('TeacherTabs', { screen: 'Families' }, { pop: true }),
          }}
        />
      ))}
      {!isPlanPaid && <PlanNotice />}
      {/* A request or a new family means that the code was used, so either one unmounts it. */}
      {isPlanPaid && pendingFamilies.length === 0 && (
        <JoinCodeIssuer key={student.familyId} student={student} />
      )}
    </Card>
  );
}

function PlanNotice(): ReactElement {
  const { navigate } = useNavigation();
  const isExpired = useTeacher().planExpiresAt !== null;
  const openSubscription = (): void => navigate('Subscription');
  return isExpired ? (
    <Banner
      tone="amber"
      icon="lock"
      message="Your plan has ended, so family access is read-only."
      action={{ label: 'Renew', onPress: openSubscription }}
    />
  ) : (
    <Button
      label="Upgrade to invite families"
      icon="lock"
      variant="tonal"
      onPress={openSubscription}
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, which the card already supplies.
  familyRow: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
