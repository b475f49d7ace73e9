import { MILLISECONDS_PER_MINUTE } from '../../domain/dates/time';
import type { LocalReminder } from '../../src/services/device';
import { createFakeDeviceServices } from './deviceServices';

const START = Date.UTC(2027, 2, 16, 12);

function buildReminder(minuteCount: number): LocalReminder {
  return {
    id: `reminder-${minuteCount}`,
    firesAt: START + minuteCount * MILLISECONDS_PER_MINUTE,
    title: 'Lesson',
    body: '',
    target: { kind: 'timer' },
    chime: null,
  };
}

async function createDeviceWithReminders(reminderCount: number) {
  const device = createFakeDeviceServices({ timestamp: START });
  for (let index = 1; index <= reminderCount; index += 1) {
    await device.push.schedule(buildReminder(index));
  }
  return device;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the clock advances with fake timers', () => {
  const { clock } = createFakeDeviceServices({ timestamp: START });

  jest.advanceTimersByTime(MILLISECONDS_PER_MINUTE);

  expect(clock.getTimestamp()).toBe(START + MILLISECONDS_PER_MINUTE);
});

test('a 65th pending reminder is rejected', async () => {
  const { push } = await createDeviceWithReminders(64);

  await expect(push.schedule(buildReminder(65))).rejects.toThrow('limit of 64');
});

test('a reminder can be replaced at the limit', async () => {
  const { push } = await createDeviceWithReminders(64);

  await push.schedule({ ...buildReminder(1), title: 'Moved' });

  expect(push.listPending()[0]?.title).toBe('Moved');
});

test('a fired reminder is no longer scheduled', async () => {
  const { push, clock } = await createDeviceWithReminders(2);

  clock.advanceBy(MILLISECONDS_PER_MINUTE);

  expect(await push.listScheduled()).toEqual([buildReminder(2)]);
});

test('a tap that launches the app reaches only the first watcher', async () => {
  const { push } = await createDeviceWithReminders(1);
  const onOpen = jest.fn();

  push.tapReminder('reminder-1');
  push.watchOpenedReminders(onOpen);
  push.watchOpenedReminders(onOpen);

  expect(onOpen.mock.calls).toEqual([[{ kind: 'timer' }]]);
});

test('a shared file is recorded with its content', async () => {
  const { mediaStore, sharing } = createFakeDeviceServices();

  await sharing.shareFile(await mediaStore.put('march.csv', '\uFEFFZoë'), 'text/csv');

  expect(sharing.sharedFiles).toMatchObject([{ fileName: 'march.csv', text: '\uFEFFZoë' }]);
});
