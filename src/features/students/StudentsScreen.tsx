import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui';
import { SyncBanner } from '../sync/SyncBanner';

export function StudentsScreen(): ReactElement {
  return (
    <TabScreen title="Students">
      <SyncBanner />
    </TabScreen>
  );
}
