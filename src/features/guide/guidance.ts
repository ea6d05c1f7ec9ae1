import { type HorizontalCoordinates, normalizeSignedDegrees } from '../../astronomy/directions';
import { RADIANS_PER_DEGREE } from '../../astronomy/units';

const FOUND_ANGLE_DEG = 3;
const FOUND_DWELL_MS = 500;

export type Turn = 'left' | 'right' | 'up' | 'down' | 'around' | 'steady';

/** From 150 ms on the target to 1,200 ms at 90° and beyond. */
export function computePingIntervalMs(angleDeg: number): number {
  return 150 + (1050 * Math.min(angleDeg, 90)) / 90;
}

/** The larger of the two movements that bring the `view` to the `target`. */
export function selectTurn(view: HorizontalCoordinates, target: HorizontalCoordinates): Turn {
  const azimuthChangeDeg = normalizeSignedDegrees(target.azimuthDeg - view.azimuthDeg);
  const altitudeChangeDeg = target.altitudeDeg - view.altitudeDeg;
  // Azimuths converge overhead, where a large turn moves the view very little.
  const sidewaysDeg = azimuthChangeDeg * Math.cos(target.altitudeDeg * RADIANS_PER_DEGREE);
  if (Math.hypot(sidewaysDeg, altitudeChangeDeg) <= FOUND_ANGLE_DEG) return 'steady';
  if (Math.abs(altitudeChangeDeg) > Math.abs(sidewaysDeg))
    return altitudeChangeDeg > 0 ? 'up' : 'down';
  if (Math.abs(azimuthChangeDeg) > 135) return 'around';
  return azimuthChangeDeg > 0 ? 'right' : 'left';
}

/** Returns a function that reports whether the target has stayed within 3° for half a second. */
export function createFoundDetector(): (angleDeg: number, timeMs: number) => boolean {
  let enteredAtMs: number | null = null;
  return (angleDeg, timeMs) => {
    enteredAtMs = angleDeg <= FOUND_ANGLE_DEG ? (enteredAtMs ?? timeMs) : null;
    return enteredAtMs !== null && timeMs - enteredAtMs >= FOUND_DWELL_MS;
  };
}
