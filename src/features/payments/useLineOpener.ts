import { useNavigation } from '@react-navigation/native';
import type { LedgerLine } from '../../../domain/billing/lines';

/** Returns the handler that opens the record behind `line`, or undefined if it has none. */
type GetLineOpener = (line: LedgerLine) => (() => void) | undefined;

export function useLineOpener(): GetLineOpener {
  const { navigate } = useNavigation();
  return (line) => {
    switch (line.kind) {
      case 'payment':
        return () => navigate('PaymentForm', { paymentId: line.id });
      case 'adjustment':
        return () => navigate('AdjustmentForm', { adjustmentId: line.id });
      case 'rollover':
        return () => navigate('LessonDetail', { occurrenceId: line.id });
      default:
        return undefined;
    }
  };
}
