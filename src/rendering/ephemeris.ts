import { GeoVector, Illumination, ObserverVector } from 'astronomy-engine';
import { vec3 } from 'gl-matrix';

import { BODIES, BODY_IDS, type BodyId } from '../astronomy/bodies';
import { computeSeparationDeg } from '../astronomy/directions';
import { toEngineObserver, toEngineTime } from '../astronomy/engineInput';
import { computeEclipsePhase } from '../astronomy/events/eclipsePhase';
import { computeSkyFrame, type SkyFrame } from '../astronomy/frames';
import type { Observer } from '../astronomy/observer';
import { HOUR_MS } from '../astronomy/units';

/** The sky turns 15″ in this time, which is 0.4 points at 16×. */
const REFRESH_INTERVAL_MS = 1000;
/** Between samples this far apart, a straight line is within 2″ of the body's path. */
const MOON_SAMPLE_INTERVAL_MS = HOUR_MS;
const PLANET_SAMPLE_INTERVAL_MS = 3 * HOUR_MS;
const MAGNITUDE_TTL_MS = 12 * HOUR_MS;
/** Slightly more than the separation of the Sun and the Moon at first contact. */
const ECLIPSE_SEPARATION_DEG = 0.6;

interface BodyPosition {
  readonly id: BodyId;
  /** Airless, topocentric East-North-Up unit vector. */
  readonly direction: vec3;
  distanceAu: number;
  magnitude: number;
  magnitudeTimeMs: number;
  /** `startAu` is the geocentric J2000 position at this many sample intervals since the epoch. */
  sampleIndex: number;
  startAu: vec3;
  endAu: vec3;
}

/** The slow astronomy behind a frame, kept between frames. */
export interface Ephemeris {
  skyFrame: SkyFrame;
  /** From Earth's centre to the observer, in East-North-Up, where it does not change with time. */
  observerAu: vec3;
  /** In the order of `BODY_IDS`. */
  readonly bodies: readonly BodyPosition[];
  /** The share of the Sun's disc that the Moon covers. */
  sunObscuration: number;
}

function computeObserverAu({ timeMs, observer, j2000ToEnu }: SkyFrame): vec3 {
  const { x, y, z } = ObserverVector(toEngineTime(timeMs), toEngineObserver(observer), false);
  return vec3.transformMat3(vec3.create(), [x, y, z], j2000ToEnu);
}

function getSampleIntervalMs(id: BodyId): number {
  return id === 'moon' ? MOON_SAMPLE_INTERVAL_MS : PLANET_SAMPLE_INTERVAL_MS;
}

function computeSampleAu(id: BodyId, sampleIndex: number): vec3 {
  const time = toEngineTime(sampleIndex * getSampleIntervalMs(id));
  const { x, y, z } = GeoVector(BODIES[id].engineBody, time, true);
  return vec3.fromValues(x, y, z);
}

/** A neighbouring interval shares one of its two samples with the current one. */
function moveSamples(body: BodyPosition, sampleIndex: number): void {
  const { id, startAu, endAu } = body;
  const stepCount = sampleIndex - body.sampleIndex;
  body.startAu = stepCount === 1 ? endAu : computeSampleAu(id, sampleIndex);
  body.endAu = stepCount === -1 ? startAu : computeSampleAu(id, sampleIndex + 1);
  body.sampleIndex = sampleIndex;
}

/** Interpolates between samples, so that scrubbed time seldom evaluates the orbital series. */
function refreshBody(body: BodyPosition, { skyFrame, observerAu }: Ephemeris): void {
  const { id, direction } = body;
  const { timeMs } = skyFrame;
  const samplePosition = timeMs / getSampleIntervalMs(id);
  const sampleIndex = Math.floor(samplePosition);
  if (sampleIndex !== body.sampleIndex) moveSamples(body, sampleIndex);
  vec3.lerp(direction, body.startAu, body.endAu, samplePosition - sampleIndex);
  vec3.transformMat3(direction, direction, skyFrame.j2000ToEnu);
  vec3.subtract(direction, direction, observerAu);
  body.distanceAu = vec3.length(direction);
  vec3.scale(direction, direction, 1 / body.distanceAu);
  if (Math.abs(timeMs - body.magnitudeTimeMs) > MAGNITUDE_TTL_MS) {
    body.magnitude = Illumination(BODIES[id].engineBody, toEngineTime(timeMs)).mag;
    body.magnitudeTimeMs = timeMs;
  }
}

function refreshBodies(ephemeris: Ephemeris): void {
  const { skyFrame, bodies } = ephemeris;
  for (let index = 0; index < bodies.length; index++) refreshBody(bodies[index]!, ephemeris);
  const separationDeg = computeSeparationDeg(bodies[0]!.direction, bodies[1]!.direction);
  ephemeris.sunObscuration =
    separationDeg < ECLIPSE_SEPARATION_DEG
      ? computeEclipsePhase('moon', skyFrame.timeMs, skyFrame.observer).obscuration
      : 0;
}

export function createEphemeris(timeMs: number, observer: Observer): Ephemeris {
  const skyFrame = computeSkyFrame(timeMs, observer);
  const bodies = BODY_IDS.map((id) => ({
    id,
    direction: vec3.create(),
    distanceAu: 0,
    magnitude: 0,
    magnitudeTimeMs: -Infinity,
    sampleIndex: -Infinity,
    startAu: vec3.create(),
    endAu: vec3.create(),
  }));
  const ephemeris = {
    skyFrame,
    observerAu: computeObserverAu(skyFrame),
    bodies,
    sunObscuration: 0,
  };
  refreshBodies(ephemeris);
  return ephemeris;
}

/** Brings `ephemeris` to within `REFRESH_INTERVAL_MS` of `timeMs`. */
export function updateEphemeris(ephemeris: Ephemeris, timeMs: number, observer: Observer): void {
  const isSameObserver = ephemeris.skyFrame.observer === observer;
  if (isSameObserver && Math.abs(timeMs - ephemeris.skyFrame.timeMs) < REFRESH_INTERVAL_MS) return;
  ephemeris.skyFrame = computeSkyFrame(timeMs, observer);
  if (!isSameObserver) ephemeris.observerAu = computeObserverAu(ephemeris.skyFrame);
  refreshBodies(ephemeris);
}
