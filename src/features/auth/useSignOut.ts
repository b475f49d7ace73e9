import { formatCount } from '../../../domain/formatters';
import { useConfirm, useToast } from '../../components/ui';
import { getErrorMessage } from '../../components/useServerAction';
import { useIsOnline } from '../../store/environmentHooks';
import { useSessionActions } from '../../store/sessionHooks';
import { useSyncStatus } from '../../store/studioHooks';

/**
 * Returns a function that signs out, which clears the device. It asks first if that would erase the
 * only copy of an edit, or if the device is offline and so cannot sign in again.
 */
export function useSignOut(): () => void {
  const { signOut } = useSessionActions();
  const { pendingEditCount, conflictNotices, hasUnreadableQueue } = useSyncStatus();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showToast = useToast();

  function findWarning(): { title: string; message: string } | null {
    const unsyncedCount = pendingEditCount + conflictNotices.length;
    if (unsyncedCount > 0 || hasUnreadableQueue) {
      const subject =
        unsyncedCount > 0
          ? formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')
          : 'Some changes haven’t';
      return {
        title: 'Sign out and lose changes?',
        message: `${subject} synced yet. Signing out erases everything on this phone that hasn’t synced.`,
      };
    }
    if (isOnline) return null;
    return {
      title: 'Sign out while offline?',
      message: 'You’ll need a connection to sign back in.',
    };
  }

  async function requestSignOut(): Promise<void> {
    const warning = findWarning();
    const isConfirmed =
      !warning ||
      (await confirm({
        ...warning,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    try {
      await signOut();
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
    }
  }

  return () => void requestSignOut();
}
