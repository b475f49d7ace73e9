import { screen, waitFor } from '@testing-library/react-native';
import { addTrial } from '../../domain/edits/trialCommands';
import { readRecord } from '../../functions/src/shared/readRecords';
import { openTab, pressControl, typeText } from '../app/drivers';
import { renderEmulatorApp } from '../app/renderEmulatorApp';
import { TestStudio } from '../builders/testStudio';

test('acceptance check 6: waiving a lesson creates no credit and lowers the month by 40', async () => {
  const studio = new TestStudio().addStudent();
  const app = await renderEmulatorApp({ studio });

  await pressControl(/^Mia Chen, 4:00/);
  await pressControl('Cancel lesson');
  await pressControl('Waive, March drops from $200 to $160. No credit.');
  await pressControl('Back');

  await openTab('Payments');
  expect(await screen.findByLabelText(/^Billed, \$160,/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Rolled over, .*\$0$/)).toBeOnTheScreen();
  await pressControl('Next month');
  expect(await screen.findByLabelText(/^Billed, .*\$160$/)).toBeOnTheScreen();
  await waitFor(async () => {
    const { id } = studio.getLesson('2027-03-16');
    expect(await readRecord(app.client.uid, 'occurrences', id)).toMatchObject({
      status: 'cancelled',
      cancelOutcome: 'waived',
    });
  });
});

test('acceptance check 10: converting a trial creates a prefilled, linked student who counts toward the limit', async () => {
  const studio = new TestStudio();
  for (const id of ['a', 'b', 'c', 'd']) studio.addStudent({ id, slots: [] });
  const profile = { name: 'Sam Ortiz', contact: 'ortiz@example.com', instrument: 'Guitar' };
  studio.applyEdits(
    addTrial('sam', profile, { date: '2027-03-16', startTime: '17:45', lengthMin: 30 }),
  );
  const { uid } = (await renderEmulatorApp({ studio })).client;

  await pressControl(/^Sam Ortiz, 5:45/);
  await pressControl('Convert to student');
  expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Sam');
  await typeText('Rate per lesson', '40');
  await pressControl('Save');

  expect(await screen.findByLabelText(/^Sam is now a student, /)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Convert to student')).not.toBeOnTheScreen();
  await waitFor(async () => {
    expect(await readRecord(uid, 'trialLessons', 'sam')).toMatchObject({
      convertedStudentId: 'sam',
    });
  });
  expect(await readRecord(uid, 'students', 'sam')).toMatchObject({
    firstName: 'Sam',
    lastName: 'Ortiz',
    instrument: 'Guitar',
    parentEmail: 'ortiz@example.com',
  });

  await pressControl('Back');
  await openTab('Students');
  await pressControl('Add student');
  expect(await screen.findByText('Upgrade to add more students')).toBeOnTheScreen();
});
