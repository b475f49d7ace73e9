import { createDeviceServices } from './createDeviceServices';

const mockRequestPermissions = jest.fn();
const mockCreateAudioPlayer = jest.fn();

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({ createAudioPlayer: () => mockCreateAudioPlayer() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: () => mockRequestPermissions(),
}));
jest.mock('react-native-webview', () => ({}));

test('launching requests no permission and loads no sound', () => {
  createDeviceServices();

  expect(mockRequestPermissions).not.toHaveBeenCalled();
  expect(mockCreateAudioPlayer).not.toHaveBeenCalled();
});

test('ids come from expo-crypto', () => {
  expect(createDeviceServices().createId()).toBe('native-uuid');
});
