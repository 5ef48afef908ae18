import NetInfo from '@react-native-community/netinfo';

import { simulateAppState } from '../../../tests/support/simulateAppState';
import { createConnectivity } from '../createConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function emitNetworkState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

test.each([
  [false, false],
  [null, true],
  [true, true],
])('with isConnected %s, isOnline is %s', (isConnected, expectedIsOnline) => {
  const connectivity = createConnectivity();
  emitNetworkState({ isConnected });
  expect(connectivity.isOnline()).toBe(expectedIsOnline);
});

test('notifies a subscriber of a change', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  emitNetworkState({ isConnected: false });
  expect(listener).toHaveBeenCalledTimes(1);
});

test('detects a connection that returned while the app was in the background', () => {
  const setAppState = simulateAppState();
  const connectivity = createConnectivity();
  emitNetworkState({ isConnected: false });
  setAppState('background');
  NetInfo.refresh.mockImplementation(async () => emitNetworkState({ isConnected: true }));
  setAppState('active');
  expect(connectivity.isOnline()).toBe(true);
});

test("turns off NetInfo's reachability polling", () => {
  createConnectivity();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
