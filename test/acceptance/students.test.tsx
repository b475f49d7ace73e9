import { screen, waitFor } from '@testing-library/react-native';
import { getFirestore } from 'firebase-admin/firestore';
import { openTab, pressControl, signUp } from '../app/drivers';
import { renderClientApp, renderEmulatorApp } from '../app/renderEmulatorApp';
import { createFullStudio, fillStudentForm, UPGRADE_PROMPT } from '../app/studentDrivers';
import { createClient, createLogin } from '../emulator/clients';

const SERVER_TIMEOUT = { timeout: 40_000 };

it('acceptance check 1: a new teacher opens Students and sees the empty state with Add', async () => {
  await renderClientApp(await createClient());
  await signUp(createLogin());
  await screen.findByRole('tab', { name: 'Students' }, SERVER_TIMEOUT);

  await openTab('Students');

  expect(await screen.findByText('No students yet')).toBeOnTheScreen();
  await pressControl('Add student');
  expect(await screen.findByText('New student')).toBeOnTheScreen();
});

it('acceptance check 2: the sixth student is blocked until one is archived', async () => {
  const app = await renderEmulatorApp({ studio: createFullStudio() });
  await openTab('Students');

  await pressControl('Add student');
  expect(await screen.findByText(UPGRADE_PROMPT)).toBeOnTheScreen();
  expect(screen.queryByText('New student')).toBeNull();
  await pressControl('Not now');

  await pressControl(/^Student1 Chen, Piano/);
  await pressControl('Archive student');
  await pressControl('Archive');
  await pressControl('Back');
  await pressControl('Add student');
  await fillStudentForm('Sam');
  await pressControl('Save');

  expect(await screen.findByLabelText(/^Sam, Guitar/)).toBeOnTheScreen();
  const activeStudents = getFirestore()
    .collection(`teachers/${app.client.uid}/students`)
    .where('status', '==', 'active')
    .orderBy('firstName');
  await waitFor(async () => {
    const names = (await activeStudents.get()).docs.map((document) => document.get('firstName'));
    expect(names).toEqual(['Sam', 'Student2', 'Student3', 'Student4', 'Student5']);
  }, SERVER_TIMEOUT);
});
