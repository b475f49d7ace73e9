import type { ReactElement } from 'react';
import { findAdjustment } from '../../../domain/billing/recordLookup';
import { NotFoundScreen } from '../../components/ui';
import { useInitialRecord } from '../../components/useInitialRecord';
import type { ScreenProps } from '../../navigation/types';
import { AdjustmentForm } from './form/AdjustmentForm';

export function AdjustmentFormScreen({ route }: ScreenProps<'AdjustmentForm'>): ReactElement {
  const { adjustmentId, studentId, month } = route.params ?? {};
  const adjustment = useInitialRecord((studio) =>
    adjustmentId === undefined ? undefined : findAdjustment(studio, adjustmentId),
  );
  if (adjustmentId !== undefined && !adjustment) return <NotFoundScreen recordName="charge" />;
  return <AdjustmentForm adjustment={adjustment} studentId={studentId} month={month} />;
}
