import { Constellation } from 'astronomy-engine';
import type { ReadonlyVec3 } from 'gl-matrix';

import { rotateEnuToJ2000, type SkyFrame, toEquatorial } from './frames';

/** The IAU abbreviation, such as `Ori`, of the constellation at an airless ENU direction. */
export function findConstellationAt(direction: ReadonlyVec3, frame: SkyFrame): string {
  const { rightAscensionDeg, declinationDeg } = toEquatorial(
    rotateEnuToJ2000([0, 0, 0], direction, frame),
  );
  if (Number.isNaN(declinationDeg)) {
    throw new RangeError(
      `direction must be finite, received [${Array.from(direction).join(', ')}]`,
    );
  }
  return Constellation(rightAscensionDeg / 15, declinationDeg).symbol;
}
