import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { CommandError } from '../../domain/result';
import { ServiceError } from '../services/serviceError';
import { useIsOnline } from '../store/environmentHooks';
import { useToast } from './ui';

interface ServerAction {
  /**
   * Resolves to whether `action` succeeded. It does not call `action` while the phone is offline
   * or another call is pending.
   */
  runAction(action: () => Promise<unknown>): Promise<boolean>;
  isPending: boolean;
  /** The user-facing message of the last call's failure. */
  errorMessage: string | null;
  clearError(): void;
}

/** Returns the user-facing message of `error`. An unexpected error's own text is never shown. */
export function getErrorMessage(error: unknown): string {
  const hasUserMessage = error instanceof ServiceError || error instanceof CommandError;
  return (hasUserMessage ? error : new ServiceError('unknown')).message;
}

/** Runs calls that need a connection. `showsErrorToast` is for a control that has no error banner. */
export function useServerAction({
  showsErrorToast = false,
}: { showsErrorToast?: boolean } = {}): ServerAction {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // State updates after the next render, which a second tap can precede.
  const isRunning = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      if (!isOnline) throw new ServiceError('offline');
      await action();
      return true;
    } catch (error) {
      const message = getErrorMessage(error);
      setErrorMessage(message);
      if (showsErrorToast) showToast({ message, isError: true });
      // VoiceOver has no live regions, so it would not read the caller's banner.
      else AccessibilityInfo.announceForAccessibility(message);
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending, errorMessage, clearError: () => setErrorMessage(null) };
}
