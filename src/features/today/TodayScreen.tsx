import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui';
import { SyncBanner } from '../sync/SyncBanner';

export function TodayScreen(): ReactElement {
  return (
    <TabScreen title="Today">
      <SyncBanner />
    </TabScreen>
  );
}
