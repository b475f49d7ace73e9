import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui';
import { SyncBanner } from '../sync/SyncBanner';

export function FamiliesScreen(): ReactElement {
  return (
    <TabScreen title="Families">
      <SyncBanner />
    </TabScreen>
  );
}
