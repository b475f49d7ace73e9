import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { planReminders } from '../../../domain/reminders/planReminders';
import type { ReminderTarget } from '../../../domain/reminders/reminder';
import { getRemainingMs } from '../../../domain/timer/timerRun';
import { useFormatters } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { useStudio } from '../../store/studioHooks';
import { useSupportedTimeZone } from '../../store/useZonedNow';
import { useTimerRun } from '../timer/useTimerRun';
import { createReminderWriter } from './reminderWriter';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps planning out of the frame of the edit that caused it. */
const PLAN_DELAY_MS = 250;

/** Keeps the phone's notifications equal to the plan and opens the one that is tapped. */
export function ReminderScheduler(): null {
  useScheduledReminders();
  useOpenedReminders();
  return null;
}

function useScheduledReminders(): void {
  const { push, clock, lifecycle } = useServices();
  const studio = useStudio();
  const timeZone = useSupportedTimeZone(studio.teacher.timeZone);
  const formatters = useFormatters();
  const [timerRun] = useTimerRun();
  const { permission, refreshPermission } = useNotificationPermission();
  const [writer] = useState(() => createReminderWriter(push));

  useEffect(() => writer.abortUpdate, [writer]);

  useEffect(() => {
    void refreshPermission();
    return lifecycle.watchIsForeground((isForeground) => {
      if (isForeground) void refreshPermission();
    });
  }, [lifecycle, refreshPermission]);

  useEffect(() => {
    function updateReminders(): void {
      const context = { studio, timerRun, timeZone, formatters, timestamp: clock.getTimestamp() };
      writer.applyPlan(permission === 'granted' ? planReminders(context) : []);
    }

    const timeout = setTimeout(updateReminders, PLAN_DELAY_MS);
    // Timers stop in the background, so leaving the foreground updates at once. Returning refills.
    const unsubscribe = lifecycle.watchIsForeground((isForeground) => {
      if (isForeground) writer.invalidateAlarms();
      updateReminders();
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [studio, timerRun, timeZone, formatters, permission, clock, lifecycle, writer]);
}

function useOpenedReminders(): void {
  const { push, clock } = useServices();
  const { navigate } = useNavigation();
  const [timerRun] = useTimerRun();

  const openTarget = useEffectEvent((target: ReminderTarget) => {
    if (target.kind === 'day') navigate('DayList', { date: target.date });
    else if (target.kind === 'lesson')
      navigate('LessonDetail', { occurrenceId: target.occurrenceId });
    // A finished timer opens the notes by itself.
    else if (timerRun && getRemainingMs(timerRun, clock.getTimestamp()) > 0) navigate('Timer');
  });

  useEffect(() => push.watchOpenedReminders((target) => openTarget(target)), [push]);
}
