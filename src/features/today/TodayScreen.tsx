import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { buildAgenda } from '../../../domain/schedule/agenda';
import type { Lesson } from '../../../domain/schedule/lessons';
import { HomeScreen, ListCard, SectionTitle } from '../../components/ui';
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
  const attendanceSection = unmarkedLessons.length > 0 && (
    <UnmarkedLessons lessons={unmarkedLessons} />
  );

  function renderContent(): ReactElement {
    if (nextLesson) {
      return (
        <>
          <NextLessonCard lesson={nextLesson} />
          <LessonList lessons={lessons.filter((lesson) => lesson !== nextLesson)} />
          {attendanceSection}
        </>
      );
    }
    if (lessons.length === 0) {
      return (
        <>
          <EmptyDay />
          {attendanceSection}
        </>
      );
    }
    // After the last lesson, attendance is the remaining task, so it precedes the day's list.
    return (
      <>
        <NextDayCard />
        {attendanceSection}
        <SectionTitle variant="group" title="Today’s lessons" />
        <LessonList lessons={lessons} />
      </>
    );
  }

  return (
    <HomeScreen
      greeting={getGreeting(now.time)}
      title={formatters.formatDayHeading(now.date)}
      subtitle={formatDaySummary(lessons, now.time, formatters) ?? studio.teacher.studioName}
      onOpenSettings={() => navigation.navigate('Settings')}
    >
      <SyncBanner />
      {renderContent()}
      <ReminderPrompt />
    </HomeScreen>
  );
}

function LessonList({ lessons }: { lessons: readonly Lesson[] }): ReactElement | null {
  if (lessons.length === 0) return null;
  return (
    <ListCard>
      {lessons.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} />
      ))}
    </ListCard>
  );
}
