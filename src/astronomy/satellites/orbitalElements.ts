import { DAY_MS } from '../units';

/** Mean elements of one satellite. They are valid with the SGP4 propagator only. */
export interface OrbitalElements {
  noradId: number;
  name: string;
  /** International designator: launch year, launch number and piece, as in `1998-067A`. */
  designator: string;
  epochMs: number;
  meanMotionRevPerDay: number;
  eccentricity: number;
  inclinationDeg: number;
  ascendingNodeDeg: number;
  argumentOfPerigeeDeg: number;
  meanAnomalyDeg: number;
  /** The drag term B*, in inverse Earth radii. */
  dragTerm: number;
}

export const SPACE_STATION_NORAD_ID = 25544;
export const TIANGONG_NORAD_ID = 48274;
export const HUBBLE_NORAD_ID = 20580;

const AGING_THRESHOLD_MS = 3 * DAY_MS;
const EXPIRY_THRESHOLD_MS = 7 * DAY_MS;

/** `aging` elements are used with a note; `expired` elements are not used. */
export type ElementAge = 'current' | 'aging' | 'expired';

export function classifyElementAge(elements: OrbitalElements, timeMs: number): ElementAge {
  const ageMs = Math.abs(timeMs - elements.epochMs);
  if (ageMs > EXPIRY_THRESHOLD_MS) return 'expired';
  return ageMs > AGING_THRESHOLD_MS ? 'aging' : 'current';
}
