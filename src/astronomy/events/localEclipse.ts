import type { Observer } from '../observer';
import type { SlicedTask } from '../slices';
import type { Crossing } from '../twilight';
import { HOUR_MS } from '../units';

import { computeEclipsePhase, type EclipsePhase, type Occulter } from './eclipsePhase';
import { findBoundaryTimeMs, findMinimumTimeMs } from './timeSearch';

export type EclipseKind = 'penumbral' | 'partial' | 'annular' | 'total';

export type ContactName = 'partialBegin' | 'centralBegin' | 'peak' | 'centralEnd' | 'partialEnd';

/** An eclipse of which some part happens above one observer's horizon. */
export interface LocalEclipse {
  occulter: Occulter;
  /** Chronological, whether or not they are above the horizon. */
  contacts: (EclipsePhase & { name: ContactName })[];
  /** The deepest phase above the horizon: the peak, or else the instant of rising or setting. */
  bestPhase: EclipsePhase;
  /** The phases that are shown as a sequence: two before the peak, the peak, and two after it. */
  sequence: EclipsePhase[];
}

/** The airless altitude of the centre when the refracted upper limb touches the horizon. */
const HORIZON_ALTITUDE_DEG = -50 / 60;
/** Bounds the time from the greatest eclipse to a local peak, and from that to a contact. */
const SEARCH_RADIUS_MS = 3.5 * HOUR_MS;
/** Shares of the time from the peak to the first (negative) or last contact. */
const SEQUENCE_PROGRESS = [-0.72, -0.36, 0, 0.36, 0.72];

export function isAboveHorizon(phase: EclipsePhase): boolean {
  return phase.altitudeDeg > HORIZON_ALTITUDE_DEG;
}

function isPartial({ separation, occulterRadius }: EclipsePhase): boolean {
  return separation < occulterRadius + 1;
}

function isCentral({ separation, occulterRadius }: EclipsePhase): boolean {
  return separation < Math.abs(occulterRadius - 1);
}

export function classifyPhase(occulter: Occulter, phase: EclipsePhase): EclipseKind {
  if (occulter === 'penumbra') return 'penumbral';
  if (!isCentral(phase)) return 'partial';
  return phase.occulterRadius > 1 ? 'total' : 'annular';
}

/** The local circumstances of the eclipse that is greatest at `greatestTimeMs`, if it is seen. */
export function* findLocalEclipse(
  occulter: Occulter,
  greatestTimeMs: number,
  observer: Observer,
): SlicedTask<LocalEclipse | null> {
  const computePhase = (timeMs: number) => computeEclipsePhase(occulter, timeMs, observer);
  const peakMs = yield* findMinimumTimeMs((timeMs) => computePhase(timeMs).separation, {
    startMs: greatestTimeMs - SEARCH_RADIUS_MS,
    endMs: greatestTimeMs + SEARCH_RADIUS_MS,
  });
  const peak = { ...computePhase(peakMs), name: 'peak' as const };
  if (!isPartial(peak)) return null;

  function* findContact(name: ContactName, condition: typeof isPartial, direction: -1 | 1) {
    const outsideMs = peakMs + direction * SEARCH_RADIUS_MS;
    const holdsAt = (timeMs: number) => condition(computePhase(timeMs));
    return { ...computePhase(yield* findBoundaryTimeMs(holdsAt, peakMs, outsideMs)), name };
  }

  const begin = yield* findContact('partialBegin', isPartial, -1);
  const end = yield* findContact('partialEnd', isPartial, 1);
  const visibleContact = [peak, begin, end].find(isAboveHorizon);
  if (!visibleContact) return null;

  const isUpAt = (timeMs: number) => isAboveHorizon(computePhase(timeMs));
  const bestPhase = computePhase(yield* findBoundaryTimeMs(isUpAt, visibleContact.timeMs, peakMs));
  const innerContacts = isCentral(peak)
    ? [
        yield* findContact('centralBegin', isCentral, -1),
        peak,
        yield* findContact('centralEnd', isCentral, 1),
      ]
    : [peak];
  const sequence = SEQUENCE_PROGRESS.map((progress) => {
    const halfDurationMs = progress < 0 ? peakMs - begin.timeMs : end.timeMs - peakMs;
    return computePhase(Math.round(peakMs + progress * halfDurationMs));
  });
  return { occulter, contacts: [begin, ...innerContacts, end], bestPhase, sequence };
}

/** What cuts the eclipse short when its peak is below the horizon; null when the peak is seen. */
export function getHorizonCrossing({ contacts, bestPhase }: LocalEclipse): Crossing | null {
  const peak = contacts.find(({ name }) => name === 'peak')!;
  if (isAboveHorizon(peak)) return null;
  return bestPhase.timeMs < peak.timeMs ? 'setting' : 'rising';
}
