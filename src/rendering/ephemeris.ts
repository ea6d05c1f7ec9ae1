import { Equator, Illumination } from 'astronomy-engine';
import { vec3 } from 'gl-matrix';

import { BODIES, BODY_IDS, type BodyId } from '../astronomy/bodies';
import { computeSeparationDeg } from '../astronomy/directions';
import { toEngineObserver, toEngineTime } from '../astronomy/engineInput';
import { computeEclipsePhase } from '../astronomy/events/eclipsePhase';
import { computeSkyFrame, type SkyFrame } from '../astronomy/frames';
import type { Observer } from '../astronomy/observer';
import { HOUR_MS, MINUTE_MS } from '../astronomy/units';

/** The sky turns 15″ in this time, which is 0.4 points at 16×. */
const REFRESH_INTERVAL_MS = 1000;
/** Apart from the Moon, no body moves more than 6″ among the stars in this time. */
const BODY_TTL_MS = MINUTE_MS;
/** A body older than this is recomputed at once, without waiting for its turn. */
const BODY_MAX_AGE_MS = 6 * HOUR_MS;
const MAGNITUDE_TTL_MS = 6 * HOUR_MS;
/** First contact, plus what the Sun can move within `BODY_MAX_AGE_MS`. */
const ECLIPSE_SEPARATION_DEG = 0.85;

interface BodyPosition {
  readonly id: BodyId;
  timeMs: number;
  /** Topocentric unit vector. */
  readonly directionJ2000: vec3;
  distanceAu: number;
  magnitude: number;
  magnitudeTimeMs: number;
}

/** The slow astronomy behind a frame, kept between frames. */
export interface Ephemeris {
  skyFrame: SkyFrame;
  /** In the order of `BODY_IDS`. */
  readonly bodies: readonly BodyPosition[];
  /** The share of the Sun's disc that the Moon covers. */
  sunObscuration: number;
}

/** Unlike `computeBodyState`, this leaves out the phase and the constellation, which triple the cost. */
function refreshBody(body: BodyPosition, { timeMs, observer }: SkyFrame): void {
  const { engineBody } = BODIES[body.id];
  const time = toEngineTime(timeMs);
  const { vec, dist } = Equator(engineBody, time, toEngineObserver(observer), false, true);
  vec3.set(body.directionJ2000, vec.x / dist, vec.y / dist, vec.z / dist);
  body.distanceAu = dist;
  body.timeMs = timeMs;
  if (Math.abs(timeMs - body.magnitudeTimeMs) > MAGNITUDE_TTL_MS) {
    body.magnitude = Illumination(engineBody, time).mag;
    body.magnitudeTimeMs = timeMs;
  }
}

/** Recomputes the expired body that is oldest. Returns whether others are still expired. */
function refreshOldestBody({ skyFrame, bodies }: Ephemeris): boolean {
  let oldestBody: BodyPosition | undefined;
  let oldestAgeMs = BODY_TTL_MS;
  let expiredCount = 0;
  for (let index = 0; index < bodies.length; index++) {
    const body = bodies[index]!;
    const ageMs = Math.abs(skyFrame.timeMs - body.timeMs);
    if (ageMs > BODY_MAX_AGE_MS) {
      refreshBody(body, skyFrame);
    } else if (ageMs > BODY_TTL_MS) {
      expiredCount++;
      if (ageMs > oldestAgeMs) {
        oldestBody = body;
        oldestAgeMs = ageMs;
      }
    }
  }
  if (oldestBody) refreshBody(oldestBody, skyFrame);
  return expiredCount > 1;
}

function refreshEclipse(ephemeris: Ephemeris): void {
  const { skyFrame, bodies } = ephemeris;
  const sun = bodies[0]!;
  ephemeris.sunObscuration = 0;
  if (
    computeSeparationDeg(sun.directionJ2000, bodies[1]!.directionJ2000) < ECLIPSE_SEPARATION_DEG
  ) {
    refreshBody(sun, skyFrame);
    const phase = computeEclipsePhase('moon', skyFrame.timeMs, skyFrame.observer);
    ephemeris.sunObscuration = phase.obscuration;
  }
}

export function createEphemeris(timeMs: number, observer: Observer): Ephemeris {
  const bodies = BODY_IDS.map((id) => ({
    id,
    timeMs: -Infinity,
    directionJ2000: vec3.create(),
    distanceAu: 0,
    magnitude: 0,
    magnitudeTimeMs: -Infinity,
  }));
  const ephemeris = { skyFrame: computeSkyFrame(timeMs, observer), bodies, sunObscuration: 0 };
  refreshOldestBody(ephemeris);
  refreshEclipse(ephemeris);
  return ephemeris;
}

/**
 * Brings `ephemeris` to `timeMs`. While time is scrubbed, the Sun and the planets take turns, which
 * keeps the frame short; it returns true until all of them have caught up.
 */
export function updateEphemeris(ephemeris: Ephemeris, timeMs: number, observer: Observer): boolean {
  const { skyFrame } = ephemeris;
  if (skyFrame.observer === observer && Math.abs(timeMs - skyFrame.timeMs) < REFRESH_INTERVAL_MS) {
    return refreshOldestBody(ephemeris);
  }
  if (skyFrame.observer !== observer) {
    for (const body of ephemeris.bodies) body.timeMs = -Infinity;
  }
  ephemeris.skyFrame = computeSkyFrame(timeMs, observer);
  refreshBody(ephemeris.bodies[1]!, ephemeris.skyFrame);
  const isCatchingUp = refreshOldestBody(ephemeris);
  refreshEclipse(ephemeris);
  return isCatchingUp;
}
