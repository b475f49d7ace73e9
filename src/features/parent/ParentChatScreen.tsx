import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui';
import { SyncBanner } from '../sync/SyncBanner';

export function ParentChatScreen(): ReactElement {
  return (
    <TabScreen title="ParentChat">
      <SyncBanner />
    </TabScreen>
  );
}
