import { screen, waitFor } from '@testing-library/react-native';
import { actAsync, openRoute, pressControl } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio } from '../../../test/builders/testStudio';

const NEXT_ALERT_ID = 'lesson-mia-0_2027-03-22';

function renderStudio(permission, { device = {}, teacher = {} } = {}) {
  return renderApp({
    studio: new TestStudio(teacher).addStudent(),
    device: { permission, ...device },
  });
}

function listPendingIds({ device }) {
  return device.push.listPending().map(({ id }) => id);
}

function findAlertTimestamp({ device }) {
  return device.push.listPending().find(({ id }) => id === NEXT_ALERT_ID)?.firesAt;
}

async function renderWithReminders(options = {}) {
  const app = await renderStudio('granted', options);
  await waitFor(() => expect(listPendingIds(app)).toContain(NEXT_ALERT_ID));
  return app;
}

async function reopenApp({ device }) {
  await actAsync(() => device.lifecycle.setIsForeground(false));
  await actAsync(() => device.lifecycle.setIsForeground(true));
}

test('the launch does not ask for permission', async () => {
  const app = await renderStudio('undetermined');
  await screen.findByLabelText('Turn on reminders');
  expect(app.device.push.calls).toEqual([]);
});

test('accepting the offer on Today schedules the reminders', async () => {
  const app = await renderStudio('undetermined');
  await pressControl('Turn on reminders');
  await waitFor(() => expect(listPendingIds(app)).toContain(NEXT_ALERT_ID));
});

test('a declined offer stays hidden after a restart', async () => {
  const app = await renderStudio('undetermined');
  await pressControl('Not now');
  await app.restart();
  expect(screen.queryByText('Get reminders')).not.toBeOnTheScreen();
});

test('revoking the permission cancels the reminders', async () => {
  const app = await renderWithReminders();
  app.device.push.setPermission('denied');
  await reopenApp(app);
  await waitFor(() => expect(listPendingIds(app)).toEqual([]));
});

test('granting the permission in the system settings schedules the reminders', async () => {
  const app = await renderStudio('denied');
  app.device.push.setPermission('granted');
  await reopenApp(app);
  await waitFor(() => expect(listPendingIds(app)).toContain(NEXT_ALERT_ID));
});

test('a launch restores the alarms that a force stop deleted', async () => {
  const app = await renderWithReminders({ device: { canLoseAlarms: true } });
  await app.restart(app.device.push.deleteAlarms);
  await waitFor(() => expect(listPendingIds(app)).toContain(NEXT_ALERT_ID));
});

test('returning to the foreground renews the alarms', async () => {
  const app = await renderWithReminders({ device: { canLoseAlarms: true } });
  app.device.push.deleteAlarms();
  await reopenApp(app);
  await waitFor(() => expect(listPendingIds(app)).toContain(NEXT_ALERT_ID));
});

test('changing the studio’s time zone moves the alerts', async () => {
  const app = await renderWithReminders({ teacher: { timeZone: 'America/New_York' } });
  await openRoute('StudioSettings');
  await pressControl('Use it');
  await pressControl('Save');
  await waitFor(() =>
    expect(findAlertTimestamp(app)).toBe(Date.parse('2027-03-23T15:45:00-05:00')),
  );
});

test('a studio time zone that the phone lacks plans in the phone’s zone', async () => {
  const app = await renderWithReminders({
    teacher: { timeZone: 'America/Unknown' },
    device: { timestamp: Date.parse('2027-03-16T15:52:00-05:00') },
  });
  expect(findAlertTimestamp(app)).toBe(Date.parse('2027-03-23T15:45:00-05:00'));
});

test('an unchanged schedule causes no further calls', async () => {
  const app = await renderWithReminders();
  const callCount = app.device.push.calls.length;
  await reopenApp(app);
  expect(app.device.push.calls).toHaveLength(callCount);
});

test('cancelling a lesson withdraws its alert', async () => {
  const app = await renderWithReminders();
  await openRoute('LessonDetail', { occurrenceId: 'mia-0_2027-03-22' });
  await pressControl(/^Cancel/);
  await pressControl(/^Waive/);
  await waitFor(() => expect(listPendingIds(app)).not.toContain(NEXT_ALERT_ID));
});

test('tapping an alert opens its lesson', async () => {
  const app = await renderWithReminders();
  await actAsync(() => app.device.push.tapReminder(NEXT_ALERT_ID));
  expect(await screen.findByText('Tuesday, Mar 23')).toBeOnTheScreen();
});

test('a morning list that launches the app opens its day', async () => {
  const app = await renderWithReminders();
  await app.restart(() => app.device.push.tapReminder('morning-2027-03-30'));
  expect(await screen.findByText('Tuesday, Mar 30')).toBeOnTheScreen();
});
