import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toLocalDateTime } from '../../../domain/dates/timeZone';
import { preventLineBreaks } from '../../../domain/formatters';
import type { Lesson } from '../../../domain/schedule/lessons';
import { pauseRun, resumeRun } from '../../../domain/timer/timerRun';
import type { TimerRun } from '../../../domain/timer/timerRun';
import { Button, EmptyState, Icon, SegmentedControl, StackScreen, Text } from '../../components/ui';
import { useFormatters } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { useTeacher } from '../../store/studioHooks';
import { useSupportedTimeZone } from '../../store/useZonedNow';
import { spacing, ThemeProvider } from '../../theme';
import { PreviousHomework } from '../lessons/PreviousHomework';
import { useLesson } from '../lessons/useLesson';
import { CHIME_OPTIONS } from './chimeOptions';
import { CountdownRing } from './CountdownRing';
import { useFinishTimer } from './useFinishTimer';
import { useTimerRun } from './useTimerRun';

const MAX_TITLE_SCALE = 1.2;

export function TimerScreen(): ReactElement {
  const isFocused = useIsFocused();
  const [run, setRun] = useTimerRun();
  const lesson = useLesson(run?.occurrenceId ?? '');

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      {run && lesson ? (
        <RunningTimer run={run} lesson={lesson} onChange={setRun} />
      ) : (
        <StackScreen backIcon="expand-more">
          <EmptyState
            icon="timer-off"
            title="No timer running"
            hint="Start one from a lesson on Today."
          />
        </StackScreen>
      )}
    </ThemeProvider>
  );
}

interface RunningTimerProps {
  run: TimerRun;
  lesson: Lesson;
  onChange(run: TimerRun): void;
}

function RunningTimer({ run, lesson, onChange }: RunningTimerProps): ReactElement {
  const { navigate } = useNavigation();
  const { clock } = useServices();
  const timeZone = useSupportedTimeZone(useTeacher().timeZone);
  const { formatTime } = useFormatters();
  const finishTimer = useFinishTimer();
  const isPaused = run.pausedAt !== null;
  const endText = isPaused
    ? 'paused'
    : preventLineBreaks(`ends at ${formatTime(toLocalDateTime(run.endsAt, timeZone).time)}`);

  return (
    <StackScreen
      backIcon="expand-more"
      action={{
        label: 'Write notes',
        icon: 'edit-note',
        onPress: () =>
          navigate('LessonNotes', { occurrenceId: lesson.id, presetStatus: 'attended' }),
      }}
      footer={
        <View style={styles.row}>
          <Button
            variant="tonal"
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? 'play-arrow' : 'pause'}
            onPress={() => onChange((isPaused ? resumeRun : pauseRun)(run, clock.getTimestamp()))}
            style={styles.pauseButton}
          />
          <Button label="Stop and write notes" onPress={finishTimer} style={styles.stopButton} />
        </View>
      }
    >
      {/* The limited scale keeps the countdown in view below a long name. */}
      <View>
        <Text role="heading" variant="title" align="center" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {lesson.fullName}
        </Text>
        <Text tone="secondary" align="center" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {lesson.instrument} · {endText}
        </Text>
      </View>
      <View style={styles.ringArea}>
        <CountdownRing run={run} />
      </View>
      <View style={styles.row}>
        <Icon name="notifications-active" tone="blue" size={20} />
        <Text variant="smallStrong" style={styles.chimeLabel}>
          Chime before end
        </Text>
        <SegmentedControl
          accessibilityLabel="Chime before end"
          options={CHIME_OPTIONS}
          value={run.chimeMin}
          onChange={(chimeMin) => onChange({ ...run, chimeMin })}
          style={styles.chimeControl}
        />
      </View>
      <PreviousHomework lesson={lesson} isOnBackground />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  ringArea: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  chimeLabel: { flexGrow: 1 },
  chimeControl: { flexGrow: 1, minWidth: 160 },
  pauseButton: { flexGrow: 1, minWidth: 124 },
  stopButton: { flexGrow: 3 },
});
