import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { lifecycle } from './lifecycle';

function recordChanges(states: AppStateStatus[]) {
  const changes: boolean[] = [];
  lifecycle.watchIsForeground((isForeground) => changes.push(isForeground));
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  states.forEach((state) => listener(state));
  return changes;
}

test('reports locking and unlocking once each', () => {
  expect(recordChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
});

test('reports nothing for a system prompt', () => {
  expect(recordChanges(['inactive', 'active'])).toEqual([]);
});
