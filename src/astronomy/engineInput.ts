import { AstroTime, Observer as EngineObserver } from 'astronomy-engine';
import { clamp } from 'es-toolkit';

import type { Observer } from './observer';

// astronomy-engine throws strings on bad input, so every call to it converts its arguments here.

/** The lower bound is that of the engine's atmosphere model; a poor GPS fix can exceed either. */
const ELEVATION_RANGE_M = [-500, 20_000] as const;

export function toEngineTime(timeMs: number): AstroTime {
  const date = new Date(timeMs);
  if (Number.isNaN(date.getTime())) {
    throw new RangeError(`timeMs must be a finite epoch instant, received ${timeMs}`);
  }
  return new AstroTime(date);
}

export function toEngineObserver({
  latitudeDeg,
  longitudeDeg,
  elevationM,
}: Observer): EngineObserver {
  if (!(Math.abs(latitudeDeg) <= 90)) {
    throw new RangeError(`latitudeDeg must be between -90 and 90, received ${latitudeDeg}`);
  }
  if (!(Math.abs(longitudeDeg) <= 180)) {
    throw new RangeError(`longitudeDeg must be between -180 and 180, received ${longitudeDeg}`);
  }
  if (!Number.isFinite(elevationM)) {
    throw new RangeError(`elevationM must be finite, received ${elevationM}`);
  }
  return new EngineObserver(latitudeDeg, longitudeDeg, clamp(elevationM, ...ELEVATION_RANGE_M));
}
