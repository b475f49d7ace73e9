import type { StudentBalance } from '../../../domain/billing/payableStudents';
import { formatPaymentReminder } from '../../../domain/billing/reminderText';
import { useToast } from '../../components/ui';
import { useFormatters } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { useStudioActions } from '../../store/studioHooks';

/** Returns a function that opens the share sheet with a reminder. A failure shows a toast. */
export function useReminderSharing(): (debts: readonly StudentBalance[]) => Promise<void> {
  const { sharing } = useServices();
  const { getStudio } = useStudioActions();
  const formatters = useFormatters();
  const showToast = useToast();
  return (debts) =>
    sharing
      .shareText(formatPaymentReminder(getStudio().teacher, debts, formatters))
      .catch(() =>
        showToast({ message: 'The reminder couldn’t be shared. Please try again.', isError: true }),
      );
}
