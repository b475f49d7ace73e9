import type {
  LocalReminder,
  NotificationPermission,
  PushGateway,
  ReminderTarget,
} from '../../src/services/device';
import { createEmitter } from './emitter';

const IOS_PENDING_NOTIFICATION_LIMIT = 64;

type PushCall =
  | { method: 'register' | 'openSystemSettings' | 'openExactAlarmSettings' }
  | { method: 'schedule'; reminder: LocalReminder }
  | { method: 'cancel'; id: string };

export interface RecordingPushGateway extends PushGateway {
  readonly calls: PushCall[];
  /** Simulates a change in the system settings. */
  setPermission(permission: NotificationPermission): void;
  /** Lists the reminders that will fire, earliest first. */
  listPending(): LocalReminder[];
  /** Lists the reminders that have fired and were not dismissed. */
  listDelivered(): LocalReminder[];
  /** Simulates Android's force stop: `listScheduled` is unchanged, but no reminder will fire. */
  deleteAlarms(): void;
  /** Simulates a tap on reminder `id`. A tap before any watcher subscribes launches the app. */
  tapReminder(id: string): void;
}

interface RecordingPushOptions {
  getTimestamp(): number;
  permission: NotificationPermission;
  hasExactAlarmSettings?: boolean;
  canLoseAlarms?: boolean;
}

export function createRecordingPushGateway(options: RecordingPushOptions): RecordingPushGateway {
  const calls: PushCall[] = [];
  const remindersById = new Map<string, LocalReminder>();
  const alarmIds = new Set<string>();
  const taps = createEmitter<ReminderTarget>();
  let permission = options.permission;
  let launchTarget: ReminderTarget | null = null;

  function listScheduled(): LocalReminder[] {
    return [...remindersById.values()]
      .filter((reminder) => reminder.firesAt > options.getTimestamp())
      .sort((first, second) => first.firesAt - second.firesAt);
  }

  function listDelivered(): LocalReminder[] {
    return [...remindersById.values()].filter(({ firesAt }) => firesAt <= options.getTimestamp());
  }

  async function recordCall(call: PushCall): Promise<void> {
    calls.push(call);
  }

  return {
    calls,
    listPending: () => listScheduled().filter(({ id }) => alarmIds.has(id)),
    listDelivered,
    deleteAlarms: () => alarmIds.clear(),
    setPermission(value) {
      permission = value;
    },
    tapReminder(id) {
      const reminder = remindersById.get(id);
      if (!reminder) throw new Error(`No reminder was scheduled with id "${id}".`);
      if (taps.hasListeners()) taps.emit(reminder.target);
      else launchTarget = reminder.target;
    },

    async register() {
      calls.push({ method: 'register' });
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    getPermission: async () => permission,
    async schedule(reminder) {
      calls.push({ method: 'schedule', reminder });
      // iOS drops the excess silently. Throwing makes the overflow visible.
      const otherCount = listScheduled().filter(({ id }) => id !== reminder.id).length;
      if (otherCount >= IOS_PENDING_NOTIFICATION_LIMIT) {
        throw new Error(
          `Reminder "${reminder.id}" exceeds the limit of ${IOS_PENDING_NOTIFICATION_LIMIT} pending notifications.`,
        );
      }
      remindersById.set(reminder.id, reminder);
      alarmIds.add(reminder.id);
    },
    async cancel(id) {
      calls.push({ method: 'cancel', id });
      remindersById.delete(id);
    },
    listScheduled: async () => listScheduled(),
    canLoseAlarms: options.canLoseAlarms ?? false,
    async dismissDelivered() {
      for (const { id } of listDelivered()) remindersById.delete(id);
    },
    watchOpenedReminders(onOpen) {
      const target = launchTarget;
      launchTarget = null;
      if (target) onOpen(target);
      return taps.subscribe(onOpen);
    },
    openSystemSettings: () => recordCall({ method: 'openSystemSettings' }),
    openExactAlarmSettings: options.hasExactAlarmSettings
      ? () => recordCall({ method: 'openExactAlarmSettings' })
      : null,
  };
}
