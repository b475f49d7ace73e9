import type { ReactElement } from 'react';
import { formatCount } from '../../../domain/formatters';
import type { Membership } from '../../../domain/records/user';
import { Avatar, IconBadge, ListCard, ListRow, SectionTitle } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { ProfileCard } from '../settings/ProfileCard';
import { SettingsLayout } from '../settings/SettingsLayout';
import { useMemberships, useStudioOverviews } from './overview/overviewHooks';

function describeMembership({ status, studentIds, pendingStudentCount }: Membership): string {
  switch (status) {
    case 'approved': {
      const countText = formatCount(studentIds.length, 'child', 'children');
      return pendingStudentCount > 0
        ? `${countText} · ${pendingStudentCount} waiting for approval`
        : countText;
    }
    case 'pending':
      return 'Waiting for approval';
    case 'rejected':
      return 'Not approved';
    case 'removed':
      return 'Access ended';
  }
}

export function ParentSettingsScreen({ navigation }: ScreenProps<'ParentSettings'>): ReactElement {
  const studios = useStudioOverviews();
  // A membership keeps the name from its last change, so the overview's name is more recent.
  const memberships = Object.entries(useMemberships()).map(([teacherId, membership]) => {
    const studio = studios.find((candidate) => candidate.teacherId === teacherId);
    return { ...membership, teacherId, studioName: studio?.studioName ?? membership.studioName };
  });

  return (
    <SettingsLayout>
      <ProfileCard name="Family account" avatar={<IconBadge icon="person" size={56} />} />
      <SectionTitle variant="group" title="Studios" />
      <ListCard>
        {memberships.map((membership) => (
          <ListRow
            key={membership.teacherId}
            title={membership.studioName}
            subtitle={describeMembership(membership)}
            leading={<Avatar name={membership.studioName} />}
          />
        ))}
        <ListRow
          title="Join with code"
          titleTone="blue"
          subtitle="Add another child or studio"
          leading={<IconBadge icon="add" />}
          onPress={() => navigation.navigate('JoinWithCode')}
        />
      </ListCard>
    </SettingsLayout>
  );
}
