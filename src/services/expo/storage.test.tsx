import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('reads back a stored value', async () => {
  await storage.setItem('queue', '[]');

  expect(await storage.getItem('queue')).toBe('[]');
});

test('removes only the given keys', async () => {
  await storage.multiSet([
    ['january', '1'],
    ['february', '2'],
  ]);

  await storage.multiRemove(['january']);

  expect(await storage.multiGet(await storage.getAllKeys())).toEqual([['february', '2']]);
});

test('does not pass an empty entry list to AsyncStorage', async () => {
  await storage.multiSet([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});
