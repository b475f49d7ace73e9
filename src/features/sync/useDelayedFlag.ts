import { useEffect, useState } from 'react';

/** Returns `value` once it has stayed the same for `delayMs`. The initial result is false. */
export function useDelayedFlag(value: boolean, delayMs: number): boolean {
  const [delayedValue, setDelayedValue] = useState(false);
  useEffect(() => {
    if (value === delayedValue) return;
    const timeout = setTimeout(() => setDelayedValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayedValue, delayMs]);
  return delayedValue;
}
