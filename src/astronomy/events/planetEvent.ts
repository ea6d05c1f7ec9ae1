import { quat, type ReadonlyVec3, vec3 } from 'gl-matrix';

import type { GlobalPlanetEvent } from '../../catalog/globalEvents';
import { computeBodyState } from '../bodies';
import { computeSeparationDeg, getAltitudeDeg, toDirection } from '../directions';
import { computeSkyFrame } from '../frames';
import type { Observer } from '../observer';
import { toApparentHorizontal } from '../refraction';
import type { SlicedTask } from '../slices';
import { listSampleTimes } from '../tonight/nightSample';
import { CIVIL_TWILIGHT_DEG } from '../twilight';
import { DAY_MS, MINUTE_MS } from '../units';

import type { PlanetEvent } from './skyEvent';

const SAMPLE_STEP_MS = 10 * MINUTE_MS;
const MIN_ALTITUDE_DEG = 4;
/** A fainter partner is lost in the twilight in which most conjunctions are seen. */
const MAX_CONJUNCTION_MAGNITUDE = 1.8;

/** The instant within 12 hours of the event at which the planet is highest in a dusky or dark sky. */
function findViewingTimeMs(event: GlobalPlanetEvent, observer: Observer): number | null {
  const frame = computeSkyFrame(event.timeMs, observer);
  const sun = computeBodyState('sun', frame).direction;
  const planet = computeBodyState(event.planetIds[0], frame).direction;
  const pole = toDirection({ azimuthDeg: 0, altitudeDeg: observer.latitudeDeg });
  const rotation = quat.create();
  // Over half a day both bodies move less than a degree, so turning the sky is accurate enough.
  const computeAltitudeDeg = (direction: ReadonlyVec3, timeMs: number) => {
    quat.setAxisAngle(rotation, pole, (-2 * Math.PI * (timeMs - event.timeMs)) / DAY_MS);
    return getAltitudeDeg(vec3.transformQuat([0, 0, 0], direction, rotation));
  };

  let best: { timeMs: number | null; altitudeDeg: number } = {
    timeMs: null,
    altitudeDeg: MIN_ALTITUDE_DEG,
  };
  const [, ...timesMs] = listSampleTimes(
    event.timeMs - DAY_MS / 2,
    event.timeMs + DAY_MS / 2,
    SAMPLE_STEP_MS,
  );
  for (const timeMs of timesMs) {
    if (computeAltitudeDeg(sun, timeMs) > CIVIL_TWILIGHT_DEG) continue;
    const altitudeDeg = computeAltitudeDeg(planet, timeMs);
    if (altitudeDeg > best.altitudeDeg) best = { timeMs, altitudeDeg };
  }
  return best.timeMs;
}

export function* findPlanetEvent(
  event: GlobalPlanetEvent,
  observer: Observer,
): SlicedTask<PlanetEvent | null> {
  const timeMs = findViewingTimeMs(event, observer);
  if (timeMs === null) return null;
  yield;
  const frame = computeSkyFrame(timeMs, observer);
  const [planetId, partnerId] = event.planetIds;
  const { direction, magnitude } = computeBodyState(planetId, frame);
  const partner = partnerId && computeBodyState(partnerId, frame);
  if (partner && Math.max(magnitude, partner.magnitude) > MAX_CONJUNCTION_MAGNITUDE) return null;
  return {
    ...event,
    separationDeg: partner
      ? computeSeparationDeg(direction, partner.direction)
      : event.separationDeg,
    viewing: { timeMs, objectId: planetId, ...toApparentHorizontal(direction) },
    magnitude,
  };
}
