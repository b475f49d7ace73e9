import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconBadge, ListCard, ListRow, SectionTitle } from '../../../components/ui';
import { useSignOut } from '../../auth/useSignOut';
import { ExportDataRow } from './ExportDataRow';

export function AccountSections(): ReactElement {
  const { navigate } = useNavigation();
  const signOut = useSignOut();

  return (
    <>
      <SectionTitle variant="group" title="Your data" />
      <ListCard>
        <ListRow
          title="Privacy"
          subtitle="No ads, no tracking"
          leading={<IconBadge icon="verified-user" />}
          onPress={() => navigate('Privacy')}
        />
        <ExportDataRow title="Export all data" />
      </ListCard>
      <SectionTitle variant="group" title="Account" />
      <ListCard>
        <ListRow
          title="Sign out"
          leading={<IconBadge icon="logout" tone="neutral" />}
          hasChevron={false}
          onPress={signOut}
        />
        <ListRow
          title="Delete account"
          titleTone="red"
          leading={<IconBadge icon="delete-outline" tone="red" />}
          onPress={() => navigate('DeleteAccount')}
        />
      </ListCard>
    </>
  );
}
