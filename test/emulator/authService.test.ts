import type { AuthUser } from '../../src/services/backend';
import { closeClients, createClient, createLogin, signUpClient } from './clients';
import { RecordingObserver } from './recordingObserver';

afterAll(closeClients);

test('watchUser reports sign-up and sign-out', async () => {
  const { auth } = (await createClient()).services;
  const { email, password } = createLogin();
  const observer = new RecordingObserver<AuthUser | null>();
  auth.watchUser((user) => observer.onValue(user));
  await observer.waitForValue();
  const { uid } = await auth.signUp(email, password);
  await auth.signOut();
  await observer.waitForValue(() => observer.values.length === 3);
  expect(observer.values).toEqual([null, { uid, email }, null]);
});

test('a wrong password and an unknown email give the same error', async () => {
  const { services, login } = await signUpClient();
  for (const email of [login.email, createLogin().email]) {
    await expect(services.auth.signIn(email, 'wrong-password')).rejects.toMatchObject({
      code: 'invalidCredentials',
    });
  }
});

test('signUp rejects an email that has an account', async () => {
  const { services, login } = await signUpClient();
  await expect(services.auth.signUp(login.email, login.password)).rejects.toMatchObject({
    code: 'emailInUse',
  });
});

test.each([
  ['weakPassword', createLogin().email, '123'],
  ['invalidEmail', 'no-address', 'test-password'],
])('signUp rejects with %s', async (code, email, password) => {
  const { auth } = (await createClient()).services;
  await expect(auth.signUp(email, password)).rejects.toMatchObject({ code });
});

test('signIn rejects with offline without a connection', async () => {
  const { services, login, goOffline } = await signUpClient();
  goOffline();
  await expect(services.auth.signIn(login.email, login.password)).rejects.toMatchObject({
    code: 'offline',
  });
});

test('sendPasswordReset resolves for an unknown email', async () => {
  const { auth } = (await createClient()).services;
  await expect(auth.sendPasswordReset(createLogin().email)).resolves.toBeUndefined();
});
