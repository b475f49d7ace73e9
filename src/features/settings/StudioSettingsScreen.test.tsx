import { screen, waitFor } from '@testing-library/react-native';
import {
  actAsync,
  openRoute,
  openTab,
  pressControl,
  selectOption,
  typeText,
} from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { buildTeacher, TestStudio } from '../../../test/builders/testStudio';

async function openStudioSettings(studio = new TestStudio()) {
  const app = await renderApp({ studio });
  await openRoute('StudioSettings');
  return { ...app, getTeacher: () => app.backend.getRecord('teacher', 'teachers', 'teacher') };
}

test('40 stays 40 from USD to JPY', async () => {
  const studio = new TestStudio().addStudent();
  studio.today = '2027-03-10';
  studio.recordPayment(40_00);
  await openStudioSettings(studio);
  await selectOption('Currency', 'JPY · Japanese Yen');
  expect(screen.getByText(/relabelled, not converted: \$40 becomes ¥40/)).toBeOnTheScreen();

  await pressControl('Save');
  await openTab('Payments');
  expect(await screen.findByLabelText(/^Received, ¥40,/)).toBeOnTheScreen();
});

test('a studio in JPY gets a keypad without a decimal key', async () => {
  await openStudioSettings(new TestStudio().addStudent());
  await selectOption('Currency', 'JPY · Japanese Yen');
  await pressControl('Save');
  await openRoute('PaymentForm', { studentId: 'mia' });
  expect(screen.getByLabelText('Amount')).toHaveProp('inputMode', 'numeric');
});

test('saving keeps a field that another phone changed meanwhile', async () => {
  const app = await openStudioSettings();
  await typeText('Studio name', 'Oak Music');
  const teachers = [buildTeacher({ currency: 'EUR' })];
  await actAsync(() => app.backend.setRecords('teacher', { teachers }));
  await pressControl('Save');

  await waitFor(() =>
    expect(app.getTeacher()).toMatchObject({ studioName: 'Oak Music', currency: 'EUR' }),
  );
});

test('a blank name is refused', async () => {
  await openStudioSettings();
  await typeText('Studio name', ' ');
  await pressControl('Save');

  expect(await screen.findByText('Give your studio a name.')).toBeOnTheScreen();
});

test('a searched time zone is saved', async () => {
  const app = await openStudioSettings();
  await pressControl('Time zone');
  await typeText('Search time zones', 'japan');
  await pressControl(/^Tokyo, Japan,/);
  await pressControl('Save');

  await waitFor(() => expect(app.getTeacher()?.timeZone).toBe('Asia/Tokyo'));
});

test('the phone’s time zone is offered when it differs', async () => {
  const app = await openStudioSettings(new TestStudio({ timeZone: 'Europe/London' }));
  await pressControl('Use it');
  await pressControl('Save');

  await waitFor(() => expect(app.getTeacher()?.timeZone).toBe('America/Chicago'));
});
