// Light and clocks near a non-rotating black hole, for an observer who hovers outside it.
// A `distance` is in Schwarzschild radii and exceeds 1.

const PHOTON_SPHERE_RADIUS = 1.5;
/** A ray with a smaller impact parameter is captured. */
const CRITICAL_IMPACT_PARAMETER = 1.5 * Math.sqrt(3);
/** A ray that circles the hole for longer than this counts as captured. */
const MAX_SWEEP_RAD = 6 * Math.PI;

export const RAY_STEP_RAD = Math.PI / 8;
/** Shortens the step of a nearly radial ray, as the change in 1/r per radian of step. */
export const MAX_RAY_SLOPE = 0.5;

/** The observer's elapsed time divided by that of a distant clock. */
export function computeClockRatio(distance: number): number {
  if (!(distance > 1)) throw new RangeError(`distance must exceed 1, but is ${distance}.`);
  return Math.sqrt(1 - 1 / distance);
}

/** The angular radius of the shadow. It exceeds 90° inside the photon sphere. */
export function computeShadowRadiusRad(distance: number): number {
  const sine = (CRITICAL_IMPACT_PARAMETER * computeClockRatio(distance)) / distance;
  const acuteAngleRad = Math.asin(Math.min(sine, 1));
  return distance < PHOTON_SPHERE_RADIUS ? Math.PI - acuteAngleRad : acuteAngleRad;
}

/** Beyond infinity (u < 0) the path is a straight line, so the last step may overshoot. */
function computeCurvature(inverseRadius: number): number {
  return inverseRadius > 0 ? (1.5 * inverseRadius - 1) * inverseRadius : -inverseRadius;
}

/**
 * Follows backward the ray that is seen `viewAngleRad` from the centre of the hole. Returns the
 * angle that it sweeps round the hole on its way to infinity, or null if it ends on the horizon.
 *
 * Integrates u″ = 1.5u² − u, with u = 1/r, by the fourth-order Runge-Kutta-Nyström method.
 * `traceRay` in blackHoleShader.ts is the GLSL twin.
 */
export function traceRay(
  distance: number,
  viewAngleRad: number,
  maxStepRad = RAY_STEP_RAD,
): number | null {
  if (viewAngleRad === 0) return null;
  let inverseRadius = 1 / distance;
  let slope = (inverseRadius * computeClockRatio(distance)) / Math.tan(viewAngleRad);
  let sweepRad = 0;
  while (sweepRad < MAX_SWEEP_RAD) {
    if (inverseRadius <= 0) return sweepRad + Math.atan2(inverseRadius, -slope);
    if (slope > 0 && inverseRadius > 1 / PHOTON_SPHERE_RADIUS) return null;

    const step = maxStepRad * Math.min(1, MAX_RAY_SLOPE / Math.abs(slope));
    const start = computeCurvature(inverseRadius);
    const middle = computeCurvature(inverseRadius + step * (slope / 2 + (step * start) / 8));
    const end = computeCurvature(inverseRadius + step * (slope + (step * middle) / 2));
    inverseRadius += step * (slope + (step * (start + 2 * middle)) / 6);
    slope += (step * (start + 4 * middle + end)) / 6;
    sweepRad += step;
  }
  return null;
}
