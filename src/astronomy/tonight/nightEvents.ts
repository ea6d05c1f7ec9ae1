import type { Observer } from '../observer';
import type { SlicedTask } from '../slices';
import {
  ASTRONOMICAL_TWILIGHT_DEG,
  CIVIL_TWILIGHT_DEG,
  findHorizonCrossing,
  findSunCrossing,
  type TimeInterval,
} from '../twilight';
import { DAY_MS, MINUTE_MS } from '../units';

/** Each is null when it does not happen in this night. */
export interface NightEvents {
  /** The end of civil twilight, which may be in the past. */
  duskMs: number | null;
  /** The end of astronomical twilight. */
  fullDarknessMs: number | null;
  /** The start of civil twilight. */
  dawnMs: number | null;
  moonriseMs: number | null;
  moonsetMs: number | null;
}

export function* findNightEvents(night: TimeInterval, observer: Observer): SlicedTask<NightEvents> {
  // An interval that ends before it starts is searched backwards.
  const precedingDay = { startMs: night.startMs + MINUTE_MS, endMs: night.startMs - DAY_MS };
  const duskMs = findSunCrossing(CIVIL_TWILIGHT_DEG, 'setting', precedingDay, observer);
  yield;
  const wholeNight = { startMs: duskMs ?? night.startMs, endMs: night.endMs };
  const fullDarknessMs = findSunCrossing(
    ASTRONOMICAL_TWILIGHT_DEG,
    'setting',
    wholeNight,
    observer,
  );
  yield;
  const moonriseMs = findHorizonCrossing('moon', 'rising', wholeNight, observer);
  yield;
  const moonsetMs = findHorizonCrossing('moon', 'setting', wholeNight, observer);
  yield;
  const dawnMs = night.endMs - night.startMs < DAY_MS ? night.endMs : null;
  return { duskMs, fullDarknessMs, dawnMs, moonriseMs, moonsetMs };
}
