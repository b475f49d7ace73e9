import { screen } from '@testing-library/react-native';
import { markAttendance, saveLessonNotes } from '../../../domain/edits/lessonCommands';
import { addTrial } from '../../../domain/edits/trialCommands';
import { pressControl } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio } from '../../../test/builders/testStudio';

it('offers a new studio both ways to add students', async () => {
  await renderApp();
  expect(screen.getByText('No lessons today')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a student')).toBeOnTheScreen();
  expect(screen.getByLabelText('Import a spreadsheet')).toBeOnTheScreen();
});

it('names the next lesson on a free day', async () => {
  const studio = new TestStudio().addStudent();
  await renderApp({ studio, now: { date: '2027-03-15', time: '09:00' } });
  expect(screen.getByText('Your next lesson is tomorrow at 4:00 PM, with Mia.')).toBeOnTheScreen();
});

it('shows the next lesson with its last homework and the amount due', async () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(saveLessonNotes(studio.getLesson('2027-03-09'), { homework: 'Minuet in G' }));
  studio.recordPayment(4000);
  await renderApp({ studio });
  expect(screen.getByText('Up next · in 8 min')).toBeOnTheScreen();
  expect(screen.getByText('Minuet in G')).toBeOnTheScreen();
  expect(screen.getByText('$160 due')).toBeOnTheScreen();
});

it('counts down a lesson in progress', async () => {
  const studio = new TestStudio().addStudent();
  await renderApp({ studio, now: { date: '2027-03-16', time: '16:12' } });
  expect(screen.getByText('Now · 18 min left')).toBeOnTheScreen();
});

it('opens a trial from the day’s list', async () => {
  const studio = new TestStudio().addStudent();
  const profile = { name: 'Sam Ortiz', contact: null, instrument: 'Guitar' };
  studio.applyEdits(
    addTrial('sam', profile, { date: '2027-03-16', startTime: '17:45', lengthMin: 30 }),
  );
  await renderApp({ studio });
  await pressControl('Sam Ortiz, 5:45 PM, Guitar, Trial');
  expect(screen.getByText('Trial lesson')).toBeOnTheScreen();
});

it('points to the next teaching day after the last lesson', async () => {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(markAttendance(studio.getLesson('2027-03-16'), 'attended'));
  await renderApp({ studio, now: { date: '2027-03-16', time: '19:00' } });
  expect(screen.getByText('Next: Mia, Tuesday, Mar 23 at 4:00 PM')).toBeOnTheScreen();
});

describe('lessons that need attendance', () => {
  it('drops a lesson once it is marked', async () => {
    await renderApp({ studio: new TestStudio().addStudent() });
    await pressControl('Mark Mia Chen absent on Mar 9');
    expect(screen.getByText('Mia marked absent. The $40 fee is still billed.')).toBeOnTheScreen();
    expect(screen.queryByText('Mar 9 · 4:00 PM')).not.toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap, which lands on the next row', async () => {
    const { device } = await renderApp({ studio: new TestStudio().addStudent() });
    jest.spyOn(device.clock, 'getTimestamp').mockReturnValue(device.clock.getTimestamp());
    await pressControl('Mark Mia Chen attended on Mar 9');
    await pressControl('Mark Mia Chen attended on Mar 2');
    expect(screen.getByText('Mar 2 · 4:00 PM')).toBeOnTheScreen();
  });

  it('marks the next row after a pause', async () => {
    const { device } = await renderApp({ studio: new TestStudio().addStudent() });
    await pressControl('Mark Mia Chen attended on Mar 9');
    device.clock.advanceBy(300);
    await pressControl('Mark Mia Chen attended on Mar 2');
    expect(screen.queryByText('Needs attendance')).not.toBeOnTheScreen();
  });

  it('marks all at once, with one Undo', async () => {
    await renderApp({ studio: new TestStudio().addStudent() });
    await pressControl('Mark all 2 attended');
    expect(screen.queryByText('Needs attendance')).not.toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByLabelText('Mark all 2 attended')).toBeOnTheScreen();
  });
});
