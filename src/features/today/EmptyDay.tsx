import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { countActiveStudents } from '../../../domain/studio/plan';
import { EmptyState } from '../../components/ui';
import { useStudioSelector } from '../../store/studioHooks';
import { useUpcomingLesson } from './useUpcomingLesson';

const TITLE = 'No lessons today';

export function EmptyDay(): ReactElement {
  const { navigate } = useNavigation();
  const upcoming = useUpcomingLesson();
  const activeStudentCount = useStudioSelector(countActiveStudents);

  if (upcoming) {
    const { lesson, timeText } = upcoming;
    return (
      <EmptyState
        icon="wb-sunny"
        title={TITLE}
        hint={`Your next lesson is ${timeText}, with ${lesson.firstName}.`}
        action={{
          label: 'See that day',
          icon: 'event',
          onPress: () => navigate('DayList', { date: lesson.actualDate }),
        }}
      />
    );
  }
  if (activeStudentCount > 0) {
    return (
      <EmptyState
        icon="music-note"
        title={TITLE}
        hint="Give a student a weekly time and their lessons will show up here."
        action={{
          label: 'See your students',
          onPress: () => navigate('TeacherTabs', { screen: 'Students' }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="music-note"
      title={TITLE}
      hint="Add a student with a weekly time, and your calendar and invoices fill in by themselves."
      action={{ label: 'Add a student', icon: 'add', onPress: () => navigate('StudentForm') }}
      secondaryAction={{ label: 'Import a spreadsheet', onPress: () => navigate('ImportStudents') }}
    />
  );
}
