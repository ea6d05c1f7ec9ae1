import { isEqual } from 'es-toolkit';
import type { vec3 } from 'gl-matrix';
import { useEffect, useState } from 'react';

import { computeSeparationDeg, toHorizontal } from '../../astronomy/directions';
import { writePointingAxis } from '../../orientation/viewOrientation';
import { createObjectLocation } from '../../rendering/tracking/trackedObject';
import { subscribeToSkyFrames } from '../../state/skyFrames';

import { createFoundDetector, selectTurn, type Turn } from './guidance';

const UPDATE_INTERVAL_MS = 250;

export interface GuideProgress {
  /** From the pointing axis to the target, in whole degrees. */
  angleDeg: number;
  turn: Turn;
  isOnTarget: boolean;
}

/** Follows the view at each frame, and renders at most four times a second. Null before a frame. */
export function useGuideProgress(targetId: string, isActive: boolean): GuideProgress | null {
  const [progress, setProgress] = useState<GuideProgress | null>(null);

  useEffect(() => {
    if (!isActive) return undefined;
    const location = createObjectLocation();
    const axis: vec3 = [0, 0, 0];
    const detectFound = createFoundDetector();
    let angleDeg = Infinity;

    const unsubscribe = subscribeToSkyFrames((scene, renderer) => {
      writePointingAxis(axis, scene.orientation);
      const isLocated = renderer.locateObject(targetId, location);
      angleDeg = isLocated ? computeSeparationDeg(axis, location.direction) : Infinity;
      detectFound(angleDeg, performance.now());
    });
    const timer = setInterval(() => {
      if (angleDeg === Infinity) return;
      const latest = {
        angleDeg: Math.round(angleDeg),
        turn: selectTurn(toHorizontal(axis), toHorizontal(location.direction)),
        isOnTarget: detectFound(angleDeg, performance.now()),
      };
      setProgress((previous) => (isEqual(previous, latest) ? previous : latest));
    }, UPDATE_INTERVAL_MS);

    return () => {
      unsubscribe();
      clearInterval(timer);
      setProgress(null);
    };
  }, [targetId, isActive]);

  return progress;
}
