import { screen, waitFor } from '@testing-library/react-native';
import { openRoute, pressControl } from '../../../../test/app/drivers';
import { renderEmulatorApp } from '../../../../test/app/renderEmulatorApp';
import { TestStudio } from '../../../../test/builders/testStudio';
import { getAdminFirestore } from '../../../../test/emulator/admin';

const SYNC_TIMEOUT_MS = 40_000;

it('syncs a two-week break over 40 students, and its Undo, through the real rules', async () => {
  const studio = new TestStudio();
  for (let index = 0; index < 40; index += 1) studio.addStudent({ id: `student${index}` });
  const app = await renderEmulatorApp({ studio });

  await openRoute('DaysOff', { date: '2027-12-18' });
  await app.pickDate('Last day', '2027-12-31');
  await pressControl('Waive');
  expect(screen.getByText('Billed goes from $6,400 to $3,200')).toBeOnTheScreen();
  await pressControl('Save');
  await pressControl('Undo');

  // Only the Undo writes this status, and it is pushed after the cancellation of the same lesson.
  const restoredLessons = getAdminFirestore()
    .collection(`teachers/${app.client.uid}/occurrences`)
    .where('status', '==', 'scheduled');
  await waitFor(async () => expect((await restoredLessons.get()).size).toBe(80), {
    timeout: SYNC_TIMEOUT_MS,
    interval: 500,
  });
  expect(screen.queryByText(/couldn’t be synced/)).not.toBeOnTheScreen();
});
