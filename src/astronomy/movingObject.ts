import type { vec3 } from 'gl-matrix';

import type { LocalizedText } from '../text/language';

/** A satellite or aircraft: an object that comes from live data instead of the catalogue. */
export interface MovingObject {
  /** `satellite-<NORAD number>` or `aircraft-<ICAO hex>`. */
  id: string;
  kind: 'satellite' | 'aircraft';
  name: LocalizedText;
  /** Whether the sky view names it without it being centred or selected. */
  isLabelled: boolean;
  /**
   * Writes the airless East-North-Up unit vector at `timeMs` into `out`, and returns the apparent
   * magnitude (`Infinity` in Earth's shadow). Called once per frame, so it allocates nothing.
   */
  writeDirection(out: vec3, timeMs: number): number;
}
