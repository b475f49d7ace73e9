import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { LocalDateTime } from '../../domain/dates/time';
import { isTimeZone, toLocalDateTime } from '../../domain/dates/timeZone';
import { useServices, useStores } from './StoresProvider';

/** Returns `timeZone`, or the phone's zone if this phone's time zone data lacks it. */
export function useSupportedTimeZone(timeZone: string): string {
  const { region } = useServices();
  return isTimeZone(timeZone) ? timeZone : region.timeZone;
}

/** Returns the wall clock of `timeZone`. Changes each minute. */
export function useZonedNow(timeZone: string): LocalDateTime {
  const supportedTimeZone = useSupportedTimeZone(timeZone);
  const timestamp = useStore(useStores().environment, (state) => state.timestamp);
  return useMemo(
    () => toLocalDateTime(timestamp, supportedTimeZone),
    [timestamp, supportedTimeZone],
  );
}
