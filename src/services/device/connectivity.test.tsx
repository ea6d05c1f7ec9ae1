import { addNetworkStateListener } from 'expo-network';

import { createDeviceConnectivity } from './connectivity';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { type: 'WIFI', isConnected: true };
const CELLULAR = { type: 'CELLULAR', isConnected: true };
const NONE = { type: 'NONE', isConnected: false };

test('reports each change of network, but no repeated state', () => {
  const listener = jest.fn();
  createDeviceConnectivity().subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  [WIFI, { ...WIFI }, CELLULAR, NONE].forEach((state) => emitState(state));
  expect(listener.mock.calls.flat()).toEqual([true, true, false]);
});
