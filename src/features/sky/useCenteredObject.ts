import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { getSkyObject } from '../../catalog/objects';
import { computeRingRadius } from '../../rendering/centerRing';
import type { SkyRenderer } from '../../rendering/skyRenderer';
import { createObjectLocation } from '../../rendering/tracking/trackedObject';
import { useServices } from '../../state/servicesContext';
import { subscribeToSkyFrames } from '../../state/skyFrames';
import { useSkyStore } from '../../state/skyStore';

import { useSkyViewStore } from './skyViewStore';

/** The name can be read no faster than this, and each change is a React render. */
const UPDATE_INTERVAL_MS = 200;

/** Keeps the store's centred object current, and returns the ring's radius in points. */
export function useCenteredObject(): SharedValue<number> {
  const { haptics } = useServices();
  const ringRadius = useSharedValue(computeRingRadius(0));

  useEffect(() => {
    const location = createObjectLocation();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let targetRadius = computeRingRadius(0);

    function updateCenteredObject(renderer: SkyRenderer): void {
      timer = undefined;
      // The sky passes the ring too fast to be named while time is scrubbed.
      if (useSkyViewStore.getState().scrubTimeMs !== null) return;
      const { centeredObjectId: previousId, selectedObjectId } = useSkyStore.getState();
      const objectId = selectedObjectId ?? renderer.findCenteredObject(previousId);
      if (objectId !== previousId) {
        useSkyStore.setState({ centeredObjectId: objectId });
        if (objectId !== null && hasProperName(objectId)) haptics.play('light');
      }

      const isLocated = objectId !== null && renderer.locateObject(objectId, location);
      const isDiscEnlarged = isLocated && location.isEnlarged;
      if (isDiscEnlarged !== useSkyViewStore.getState().isDiscEnlarged) {
        useSkyViewStore.setState({ isDiscEnlarged });
      }
      const radius = Math.round(computeRingRadius(isLocated ? location.drawnRadius : 0));
      if (radius !== targetRadius)
        ringRadius.set(withTiming(radius, { duration: UPDATE_INTERVAL_MS }));
      targetRadius = radius;
    }

    const unsubscribe = subscribeToSkyFrames((_scene, renderer) => {
      const hasName = useSkyStore.getState().centeredObjectId !== null;
      timer ??= setTimeout(updateCenteredObject, hasName ? UPDATE_INTERVAL_MS : 0, renderer);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [haptics, ringRadius]);

  return ringRadius;
}

function hasProperName(objectId: string): boolean {
  const object = getSkyObject(objectId);
  return object?.kind === 'star' ? object.hasProperName : object?.kind !== 'constellation';
}
