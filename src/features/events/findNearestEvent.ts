import { minBy } from 'es-toolkit';

import { listNextShowerPeaks } from '../../astronomy/events/showerPeaks';
import { MAXIMUM_YEAR } from '../../astronomy/supportedYears';
import { YEAR_MS } from '../../astronomy/units';
import { GLOBAL_EVENTS, type GlobalEvent } from '../../catalog/globalEvents';

/**
 * The event nearest to `timeMs`, which can come from a link and be any number. Past the end of the
 * bundled table, shower peaks are computed, because their alerts continue.
 */
export function findNearestEvent(timeMs: number): GlobalEvent {
  const targetMs = Math.min(timeMs || 0, Date.UTC(MAXIMUM_YEAR + 1, 0));
  const isPastTable = targetMs > GLOBAL_EVENTS.at(-1)!.timeMs;
  const events = isPastTable ? listNextShowerPeaks(targetMs - YEAR_MS / 2) : GLOBAL_EVENTS;
  return minBy(events, (event) => Math.abs(event.timeMs - targetMs))!;
}
