import { useState } from 'react';
import { redeemJoinCodeCallable } from '../../../../domain/api/families';
import { useGoBack, useToast } from '../../../components/ui';
import { getErrorMessage, useServerAction } from '../../../components/useServerAction';
import type { Credentials } from '../../../store/session';
import { useServices, useStores } from '../../../store/StoresProvider';

/** How the user gets the account that redeems the code. */
export type AccountMode = 'signUp' | 'signIn' | 'current';

interface JoinStudioState {
  joinStudio(values: Credentials & { code: string }): Promise<boolean>;
  isPending: boolean;
  errorMessage: string | null;
}

/** Signs up or in if `accountMode` asks for it, then redeems the code. */
export function useJoinStudio(accountMode: AccountMode): JoinStudioState {
  const { functions } = useServices();
  const { session, sessionActions } = useStores();
  const showToast = useToast();
  const goBack = useGoBack();
  const { runAction, isPending, errorMessage } = useServerAction();
  const [isRedeemed, setIsRedeemed] = useState(false);

  async function redeemCode(code: string): Promise<void> {
    const { studioName, status } = await functions.callFunction(redeemJoinCodeCallable, { code });
    setIsRedeemed(true);
    const isApproved = status === 'approved';
    showToast({
      message: isApproved ? `Welcome to ${studioName}.` : `Request sent to ${studioName}.`,
    });
  }

  async function submitJoin({
    code,
    email,
    password,
  }: Credentials & { code: string }): Promise<void> {
    const wasParent = session.getState().status === 'parent';
    if (accountMode === 'signUp') await sessionActions.signUpParent({ email, password });
    if (accountMode === 'signIn') await sessionActions.signIn(email, password);
    // Gaining a role closes this screen, so its error banner cannot be seen.
    const isScreenClosed = !wasParent && session.getState().status !== 'needsSetup';
    try {
      await redeemCode(code);
    } catch (error) {
      if (isScreenClosed) showToast({ message: getErrorMessage(error), isError: true });
      throw error;
    }
    if (wasParent) goBack();
  }

  return {
    joinStudio: (values) => runAction(() => submitJoin(values)),
    // A new parent's screen stays busy until the profile with the role arrives.
    isPending: isPending || isRedeemed,
    errorMessage,
  };
}
