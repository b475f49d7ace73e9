import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { LocalReminder } from '../device';
import { createPushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';

const LESSON_ALERT: LocalReminder = {
  id: 'lesson-1',
  firesAt: Date.UTC(2099, 2, 16, 15, 50),
  title: 'Mia Chen at 4:00 PM',
  body: 'Piano',
  target: { kind: 'lesson', occurrenceId: 'occurrence-1' },
  chime: null,
};
const END_CHIME: LocalReminder = {
  ...LESSON_ALERT,
  id: 'timer-end',
  target: { kind: 'timer' },
  chime: 'end',
};

function createStatus(status: string, canAskAgain: boolean, granted = status === 'granted') {
  return { status, canAskAgain, granted } as Notifications.NotificationPermissionsStatus;
}

async function scheduleRequest(reminder: LocalReminder) {
  await createPushGateway().schedule(reminder);
  return library.scheduleNotificationAsync.mock.lastCall![0] as Notifications.NotificationRequest;
}

async function createResponse(reminder: LocalReminder, date = reminder.firesAt) {
  const notification = { date, request: await scheduleRequest(reminder) };
  return { actionIdentifier: 'default', notification };
}

function emitResponse(response: Notifications.NotificationResponse) {
  library.addNotificationResponseReceivedListener.mock.lastCall![0](response);
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  test.each([
    ['iOS before the prompt', createStatus('undetermined', true), 'undetermined'],
    ['Android 13 before the prompt', createStatus('denied', true), 'undetermined'],
    ['a permanent refusal', createStatus('denied', false), 'denied'],
    ['notifications disabled in Android settings', createStatus('denied', true, true), 'denied'],
    ['a grant', createStatus('granted', true), 'granted'],
  ])('maps %s', async (_description, status, expected) => {
    library.getPermissionsAsync.mockResolvedValue(status);

    expect(await createPushGateway().getPermission()).toBe(expected);
  });

  test.each(['granted', 'denied'])('register returns the prompt response %s', async (response) => {
    library.getPermissionsAsync.mockResolvedValue(createStatus('undetermined', true));
    library.requestPermissionsAsync.mockResolvedValue(createStatus(response, true));

    expect(await createPushGateway().register()).toBe(response);
  });

  test('register does not prompt after a permanent refusal', async () => {
    library.getPermissionsAsync.mockResolvedValue(createStatus('denied', false));

    await createPushGateway().register();

    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('register creates one Android channel per sound before it prompts', async () => {
    let channelSounds: unknown;
    library.getPermissionsAsync.mockResolvedValue(createStatus('undetermined', true));
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelSounds = library.setNotificationChannelAsync.mock.calls.map(([, { sound }]) => sound);
      return createStatus('granted', true);
    });

    await createPushGateway().register();

    expect(channelSounds).toEqual(
      isAndroid ? [undefined, 'warning_chime.wav', 'end_chime.wav'] : [],
    );
  });
});

describe('scheduling', () => {
  test('uses the reminder id, text and timestamp', async () => {
    expect(await scheduleRequest(LESSON_ALERT)).toMatchObject({
      identifier: 'lesson-1',
      content: { title: 'Mia Chen at 4:00 PM', body: 'Piano', sound: true },
      trigger: { type: 'date', date: LESSON_ALERT.firesAt, channelId: 'lesson-reminders' },
    });
  });

  test('gives a chime reminder its sound and channel', async () => {
    expect(await scheduleRequest(END_CHIME)).toMatchObject({
      content: { sound: 'end_chime.wav' },
      trigger: { channelId: 'timer-end' },
    });
  });

  test('rounds the trigger up to a whole second', async () => {
    const request = await scheduleRequest({ ...END_CHIME, firesAt: END_CHIME.firesAt + 1 });

    expect(request.trigger).toMatchObject({ date: END_CHIME.firesAt + 1000 });
  });

  test('cancels the id of a reminder in the past instead of scheduling it', async () => {
    await createPushGateway().schedule({ ...LESSON_ALERT, firesAt: Date.now() - 1 });

    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('lesson-1');
  });

  test('lists its own reminders unchanged and omits other requests', async () => {
    const otherRequest = { identifier: 'other', content: {} } as Notifications.NotificationRequest;
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      await scheduleRequest(LESSON_ALERT),
      otherRequest,
    ]);

    expect(await createPushGateway().listScheduled()).toEqual([LESSON_ALERT]);
  });

  test('reports that only Android can lose alarms', () => {
    expect(createPushGateway().canLoseAlarms).toBe(isAndroid);
  });

  test('dismisses the delivered notifications', async () => {
    await createPushGateway().dismissDelivered();

    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('in the foreground', () => {
  test.each([
    ['presents a lesson alert', LESSON_ALERT, true],
    ['suppresses a chime reminder', END_CHIME, false],
  ])('%s', async (_description, reminder, expected) => {
    const { notification } = await createResponse(reminder);
    const [handler] = library.setNotificationHandler.mock.lastCall!;

    expect(await handler?.handleNotification(notification)).toMatchObject({
      shouldShowBanner: expected,
      shouldPlaySound: expected,
    });
  });
});

describe('opened reminders', () => {
  test('reports a launch response once when it also arrives as an event', async () => {
    const response = await createResponse(LESSON_ALERT);
    library.getLastNotificationResponse.mockReturnValue(response);
    const onOpen = jest.fn();

    createPushGateway().watchOpenedReminders(onOpen);
    emitResponse(response);

    expect(onOpen.mock.calls).toEqual([[LESSON_ALERT.target]]);
  });

  test('clears the launch response so that a reload does not report it again', async () => {
    library.getLastNotificationResponse.mockReturnValue(await createResponse(LESSON_ALERT));

    createPushGateway().watchOpenedReminders(jest.fn());

    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('reports each delivery of a reused id', async () => {
    const onOpen = jest.fn();
    createPushGateway().watchOpenedReminders(onOpen);

    emitResponse(await createResponse(END_CHIME, 1000));
    emitResponse(await createResponse(END_CHIME, 2000));

    expect(onOpen).toHaveBeenCalledTimes(2);
  });
});

describe('exact alarm settings', () => {
  test('opens the setting on Android 12 and has none on iOS', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);

    await createPushGateway().openExactAlarmSettings?.();

    expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
      isAndroid ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']] : [],
    );
  });

  test('has none before Android 12', () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

    expect(createPushGateway().openExactAlarmSettings).toBeNull();
  });
});
