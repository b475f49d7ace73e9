import { screen } from '@testing-library/react-native';
import { pressControl } from '../app/drivers';
import { advanceTime, enableFakeTimers, MINUTE_MS } from '../app/fakeTime';
import { renderEmulatorApp } from '../app/renderEmulatorApp';
import { TestStudio } from '../builders/testStudio';

afterEach(() => jest.useRealTimers());

test('acceptance check 7: a 30-minute timer chimes at 25:00 and at the end, then opens Notes', async () => {
  const app = await renderEmulatorApp({ studio: new TestStudio({ chimeMin: 5 }).addStudent() });
  const { playedChimes } = app.device.chimePlayer;
  await screen.findByLabelText('Start lesson');
  // Half an hour of fake time would otherwise expire the Firestore SDK's own timeouts.
  await app.goOffline();
  enableFakeTimers();
  await pressControl('Start lesson');

  await advanceTime(25 * MINUTE_MS - 1000);
  expect(playedChimes).toEqual([]);
  await advanceTime(1000);
  expect(playedChimes).toEqual(['warning']);
  await advanceTime(5 * MINUTE_MS);
  expect(playedChimes).toEqual(['warning', 'end']);

  expect(screen.getByLabelText('Covered')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Attended' })).toBeChecked();
});
