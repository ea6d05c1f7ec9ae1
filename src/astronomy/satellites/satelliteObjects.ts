import { vec3 } from 'gl-matrix';

import { createLocalFrame, type LocalFrame, writeLocalOffset } from '../earthFixedFrame';
import type { MovingObject } from '../movingObject';
import type { Observer } from '../observer';
import type { SlicedTask } from '../slices';

import { computeSunlitFraction, computeSunlitMagnitude, createSunTracker } from './illumination';
import { createOrbit, type Orbit, propagateOrbit } from './orbit';
import { classifyElementAge, type OrbitalElements } from './orbitalElements';
import { getSatelliteId, getSatelliteName, hasCommonName } from './satelliteNames';

const MAX_PROPAGATIONS_PER_FRAME = 20;
/** A straight line leaves a low orbit by 4 m in this time: 2 arcseconds from below. */
const REFRESH_INTERVAL_MS = 1000;
const BELOW_HORIZON_REFRESH_INTERVAL_MS = 10_000;
/** An older keyframe, as after a jump of the clock, is replaced whatever the frame's count. */
const MAX_KEYFRAME_AGE_MS = 20_000;
/** A satellite this far below the horizon plane cannot rise before its next refresh. */
const HORIZON_MARGIN_KM = 100;
const SATELLITES_PER_YIELD = 5;

/** One propagation, from which the frames around it are derived. */
interface Keyframe {
  timeMs: number;
  refreshIntervalMs: number;
  /** East-North-Up. */
  offsetKm: vec3;
  velocityKmPerMs: vec3;
  sunlitMagnitude: number;
  sunlitFraction: number;
  sunlitFractionPerMs: number;
}

interface SharedContext {
  frame: LocalFrame;
  getSunDirection: (timeMs: number) => vec3;
  /** The calls of one frame are recognised by their equal `timeMs`. */
  frameTimeMs: number;
  propagationCount: number;
}

function computeKeyframe(orbit: Orbit, timeMs: number, context: SharedContext): Keyframe {
  const { frame, getSunDirection } = context;
  // A satellite that has re-entered rests at the Earth's centre, below every horizon.
  const { positionKm, velocityKmPerSec } = propagateOrbit(orbit, timeMs) ?? {
    positionKm: vec3.create(),
    velocityKmPerSec: vec3.create(),
  };
  const sunDirection = getSunDirection(timeMs);
  const offsetKm = writeLocalOffset([0, 0, 0], positionKm, frame);
  const velocity = vec3.transformMat3([0, 0, 0], velocityKmPerSec, frame.earthFixedToEnu);
  const sunlitFraction = computeSunlitFraction(positionKm, sunDirection);
  const nextSecondKm = vec3.add([0, 0, 0], positionKm, velocityKmPerSec);

  return {
    timeMs,
    refreshIntervalMs:
      offsetKm[2] < -HORIZON_MARGIN_KM ? BELOW_HORIZON_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS,
    offsetKm,
    velocityKmPerMs: vec3.scale(velocity, velocity, 1 / 1000),
    sunlitMagnitude: computeSunlitMagnitude(
      orbit.elements.noradId,
      offsetKm,
      vec3.transformMat3([0, 0, 0], sunDirection, frame.earthFixedToEnu),
    ),
    sunlitFraction,
    sunlitFractionPerMs:
      (computeSunlitFraction(nextSecondKm, sunDirection) - sunlitFraction) / 1000,
  };
}

function reservePropagation(context: SharedContext, timeMs: number): boolean {
  if (context.frameTimeMs !== timeMs) {
    context.frameTimeMs = timeMs;
    context.propagationCount = 0;
  }
  context.propagationCount += 1;
  return context.propagationCount <= MAX_PROPAGATIONS_PER_FRAME;
}

function createSatelliteObject(
  elements: OrbitalElements,
  nowMs: number,
  context: SharedContext,
): MovingObject {
  const orbit = createOrbit(elements);
  let keyframe = computeKeyframe(orbit, nowMs, context);

  return {
    id: getSatelliteId(elements.noradId),
    kind: 'satellite',
    name: getSatelliteName(elements),
    isLabelled: hasCommonName(elements.noradId),
    writeDirection(out, timeMs) {
      const ageMs = Math.abs(timeMs - keyframe.timeMs);
      if (
        ageMs > keyframe.refreshIntervalMs &&
        (reservePropagation(context, timeMs) || ageMs > MAX_KEYFRAME_AGE_MS)
      ) {
        keyframe = computeKeyframe(orbit, timeMs, context);
      }

      const elapsedMs = timeMs - keyframe.timeMs;
      vec3.normalize(
        out,
        vec3.scaleAndAdd(out, keyframe.offsetKm, keyframe.velocityKmPerMs, elapsedMs),
      );
      const sunlitFraction = keyframe.sunlitFraction + keyframe.sunlitFractionPerMs * elapsedMs;
      if (sunlitFraction >= 1) return keyframe.sunlitMagnitude;
      return sunlitFraction > 0
        ? keyframe.sunlitMagnitude - 2.5 * Math.log10(sunlitFraction)
        : Infinity;
    },
  };
}

/**
 * Builds the sky's satellites, without those whose elements have expired. Together they run at
 * most 20 propagations in a frame; only a propagation allocates.
 */
export function* createSatelliteObjects(
  satellites: readonly OrbitalElements[],
  observer: Observer,
  nowMs: number,
): SlicedTask<MovingObject[]> {
  const context: SharedContext = {
    frame: createLocalFrame(observer),
    getSunDirection: createSunTracker(),
    frameTimeMs: nowMs,
    propagationCount: 0,
  };
  const objects: MovingObject[] = [];
  for (const elements of satellites) {
    if (classifyElementAge(elements, nowMs) === 'expired') continue;
    objects.push(createSatelliteObject(elements, nowMs, context));
    if (objects.length % SATELLITES_PER_YIELD === 0) yield;
  }
  return objects;
}
