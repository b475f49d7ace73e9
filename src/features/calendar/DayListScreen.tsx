import type { ReactElement } from 'react';
import { getDateLimits } from '../../../domain/billing/ledger';
import { addDays, getMonth } from '../../../domain/dates/calendar';
import { findRelativeDayName } from '../../../domain/dates/dayText';
import { listDayLessons } from '../../../domain/schedule/lessons';
import { EmptyState, ListCard, SectionTitle, StackScreen, Stepper } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { useStudio } from '../../store/studioHooks';
import { LessonRow } from '../lessons/LessonRow';
import { SyncBanner } from '../sync/SyncBanner';
import { formatLessonCounts } from './dayText';
import { ADD_MENU_LABEL, useAddMenu } from './useAddMenu';

export function DayListScreen({ navigation, route }: ScreenProps<'DayList'>): ReactElement {
  const { date } = route.params;
  const today = useToday();
  const { formatDayHeading, formatMonth } = useFormatters();
  const lessons = listDayLessons(useStudio(), date);
  const showAddMenu = useAddMenu(date);
  const { minDate, maxDate } = getDateLimits(today);

  return (
    <StackScreen
      title={findRelativeDayName(date, today) ?? formatMonth(getMonth(date))}
      action={{ label: ADD_MENU_LABEL, icon: 'add', onPress: showAddMenu }}
    >
      <SyncBanner />
      <Stepper
        title={formatDayHeading(date)}
        unit="day"
        hasPrevious={date > minDate}
        hasNext={date < maxDate}
        onStep={(stepCount) => navigation.setParams({ date: addDays(date, stepCount) })}
      />
      {lessons.length > 0 ? (
        <>
          <SectionTitle variant="group" title={formatLessonCounts(lessons)} />
          <ListCard>
            {lessons.map((lesson) => (
              <LessonRow key={lesson.id} lesson={lesson} />
            ))}
          </ListCard>
        </>
      ) : (
        <EmptyState
          icon="event-available"
          title="No lessons this day"
          hint="There’s room for a trial or a make-up."
          action={{ label: 'Add a lesson', icon: 'add', onPress: showAddMenu }}
        />
      )}
    </StackScreen>
  );
}
