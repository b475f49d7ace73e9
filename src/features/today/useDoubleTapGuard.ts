import { useCallback, useRef } from 'react';
import { useServices } from '../../store/StoresProvider';

/** Android's double-tap timeout. */
const DOUBLE_TAP_MS = 300;

export type DoubleTapGuard = (action: () => void) => void;

/** Returns a function that runs `action` unless it ran one within the last `DOUBLE_TAP_MS`. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const { clock } = useServices();
  const lastTimestamp = useRef(0);
  return useCallback(
    (action) => {
      const timestamp = clock.getTimestamp();
      if (Math.abs(timestamp - lastTimestamp.current) < DOUBLE_TAP_MS) return;
      lastTimestamp.current = timestamp;
      action();
    },
    [clock],
  );
}
