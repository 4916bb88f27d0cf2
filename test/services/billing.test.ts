import { getNetworkStateAsync } from 'expo-network';

import { deviceBilling } from '@/src/services/billing';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

test('reports the tip as unavailable', async () => {
  expect(await deviceBilling.isAvailable()).toBe(false);
});

test('never reports a purchase', async () => {
  expect(await deviceBilling.buyTip()).toBe('failed');
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: false }, false],
  [{}, true],
])('with the network state %j, isOnline is %s', async (networkState, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(networkState);

  expect(await deviceBilling.isOnline()).toBe(expected);
});
