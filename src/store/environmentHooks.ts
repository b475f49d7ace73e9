import { useStore } from 'zustand';
import type { CalendarDate } from '../../domain/dates/calendar';
import type { LocalDateTime } from '../../domain/dates/time';
import type { Formatters } from '../../domain/formatters';
import { useStores } from './StoresProvider';

/** Returns the wall clock of the studio, or of the phone when no studio is open. Changes each minute. */
export function useNow(): LocalDateTime {
  return useStore(useStores().environment, ({ now }) => now);
}

export function useToday(): CalendarDate {
  return useStore(useStores().environment, ({ now }) => now.date);
}

export function useIsOnline(): boolean {
  return useStore(useStores().environment, ({ isOnline }) => isOnline);
}

/** Formats in the phone's locale and the studio's currency. */
export function useFormatters(): Formatters {
  return useStore(useStores().environment, ({ formatters }) => formatters);
}
