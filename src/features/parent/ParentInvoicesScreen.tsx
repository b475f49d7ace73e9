import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui';
import { SyncBanner } from '../sync/SyncBanner';

export function ParentInvoicesScreen(): ReactElement {
  return (
    <TabScreen title="ParentInvoices">
      <SyncBanner />
    </TabScreen>
  );
}
