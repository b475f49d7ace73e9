import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { actAsync, pressControl, signIn, typeText } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { ServiceError } from '../../services/serviceError';

const NEW_LOGIN = { email: 'new@example.com', password: 'long-password' };

async function submitSignUp(login = NEW_LOGIN) {
  await pressControl('Start a studio');
  await typeText('Studio name', ' Oak Strings ');
  await typeText('Email', login.email);
  await typeText('Password', login.password);
  await pressControl('Create studio');
}

function findTodayTab() {
  return screen.findByRole('tab', { name: 'Today' });
}

describe('signing in', () => {
  it('opens Today', async () => {
    const app = await renderApp({ isSignedOut: true });
    await signIn(app.teacher);
    expect(await findTodayTab()).toBeSelected();
  });

  it('explains a wrong password and keeps the email', async () => {
    const app = await renderApp({ isSignedOut: true });
    await signIn({ ...app.teacher, password: 'wrong' });
    expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(app.teacher.email);
  });

  it('explains a missing connection', async () => {
    const app = await renderApp({ isSignedOut: true });
    await app.goOffline();
    await signIn(app.teacher);
    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  });

  it('explains throttling', async () => {
    const app = await renderApp({ isSignedOut: true });
    jest.spyOn(app.client.services.auth, 'signIn').mockRejectedValue(new ServiceError('throttled'));
    await signIn(app.teacher);
    expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const app = await renderApp({ isSignedOut: true });
    const request = jest
      .spyOn(app.client.services.auth, 'signIn')
      .mockReturnValue(new Promise(() => {}));
    await signIn(app.teacher);
    await pressControl('Sign in');
    expect(request).toHaveBeenCalledTimes(1);
  });

  it('reveals the password on request', async () => {
    await renderApp({ isSignedOut: true });
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await pressControl('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('signing up', () => {
  it('creates the named studio and opens Today', async () => {
    const { backend } = await renderApp({ isSignedOut: true });
    await submitSignUp();
    await findTodayTab();
    const { uid } = backend.findAccount(NEW_LOGIN.email)!;
    expect(backend.getRecord(uid, 'teachers', uid)?.studioName).toBe('Oak Strings');
  });

  it('refuses a short password without creating an account', async () => {
    const { backend } = await renderApp({ isSignedOut: true });
    await submitSignUp({ ...NEW_LOGIN, password: '1234567' });
    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(backend.findAccount(NEW_LOGIN.email)).toBeUndefined();
  });

  it('explains an email that already has an account', async () => {
    const app = await renderApp({ isSignedOut: true });
    await submitSignUp(app.teacher);
    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  it('resumes after an interruption and a restart, with the typed studio name', async () => {
    const app = await renderApp({ isSignedOut: true });
    jest
      .spyOn(app.client.services.functions, 'callFunction')
      .mockRejectedValueOnce(new ServiceError('offline'));
    await submitSignUp();
    await screen.findByText('One more step');
    await app.restart();
    expect(screen.getByLabelText('Studio name')).toHaveDisplayValue('Oak Strings');
    await pressControl('Create studio');
    expect(await findTodayTab()).toBeSelected();
  });
});

it('announces a failed sign-in to a screen reader', async () => {
  const { teacher } = await renderApp({ isSignedOut: true });
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await signIn({ ...teacher, password: 'wrong' });
  expect(announce).toHaveBeenCalledWith('That email and password don’t match.');
});

it('closes the keyboard at sign-in, so that an error is in view', async () => {
  const { teacher } = await renderApp({ isSignedOut: true });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await signIn({ ...teacher, password: 'wrong' });
  expect(dismissKeyboard).toHaveBeenCalled();
});

it('sends a reset link to the email typed at sign-in, without confirming the account', async () => {
  const { backend } = await renderApp({ isSignedOut: true });
  await typeText('Email', 'someone@example.com');
  await pressControl('Forgot password?');
  await pressControl('Send reset link');
  expect(await screen.findByText(/^If someone@example.com has an account/)).toBeOnTheScreen();
  expect(backend.passwordResetEmails).toEqual(['someone@example.com']);
});

it('renews an expired sign-in from the banner', async () => {
  const app = await renderApp();
  await actAsync(() => app.client.expireSignIn());
  await pressControl('Sign in');
  await typeText('Password', app.teacher.password);
  await pressControl('Sign in');
  await findTodayTab();
  expect(screen.queryByText(/sign-in has expired/)).not.toBeOnTheScreen();
});
