import { screen, waitFor } from '@testing-library/react-native';
import { dragLesson, getDayPoint, getLessonPoint, listDayEntries } from '../app/calendarDrivers';
import { openTab, pressControl } from '../app/drivers';
import { renderEmulatorApp } from '../app/renderEmulatorApp';
import { TestStudio } from '../builders/testStudio';
import { getAdminFirestore } from '../emulator/admin';

test('acceptance check 4: dragging the last Tuesday into next month moves its charge, not the slot', async () => {
  const studio = new TestStudio().addStudent();
  const app = await renderEmulatorApp({ studio });
  await openTab('Calendar');

  await dragLesson(getLessonPoint('2027-03-30'), getDayPoint('2027-04-01'));

  expect(await screen.findByText(/\$40 charge moved to April/)).toBeOnTheScreen();
  expect(listDayEntries('Tuesday, Mar 30')).toEqual([]);
  expect(listDayEntries('Thursday, Apr 1')).toEqual(['4:00 Mia']);
  expect(listDayEntries('Tuesday, Apr 6')).toEqual(['4:00 Mia']);

  await openTab('Payments');
  expect(screen.getByLabelText(/Billed,? \$160/i)).toBeOnTheScreen();
  await pressControl('Next month');
  expect(screen.getByLabelText(/^Expected, \$200/)).toBeOnTheScreen();

  const path = `teachers/${app.client.uid}/occurrences/${studio.getLesson('2027-03-30').id}`;
  await waitFor(async () => {
    expect((await getAdminFirestore().doc(path).get()).get('actualDate')).toBe('2027-04-01');
  });
});
