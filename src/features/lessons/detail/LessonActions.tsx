import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { useToday } from '../../../store/environmentHooks';
import { spacing, useIsLargeText } from '../../../theme';
import { getLessonNoun, LESSON_APPEARANCES } from '../lessonAppearance';
import { StartTimerButton } from '../StartTimerButton';
import { useMarkAttendance } from '../useMarkAttendance';
import { ActionButton } from './ActionButton';
import { CancelSheet } from './CancelSheet';

/** The actions of a lesson that is not cancelled. Pressing the current attendance clears it. */
export function LessonActions({ lesson }: { lesson: Lesson }): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const markAttendance = useMarkAttendance();
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const params = { occurrenceId: lesson.id };
  // A teacher may mark attendance when the student arrives, before starting the timer.
  const canStart =
    lesson.status === 'scheduled' || (lesson.status === 'attended' && lesson.actualDate === today);

  function openMoveForm(): void {
    navigate('MoveLesson', params);
  }

  return (
    <>
      {canStart && <StartTimerButton lesson={lesson} label="Start timer" />}
      <View style={[styles.actions, !isLargeText && styles.row]}>
        {(['attended', 'absent'] as const).map((status) => (
          <ActionButton
            key={status}
            {...LESSON_APPEARANCES[status]}
            isSelected={lesson.status === status}
            onPress={() => markAttendance(lesson, lesson.status === status ? 'scheduled' : status)}
          />
        ))}
        <ActionButton
          label="Notes"
          icon="edit-note"
          onPress={() => navigate('LessonNotes', params)}
        />
        <ActionButton label="Move" icon="event" onPress={openMoveForm} />
        <ActionButton
          label="Cancel"
          accessibilityLabel={`Cancel ${getLessonNoun(lesson)}`}
          icon="event-busy"
          tone="neutral"
          onPress={() => setIsCancelSheetOpen(true)}
        />
      </View>
      {isCancelSheetOpen && (
        <CancelSheet
          lesson={lesson}
          onMove={openMoveForm}
          onClose={() => setIsCancelSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
