import { quat, type ReadonlyQuat, vec3 } from 'gl-matrix';

import { computeSeparationDeg } from '../../astronomy/directions';
import { RADIANS_PER_DEGREE } from '../../astronomy/units';
import { computeRotationAngle } from '../../orientation/viewOrientation';

// A hand trembles by more than this. Heading has the wider limit, because a compass jitters.
const MAX_TILT_DEG = 0.2;
const MAX_TURN_DEG = 1.5;

export type Steadiness = 'steady' | 'moving' | 'unknown';

function computeUpInDeviceAxes(orientation: ReadonlyQuat): vec3 {
  return vec3.transformQuat([0, 0, 0], [0, 0, 1], quat.conjugate([0, 0, 0, 1], orientation));
}

/** Classifies the orientations of the last moments. Without two of them the answer is `unknown`. */
export function classifySteadiness(orientations: readonly ReadonlyQuat[]): Steadiness {
  const [first, ...others] = orientations;
  if (!first || others.length === 0) return 'unknown';
  const firstUp = computeUpInDeviceAxes(first);
  const hasMoved = others.some(
    (orientation) =>
      computeSeparationDeg(firstUp, computeUpInDeviceAxes(orientation)) > MAX_TILT_DEG ||
      computeRotationAngle(first, orientation) > MAX_TURN_DEG * RADIANS_PER_DEGREE,
  );
  return hasMoved ? 'moving' : 'steady';
}
