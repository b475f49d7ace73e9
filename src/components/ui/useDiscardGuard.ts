import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirm } from './ConfirmProvider';
import { useGoBack } from './useGoBack';

/** Leaves without asking, through `navigate` or else by going back. */
type LeaveForm = (navigate?: () => void) => void;

/** Asks before the screen is removed while `isDirty`. Call the result after a successful save. */
export function useDiscardGuard(isDirty: boolean): LeaveForm {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return useCallback(
    (navigate = goBack) => {
      isSaved.current = true;
      navigate();
    },
    [goBack],
  );
}
