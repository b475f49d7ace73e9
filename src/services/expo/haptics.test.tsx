import { selectionAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));

test('plays the selection feedback', () => {
  haptics.playTick();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
