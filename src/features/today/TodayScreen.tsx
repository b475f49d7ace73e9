import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { buildAgenda } from '../../../domain/schedule/agenda';
import { HomeScreen, ListCard } from '../../components/ui';
import type { TeacherTabProps } from '../../navigation/types';
import { useFormatters, useNow } from '../../store/environmentHooks';
import { useStudio } from '../../store/studioHooks';
import { LessonRow } from '../lessons/LessonRow';
import { ReminderPrompt } from '../reminders/ReminderPrompt';
import { SyncBanner } from '../sync/SyncBanner';
import { EmptyDay } from './EmptyDay';
import { NextDayCard } from './NextDayCard';
import { NextLessonCard } from './NextLessonCard';
import { formatDaySummary, getGreeting } from './todayText';
import { UnmarkedLessons } from './UnmarkedLessons';

export function TodayScreen({ navigation }: TeacherTabProps<'Today'>): ReactElement {
  const studio = useStudio();
  const now = useNow();
  const formatters = useFormatters();
  const { lessons, nextLesson, unmarkedLessons } = useMemo(
    () => buildAgenda(studio, now),
    [studio, now],
  );
  const otherLessons = lessons.filter((lesson) => lesson !== nextLesson);

  return (
    <HomeScreen
      greeting={getGreeting(now.time)}
      title={formatters.formatDayHeading(now.date)}
      subtitle={formatDaySummary(lessons, now.time, formatters) ?? studio.teacher.studioName}
      onOpenSettings={() => navigation.navigate('Settings')}
    >
      <SyncBanner />
      {nextLesson && <NextLessonCard lesson={nextLesson} />}
      {!nextLesson && (lessons.length === 0 ? <EmptyDay /> : <NextDayCard />)}
      {otherLessons.length > 0 && (
        <ListCard>
          {otherLessons.map((lesson) => (
            <LessonRow key={lesson.id} lesson={lesson} />
          ))}
        </ListCard>
      )}
      {unmarkedLessons.length > 0 && <UnmarkedLessons lessons={unmarkedLessons} />}
      <ReminderPrompt />
    </HomeScreen>
  );
}
