import { createStudioCallable } from '../../domain/api/studio';
import { readRecord, readUserProfile } from '../../functions/src/shared/readRecords';
import { getAdminFirestore, grantPlan } from '../emulator/admin';
import {
  closeClients,
  createClient,
  createParentClient,
  createTeacherClient,
  signUpClient,
} from '../emulator/clients';
import type { TestClient } from '../emulator/clients';

const SETTINGS = {
  studioName: 'Maple Street Music',
  currency: 'EUR',
  timeZone: 'Europe/Berlin',
  locale: 'de-DE',
};

function createStudio({ services }: TestClient, overrides = {}) {
  return services.functions.callFunction(createStudioCallable, { ...SETTINGS, ...overrides });
}

function readTeacher(uid: string) {
  return readRecord(uid, 'teachers', uid);
}

beforeAll(() => void getAdminFirestore());
afterAll(closeClients);

test('creates a free studio whose contact email is the account’s', async () => {
  const client = await signUpClient();
  await createStudio(client);
  expect(await readTeacher(client.uid)).toMatchObject({
    ...SETTINGS,
    authSubject: client.uid,
    contactEmail: client.login.email,
    plan: 'free',
    activeStudentIds: [],
  });
});

test('gives the caller the teacher role', async () => {
  const client = await signUpClient();
  await createStudio(client);
  expect(await readUserProfile(client.uid)).toEqual({ role: 'teacher', memberships: {} });
});

test('a repeated call keeps the settings and the plan', async () => {
  const client = await createTeacherClient();
  await grantPlan(client.uid);
  const teacher = await readTeacher(client.uid);
  await createStudio(client, { studioName: 'Another name' });
  expect(await readTeacher(client.uid)).toEqual(teacher);
});

test('ignores a plan in the request', async () => {
  const client = await signUpClient();
  await createStudio(client, { plan: 'pro', planExpiresAt: Date.now() * 2 });
  expect(await readTeacher(client.uid)).toMatchObject({ plan: 'free', planExpiresAt: null });
});

test('refuses a parent with a message for the user', async () => {
  const parent = await createParentClient((await createTeacherClient()).uid, []);
  await expect(createStudio(parent)).rejects.toMatchObject({
    code: 'refused',
    message: 'This is a parent’s account. Use another email for your studio.',
  });
  expect(await readTeacher(parent.uid)).toBeUndefined();
});

test.each([{ timeZone: 'Mars/Olympus' }, { currency: 'ZZZ' }])('refuses %j', async (overrides) => {
  const client = await signUpClient();
  await expect(createStudio(client, overrides)).rejects.toMatchObject({ code: 'refused' });
  expect(await readUserProfile(client.uid)).toBeUndefined();
});

test('hides the server’s text for a malformed request', async () => {
  await expect(createStudio(await signUpClient(), { studioName: 7 })).rejects.toMatchObject({
    code: 'unknown',
    message: 'Something went wrong. Please try again.',
  });
});

test('requires a signed-in caller', async () => {
  await expect(createStudio(await createClient())).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('reports offline without a connection, and succeeds once it returns', async () => {
  const client = await signUpClient();
  client.goOffline();
  await expect(createStudio(client)).rejects.toMatchObject({ code: 'offline' });
  client.goOnline();
  await expect(createStudio(client)).resolves.toBeNull();
});
