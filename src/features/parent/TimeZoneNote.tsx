import type { ReactElement } from 'react';
import { Text } from '../../components/ui';
import { useNow } from '../../store/environmentHooks';
import { useZonedNow } from '../../store/useZonedNow';

/** Renders only while the clock of `timeZone` differs from the phone's. */
export function TimeZoneNote({ timeZone }: { timeZone: string }): ReactElement | null {
  const phoneNow = useNow();
  if (useZonedNow(timeZone).time === phoneNow.time) return null;
  return (
    <Text variant="caption" tone="secondary" align="center">
      Times are in the studio’s time zone, {timeZone.replaceAll('_', ' ')}.
    </Text>
  );
}
