import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { ChildHistory } from './child/ChildHistory';
import { useStudioOverviews } from './overview/overviewHooks';
import { UnavailableScreen } from './UnavailableScreen';

export function ChildDetailScreen({ route }: ScreenProps<'ChildDetail'>): ReactElement {
  const studio = useStudioOverviews().find(({ teacherId }) => teacherId === route.params.teacherId);
  const child = studio?.children.find(({ id }) => id === route.params.studentId);
  if (!studio || !child) return <UnavailableScreen />;
  return (
    <StackScreen isScrollable={false}>
      <ChildHistory studio={studio} child={child} />
    </StackScreen>
  );
}
