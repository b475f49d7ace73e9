import { useEffect } from 'react';
import { getLedger } from '../../../domain/billing/ledger';
import { useToday } from '../../store/environmentHooks';
import { useStudioActions } from '../../store/studioHooks';

/** Leaves the first frames after a launch to the Today screen. */
const START_DELAY_MS = 500;

/**
 * Computes the memoized ledgers in the background, one student per task, so that the first opening
 * of Payments does not compute them all in one frame.
 */
export function LedgerPreloader(): null {
  const { getStudio } = useStudioActions();
  const today = useToday();

  useEffect(() => {
    const pendingRecords = getStudio().students.values();

    function preloadNextLedger(): void {
      const { value: records } = pendingRecords.next();
      if (!records) return;
      getLedger(records, today);
      timeout = setTimeout(preloadNextLedger);
    }

    let timeout = setTimeout(preloadNextLedger, START_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [getStudio, today]);

  return null;
}
