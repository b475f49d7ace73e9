import { screen, waitFor } from '@testing-library/react-native';
import { actAsync, openRoute, press } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio } from '../../../test/builders/testStudio';

const NEXT_ALERT_ID = 'lesson-mia-0_2027-03-22';

function renderStudio(permission) {
  return renderApp({ studio: new TestStudio().addStudent(), device: { permission } });
}

function listPendingIds({ device }) {
  return device.push.listPending().map(({ id }) => id);
}

async function renderWithReminders() {
  const app = await renderStudio('granted');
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
  await press('Turn on reminders');
  await waitFor(() => expect(listPendingIds(app)).toContain(NEXT_ALERT_ID));
});

test('a declined offer stays hidden after a restart', async () => {
  const app = await renderStudio('undetermined');
  await press('Not now');
  await app.restart();
  expect(screen.queryByText('Get reminders')).not.toBeOnTheScreen();
});

test('revoking the permission cancels the reminders', async () => {
  const app = await renderWithReminders();
  app.device.push.setPermission('denied');
  await reopenApp(app);
  await waitFor(() => expect(listPendingIds(app)).toEqual([]));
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
  await press(/^Cancel/);
  await press(/^Waive/);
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
