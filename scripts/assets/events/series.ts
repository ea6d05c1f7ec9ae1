import type { AstroTime } from 'astronomy-engine';

import { toEngineTime } from '../../../src/astronomy/engineInput';
import type { TimeInterval } from '../../../src/astronomy/twilight';
import { DAY_MS } from '../../../src/astronomy/units';

/** Shorter than the time between two events of any one series. */
const RESTART_DELAY_MS = 10 * DAY_MS;

/** Every event in `interval`, given a search for the first one after an instant. */
export function collectSeries<Event extends { timeMs: number }>(
  interval: TimeInterval,
  findNext: (start: AstroTime) => Event,
): Event[] {
  const events: Event[] = [];
  let event = findNext(toEngineTime(interval.startMs));
  while (event.timeMs < interval.endMs) {
    events.push(event);
    event = findNext(toEngineTime(event.timeMs + RESTART_DELAY_MS));
  }
  return events;
}
