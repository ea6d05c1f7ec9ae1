import { KM_PER_AU } from 'astronomy-engine';
import { vec3 } from 'gl-matrix';

import { BODY_IDS, type BodyId, computeBodyState } from '../astronomy/bodies';
import { computeSeparationDeg } from '../astronomy/directions';
import { computeEclipsePhase } from '../astronomy/events/eclipsePhase';
import { computeSkyFrame, rotateEnuToJ2000, type SkyFrame } from '../astronomy/frames';
import type { Observer } from '../astronomy/observer';
import { HOUR_MS, MINUTE_MS } from '../astronomy/units';

/** The sky turns 15″ in this time, which is 0.4 points at 16×. */
const REFRESH_INTERVAL_MS = 1000;
/** The fastest planet moves 6″ among the stars in this time. */
const PLANET_TTL_MS = MINUTE_MS;
/** A planet older than this is recomputed at once, without waiting for its turn. */
const PLANET_MAX_AGE_MS = 6 * HOUR_MS;
const FIRST_PLANET_INDEX = 2;
const MAX_ECLIPSE_SEPARATION_DEG = 0.6;

interface BodyPosition {
  readonly id: BodyId;
  timeMs: number;
  /** Topocentric unit vector. */
  readonly directionJ2000: vec3;
  magnitude: number;
  distanceAu: number;
}

/** The slow astronomy behind a frame, kept between frames. */
export interface Ephemeris {
  skyFrame: SkyFrame;
  /** In the order of `BODY_IDS`. */
  readonly bodies: readonly BodyPosition[];
  /** The share of the Sun's disc that the Moon covers. */
  sunObscuration: number;
}

function refreshBody(body: BodyPosition, skyFrame: SkyFrame): void {
  const { direction, magnitude, distanceKm } = computeBodyState(body.id, skyFrame);
  rotateEnuToJ2000(body.directionJ2000, direction, skyFrame);
  body.timeMs = skyFrame.timeMs;
  body.magnitude = magnitude;
  body.distanceAu = distanceKm / KM_PER_AU;
}

function refreshSunAndMoon(ephemeris: Ephemeris): void {
  const { skyFrame, bodies } = ephemeris;
  const sun = bodies[0]!;
  const moon = bodies[1]!;
  refreshBody(sun, skyFrame);
  refreshBody(moon, skyFrame);
  ephemeris.sunObscuration =
    computeSeparationDeg(sun.directionJ2000, moon.directionJ2000) < MAX_ECLIPSE_SEPARATION_DEG
      ? computeEclipsePhase('moon', skyFrame.timeMs, skyFrame.observer).obscuration
      : 0;
}

/** Recomputes one expired planet, the oldest. Returns whether others are still expired. */
function refreshPlanets({ skyFrame, bodies }: Ephemeris): boolean {
  let oldestPlanet: BodyPosition | undefined;
  let oldestAgeMs = PLANET_TTL_MS;
  let expiredCount = 0;
  for (let index = FIRST_PLANET_INDEX; index < bodies.length; index++) {
    const planet = bodies[index]!;
    const ageMs = Math.abs(skyFrame.timeMs - planet.timeMs);
    if (ageMs > PLANET_MAX_AGE_MS) {
      refreshBody(planet, skyFrame);
    } else if (ageMs > PLANET_TTL_MS) {
      expiredCount++;
      if (ageMs > oldestAgeMs) {
        oldestPlanet = planet;
        oldestAgeMs = ageMs;
      }
    }
  }
  if (oldestPlanet) refreshBody(oldestPlanet, skyFrame);
  return expiredCount > 1;
}

export function createEphemeris(timeMs: number, observer: Observer): Ephemeris {
  const bodies = BODY_IDS.map((id) => ({
    id,
    timeMs: -Infinity,
    directionJ2000: vec3.create(),
    magnitude: 0,
    distanceAu: 0,
  }));
  const ephemeris = { skyFrame: computeSkyFrame(timeMs, observer), bodies, sunObscuration: 0 };
  refreshSunAndMoon(ephemeris);
  refreshPlanets(ephemeris);
  return ephemeris;
}

/**
 * Brings `ephemeris` to `timeMs`. While time is scrubbed the planets take turns, which keeps the
 * frame short; it returns true until all of them have caught up.
 */
export function updateEphemeris(ephemeris: Ephemeris, timeMs: number, observer: Observer): boolean {
  const { skyFrame } = ephemeris;
  if (skyFrame.observer !== observer || Math.abs(timeMs - skyFrame.timeMs) >= REFRESH_INTERVAL_MS) {
    ephemeris.skyFrame = computeSkyFrame(timeMs, observer);
    refreshSunAndMoon(ephemeris);
  }
  return refreshPlanets(ephemeris);
}
