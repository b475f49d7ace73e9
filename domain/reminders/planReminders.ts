import { addDays } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import { MILLISECONDS_PER_MINUTE } from '../dates/time';
import { toLocalDateTime, toTimestamp } from '../dates/timeZone';
import { formatCount, joinDetails } from '../formatters';
import type { Formatters } from '../formatters';
import { groupBy } from '../lists';
import { findLesson, listLessons } from '../schedule/lessons';
import type { Lesson } from '../schedule/lessons';
import type { Studio } from '../studio/studio';
import { listUpcomingChimes } from '../timer/timerRun';
import type { TimerRun } from '../timer/timerRun';
import type { LocalReminder } from './reminder';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_REMINDER_COUNT = 60;

const LOOKAHEAD_DAY_COUNT = 60;
const REFILL_TEXT = 'Open Ledgerline to keep your reminders coming.';

interface ReminderContext {
  studio: Studio;
  timerRun: TimerRun | null;
  /** Epoch milliseconds. */
  timestamp: number;
  /** The zone of the studio's wall clock. The runtime must support it. */
  timeZone: string;
  formatters: Formatters;
}

/** Plans the timer's chimes and the nearest morning lists and lesson alerts. */
export function planReminders(context: ReminderContext): LocalReminder[] {
  const chimeReminders = planChimes(context);
  const maxCount = MAX_REMINDER_COUNT - chimeReminders.length;
  const scheduleReminders = planSchedule(context, maxCount);
  const isScheduleCut = scheduleReminders.length > maxCount || hasOpenSlot(context.studio);
  const keptReminders = scheduleReminders.slice(0, maxCount);
  return [
    ...chimeReminders,
    ...keptReminders.map((reminder, index) =>
      isScheduleCut && index === keptReminders.length - 1
        ? { ...reminder, body: `${reminder.body}\n${REFILL_TEXT}` }
        : reminder,
    ),
  ];
}

function planChimes({ studio, timerRun, timestamp }: ReminderContext): LocalReminder[] {
  const lesson = timerRun && findLesson(studio, timerRun.occurrenceId);
  if (!timerRun || !lesson) return [];
  return listUpcomingChimes(timerRun, timestamp).map(({ chime, firesAt }) => ({
    id: `timer-${chime}`,
    firesAt,
    title: chime === 'warning' ? `${timerRun.chimeMin} minutes left` : 'Time’s up',
    body:
      chime === 'warning'
        ? `${lesson.firstName}’s lesson ends soon.`
        : `Tap to write notes for ${lesson.firstName}.`,
    target: { kind: 'timer' },
    chime,
  }));
}

/** Plans whole days in time order until more than `maxCount` reminders exist. */
function planSchedule(context: ReminderContext, maxCount: number): LocalReminder[] {
  const { studio, timestamp, timeZone } = context;
  const today = toLocalDateTime(timestamp, timeZone).date;
  const lessons = listLessons(studio, {
    from: today,
    to: addDays(today, LOOKAHEAD_DAY_COUNT),
  }).filter(({ status }) => status === 'scheduled');
  const reminders: LocalReminder[] = [];
  for (const [date, dayLessons] of groupBy(lessons, ({ actualDate }) => actualDate)) {
    if (reminders.length > maxCount) break;
    const dayReminders = [
      ...planMorningList(context, date, dayLessons),
      ...dayLessons.flatMap((lesson) => planLessonAlert(context, lesson)),
    ];
    reminders.push(...dayReminders.filter(({ firesAt }) => firesAt > timestamp));
  }
  return reminders.sort((first, second) => first.firesAt - second.firesAt);
}

function planMorningList(
  { studio, timeZone, formatters }: ReminderContext,
  date: CalendarDate,
  lessons: readonly Lesson[],
): LocalReminder[] {
  const { isMorningListEnabled, morningTime } = studio.teacher;
  if (!isMorningListEnabled) return [];
  return [
    {
      id: `morning-${date}`,
      firesAt: toTimestamp({ date, time: morningTime }, timeZone),
      title: `${formatCount(lessons.length, 'lesson')} today`,
      body: lessons
        .map(({ startTime, fullName }) => `${formatters.formatTime(startTime)} ${fullName}`)
        .join('\n'),
      target: { kind: 'day', date },
      chime: null,
    },
  ];
}

function planLessonAlert(
  { studio, timerRun, timeZone, formatters }: ReminderContext,
  lesson: Lesson,
): LocalReminder[] {
  const { preAlertMin } = studio.teacher;
  const hasStarted = lesson.id === timerRun?.occurrenceId;
  if (preAlertMin === null || hasStarted) return [];
  const startsAt = toTimestamp({ date: lesson.actualDate, time: lesson.startTime }, timeZone);
  return [
    {
      id: `lesson-${lesson.id}`,
      firesAt: startsAt - preAlertMin * MILLISECONDS_PER_MINUTE,
      // Android may deliver an alert late, so the text gives the start time and no countdown.
      title: `${lesson.fullName} at ${formatters.formatTime(lesson.startTime)}`,
      body: joinDetails([
        lesson.trialId ? `${lesson.instrument} trial` : lesson.instrument,
        `${lesson.lengthMin} min`,
        lesson.location,
      ]),
      target: { kind: 'lesson', occurrenceId: lesson.id },
      chime: null,
    },
  ];
}

function hasOpenSlot({ students }: Studio): boolean {
  return [...students.values()].some(({ slots }) => slots.some(({ validTo }) => validTo === null));
}
