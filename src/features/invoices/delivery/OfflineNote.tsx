import type { ReactElement } from 'react';
import { Banner } from '../../../components/ui';
import { useIsOnline } from '../../../store/environmentHooks';

export function OfflineNote(): ReactElement | null {
  const message = useIsOnline() ? null : 'You’re offline. You can still print or share.';
  return <Banner tone="neutral" icon="cloud-off" message={message} />;
}
