import { screen } from '@testing-library/react-native';
import { actAsync, openRoute, pressControl, typeText } from '../../../test/app/drivers';
import { advanceTime, enableFakeTimers, MINUTE_MS } from '../../../test/app/fakeTime';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio, TUESDAY_SLOT } from '../../../test/builders/testStudio';

beforeEach(enableFakeTimers);
afterEach(() => jest.useRealTimers());

async function startTimer(device = {}) {
  const studio = new TestStudio()
    .addStudent()
    .addStudent({ id: 'leo', firstName: 'Leo', slots: [{ ...TUESDAY_SLOT, startTime: '16:30' }] });
  const app = await renderApp({ studio, device });
  await pressControl('Start lesson');
  return app;
}

/** Locks the phone, which suspends the app's timeouts, and unlocks it after `minuteCount` minutes. */
async function lockPhone({ device }, minuteCount) {
  await actAsync(() => device.lifecycle.setIsForeground(false));
  device.clock.advanceBy(minuteCount * MINUTE_MS);
  await actAsync(() => device.lifecycle.setIsForeground(true));
  await advanceTime(0);
}

function listPendingChimes({ device }) {
  return device.push.listPending().flatMap(({ chime }) => chime ?? []);
}

test('a 30-minute timer locked for 20 minutes shows 10:00', async () => {
  await lockPhone(await startTimer(), 20);
  expect(screen.getByText('10:00')).toBeOnTheScreen();
});

test('a restart resumes the timer', async () => {
  const app = await startTimer();
  await app.restart(() => app.device.clock.advanceBy(12 * MINUTE_MS));
  await pressControl('Back to the timer');
  expect(screen.getByText('18:00')).toBeOnTheScreen();
});

test('a chime that fell due while locked does not play again', async () => {
  const app = await startTimer();
  await lockPhone(app, 27);
  await advanceTime(3 * MINUTE_MS);
  expect(app.device.chimePlayer.playedChimes).toEqual(['end']);
});

test('a timer that ended while the app was closed opens Notes without a chime', async () => {
  const app = await startTimer();
  await app.restart(() => app.device.clock.advanceBy(45 * MINUTE_MS));
  expect(await screen.findByLabelText('Covered')).toBeOnTheScreen();
  expect(app.device.chimePlayer.playedChimes).toEqual([]);
});

test('locking the phone leaves both chimes as notifications', async () => {
  const app = await startTimer();
  await actAsync(() => app.device.lifecycle.setIsForeground(false));
  expect(listPendingChimes(app)).toEqual(['warning', 'end']);
});

test('pausing holds the countdown and withdraws the notifications', async () => {
  const app = await startTimer();
  await pressControl('Pause');
  await advanceTime(40 * MINUTE_MS);
  expect(listPendingChimes(app)).toEqual([]);
  await pressControl('Resume');
  await advanceTime(1000);
  expect(screen.getByText('29:59')).toBeOnTheScreen();
});

test('the toggle moves this run’s warning to 10 minutes', async () => {
  const app = await startTimer();
  await pressControl('10 min');
  await lockPhone(app, 19);
  await advanceTime(MINUTE_MS);
  expect(app.device.chimePlayer.playedChimes).toEqual(['warning']);
});

test('the chime plays when notification permission is denied', async () => {
  const app = await startTimer({ permission: 'denied' });
  await lockPhone(app, 24);
  await advanceTime(MINUTE_MS);
  expect(app.device.chimePlayer.playedChimes).toEqual(['warning']);
});

test('Stop opens Notes with attendance preset', async () => {
  await startTimer();
  await pressControl('Stop and write notes');
  expect(await screen.findByRole('radio', { name: 'Attended' })).toBeChecked();
});

test('the end presets attendance in Notes that are already open, and keeps their text', async () => {
  const app = await startTimer();
  await pressControl('Back');
  await openRoute('LessonNotes', { occurrenceId: 'mia-0_2027-03-15' });
  await typeText('Covered', 'Scales');
  await lockPhone(app, 29);
  await advanceTime(MINUTE_MS);
  expect(screen.getByRole('radio', { name: 'Attended' })).toBeChecked();
  expect(screen.getByLabelText('Covered')).toHaveDisplayValue('Scales');
});

test('the screen stays awake only while the timer runs', async () => {
  const { device } = await startTimer();
  expect(device.wakeLock.isHeld()).toBe(true);
  await pressControl('Stop and write notes');
  expect(device.wakeLock.isHeld()).toBe(false);
});

test('a bar leads back to the timer from another screen', async () => {
  await startTimer();
  await pressControl('Back');
  await openRoute('DayList', { date: '2027-03-17' });
  await pressControl('Back to the timer');
  expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
});

test('starting a second lesson asks before it replaces the timer', async () => {
  await startTimer();
  await pressControl('Back');
  await pressControl('Start Leo Chen’s lesson');
  await pressControl('Start new timer');
  expect(screen.getByRole('heading', { name: 'Leo Chen' })).toBeOnTheScreen();
});
