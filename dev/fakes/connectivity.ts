import type { Connectivity } from '../../src/services/connectivity';
import { usePreviewState } from '../previewState';

/** Offline when the panel says so, or when the browser itself is. */
export function createFakeConnectivity(): Connectivity {
  window.addEventListener('online', () => usePreviewState.setState({ isOnline: true }));
  window.addEventListener('offline', () => usePreviewState.setState({ isOnline: false }));
  return {
    isOnline: async () => usePreviewState.getState().isOnline,
    subscribe: (listener) =>
      usePreviewState.subscribe(({ isOnline }, previous) => {
        if (isOnline !== previous.isOnline) listener(isOnline);
      }),
  };
}
