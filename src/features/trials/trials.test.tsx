import { screen } from '@testing-library/react-native';
import { addTrial } from '../../../domain/edits/trialCommands';
import { openRoute, pressControl, typeText } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio } from '../../../test/builders/testStudio';

async function renderTrialDetail(studio = new TestStudio()) {
  const profile = { name: 'Sam Ortiz', contact: null, instrument: 'Guitar' };
  studio.applyEdits(
    addTrial('sam', profile, { date: '2027-03-16', startTime: '17:45', lengthMin: 30 }),
  );
  await renderApp({ studio });
  await openRoute('LessonDetail', { occurrenceId: 'sam' });
}

it('adds a trial after the day’s last lesson', async () => {
  await renderApp({ studio: new TestStudio().addStudent() });
  await openRoute('TrialForm');
  await typeText('Name', ' Sam Ortiz ');
  await typeText('Instrument', 'Guitar');
  await pressControl('Save');
  expect(await screen.findByLabelText('Sam Ortiz, 4:30 PM, Guitar, Trial')).toBeOnTheScreen();
});

it('names each invalid field', async () => {
  await renderApp();
  await openRoute('TrialForm');
  await typeText('Length', '5');
  await pressControl('Save');
  expect(await screen.findByText('Type their name.')).toBeOnTheScreen();
  expect(screen.getByText('Type what they want to learn.')).toBeOnTheScreen();
  expect(screen.getByText('A lesson lasts 15 to 180 minutes.')).toBeOnTheScreen();
});

it('edits a trial', async () => {
  await renderTrialDetail();
  await pressControl('Edit');
  await typeText('Contact', '555 0134');
  await typeText('Length', '45');
  await pressControl('Save');
  expect(await screen.findByText('5:45 – 6:30 PM · 45 min · Free')).toBeOnTheScreen();
  expect(screen.getByText('555 0134')).toBeOnTheScreen();
});

it('deletes a trial, with Undo', async () => {
  await renderTrialDetail();
  await pressControl('Delete trial');
  expect(screen.getByText('No lessons today')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(screen.getByText('Sam Ortiz')).toBeOnTheScreen();
});

it('keeps the trial when the free limit blocks its conversion', async () => {
  const studio = new TestStudio();
  for (const id of ['a', 'b', 'c', 'd', 'e']) studio.addStudent({ id, slots: [] });
  await renderTrialDetail(studio);
  await pressControl('Convert to student');
  await pressControl('Not now');
  expect(screen.getByText('Not a student yet')).toBeOnTheScreen();
});
