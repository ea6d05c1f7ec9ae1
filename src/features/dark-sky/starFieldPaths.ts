import { createLazyGetter } from '../../catalog/lookup';
import { getStarTable } from '../../catalog/stars';

/** Orion straddles the equator, so it is familiar from both hemispheres. */
const CENTER = { rightAscensionDeg: 84, declinationDeg: 0 };
const FIELD_RADIUS_DEG = 27;
const MAGNITUDE_STEP = 0.25;

/** The side of the square drawing, whose origin is its centre. */
export const STAR_FIELD_SIZE = 160;

/** SVG path data of the stars around Orion, as one path of dots for each step of magnitude. */
export const getStarFieldPaths = createLazyGetter(() => {
  const { count, rightAscensionDeg, declinationDeg, magnitude } = getStarTable();
  const scale = STAR_FIELD_SIZE / 2 / FIELD_RADIUS_DEG;
  const pathsByMagnitude = new Map<number, string>();
  for (let index = 0; index < count; index += 1) {
    const eastDeg = rightAscensionDeg[index]! - CENTER.rightAscensionDeg;
    const northDeg = declinationDeg[index]! - CENTER.declinationDeg;
    if (Math.abs(eastDeg) > FIELD_RADIUS_DEG || Math.abs(northDeg) > FIELD_RADIUS_DEG) continue;
    const step = Math.round(magnitude[index]! / MAGNITUDE_STEP) * MAGNITUDE_STEP;
    const dot = `M${(-eastDeg * scale).toFixed(1)} ${(-northDeg * scale).toFixed(1)}h0.01`;
    pathsByMagnitude.set(step, (pathsByMagnitude.get(step) ?? '') + dot);
  }
  return [...pathsByMagnitude].map(([step, pathData]) => ({ magnitude: step, pathData }));
});
