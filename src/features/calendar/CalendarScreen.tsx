import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui';
import { SyncBanner } from '../sync/SyncBanner';

export function CalendarScreen(): ReactElement {
  return (
    <TabScreen title="Calendar">
      <SyncBanner />
    </TabScreen>
  );
}
