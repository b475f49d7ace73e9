import { screen } from '@testing-library/react-native';
import { takeDaysOff } from '../../../domain/edits/daysOffCommands';
import { markAttendance } from '../../../domain/edits/lessonCommands';
import { openRoute, openTab, pressControl } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio } from '../../../test/builders/testStudio';

function createStudio() {
  return new TestStudio()
    .addStudent()
    .addStudent({ id: 'leo', firstName: 'Leo', ratePerLesson: 3000 });
}

/** Opens the form for 16 to 29 March, which has two lessons of each student. */
async function openTwoWeekBreak(studio = createStudio()) {
  const app = await renderApp({ studio });
  await openTab('Calendar');
  await openRoute('DaysOff');
  await app.pickDate('Last day', '2027-03-29');
  return app;
}

it('does not save until an outcome is chosen', async () => {
  await openTwoWeekBreak();
  await pressControl('Save');
  expect(screen.getByText('Choose what happens to the fees.')).toBeOnTheScreen();
});

it('asks which student', async () => {
  await openTwoWeekBreak();
  await pressControl('One student');
  await pressControl('Waive');
  await pressControl('Save');
  expect(screen.getByText('Choose a student.')).toBeOnTheScreen();
});

it('previews the lesson count and each month of a rollover', async () => {
  await openTwoWeekBreak();
  await pressControl('Roll over');
  expect(
    screen.getByLabelText('4 lessons will be cancelled, 2 students · $140 in fees'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('March 2027, Billed stays at $350')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('April 2027, Billed goes from $280 to $140, -$140'),
  ).toBeOnTheScreen();
});

it('previews one student’s own totals', async () => {
  await renderApp({ studio: createStudio() });
  await openRoute('DaysOff', { studentId: 'leo', date: '2027-03-23' });
  await pressControl('Waive');
  expect(screen.getByText('Billed goes from $150 to $120')).toBeOnTheScreen();
});

it('says that an attended lesson is left alone', async () => {
  const studio = createStudio();
  studio.applyEdits(markAttendance(studio.getLesson('2027-03-16'), 'attended'));
  await openTwoWeekBreak(studio);
  expect(screen.getByText('3 lessons will be cancelled')).toBeOnTheScreen();
  expect(screen.getByText('1 attended lesson is left alone.')).toBeOnTheScreen();
});

it('cancels every lesson and restores them with one Undo', async () => {
  await openTwoWeekBreak();
  await pressControl('Waive');
  await pressControl('Save');
  expect(await screen.findByText('4 lessons cancelled and waived.')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/No lessons, 2 cancelled$/)).toHaveLength(2);
  await pressControl('Undo');
  expect(screen.queryAllByLabelText(/cancelled$/).length).toBe(0);
});

it('moves the last day along with a later first day, and cannot save without lessons', async () => {
  const app = await openTwoWeekBreak();
  await app.pickDate('First day', '2027-04-01');
  expect(screen.getByLabelText('Last day')).toHaveTextContent(/Apr 1, 2027/);
  expect(screen.getByText('No lessons to cancel')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

it('restores the lessons of a break that was saved earlier', async () => {
  const studio = createStudio();
  const daysOff = { studentId: null, from: '2027-03-16', to: '2027-03-29' } as const;
  studio.applyEdits(...takeDaysOff(studio.getStudio(), daysOff, 'rollover'));
  await openTwoWeekBreak(studio);
  await pressControl('Restore 4 cancelled lessons');
  await pressControl('Restore');
  expect(await screen.findByText('4 lessons restored.')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/cancelled$/).length).toBe(0);
});
