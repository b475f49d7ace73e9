import { diffReminders } from '../../../domain/reminders/reminder';
import type { LocalReminder } from '../../../domain/reminders/reminder';
import type { PushGateway } from '../../services/device';

interface ReminderWriter {
  /** Makes the scheduled reminders equal `planned`, superseding any unfinished update. */
  applyPlan(planned: readonly LocalReminder[]): void;
  /** Reports that the user may have changed the system's alarms, for example in its settings. */
  invalidateAlarms(): void;
  /** Stops the unfinished update, so that nothing is scheduled after a sign-out. */
  abortUpdate(): void;
}

/** Runs one update at a time, because each starts from the system's current list. */
export function createReminderWriter(push: PushGateway): ReminderWriter {
  let latestPlan: readonly LocalReminder[] | null = null;
  let lastUpdate = Promise.resolve();
  let areAlarmsStale = push.canLoseAlarms;

  async function writePlan(planned: readonly LocalReminder[]): Promise<void> {
    if (planned !== latestPlan) return;
    const { idsToCancel, remindersToSchedule } = diffReminders(await push.listScheduled(), planned);
    // Cancelling first keeps the pending count within the iOS limit.
    await Promise.all(idsToCancel.map((id) => push.cancel(id)));
    for (const reminder of areAlarmsStale ? planned : remindersToSchedule) {
      if (planned !== latestPlan) return;
      await push.schedule(reminder);
    }
    if (planned === latestPlan) areAlarmsStale = false;
  }

  return {
    applyPlan(planned) {
      latestPlan = planned;
      // The next edit or return to the foreground repeats a failed update.
      lastUpdate = lastUpdate.then(() => writePlan(planned)).catch(() => undefined);
    },
    invalidateAlarms() {
      areAlarmsStale = push.canLoseAlarms;
    },
    abortUpdate() {
      latestPlan = null;
    },
  };
}
