import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../connectivity';

/** An unknown state counts as online, so that a request is attempted. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createDeviceConnectivity(): Connectivity {
  return {
    isOnline: async () => isConnected(await getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
      return () => subscription.remove();
    },
  };
}
