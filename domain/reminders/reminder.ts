import type { CalendarDate } from '../dates/calendar';
import type { Chime } from '../timer/timerRun';

export type ReminderTarget =
  | { kind: 'day'; date: CalendarDate }
  | { kind: 'lesson'; occurrenceId: string }
  | { kind: 'timer' };

export interface LocalReminder {
  /** Scheduling an existing id replaces that reminder. */
  id: string;
  /** Epoch milliseconds. */
  firesAt: number;
  title: string;
  body: string;
  target: ReminderTarget;
  /** A chime reminder is silent in the foreground, where the timer plays the sound itself. */
  chime: Chime | null;
}

/** Returns the changes that turn `scheduled` into `planned`. An id determines its target and chime. */
export function diffReminders(
  scheduled: readonly LocalReminder[],
  planned: readonly LocalReminder[],
): { idsToCancel: string[]; remindersToSchedule: LocalReminder[] } {
  const scheduledById = new Map(scheduled.map((reminder) => [reminder.id, reminder]));
  const plannedIds = new Set(planned.map(({ id }) => id));
  return {
    idsToCancel: [...scheduledById.keys()].filter((id) => !plannedIds.has(id)),
    remindersToSchedule: planned.filter(({ id, firesAt, title, body }) => {
      const current = scheduledById.get(id);
      return current?.firesAt !== firesAt || current.title !== title || current.body !== body;
    }),
  };
}
