import { screen } from '@testing-library/react-native';
import type { Edit } from '../../../domain/edits/edit';
import { markAttendance, saveLessonNotes } from '../../../domain/edits/lessonCommands';
import { actAsync, openRoute, pressControl, signIn } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio } from '../../../test/builders/testStudio';
import { ServiceError } from '../../services/serviceError';
import { QueueStorage } from '../../sync/queueStorage';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

const studio = new TestStudio().addStudent();
const attendanceEdits = (['2027-03-02', '2027-03-09'] as const).map((date) =>
  markAttendance(studio.getLesson(date), 'attended'),
);
const notesEdit = saveLessonNotes(studio.getLesson('2027-03-09'), { homework: 'Minuet in G' });

function restartWithQueue(app: RenderedApp, edits: Edit[]) {
  const queuedEdits = edits.map((edit, index) => {
    return { ...edit, id: `edit${index}`, actionId: `action${index}`, noticeId: null };
  });
  const queueStorage = new QueueStorage(app.device.storage, app.teacher.uid);
  return app.restart(() => queueStorage.writeQueue(queuedEdits));
}

async function renderOfflineWithEdits() {
  const app = await renderApp({ studio });
  await app.goOffline();
  await restartWithQueue(app, attendanceEdits);
  return app;
}

/** The rules refuse notes for a student that the studio does not have. */
async function renderWithRefusedNotes() {
  const app = await renderApp();
  await restartWithQueue(app, [notesEdit]);
  await pressControl('Review');
  return app;
}

describe('the sync banner', () => {
  it('counts the changes that are saved offline', async () => {
    await renderOfflineWithEdits();
    expect(
      screen.getByText('You’re offline. 2 changes are saved on this phone.'),
    ).toBeOnTheScreen();
  });

  it('shows nothing for a quick sync', async () => {
    const app = await renderOfflineWithEdits();
    await app.goOnline();
    expect(screen.queryByText(/offline|Syncing|synced/)).not.toBeOnTheScreen();
  });

  it('marks a slow sync', async () => {
    const app = await renderApp({ studio });
    jest.spyOn(app.client.services.database, 'pushWrites').mockReturnValue(new Promise(() => {}));
    await restartWithQueue(app, attendanceEdits);
    expect(await screen.findByText('Syncing 2 changes…')).toBeOnTheScreen();
  });
});

describe('a conflict notice', () => {
  it('shows what was typed', async () => {
    await renderWithRefusedNotes();
    expect(await screen.findByText('Minuet in G')).toBeOnTheScreen();
  });

  it('copies what was typed', async () => {
    const app = await renderWithRefusedNotes();
    const copyText = jest.spyOn(app.device.sharing, 'copyText');
    await pressControl('Copy');
    expect(copyText).toHaveBeenCalledWith(`${notesEdit.description}\nHomework: Minuet in G`);
  });

  it('is dismissed after a confirmation', async () => {
    await renderWithRefusedNotes();
    await pressControl('Dismiss');
    await pressControl('Dismiss change');
    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('signing out with unsent changes', () => {
  async function requestSignOut() {
    await renderOfflineWithEdits();
    await openRoute('RenewSignIn');
    await pressControl('Sign out');
  }

  it('keeps them if the teacher declines', async () => {
    await requestSignOut();
    await pressControl('Stay signed in');
    await pressControl('Back');
    expect(await screen.findByText(/2 changes are saved on this phone/)).toBeOnTheScreen();
  });

  it('returns to sign-in if the teacher confirms', async () => {
    await requestSignOut();
    await pressControl('Sign out anyway');
    expect(await screen.findByLabelText('Start a studio')).toBeOnTheScreen();
  });
});

describe('signing out with nothing queued', () => {
  it('asks first if a conflict notice holds the only copy of an edit', async () => {
    await renderWithRefusedNotes();
    await openRoute('Settings');
    await pressControl('Sign out');
    expect(await screen.findByText(/^1 change hasn’t synced yet/)).toBeOnTheScreen();
  });

  it('asks first while offline', async () => {
    const app = await renderApp();
    await app.goOffline();
    await openRoute('Settings');
    await pressControl('Sign out');
    expect(await screen.findByText('Sign out while offline?')).toBeOnTheScreen();
  });
});

describe('the first sync', () => {
  async function renderPendingFirstSync() {
    const app = await renderApp({ isSignedOut: true });
    const watchCollection = jest
      .spyOn(app.client.services.database, 'watchCollection')
      .mockReturnValue(() => {});
    await signIn(app.teacher);
    await screen.findByText('Loading your studio…');
    return { app, watchCollection };
  }

  it('explains that it needs a connection', async () => {
    const { app } = await renderPendingFirstSync();
    await app.goOffline();
    expect(await screen.findByText(/^Connect once/)).toBeOnTheScreen();
  });

  it('allows signing out after a failure', async () => {
    const { watchCollection } = await renderPendingFirstSync();
    const [, , , observer] = watchCollection.mock.lastCall!;
    await actAsync(() => observer.onError(new ServiceError('unknown')));
    await screen.findByText('Your studio didn’t load');
    await pressControl('Sign out');
    expect(await screen.findByLabelText('Start a studio')).toBeOnTheScreen();
  });
});
