import { useState } from 'react';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';
import { useTheme } from '../../../theme';
import { useOverviewStatus } from './useOverviewLoader';

/** Returns a list's `refreshControl`, which loads the overview again. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { loadOverview } = useOverviewStatus();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshOverview(): Promise<void> {
    setIsRefreshing(true);
    await loadOverview();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshOverview}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
