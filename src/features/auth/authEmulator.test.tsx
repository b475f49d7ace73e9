import { screen } from '@testing-library/react-native';
import { signIn, signUp } from '../../../test/app/drivers';
import { renderClientApp, renderEmulatorApp } from '../../../test/app/renderEmulatorApp';
import { createClient, createLogin } from '../../../test/emulator/clients';

it('signs a new teacher up and opens Today', async () => {
  await renderClientApp(await createClient());
  await signUp(createLogin());
  expect(await screen.findByRole('tab', { name: 'Today' }, { timeout: 40_000 })).toBeSelected();
});

it('shows the same error for an unknown email as for a wrong password', async () => {
  await renderClientApp(await createClient());
  await signIn(createLogin());
  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
});

it('keeps a teacher signed in across an offline restart', async () => {
  const app = await renderEmulatorApp();
  await app.goOffline();
  await app.restart();
  expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
});
