import type { Observer } from '../../astronomy/observer';
import { computeSunAltitudeDeg, NAUTICAL_TWILIGHT_DEG } from '../../astronomy/twilight';

export type SkyPhase = 'day' | 'twilight' | 'night';

export function getSkyPhase(timeMs: number, observer: Observer): SkyPhase {
  const sunAltitudeDeg = computeSunAltitudeDeg(timeMs, observer);
  if (sunAltitudeDeg > 0) return 'day';
  return sunAltitudeDeg > NAUTICAL_TWILIGHT_DEG ? 'twilight' : 'night';
}
