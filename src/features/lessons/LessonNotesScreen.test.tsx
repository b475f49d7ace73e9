import { screen, waitFor } from '@testing-library/react-native';
import type { Edit } from '../../../domain/edits/edit';
import { cancelOccurrence, saveLessonNotes } from '../../../domain/edits/lessonCommands';
import { actAsync, openRoute, pressControl, typeText } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { createChenStudio } from '../../../test/builders/familyStudio';
import { TestStudio } from '../../../test/builders/testStudio';
import { SAVE_FAILURE_MESSAGE } from '../../components/useSaveEdits';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

const studio = new TestStudio().addStudent();
studio.applyEdits(saveLessonNotes(studio.getLesson('2027-03-09'), { homework: 'Minuet in G' }));
const lesson = studio.getLesson('2027-03-16');
const occurrenceId = lesson.id;

async function renderNotes(presetStatus?: 'attended') {
  const app = await renderApp({ studio });
  await openRoute('LessonNotes', { occurrenceId, presetStatus });
  return app;
}

function commitFromOtherPhone({ backend, teacher }: RenderedApp, edit: Edit) {
  return actAsync(() => backend.commitEdit(teacher.uid, edit.writes, 'otherPhoneEdit'));
}

function expectServerRecord({ backend, teacher }: RenderedApp, expectedFields: object) {
  return waitFor(() =>
    expect(backend.listRecords(teacher.uid).occurrences).toContainEqual(
      expect.objectContaining({ id: occurrenceId, ...expectedFields }),
    ),
  );
}

it('tells the teacher that a linked family reads the notes', async () => {
  const chenStudio = createChenStudio();
  await renderApp({ studio: chenStudio });
  await openRoute('LessonNotes', { occurrenceId: chenStudio.getLesson('2027-03-16').id });
  expect(screen.getByText('Mia’s family can read both notes.')).toBeOnTheScreen();
});

it('saves the text with the preset attendance', async () => {
  const app = await renderNotes('attended');
  await typeText('Covered', 'Scales');
  await typeText('Homework', 'Arpeggios');
  await pressControl('Save');
  await expectServerRecord(app, { covered: 'Scales', homework: 'Arpeggios', status: 'attended' });
});

it('appends the previous homework to what is typed', async () => {
  await renderNotes();
  await typeText('Homework', 'Arpeggios');
  await pressControl('Set this homework again');
  expect(screen.getByLabelText('Homework')).toHaveDisplayValue('Arpeggios\nMinuet in G');
});

describe('typed text', () => {
  it('is saved when the screen closes', async () => {
    const app = await renderNotes();
    await typeText('Covered', 'Scales');
    await pressControl('Close');
    await expectServerRecord(app, { covered: 'Scales', status: 'scheduled' });
  });

  it('is saved when the app leaves the foreground', async () => {
    const app = await renderNotes();
    await typeText('Covered', 'Scales');
    await actAsync(() => app.device.lifecycle.setIsForeground(false));
    await expectServerRecord(app, { covered: 'Scales' });
  });

  it('returns as a draft after the app is killed', async () => {
    const app = await renderNotes();
    await typeText('Covered', 'Scales');
    await app.restart();
    await openRoute('LessonDetail', { occurrenceId });
    expect(screen.getByText(/^This is a draft/)).toBeOnTheScreen();
    await pressControl('Edit notes');
    expect(screen.getByLabelText('Covered')).toHaveDisplayValue('Scales');
  });

  it('stays in the form when storage fails', async () => {
    const app = await renderNotes();
    await typeText('Covered', 'Scales');
    jest.spyOn(app.device.storage, 'setItem').mockRejectedValueOnce(new Error('Storage is full.'));
    await pressControl('Save');
    expect(await screen.findByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Covered')).toHaveDisplayValue('Scales');
  });
});

describe('an edit from another phone while the form is open', () => {
  it('keeps its cancellation despite the preset attendance', async () => {
    const app = await renderNotes('attended');
    await typeText('Covered', 'Scales');
    await commitFromOtherPhone(app, cancelOccurrence(lesson, 'rollover'));
    await screen.findByText(/^This lesson is cancelled/);
    await pressControl('Save');
    await expectServerRecord(app, { covered: 'Scales', cancelOutcome: 'rollover' });
  });

  it('keeps its homework when this phone is offline', async () => {
    const app = await renderNotes();
    await app.goOffline();
    await commitFromOtherPhone(app, saveLessonNotes(lesson, { homework: 'Arpeggios' }));
    await typeText('Covered', 'Scales');
    await pressControl('Save');
    await app.goOnline();
    await expectServerRecord(app, { covered: 'Scales', homework: 'Arpeggios' });
  });
});
