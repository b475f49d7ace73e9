import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui';
import { SyncBanner } from '../sync/SyncBanner';

export function PaymentsScreen(): ReactElement {
  return (
    <TabScreen title="Payments">
      <SyncBanner />
    </TabScreen>
  );
}
