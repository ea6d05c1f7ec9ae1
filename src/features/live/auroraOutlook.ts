import { type Kp, KP_INTERVAL_MS } from '../../api/liveSchemas';
import { estimateAuroraKp } from '../../astronomy/aurora';
import type { Observer } from '../../astronomy/observer';
import { computeSunAltitudeDeg, NAUTICAL_TWILIGHT_DEG } from '../../astronomy/twilight';

/** Under the auroral oval any Kp reaches the observer, so a lower limit would match every night. */
export const MIN_AURORA_KP = 3;

/** Whether it is dark, and the present Kp interval or the one before it reaches the observer. */
export function isAuroraPossible({ intervals }: Kp, observer: Observer, nowMs: number): boolean {
  const requiredKp = Math.max(MIN_AURORA_KP, estimateAuroraKp(observer));
  const isStrongEnough = intervals.some(
    ({ startMs, kp }) =>
      startMs <= nowMs && nowMs < startMs + 2 * KP_INTERVAL_MS && kp >= requiredKp,
  );
  return isStrongEnough && computeSunAltitudeDeg(nowMs, observer) < NAUTICAL_TWILIGHT_DEG;
}

export function getAuroraAdviceKey({
  latitudeDeg,
}: Observer): `alerts.aurora.${'north' | 'south'}` {
  return latitudeDeg >= 0 ? 'alerts.aurora.north' : 'alerts.aurora.south';
}
