import { isEqual } from 'es-toolkit';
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
      let previousState: NetworkState | undefined;
      const subscription = addNetworkStateListener((state) => {
        // Android repeats the state at each change of signal strength or bandwidth.
        if (!isEqual(state, previousState)) listener(isConnected(state));
        previousState = state;
      });
      return () => subscription.remove();
    },
  };
}
