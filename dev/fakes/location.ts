import { findNearestTown } from '../../src/catalog/towns';
import type { LocationProvider, PositionFix } from '../../src/services/location';
import { readQueryParameter, usePreviewState } from '../previewState';

function waitUntilNotSlow(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = usePreviewState.subscribe(({ location }) => {
      if (location === 'slow') return;
      unsubscribe();
      resolve();
    });
  });
}

/** `?placeName=` sets the geocoder's answer, which is otherwise the nearest bundled town. */
export function createFakeLocation(): LocationProvider {
  const hasPermission = async () => usePreviewState.getState().location !== 'denied';
  return {
    hasPermission,
    requestPermission: hasPermission,

    async getCurrentPosition(): Promise<PositionFix> {
      if (usePreviewState.getState().location === 'slow') await waitUntilNotSlow();
      const { location, latitudeDeg, longitudeDeg } = usePreviewState.getState();
      if (location !== 'granted') throw new Error(`No position fix: location is "${location}".`);
      return { latitudeDeg, longitudeDeg, elevationM: null };
    },

    getLastKnownPosition: async () => null,

    async lookUpPlaceName({ latitudeDeg, longitudeDeg }) {
      if (!usePreviewState.getState().isOnline) throw new Error('The geocoder is unreachable.');
      return readQueryParameter('placeName') ?? findNearestTown(latitudeDeg, longitudeDeg).name;
    },
  };
}
