import { useSyncExternalStore } from 'react';

import { useServices } from './servicesContext';

export function useIsAppActive(): boolean {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isActive);
}
