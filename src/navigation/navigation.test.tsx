import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { actAsync, openLink, openTab, pressControl } from '../../test/app/drivers';
import { renderApp } from '../../test/app/renderApp';
import { EnrollmentScreen } from '../features/families/EnrollmentScreen';
import { JoinWithCodeScreen } from '../features/families/JoinWithCodeScreen';

async function createAccountWhileJoining() {
  const app = await renderApp({ isSignedOut: true });
  await pressControl('Join with code');
  const joinScreen = screen.UNSAFE_getByType(JoinWithCodeScreen);
  await actAsync(() => app.client.services.auth.signUp('wei@example.com', 'long-password'));
  return { app, joinScreen };
}

it('switches tabs', async () => {
  await renderApp();
  await openTab('Payments');
  expect(screen.getByRole('tab', { name: 'Payments' })).toBeSelected();
});

it('opens an enrollment link in the running app', async () => {
  await renderApp();
  await openLink('ledgerline://enroll/token1');
  expect(screen.UNSAFE_getByType(EnrollmentScreen).props.route.params).toEqual({ token: 'token1' });
});

it('launches at a join link, and goes back from it to sign-in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('ledgerline://join/K7MP4XQD');
  await renderApp({ isSignedOut: true });
  expect(screen.UNSAFE_getByType(JoinWithCodeScreen).props.route.params.code).toBe('K7MP4XQD');
  await pressControl('Back');
  expect(await screen.findByLabelText('Start a studio')).toBeOnTheScreen();
});

it('keeps JoinWithCode mounted when its account is created', async () => {
  const { joinScreen } = await createAccountWhileJoining();
  expect(
    screen.queryByLabelText('Start a studio', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(JoinWithCodeScreen) === joinScreen).toBe(true);
});

it('replaces JoinWithCode with the parent tabs when the account gets its role', async () => {
  const { backend } = (await createAccountWhileJoining()).app;
  const { uid } = backend.findAccount('wei@example.com')!;
  await actAsync(() => backend.setProfile(uid, { role: 'parent', memberships: {} }));
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(screen.UNSAFE_queryByType(JoinWithCodeScreen)).toBeNull();
});
