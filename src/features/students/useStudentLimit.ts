import { useNavigation } from '@react-navigation/native';
import { countActiveStudents, FREE_STUDENT_LIMIT } from '../../../domain/studio/plan';
import { useConfirm } from '../../components/ui';
import { useIsPlanPaid, useStudioSelector } from '../../store/studioHooks';

interface StudentLimit {
  /** Whether the plan allows no further active student. */
  isAtLimit: boolean;
  /** Explains the limit and offers the Subscription screen, which opens above the current one. */
  showUpgradePrompt(): Promise<void>;
  /** Calls `action`, or shows the upgrade prompt instead while `isAtLimit`. */
  runWithinLimit(action: () => void): void;
}

export function useStudentLimit(): StudentLimit {
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const activeCount = useStudioSelector(countActiveStudents);
  const isAtLimit = !useIsPlanPaid() && activeCount >= FREE_STUDENT_LIMIT;

  async function showUpgradePrompt(): Promise<void> {
    const isUpgradeChosen = await confirm({
      title: 'Upgrade to add more students',
      message: `The free plan has room for ${FREE_STUDENT_LIMIT} active students, and you have ${activeCount}. Upgrade, or archive anyone who has stopped.`,
      confirmLabel: 'See plans',
      cancelLabel: 'Not now',
    });
    if (isUpgradeChosen) navigate('Subscription');
  }

  return {
    isAtLimit,
    showUpgradePrompt,
    runWithinLimit(action) {
      if (isAtLimit) showUpgradePrompt();
      else action();
    },
  };
}
