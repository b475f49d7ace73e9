import type { ReactElement } from 'react';
import { formatCount } from '../../../domain/formatters';
import type { Membership } from '../../../domain/records/user';
import { Avatar, IconBadge, ListCard, ListRow, SectionTitle } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useSession } from '../../store/sessionHooks';
import { ProfileCard } from '../settings/ProfileCard';
import { SettingsLayout } from '../settings/SettingsLayout';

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
  const session = useSession();
  const memberships = Object.entries('profile' in session ? session.profile.memberships : {});

  return (
    <SettingsLayout>
      <ProfileCard name="Family account" avatar={<IconBadge icon="person" size={56} />} />
      <SectionTitle variant="group" title="Studios" />
      <ListCard>
        {memberships.map(([teacherId, membership]) => (
          <ListRow
            key={teacherId}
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
