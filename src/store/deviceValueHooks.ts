import { useCallback, useMemo } from 'react';
import type * as z from 'zod/mini';
import { useStore } from 'zustand';
import { useStores } from './StoresProvider';

/**
 * Returns a small value of the current account that persists on this device, and its setter.
 * The value is null when it is absent or does not match `schema`. Setting null removes it.
 */
export function useDeviceValue<Value>(
  key: string,
  schema: z.ZodMiniType<Value>,
): [Value | null, (value: Value | null) => void] {
  const { deviceValues, setDeviceValue } = useStores();
  const storedValue = useStore(deviceValues, ({ values }) => values.get(key));
  const value = useMemo(() => schema.safeParse(storedValue).data ?? null, [schema, storedValue]);
  const setValue = useCallback(
    (nextValue: Value | null) => setDeviceValue(key, nextValue),
    [setDeviceValue, key],
  );
  return [value, setValue];
}
