import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui';
import { SyncBanner } from '../sync/SyncBanner';

export function ParentHomeScreen(): ReactElement {
  return (
    <TabScreen title="ParentHome">
      <SyncBanner />
    </TabScreen>
  );
}
