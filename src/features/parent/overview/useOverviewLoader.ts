import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { getFamilyOverviewCallable } from '../../../../domain/api/families';
import { limitOverviewSize } from '../../../../domain/families/visibleOverview';
import { getErrorMessage } from '../../../components/useServerAction';
import { useIsOnline, useToday } from '../../../store/environmentHooks';
import { startSubscriptions } from '../../../store/startSubscriptions';
import { useServices } from '../../../store/StoresProvider';
import { useIsForeground } from '../../../store/useIsForeground';
import { useStoredOverview } from './overviewHooks';
import type { ApprovedMembership } from './overviewHooks';

/** A teacher's edits come in bursts, and each load reads all of the children's records. */
const CHANGE_DEBOUNCE_MS = 1000;

interface OverviewLoader {
  /** Never rejects; a failure sets `errorMessage`. */
  loadOverview(): Promise<void>;
  /** True until a load has finished for the current memberships. */
  isLoading: boolean;
  errorMessage: string | null;
}

interface LoadResult {
  memberships: readonly ApprovedMembership[];
  errorMessage: string | null;
}

export const OverviewLoaderContext = createContext<OverviewLoader | null>(null);

export function useOverviewStatus(): OverviewLoader {
  const loader = useContext(OverviewLoaderContext);
  if (!loader) throw new Error('useOverviewStatus was called outside ParentTabs.');
  return loader;
}

/** Keeps the stored overview current. `ParentTabs` runs the one instance. */
export function useOverviewLoader(memberships: readonly ApprovedMembership[]): OverviewLoader {
  const { functions, database, clock } = useServices();
  const [, storeOverview] = useStoredOverview();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const today = useToday();
  const [result, setResult] = useState<LoadResult | null>(null);
  const lastRequestNumber = useRef(0);
  /** A response up to this number is out of date, and after sign-out even another account's. */
  const lastStaleNumber = useRef(0);

  const loadOverview = useCallback(async () => {
    if (memberships.length === 0) return storeOverview(null);
    const requestNumber = ++lastRequestNumber.current;
    const { studios, errorMessage } = await functions
      .callFunction(getFamilyOverviewCallable, null)
      .then(
        (overview) => ({ studios: overview.studios, errorMessage: null }),
        (error: unknown) => ({ studios: null, errorMessage: getErrorMessage(error) }),
      );
    if (requestNumber <= lastStaleNumber.current) return;
    lastStaleNumber.current = requestNumber;
    if (studios)
      storeOverview({ studios: limitOverviewSize(studios), loadedAt: clock.getTimestamp() });
    setResult({ memberships, errorMessage });
  }, [functions, clock, memberships, storeOverview]);

  // `today` is a dependency because a new day changes the upcoming lessons and the balance.
  useEffect(() => {
    if (!isOnline || !isForeground) return;
    const students = memberships.flatMap(({ teacherId, studentIds }) =>
      studentIds.map((studentId) => ({ teacherId, studentId })),
    );
    if (students.length === 0) {
      void loadOverview();
      return;
    }
    // One load after every listener's first signal misses no change. The timeout covers a listener
    // that is slow or fails.
    const pendingStudents = new Set(students);
    let timeout = setTimeout(loadOverview, CHANGE_DEBOUNCE_MS);
    const stopSubscriptions = startSubscriptions<(typeof students)[number], void>(
      students,
      ({ teacherId, studentId }, observer) =>
        database.watchStudentChanges(teacherId, studentId, observer),
      (_signal, student) => {
        clearTimeout(timeout);
        const isFirstSignal = pendingStudents.delete(student);
        if (isFirstSignal && pendingStudents.size === 0) void loadOverview();
        else timeout = setTimeout(loadOverview, CHANGE_DEBOUNCE_MS);
      },
    );
    return () => {
      stopSubscriptions();
      clearTimeout(timeout);
    };
  }, [database, memberships, loadOverview, isOnline, isForeground, today]);

  useEffect(
    () => () => {
      lastStaleNumber.current = lastRequestNumber.current;
    },
    [memberships],
  );

  return useMemo(() => {
    const isLoading = result?.memberships !== memberships;
    return { loadOverview, isLoading, errorMessage: isLoading ? null : result.errorMessage };
  }, [loadOverview, result, memberships]);
}
