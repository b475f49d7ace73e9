import type { ReactElement } from 'react';
import { toLocalDateTime } from '../../../../domain/dates/timeZone';
import { Banner } from '../../../components/ui';
import { useFormatters, useIsOnline } from '../../../store/environmentHooks';
import { useServices } from '../../../store/StoresProvider';
import { SyncBanner } from '../../sync/SyncBanner';
import { useStoredOverview } from './overviewHooks';
import { useOverviewStatus } from './useOverviewLoader';

/** Shows the overview's age while it cannot be reloaded. */
export function OverviewBanners(): ReactElement {
  const { region } = useServices();
  const [overview] = useStoredOverview();
  const { errorMessage, loadOverview } = useOverviewStatus();
  const { formatShortDate, formatTime } = useFormatters();
  const isOnline = useIsOnline();
  if (!overview) return <SyncBanner />;

  const { date, time } = toLocalDateTime(overview.loadedAt, region.timeZone);
  const ageText = `Last updated ${formatShortDate(date)}, ${formatTime(time)}.`;
  if (!isOnline)
    return <Banner tone="neutral" icon="cloud-off" message={`You’re offline. ${ageText}`} />;
  return (
    <>
      <SyncBanner />
      <Banner
        tone="amber"
        icon="sync-problem"
        message={errorMessage && `Couldn’t refresh. ${ageText}`}
        action={{ label: 'Try again', onPress: loadOverview }}
      />
    </>
  );
}
