import type { ReactElement } from 'react';
import type { Lesson } from '../../../domain/schedule/lessons';
import { Button } from '../../components/ui';
import { useStartTimer } from '../timer/useStartTimer';
import { useTimerRun } from '../timer/useTimerRun';

interface StartTimerButtonProps {
  lesson: Lesson;
  /** Shown unless this lesson's timer is already running. */
  label: string;
}

export function StartTimerButton({ lesson, label }: StartTimerButtonProps): ReactElement {
  const startTimer = useStartTimer();
  const [run] = useTimerRun();
  const isRunning = run?.occurrenceId === lesson.id;
  return (
    <Button
      label={isRunning ? 'Show countdown' : label}
      icon={isRunning ? 'timer' : 'play-arrow'}
      onPress={() => startTimer(lesson)}
    />
  );
}
