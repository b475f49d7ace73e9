import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getDateLimits } from '../../../../domain/billing/ledger';
import type { CalendarDate } from '../../../../domain/dates/calendar';
import type { TimeOfDay } from '../../../../domain/dates/time';
import type { Edit } from '../../../../domain/edits/edit';
import { moveOccurrence } from '../../../../domain/edits/lessonCommands';
import { CommandError } from '../../../../domain/result';
import type { Lesson } from '../../../../domain/schedule/lessons';
import type { Studio } from '../../../../domain/studio/studio';
import { EffectsBanner } from '../../../components/EffectsBanner';
import { FormDateField, FormTimeField } from '../../../components/form';
import { Banner, Card, Columns, FormScreen, Text, useDiscardGuard } from '../../../components/ui';
import { useToday } from '../../../store/environmentHooks';
import { useStudio } from '../../../store/studioHooks';
import { getLessonNoun } from '../lessonAppearance';
import { LessonSummaryCard } from '../LessonSummaryCard';
import { useMoveLesson } from '../useMoveLesson';
import { DaySchedule } from './DaySchedule';

export function MoveForm({ lesson }: { lesson: Lesson }): ReactElement {
  const studio = useStudio();
  const moveLesson = useMoveLesson();
  const dateLimits = getDateLimits(useToday());
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { date: lesson.actualDate, startTime: lesson.startTime },
  });
  const { isDirty, isSubmitting } = formState;
  const leaveForm = useDiscardGuard(isDirty);
  const [date, startTime] = useWatch({ control, name: ['date', 'startTime'] });
  const { edit, errorMessage } = previewMove(studio, lesson, date, startTime);

  const submitForm = handleSubmit(async () => {
    if (!isDirty || (await moveLesson(lesson, date, startTime))) leaveForm();
  });

  return (
    <FormScreen
      title={`Move ${getLessonNoun(lesson)}`}
      onSave={submitForm}
      isSaving={isSubmitting}
      isSaveDisabled={!edit}
    >
      <LessonSummaryCard lesson={lesson} />
      <Card>
        <Columns>
          <FormDateField control={control} name="date" label="Date" {...dateLimits} />
          <FormTimeField control={control} name="startTime" label="Time" />
        </Columns>
        {lesson.slotId !== null && (
          <Text variant="small" tone="secondary">
            Only this lesson moves. The weekly time stays the same.
          </Text>
        )}
      </Card>
      <Banner tone="red" message={errorMessage} />
      {edit && isDirty && lesson.studentId !== null && (
        <EffectsBanner studentId={lesson.studentId} edit={edit} />
      )}
      <DaySchedule
        time={{ date, startTime, lengthMin: lesson.lengthMin }}
        occurrenceId={lesson.id}
      />
    </FormScreen>
  );
}

/** Returns the move's edit, or the reason why it is refused. */
function previewMove(
  studio: Studio,
  lesson: Lesson,
  date: CalendarDate,
  startTime: TimeOfDay,
): { edit?: Edit; errorMessage?: string } {
  try {
    return { edit: moveOccurrence(studio, lesson, date, startTime) };
  } catch (error) {
    if (error instanceof CommandError) return { errorMessage: error.message };
    throw error;
  }
}
