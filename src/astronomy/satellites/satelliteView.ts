import { vec3 } from 'gl-matrix';

import { getAltitudeDeg, type HorizontalCoordinates, toHorizontal } from '../directions';
import { createLocalFrame, writeLocalOffset } from '../earthFixedFrame';
import type { Observer } from '../observer';

import { computeSunlitFraction, computeSunlitMagnitude, createSunTracker } from './illumination';
import { type Orbit, propagateOrbit } from './orbit';

/** A satellite as one observer sees it. Altitudes are airless. */
export interface SatelliteView extends HorizontalCoordinates {
  timeMs: number;
  rangeKm: number;
  /** Whether the Sun's centre shines on the satellite. */
  isSunlit: boolean;
  /** As it would be in sunlight. */
  magnitude: number;
  sunAltitudeDeg: number;
}

export interface SatelliteViewer {
  /** The East-North-Up vector to the satellite; cheaper than a whole view. */
  computeOffsetKm(timeMs: number): vec3 | null;
  computeView(timeMs: number): SatelliteView | null;
}

/** Both functions return null for an instant at which the elements cannot be propagated. */
export function createSatelliteViewer(orbit: Orbit, observer: Observer): SatelliteViewer {
  const frame = createLocalFrame(observer);
  const getSunDirection = createSunTracker();

  return {
    computeOffsetKm(timeMs) {
      const state = propagateOrbit(orbit, timeMs);
      return state && writeLocalOffset(state.positionKm, state.positionKm, frame);
    },

    computeView(timeMs) {
      const state = propagateOrbit(orbit, timeMs);
      if (!state) return null;

      const offsetKm = writeLocalOffset([0, 0, 0], state.positionKm, frame);
      const sunDirection = getSunDirection(timeMs);
      const localSunDirection = vec3.transformMat3([0, 0, 0], sunDirection, frame.earthFixedToEnu);
      return {
        timeMs,
        ...toHorizontal(offsetKm),
        rangeKm: vec3.length(offsetKm),
        isSunlit: computeSunlitFraction(state.positionKm, sunDirection) >= 0.5,
        magnitude: computeSunlitMagnitude(orbit.elements.noradId, offsetKm, localSunDirection),
        sunAltitudeDeg: getAltitudeDeg(localSunDirection),
      };
    },
  };
}
