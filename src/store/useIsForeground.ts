import { useEffect, useState } from 'react';
import { useServices } from './StoresProvider';

/** Starts as true, so the caller must be a screen that the user opens. */
export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => lifecycle.watchIsForeground(setIsForeground), [lifecycle]);
  return isForeground;
}
