import { GLOBAL_EVENTS, type GlobalEclipse, type GlobalEvent } from '../../catalog/globalEvents';
import { METEOR_SHOWERS } from '../../catalog/showers';
import type { Observer } from '../observer';
import { toApparentAltitudeDeg } from '../refraction';
import type { SlicedTask } from '../slices';
import { DAY_MS, HOUR_MS } from '../units';

import { classifyPhase, findLocalEclipse } from './localEclipse';
import { findPlanetEvent } from './planetEvent';
import { findShowerEvent } from './showerEvent';
import type { EclipseEvent, EventConditions, SkyEvent } from './skyEvent';

export const EVENT_FILTERS = ['highlights', 'eclipses', 'meteors', 'planets'] as const;

export type EventFilter = (typeof EVENT_FILTERS)[number];

const FILTER_BY_KIND: Record<GlobalEvent['kind'], EventFilter> = {
  solarEclipse: 'eclipses',
  lunarEclipse: 'eclipses',
  shower: 'meteors',
  opposition: 'planets',
  elongation: 'planets',
  conjunction: 'planets',
};

/** The least covered share of the disc that the eye notices. */
const MIN_OBSCURATION = { moon: 0.005, umbra: 0.005, penumbra: 0.7 };
/** An event stays listed for this long after its best moment. */
const GRACE_PERIOD_MS = 3 * HOUR_MS;
const HIGHLIGHT_LIMITS = { minDarkSiteRate: 40, maxMagnitude: 0.6, minAltitudeDeg: 14 };

function* findEclipseEvent(
  event: GlobalEclipse,
  observer: Observer,
): SlicedTask<EclipseEvent | null> {
  const shadow = event.eclipseKind === 'penumbral' ? 'penumbra' : 'umbra';
  const occulter = event.kind === 'solarEclipse' ? 'moon' : shadow;
  const local = yield* findLocalEclipse(occulter, event.timeMs, observer);
  if (!local || local.bestPhase.obscuration < MIN_OBSCURATION[occulter]) return null;
  const { timeMs, azimuthDeg, altitudeDeg } = local.bestPhase;
  return {
    ...event,
    local,
    visibleKind: classifyPhase(occulter, local.bestPhase),
    viewing: {
      timeMs,
      objectId: occulter === 'moon' ? 'sun' : 'moon',
      azimuthDeg,
      altitudeDeg: Math.max(0, toApparentAltitudeDeg(altitudeDeg)),
    },
  };
}

/** The event as one observer sees it, or null if it cannot be seen from there. */
export function findLocalEvent(
  event: GlobalEvent,
  conditions: EventConditions,
): SlicedTask<SkyEvent | null> {
  switch (event.kind) {
    case 'solarEclipse':
    case 'lunarEclipse':
      return findEclipseEvent(event, conditions.observer);
    case 'shower':
      return findShowerEvent(event, conditions);
    default:
      return findPlanetEvent(event, conditions.observer);
  }
}

export function isEclipseEvent(event: SkyEvent): event is EclipseEvent {
  return 'local' in event;
}

/** Rules out what it can before the costly local circumstances are computed. */
function canMatchFilter(event: GlobalEvent, filter: EventFilter): boolean {
  if (filter !== 'highlights') return filter === FILTER_BY_KIND[event.kind];
  if (event.kind === 'lunarEclipse') return event.eclipseKind !== 'penumbral';
  if (event.kind !== 'shower') return true;
  return METEOR_SHOWERS.some(
    ({ id, peakZhr }) => id === event.showerId && peakZhr >= HIGHLIGHT_LIMITS.minDarkSiteRate,
  );
}

function isHighlight(event: SkyEvent): boolean {
  if (isEclipseEvent(event)) return true;
  if (event.kind === 'shower') return event.darkSiteRate >= HIGHLIGHT_LIMITS.minDarkSiteRate;
  return (
    event.magnitude <= HIGHLIGHT_LIMITS.maxMagnitude &&
    event.viewing.altitudeDeg >= HIGHLIGHT_LIMITS.minAltitudeDeg
  );
}

/**
 * Calls `onEvent` with each event of `filter` that is still to come, in chronological order.
 * `cache` holds earlier results for the same `conditions`, and receives new ones.
 */
export function* searchEvents(
  query: { nowMs: number; filter: EventFilter; conditions: EventConditions },
  cache: Map<GlobalEvent, SkyEvent | null>,
  onEvent: (event: SkyEvent) => void,
): SlicedTask<void> {
  const { nowMs, filter, conditions } = query;
  for (const globalEvent of GLOBAL_EVENTS) {
    if (globalEvent.timeMs < nowMs - DAY_MS) continue;
    if (!canMatchFilter(globalEvent, filter)) continue;
    if (!cache.has(globalEvent)) {
      cache.set(globalEvent, yield* findLocalEvent(globalEvent, conditions));
      yield;
    }
    const event = cache.get(globalEvent);
    if (!event || event.viewing.timeMs + GRACE_PERIOD_MS < nowMs) continue;
    if (filter !== 'highlights' || isHighlight(event)) onEvent(event);
  }
}
