// The ring and its name are views above the GL. These are the measures that both sides share.

const MIN_RING_RADIUS = 32;
const RING_CLEARANCE = 11;

/** The area under the ring that holds the name and its caption. */
export const RING_NAME_WIDTH = 270;
export const RING_NAME_HEIGHT = 56;

/** The radius in points of the centre ring round an object of `drawnRadius`. */
export function computeRingRadius(drawnRadius: number): number {
  return Math.max(MIN_RING_RADIUS, drawnRadius + RING_CLEARANCE);
}
