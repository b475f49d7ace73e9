import type { ReactElement } from 'react';
import { deleteExtraLesson } from '../../../domain/edits/lessonCommands';
import { deleteTrial } from '../../../domain/edits/trialCommands';
import { isExtraLesson } from '../../../domain/schedule/occurrence';
import { NotFoundScreen, StackScreen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useStudioSelector } from '../../store/studioHooks';
import { ConversionCard } from '../trials/ConversionCard';
import { DeleteLessonButton } from './detail/DeleteLessonButton';
import { MovedBanner } from './detail/MovedBanner';
import { NotesCard } from './detail/NotesCard';
import { OutcomeSwitchCard } from './detail/OutcomeSwitchCard';
import { OverviewCard } from './detail/OverviewCard';
import { StudentLink } from './detail/StudentLink';
import { useLesson } from './useLesson';

export function LessonDetailScreen({
  route,
  navigation,
}: ScreenProps<'LessonDetail'>): ReactElement {
  const { occurrenceId } = route.params;
  const lesson = useLesson(occurrenceId);
  const trialRecords = useStudioSelector(({ trials }) => trials.get(occurrenceId));
  if (!lesson) return <NotFoundScreen recordName="lesson" />;
  const unconvertedTrial = lesson.studentId === null ? trialRecords : undefined;

  return (
    <StackScreen
      title={trialRecords ? 'Trial lesson' : 'Lesson'}
      action={
        unconvertedTrial && {
          label: 'Edit',
          onPress: () => navigation.navigate('TrialForm', { trialId: occurrenceId }),
        }
      }
    >
      <OverviewCard lesson={lesson} />
      <OutcomeSwitchCard lesson={lesson} />
      <MovedBanner lesson={lesson} />
      {unconvertedTrial && <ConversionCard trial={unconvertedTrial.trial} />}
      <NotesCard lesson={lesson} />
      <StudentLink lesson={lesson} />
      {unconvertedTrial && (
        <DeleteLessonButton
          label="Delete trial"
          message={`${lesson.firstName}’s trial is deleted.`}
          buildEdit={() => deleteTrial(unconvertedTrial)}
        />
      )}
      {isExtraLesson(lesson) && (
        <DeleteLessonButton
          label="Delete extra lesson"
          message={`${lesson.firstName}’s extra lesson is deleted.`}
          buildEdit={() => deleteExtraLesson(lesson)}
        />
      )}
    </StackScreen>
  );
}
