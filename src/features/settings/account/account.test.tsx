import { screen } from '@testing-library/react-native';
import { deleteAccountCallable } from '../../../../domain/api/account';
import { actAsync, openRoute, pressControl, typeText } from '../../../../test/app/drivers';
import { renderApp } from '../../../../test/app/renderApp';
import { MEMORY_PASSWORD } from '../../../../test/fakes/memoryBackend';
import type { MemoryBackend } from '../../../../test/fakes/memoryBackend';
import { ServiceError } from '../../../services/serviceError';

function registerDeletion(backend: MemoryBackend) {
  backend.registerHandler(deleteAccountCallable, (_request, caller) => {
    backend.deleteAccount(caller);
    return null;
  });
}

function registerInterruptedDeletion(backend: MemoryBackend) {
  backend.registerHandler(deleteAccountCallable, (_request, { uid }) => {
    backend.setProfile(uid, { ...backend.getProfile(uid)!, isDeleting: true });
    throw new ServiceError('offline');
  });
}

async function submitPassword(password = MEMORY_PASSWORD, buttonLabel = 'Delete my account') {
  await typeText('Password', password);
  await pressControl(buttonLabel);
}

async function interruptDeletion() {
  const app = await renderApp({ prepareBackend: registerInterruptedDeletion });
  await openRoute('DeleteAccount');
  await submitPassword();
  await pressControl('Delete for good');
  await screen.findByText(/was interrupted/);
  registerDeletion(app.backend);
  return app;
}

test('an export while offline shows an error and shares nothing', async () => {
  const app = await renderApp();
  await openRoute('Settings');
  await app.goOffline();
  await pressControl(/^Export all data,/);

  expect(screen.getByText(/You’re offline. Check your connection/)).toBeOnTheScreen();
  expect(app.device.sharing.sharedFiles).toEqual([]);
});

test('a wrong password deletes nothing', async () => {
  const app = await renderApp({ prepareBackend: registerDeletion });
  await openRoute('DeleteAccount');
  await submitPassword('wrong-password');

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
  expect(app.backend.functionCalls).toEqual([]);
});

test('declining the confirmation deletes nothing', async () => {
  const app = await renderApp({ prepareBackend: registerDeletion });
  await openRoute('DeleteAccount');
  await submitPassword();
  await pressControl('Keep my account');

  expect(app.backend.functionCalls).toEqual([]);
});

test('an interrupted deletion can be retried', async () => {
  const app = await interruptDeletion();
  await pressControl('Finish deleting');

  expect(await screen.findByLabelText('Sign in')).toBeOnTheScreen();
  expect(app.backend.findAccount(app.teacher.email)).toBeUndefined();
});

test('an interrupted deletion resumes after a relaunch', async () => {
  const app = await interruptDeletion();
  await app.restart();
  await submitPassword(MEMORY_PASSWORD, 'Finish deleting');

  expect(await screen.findByLabelText('Sign in')).toBeOnTheScreen();
  expect(app.backend.findAccount(app.teacher.email)).toBeUndefined();
});

test('a deletion that another phone started replaces the studio', async () => {
  const { backend } = await renderApp();
  const profile = { role: 'teacher', memberships: {}, isDeleting: true } as const;
  await actAsync(() => backend.setProfile('teacher', profile));

  expect(await screen.findByLabelText('Finish deleting')).toBeOnTheScreen();
});

test('an account without a role can be deleted', async () => {
  const { backend } = await renderApp({
    prepareBackend: (server) => server.createAccount('new@example.com', MEMORY_PASSWORD),
  });
  registerDeletion(backend);
  await pressControl('Delete account');
  await submitPassword();
  await pressControl('Delete for good');

  expect(await screen.findByLabelText('Sign in')).toBeOnTheScreen();
  expect(backend.findAccount('new@example.com')).toBeUndefined();
});
