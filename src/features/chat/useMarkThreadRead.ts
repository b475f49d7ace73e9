import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { markThreadReadCallable } from '../../../domain/api/chat';
import type { ThreadAddress } from '../../services/backend';
import { useIsOnline } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { useIsForeground } from '../../store/useIsForeground';
import { RetryTimer } from '../../sync/retryTimer';

/** Marks the thread read for each new `newestUnreadId`, only while the user can see it. */
export function useMarkThreadRead(
  { teacherId, familyId }: ThreadAddress,
  newestUnreadId: string | undefined,
): void {
  const { functions } = useServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useFocusEffect(
    useCallback(() => {
      if (newestUnreadId === undefined || !isForeground || !isOnline) return;
      let isActive = true;
      const retryTimer = new RetryTimer(markThreadRead);

      function markThreadRead(): void {
        functions.callFunction(markThreadReadCallable, { teacherId, familyId }).catch(() => {
          if (isActive) retryTimer.scheduleRetry();
        });
      }

      markThreadRead();
      return () => {
        isActive = false;
        retryTimer.reset();
      };
    }, [functions, teacherId, familyId, newestUnreadId, isForeground, isOnline]),
  );
}
