import NetInfo from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('disables the reachability request', () => {
  createConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const onChange = jest.fn();
  createConnectivity().watchIsOnline(onChange);

  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected, isInternetReachable: false } as NetInfoState);

  expect(onChange.mock.calls).toEqual([[expected]]);
});
