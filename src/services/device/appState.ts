import { AppState } from 'react-native';

import type { AppStateMonitor } from '../appState';

export function createDeviceAppState(): AppStateMonitor {
  return {
    isActive: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
