import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  Chime,
  LocalReminder,
  NotificationPermission,
  PushGateway,
  ReminderTarget,
} from '../device';
import type { Unsubscribe } from '../serviceError';

interface Channel {
  id: string;
  name: string;
  /** A file that the expo-notifications config plugin bundles. Absent for the system sound. */
  sound?: string;
}

// Android fixes a channel's sound at creation: a different sound needs a new channel id.
const CHANNELS: Record<Chime | 'reminder', Channel> = {
  reminder: { id: 'lesson-reminders', name: 'Lesson reminders' },
  warning: { id: 'timer-warning', name: 'Timer: almost done', sound: 'warning_chime.wav' },
  end: { id: 'timer-end', name: 'Timer: lesson over', sound: 'end_chime.wav' },
};

export function createPushGateway(): PushGateway {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  let channelCreation: Promise<void> | undefined;
  const ensureChannels = (): Promise<void> => (channelCreation ??= createChannels());

  return {
    async register() {
      // Android shows the permission prompt only once a channel exists.
      await ensureChannels();
      const permission = await getPermission();
      if (permission !== 'undetermined') return permission;
      const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return status === 'granted' ? 'granted' : 'denied';
    },
    getPermission,
    async schedule(reminder) {
      await ensureChannels();
      await scheduleReminder(reminder);
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => getReminder(request) ?? []);
    },
    // expo-notifications lists its own records, not Android's alarms. A force stop or a revoked
    // exact-alarm permission deletes the alarms, and a later grant leaves earlier ones inexact.
    canLoseAlarms: Platform.OS === 'android',
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
    watchOpenedReminders: createOpenedReminderWatcher(),
    openSystemSettings: () => Linking.openSettings(),
    // The setting exists from Android 12 (API level 31).
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= 31
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : null,
  };
}

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const { id, ...channel } of Object.values(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, {
      ...channel,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` before the first prompt, so `canAskAgain` is the only signal.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function scheduleReminder(reminder: LocalReminder): Promise<void> {
  // iOS throws for a trigger in the past, and truncates the timestamp to whole seconds.
  if (reminder.firesAt <= Date.now()) {
    await Notifications.cancelScheduledNotificationAsync(reminder.id);
    return;
  }
  const channel = CHANNELS[reminder.chime ?? 'reminder'];
  await Notifications.scheduleNotificationAsync({
    identifier: reminder.id,
    content: {
      title: reminder.title,
      body: reminder.body,
      sound: channel.sound ?? true,
      // iOS lists a date trigger as a relative interval, so `firesAt` is read back from `data`.
      data: { reminder: JSON.stringify(reminder) },
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.ceil(reminder.firesAt / 1000) * 1000,
      channelId: channel.id,
    },
  });
}

/** Returns null for a `request` that this gateway did not schedule. */
function getReminder(request: Notifications.NotificationRequest): LocalReminder | null {
  const json = request.content.data?.reminder;
  return typeof json === 'string' ? (JSON.parse(json) as LocalReminder) : null;
}

async function getForegroundBehavior(
  notification: Notifications.Notification,
): Promise<Notifications.NotificationBehavior> {
  const isPresented = !getReminder(notification.request)?.chime;
  return {
    shouldShowBanner: isPresented,
    shouldShowList: isPresented,
    shouldPlaySound: isPresented,
    shouldSetBadge: false,
  };
}

function createOpenedReminderWatcher(): PushGateway['watchOpenedReminders'] {
  // The launch response can arrive both as the stored response and as an event.
  let lastDeliveryKey: string | undefined;

  return (onOpen: (target: ReminderTarget) => void): Unsubscribe => {
    function reportResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const deliveryKey = `${notification.request.identifier}@${notification.date}`;
      const reminder = getReminder(notification.request);
      if (!reminder || deliveryKey === lastDeliveryKey) return;
      lastDeliveryKey = deliveryKey;
      onOpen(reminder.target);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportResponse(launchResponse);
    return () => subscription.remove();
  };
}
