import { createStudioCallable } from '../../domain/api/studio';
import { saveLessonNotes } from '../../domain/edits/lessonCommands';
import {
  installFakeTimers,
  launchTeacherPhone,
  runPendingWork,
  StorePhone,
} from '../../test/builders/storePhone';
import { buildTeacher } from '../../test/builders/testStudio';
import { MEMORY_PASSWORD, MemoryBackend } from '../../test/fakes/memoryBackend';
import { ServiceError } from '../services/serviceError';

installFakeTimers();

const SIGN_UP = { email: 'Ada@example.com', password: 'secret-1', studioName: 'Ada’s Piano' };

function launchSignedOutPhone() {
  return new StorePhone(new MemoryBackend()).launch();
}

function recordStatuses(phone: StorePhone) {
  const statuses: string[] = [];
  phone.stores.session.subscribe(({ status }) => statuses.push(status));
  return statuses;
}

async function launchExpiredPhoneWithUnsentNotes() {
  const phone = await launchTeacherPhone();
  phone.client.expireSignIn();
  await phone.saveEdits(saveLessonNotes(phone.getLesson(), { covered: 'Scales' }));
  return phone;
}

describe('launch', () => {
  test('a new installation is signed out', async () => {
    expect((await launchSignedOutPhone()).getSession()).toEqual({ status: 'signedOut' });
  });

  test('the stored account opens before Auth reports', async () => {
    const phone = await launchTeacherPhone();
    await phone.kill();
    phone.client.services.auth.watchUser = () => () => undefined;
    await phone.launch();
    expect(phone.getSession()).toMatchObject({ status: 'teacher', isExpired: false });
    expect(phone.getState().loadState).toBe('ready');
  });

  test('a storage failure is retried', async () => {
    const phone = await launchTeacherPhone();
    await phone.kill();
    jest.spyOn(phone.device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Locked.'));
    await phone.launch();
    await runPendingWork(1000);
    expect(phone.getState().loadState).toBe('ready');
  });

  test('a parent has no studio', async () => {
    const backend = new MemoryBackend();
    const phone = await new StorePhone(backend, backend.seedParent({})).launch();
    expect(phone.getSession().status).toBe('parent');
    expect(phone.getState().studio).toBeNull();
  });
});

describe('sign-in and sign-up', () => {
  test('a wrong password leaves the session signed out', async () => {
    const phone = await launchSignedOutPhone();
    const { email } = phone.backend.seedTeacher();
    const signIn = phone.stores.sessionActions.signIn(email, 'wrong');
    await expect(signIn).rejects.toMatchObject({ code: 'invalidCredentials' });
    expect(phone.getSession().status).toBe('signedOut');
  });

  test('a teacher’s sign-up goes straight from signed out to teacher', async () => {
    const phone = await launchSignedOutPhone();
    const statuses = recordStatuses(phone);
    await phone.stores.sessionActions.signUpTeacher(SIGN_UP);
    expect(statuses).toEqual(['teacher']);
  });

  test('a new studio takes the phone’s region', async () => {
    const phone = new StorePhone(new MemoryBackend());
    const region = { currency: 'EUR', timeZone: 'Europe/Berlin', locale: 'de-DE' };
    Object.assign(phone.device.region, region);
    await phone.launch();
    await phone.stores.sessionActions.signUpTeacher(SIGN_UP);
    await runPendingWork();
    expect(phone.getStudio().teacher).toMatchObject(region);
  });

  test('an interrupted sign-up keeps the studio name across a restart', async () => {
    const phone = await launchSignedOutPhone();
    phone.backend.registerHandler(createStudioCallable, () => {
      throw new ServiceError('offline');
    });
    await expect(phone.stores.sessionActions.signUpTeacher(SIGN_UP)).rejects.toThrow(ServiceError);
    phone.user = phone.backend.findAccount(SIGN_UP.email)!;
    await phone.restart();
    expect(phone.getSession()).toMatchObject({ status: 'needsSetup', studioName: 'Ada’s Piano' });
  });

  test('completeStudioSetup makes an account without a role a teacher', async () => {
    const backend = new MemoryBackend();
    const user = backend.createAccount(SIGN_UP.email, SIGN_UP.password);
    const phone = await new StorePhone(backend, user).launch();
    await phone.stores.sessionActions.completeStudioSetup('Ada’s Piano');
    expect(phone.getSession().status).toBe('teacher');
  });

  test('a parent’s sign-up creates an account without a role', async () => {
    const phone = await launchSignedOutPhone();
    await phone.stores.sessionActions.signUpParent(SIGN_UP);
    expect(phone.getSession()).toMatchObject({ status: 'needsSetup', signUpRole: 'parent' });
  });
});

describe('an expired sign-in', () => {
  test('keeps the session and its queue across a restart', async () => {
    const phone = await launchExpiredPhoneWithUnsentNotes();
    phone.user = null;
    await phone.restart();
    expect(phone.getSession()).toMatchObject({ status: 'teacher', isExpired: true });
    expect(phone.getState()).toMatchObject({ pendingEditCount: 1, conflictNotices: [] });
  });

  test('pushes its queue once renewed', async () => {
    const phone = await launchExpiredPhoneWithUnsentNotes();
    await phone.stores.sessionActions.renewSignIn(MEMORY_PASSWORD);
    await phone.stores.studioActions.flushEdits();
    expect(phone.backend.listRecords('teacher').occurrences[0].covered).toBe('Scales');
  });

  test('neither shows nor pushes its data for another user', async () => {
    const phone = await launchExpiredPhoneWithUnsentNotes();
    phone.stores.setDeviceValue('draft', 'Private');
    const other = phone.backend.seedTeacher({ teachers: [buildTeacher({ id: 'other' })] });
    await phone.stores.sessionActions.signIn(other.email, other.password);
    await runPendingWork();
    expect(phone.getStudio().students.size).toBe(0);
    expect(phone.stores.deviceValues.getState().values.size).toBe(0);
    expect(phone.backend.writeCount).toBe(0);
  });
});

describe('sign-out', () => {
  test('removes the app’s rows and no others', async () => {
    const phone = await launchExpiredPhoneWithUnsentNotes();
    phone.device.storage.rows.set('otherLibrary', 'kept');
    phone.stores.setDeviceValue('draft', 'Private');
    await phone.stores.sessionActions.signOut();
    await runPendingWork(600_000);
    expect(phone.listKeys('')).toEqual(['otherLibrary']);
    expect(phone.getSession().status).toBe('signedOut');
  });

  function buildReminder(firesAt: number) {
    return {
      id: 'a',
      firesAt,
      title: '',
      body: '',
      target: { kind: 'timer' },
      chime: null,
    } as const;
  }

  test('cancels every reminder', async () => {
    const { device, stores } = await launchTeacherPhone();
    await device.push.schedule(buildReminder(device.clock.getTimestamp() + 60_000));
    await stores.sessionActions.signOut();
    expect(device.push.listPending()).toEqual([]);
  });

  test('dismisses the delivered reminders, which name students', async () => {
    const { device, stores } = await launchTeacherPhone();
    await device.push.schedule(buildReminder(device.clock.getTimestamp() - 60_000));
    await stores.sessionActions.signOut();
    expect(device.push.listDelivered()).toEqual([]);
  });

  test('clears the media store', async () => {
    const { device, stores } = await launchTeacherPhone();
    await device.mediaStore.put('invoice.pdf', 'content');
    await stores.sessionActions.signOut();
    expect(await device.mediaStore.get('invoice.pdf')).toBeNull();
  });

  test('is completed by the next launch if it was interrupted', async () => {
    const phone = await launchTeacherPhone();
    phone.device.storage.failWrites('/slots/');
    await expect(phone.stores.sessionActions.signOut()).rejects.toThrow(ServiceError);
    await phone.restart();
    expect(phone.listKeys('')).toEqual([]);
    expect(phone.getSession().status).toBe('signedOut');
  });

  test('that failed halfway never leaves a partial studio for the next sign-in', async () => {
    const phone = await launchTeacherPhone();
    const { signOut, signIn } = phone.stores.sessionActions;
    const [slotsKey] = phone.listKeys('/slots/');
    phone.device.storage.failWrites(slotsKey);
    await signOut().catch(() => null);
    phone.device.storage.beforeWrite = null;
    await signIn(phone.user!.email, MEMORY_PASSWORD);
    await runPendingWork();
    expect(phone.getStudio().students.get('mia')!.slots).toHaveLength(1);
  });

  test('happens when the account is deleted elsewhere', async () => {
    const phone = await launchTeacherPhone();
    phone.backend.deleteAccount(phone.user!);
    await runPendingWork();
    expect(phone.getSession().status).toBe('signedOut');
    expect(phone.listKeys('')).toEqual([]);
  });
});
