import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((handleState) => handleState({ isConnected }));

  createNetwork().subscribeToConnectivity(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('turns off the reachability requests to a third party', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
