import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { MILLISECONDS_PER_MINUTE } from '../../domain/dates/time';
import type { LocalDateTime } from '../../domain/dates/time';
import { isTimeZone, toLocalDateTime } from '../../domain/dates/timeZone';
import { createFormatters } from '../../domain/formatters';
import type { Formatters } from '../../domain/formatters';
import type { Teacher } from '../../domain/records/teacher';
import type { Services } from '../services/services';

export interface EnvironmentState {
  /** Epoch milliseconds, refreshed each minute and on returning to the foreground. */
  timestamp: number;
  now: LocalDateTime;
  formatters: Formatters;
  isOnline: boolean;
}

type StudioRegion = Pick<Teacher, 'timeZone' | 'currency'>;

interface EnvironmentStore {
  state: StoreApi<EnvironmentState>;
  /** Uses the studio's time zone and currency, or the phone's if `studioRegion` is undefined. */
  setStudioRegion(studioRegion: StudioRegion | undefined): void;
  refreshTime(): void;
  dispose(): void;
}

export function createEnvironmentStore({
  clock,
  region,
}: Pick<Services, 'clock' | 'region'>): EnvironmentStore {
  let { timeZone, currency } = region;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const state = createStore<EnvironmentState>(() => ({
    timestamp: clock.getTimestamp(),
    now: toLocalDateTime(clock.getTimestamp(), timeZone),
    formatters: createFormatters(region),
    isOnline: true,
  }));

  function refreshTime(): void {
    const timestamp = clock.getTimestamp();
    clearTimeout(timeout);
    timeout = setTimeout(
      refreshTime,
      MILLISECONDS_PER_MINUTE - (timestamp % MILLISECONDS_PER_MINUTE),
    );
    const now = toLocalDateTime(timestamp, timeZone);
    state.setState((previous) => ({
      timestamp,
      now: shallow(previous.now, now) ? previous.now : now,
    }));
  }

  refreshTime();
  return {
    state,
    refreshTime,

    setStudioRegion(studioRegion: StudioRegion = region) {
      if (studioRegion.currency !== currency) {
        currency = studioRegion.currency;
        state.setState({ formatters: createFormatters({ ...region, currency }) });
      }
      // Another phone may have chosen a zone that this phone's time zone data lacks.
      if (studioRegion.timeZone !== timeZone && isTimeZone(studioRegion.timeZone)) {
        timeZone = studioRegion.timeZone;
        refreshTime();
      }
    },

    dispose() {
      clearTimeout(timeout);
    },
  };
}
