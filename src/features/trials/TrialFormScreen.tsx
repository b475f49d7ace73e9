import type { ReactElement } from 'react';
import { NotFoundScreen } from '../../components/ui';
import { useInitialRecord } from '../../components/useInitialRecord';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/environmentHooks';
import { TrialForm } from './TrialForm';

export function TrialFormScreen({ route }: ScreenProps<'TrialForm'>): ReactElement {
  const today = useToday();
  const { trialId, date = today } = route.params ?? {};
  const records = useInitialRecord(({ trials }) => (trialId ? trials.get(trialId) : undefined));
  if (trialId && !records) return <NotFoundScreen recordName="trial" />;
  return <TrialForm records={records} date={date} />;
}
