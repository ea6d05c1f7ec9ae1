import { computeShadowRadiusRad, traceRay } from '../../astronomy/blackHole';

/** Entries at equal steps of sweep from 0 to 2π, which covers the two brightest images of a star. */
export const LENS_TABLE_LENGTH = 129;
const RAY_COUNT = 80;

/**
 * Writes into `out`, for each sweep, the view angle of the ray that escapes with it. This inverts
 * `traceRay`, so that a star can be placed from its true direction.
 */
export function writeLensTable(out: Float32Array, distance: number): Float32Array {
  const shadowRadiusRad = computeShadowRadiusRad(distance);
  const sweepStepRad = (2 * Math.PI) / (LENS_TABLE_LENGTH - 1);
  let previousAngleRad = Math.PI;
  let previousSweepRad = 0;
  let entryIndex = 0;
  for (let rayIndex = 1; rayIndex < RAY_COUNT && entryIndex < LENS_TABLE_LENGTH; rayIndex++) {
    // The sweep diverges at the shadow, so the rays crowd toward it.
    const angleRad =
      shadowRadiusRad + (Math.PI - shadowRadiusRad) * (1 - rayIndex / RAY_COUNT) ** 3;
    const sweepRad = traceRay(distance, angleRad);
    if (sweepRad === null) break;
    const slope = (angleRad - previousAngleRad) / (sweepRad - previousSweepRad);
    for (; entryIndex < LENS_TABLE_LENGTH && entryIndex * sweepStepRad <= sweepRad; entryIndex++) {
      out[entryIndex] = previousAngleRad + slope * (entryIndex * sweepStepRad - previousSweepRad);
    }
    previousAngleRad = angleRad;
    previousSweepRad = sweepRad;
  }
  return out.fill(shadowRadiusRad, entryIndex);
}
