import type { ReactElement } from 'react';
import { BackButton, Banner, HeaderBar, NotFoundScreen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useIsPlanPaid, useStudioSelector, useTeacher } from '../../store/studioHooks';
import { ThreadScreen } from './ThreadScreen';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactElement {
  const { familyId } = route.params;
  const teacher = useTeacher();
  const isPlanPaid = useIsPlanPaid();
  const family = useStudioSelector(({ families }) => families.find(({ id }) => id === familyId));
  if (!family) return <NotFoundScreen recordName="conversation" />;

  function renderReadOnlyNotice(): ReactElement | null {
    if (family?.status !== 'approved') {
      return <Banner tone="neutral" icon="lock" message="This family no longer has access." />;
    }
    return isPlanPaid ? null : (
      <Banner
        tone="amber"
        icon="lock"
        message="Your plan has ended, so chat is read-only."
        action={{ label: 'Renew', onPress: () => navigation.navigate('Subscription') }}
      />
    );
  }

  return (
    <ThreadScreen
      key={familyId}
      thread={{ teacherId: teacher.id, familyId }}
      role="teacher"
      partnerName={family.displayName}
      timeZone={teacher.timeZone}
      header={<HeaderBar title={family.displayName} left={<BackButton />} />}
      readOnlyNotice={renderReadOnlyNotice()}
    />
  );
}
