import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { AppOptions } from '../../../test/app/createDevice';
import { actAsync, openRoute, pressControl, toggleSwitch } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio } from '../../../test/builders/testStudio';

async function openSettings(options: AppOptions = {}) {
  const app = await renderApp({ device: { permission: 'granted' }, ...options });
  await pressControl('Settings');
  return { ...app, getTeacher: () => app.backend.getRecord('teacher', 'teachers', 'teacher') };
}

async function selectSegment(groupLabel: string, label: string) {
  const segment = within(screen.getByLabelText(groupLabel)).getByLabelText(label);
  await actAsync(() => fireEvent.press(segment));
}

test('the profile card and plan row describe the account', async () => {
  await openSettings({ studio: new TestStudio().addStudent() });

  expect(screen.getByLabelText('Maple Street Music, teacher@example.com')).toBeOnTheScreen();
  expect(screen.getByLabelText('Free plan, 1 of 5 students')).toBeOnTheScreen();
});

test('the morning list switches off', async () => {
  const app = await openSettings();
  await toggleSwitch('Morning list');

  await waitFor(() => expect(app.getTeacher()?.isMorningListEnabled).toBe(false));
});

test('the morning time is saved', async () => {
  const app = await openSettings();
  await app.pickTime(/^Morning time,/, '06:45');

  await waitFor(() => expect(app.getTeacher()?.morningTime).toBe('06:45'));
});

test.each([
  ['Lesson alert', '30 min', { preAlertMin: 30 }],
  ['Lesson alert', 'Off', { preAlertMin: null }],
  ['Warning chime', '10 min', { chimeMin: 10 }],
])('%s is saved as %s', async (groupLabel, label, expectedFields) => {
  const app = await openSettings();
  await selectSegment(groupLabel, label);

  await waitFor(() => expect(app.getTeacher()).toMatchObject(expectedFields));
});

describe('with the permission denied', () => {
  test('the banner opens the system settings', async () => {
    const app = await openSettings({ device: { permission: 'denied' } });
    await pressControl('Open settings');

    expect(app.device.push.calls).toContainEqual({ method: 'openSystemSettings' });
  });

  test('the reminders read as off', async () => {
    await openSettings({ device: { permission: 'denied' } });

    expect(await screen.findByLabelText('Morning list, Off')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lesson alert, Off')).toBeOnTheScreen();
  });
});

describe('with the permission undetermined', () => {
  test('the banner requests permission', async () => {
    const app = await openSettings({ device: { permission: 'undetermined' } });
    await pressControl('Turn on');

    expect(await app.device.push.getPermission()).toBe('granted');
  });

  test('switching a reminder on requests permission', async () => {
    const studio = new TestStudio({ isMorningListEnabled: false });
    const app = await openSettings({ studio, device: { permission: 'undetermined' } });
    await toggleSwitch('Morning list');

    await waitFor(() => expect(app.device.push.calls).toContainEqual({ method: 'register' }));
  });

  test('switching a reminder off does not request permission', async () => {
    const app = await openSettings({ device: { permission: 'undetermined' } });
    await toggleSwitch('Morning list');

    await waitFor(() => expect(app.getTeacher()?.isMorningListEnabled).toBe(false));
    expect(app.device.push.calls).not.toContainEqual({ method: 'register' });
  });
});

test('a row opens the exact-alarm setting on a phone that has one', async () => {
  const app = await openSettings({
    device: { permission: 'granted', hasExactAlarmSettings: true },
  });
  await pressControl(/^On-time alerts,/);

  expect(app.device.push.calls).toContainEqual({ method: 'openExactAlarmSettings' });
});

test('students export as CSV', async () => {
  const app = await openSettings({ studio: new TestStudio().addStudent() });
  await pressControl(/^Export students,/);

  expect(app.device.sharing.sharedFiles).toMatchObject([{ fileName: 'students.csv' }]);
});

test('signing out returns to sign-in', async () => {
  await openSettings();
  await pressControl('Sign out');

  expect(await screen.findByLabelText('Sign in')).toBeOnTheScreen();
});

test('the privacy page opens from sign-up', async () => {
  await renderApp({ isSignedOut: true });
  await openRoute('SignUp');
  await pressControl('How your data is kept private');

  expect(screen.getByText('Who sees what')).toBeOnTheScreen();
});
