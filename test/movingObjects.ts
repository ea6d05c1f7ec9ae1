import { writeDirection } from '../src/astronomy/directions';

/** A satellite or aircraft that stays at one altitude and turns `rateDegPerSec` in azimuth. */
export function createMovingObject({
  kind = 'satellite',
  name = 'ISS',
  azimuthDeg,
  altitudeDeg,
  startTimeMs = 0,
  rateDegPerSec = 0,
  magnitude = 2,
  isLabelled = true,
}) {
  return {
    id: `${kind}-${name}`,
    kind,
    name: { en: name, tr: name },
    isLabelled,
    writeDirection(out, timeMs) {
      writeDirection(
        out,
        azimuthDeg + (rateDegPerSec * (timeMs - startTimeMs)) / 1000,
        altitudeDeg,
      );
      return magnitude;
    },
  };
}
