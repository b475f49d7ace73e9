import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Teacher } from '../../domain/records/teacher';
import { isPlanPaid } from '../../domain/studio/plan';
import type { StudentRecords, Studio } from '../../domain/studio/studio';
import { memoizeByObject } from '../../domain/memoize';
import type { ConflictNotice } from '../sync/conflictNotices';
import { useStores } from './StoresProvider';
import type { StudioActions, StudioLoadState } from './studioStore';

interface SyncStatus {
  pendingEditCount: number;
  /** Whether pending edits are on their way to the server. False while offline or signed out. */
  isSyncing: boolean;
  conflictNotices: readonly ConflictNotice[];
  /** Whether the device holds unsent edits that it could not read. */
  hasUnreadableQueue: boolean;
}

/** Renders again only when the result of `select` changes identity. Requires a loaded studio. */
export function useStudioSelector<Value>(select: (studio: Studio) => Value): Value {
  // React requires the same result for the same state, also from a selector that builds an object.
  const selectOnce = useMemo(() => memoizeByObject(select), [select]);
  return useStore(useStores().studio, ({ studio }) => {
    if (!studio) throw new Error('A studio hook was called before the studio loaded.');
    return selectOnce(studio);
  });
}

export function useStudio(): Studio {
  return useStudioSelector((studio) => studio);
}

export function useTeacher(): Teacher {
  return useStudioSelector(({ teacher }) => teacher);
}

/** Returns undefined if the student does not exist or was deleted. */
export function useStudentRecords(id: string | null | undefined): StudentRecords | undefined {
  return useStudioSelector(({ students }) => (id ? students.get(id) : undefined));
}

export function useStudioLoadState(): StudioLoadState {
  return useStore(useStores().studio, ({ loadState }) => loadState);
}

export function useIsPlanPaid(): boolean {
  const plan = useStudioSelector(
    useShallow(({ teacher }) => ({ plan: teacher.plan, planExpiresAt: teacher.planExpiresAt })),
  );
  return useStore(useStores().environment, ({ timestamp }) => isPlanPaid(plan, timestamp));
}

export function useSyncStatus(): SyncStatus {
  return useStore(
    useStores().studio,
    useShallow((state) => ({
      pendingEditCount: state.pendingEditCount,
      isSyncing: state.pendingEditCount > 0 && state.isOnline && state.isAuthenticated,
      conflictNotices: state.conflictNotices,
      hasUnreadableQueue: state.hasUnreadableQueue,
    })),
  );
}

export function useStudioActions(): StudioActions {
  return useStores().studioActions;
}
