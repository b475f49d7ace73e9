import { useContext } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listApprovedFamilies, listPendingEnrollments } from '../../../domain/families/familyList';
import { listJoinRequests } from '../../../domain/families/joinRequests';
import {
  Banner,
  CardList,
  IconBadge,
  ListCard,
  ListRow,
  SectionTitle,
  TabScreen,
  Text,
} from '../../components/ui';
import type { TeacherTabProps } from '../../navigation/types';
import { useIsOnline } from '../../store/environmentHooks';
import { useIsPlanPaid, useStudio } from '../../store/studioHooks';
import { spacing } from '../../theme';
import { UnreadMessagesContext } from '../chat/unreadMessages';
import { SyncBanner } from '../sync/SyncBanner';
import { EnrollmentLinkCard } from './tab/EnrollmentLinkCard';
import { EnrollmentRequestCard } from './tab/EnrollmentRequestCard';
import { FamilyRow } from './tab/FamilyRow';
import { InviteStepsCard } from './tab/InviteStepsCard';
import { JoinRequestCard } from './tab/JoinRequestCard';
import { UpgradeOffer } from './tab/UpgradeOffer';

export function FamiliesScreen({ navigation }: TeacherTabProps<'Families'>): ReactElement {
  const studio = useStudio();
  const isOnline = useIsOnline();
  const isPlanPaid = useIsPlanPaid();
  const families = listApprovedFamilies(studio, useContext(UnreadMessagesContext));
  const joinRequests = listJoinRequests(studio);
  const enrollments = listPendingEnrollments(studio);
  const hasRequests = joinRequests.length + enrollments.length > 0;
  if (!isPlanPaid && families.length === 0 && !hasRequests) return <UpgradeOffer />;

  const header = (
    <>
      <SyncBanner />
      {!isPlanPaid && (
        <Banner
          tone="amber"
          icon="lock"
          message="Your plan has ended. Families can still read, but chat and new approvals are paused."
          action={{ label: 'Renew', onPress: () => navigation.navigate('Subscription') }}
        />
      )}
      {hasRequests && <SectionTitle variant="group" title="Waiting for your approval" />}
      {hasRequests && !isOnline && (
        <Text variant="small" tone="secondary" style={styles.offlineNote}>
          Approving and rejecting need a connection.
        </Text>
      )}
      {joinRequests.map((request) => (
        <JoinRequestCard key={`${request.family.id}/${request.studentId}`} request={request} />
      ))}
      {enrollments.map((request) => (
        <EnrollmentRequestCard key={request.id} request={request} />
      ))}
      <SectionTitle variant="group" title="Your families" />
    </>
  );

  return (
    <TabScreen title="Families" isScrollable={false}>
      <CardList
        items={families}
        getKey={({ family }) => family.id}
        renderRow={(item) => <FamilyRow {...item} />}
        header={header}
        emptyState={
          <ListCard>
            <ListRow
              title="No families yet"
              subtitle="Families that you approve appear here, each with its own chat."
              leading={<IconBadge icon="family-restroom" tone="neutral" />}
            />
          </ListCard>
        }
        footer={
          <>
            <SectionTitle variant="group" title="Add families" />
            <EnrollmentLinkCard />
            {isPlanPaid && <InviteStepsCard />}
          </>
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  offlineNote: { marginTop: -spacing.sm, paddingHorizontal: spacing.xs },
});
