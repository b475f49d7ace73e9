import { formatCount } from '../../../domain/formatters';
import { useConfirm, useToast } from '../../components/ui';
import { getErrorMessage } from '../../components/useServerAction';
import { useSessionActions } from '../../store/sessionHooks';
import { useSyncStatus } from '../../store/studioHooks';

/** Returns a function that signs out. Signing out clears the device, so unsent edits require confirmation. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useSessionActions();
  const { pendingEditCount, hasUnreadableQueue } = useSyncStatus();
  const confirm = useConfirm();
  const showToast = useToast();

  function confirmLoss(): Promise<boolean> {
    const subject =
      pendingEditCount > 0
        ? formatCount(pendingEditCount, 'change hasn’t', 'changes haven’t')
        : 'Some changes haven’t';
    return confirm({
      title: 'Sign out and lose changes?',
      message: `${subject} synced yet. Signing out erases everything on this phone that hasn’t synced.`,
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
  }

  return async () => {
    const hasUnsentEdits = pendingEditCount > 0 || hasUnreadableQueue;
    if (hasUnsentEdits && !(await confirmLoss())) return;
    try {
      await signOut();
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
    }
  };
}
