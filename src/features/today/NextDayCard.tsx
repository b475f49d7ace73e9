import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconBadge, ListCard, ListRow } from '../../components/ui';
import { useUpcomingLesson } from './useUpcomingLesson';

/** Replaces the next lesson once today has none left, and leads to the next day that has one. */
export function NextDayCard(): ReactElement {
  const { navigate } = useNavigation();
  const upcoming = useUpcomingLesson();
  return (
    <ListCard>
      <ListRow
        title="Nothing more today"
        subtitle={upcoming ? `Next: ${upcoming.lesson.firstName}, ${upcoming.timeText}` : undefined}
        leading={<IconBadge icon="done-all" tone="green" />}
        onPress={
          upcoming ? () => navigate('DayList', { date: upcoming.lesson.actualDate }) : undefined
        }
      />
    </ListCard>
  );
}
