import { KM_PER_AU } from 'astronomy-engine';
import { clamp } from 'es-toolkit';
import { vec2, vec3 } from 'gl-matrix';

import { BODIES, BODY_IDS, type BodyId } from '../../astronomy/bodies';
import type { SkyBody, RenderFrame } from '../skyLayer';
import { smoothstep } from '../smoothstep';

import { DISC_STYLES } from './discStyles';

const MAX_ZOOM = 16;
/** The view width for which `DiscStyle.radiusAtMaxZoom` is given, in points. */
const REFERENCE_WIDTH = 390;
/** The all-sky chart is far below 1×, and its Sun and Moon must still show as discs. */
const MIN_SIZE_ZOOM = 0.62;
/** The share of the gap between two true limbs that enlargement may fill. */
const MAX_GAP_FILL = 0.8;
/** An eclipse reaches full enlargement at this fraction of the separation at first contact. */
const FULL_ENLARGEMENT_SEPARATION = 0.85;

// Scratch space, by index in `RenderFrame.bodies`.
const trueRadii = new Float64Array(BODY_IDS.length);
const extraRadii = new Float64Array(BODY_IDS.length);
const extents = new Float64Array(BODY_IDS.length);
const enlargementShares = new Float64Array(BODY_IDS.length);
const SUN_INDEX = 0;
const MOON_INDEX = 1;

/** The cross-fade from a planet's star-like point (0) to its disc (1). */
export function getDiscOpacity(body: SkyBody): number {
  return body.id === 'sun' || body.id === 'moon' ? 1 : smoothstep(3, 7, body.drawnRadius);
}

function getEnlargedRadius(id: BodyId, frame: RenderFrame): number {
  const { radiusAtMaxZoom, zoomExponent } = DISC_STYLES[id];
  const { width, height } = frame.projection;
  const zoomRatio = Math.max(frame.scene.zoom, MIN_SIZE_ZOOM) / MAX_ZOOM;
  // Less than proportional, so that a thumbnail's Moon stays legible.
  const viewScale = Math.sqrt(Math.min(width, height) / REFERENCE_WIDTH);
  return radiusAtMaxZoom * zoomRatio ** zoomExponent * viewScale;
}

/** In points at the scale of the pointing axis, which is the smallest in the view. */
function getSeparation(first: SkyBody, second: SkyBody, frame: RenderFrame): number {
  return vec3.distance(first.direction, second.direction) * frame.projection.pointsPerRadian;
}

function limitPair(first: number, second: number, separation: number): void {
  const gap =
    separation - trueRadii[first]! * extents[first]! - trueRadii[second]! * extents[second]!;
  const growth = extraRadii[first]! * extents[first]! + extraRadii[second]! * extents[second]!;
  const share = growth > 0 ? clamp((MAX_GAP_FILL * gap) / growth, 0, 1) : 1;
  enlargementShares[first] = Math.min(enlargementShares[first]!, share);
  enlargementShares[second] = Math.min(enlargementShares[second]!, share);
}

/** Magnifies the Sun, the Moon and their separation alike, so that the covered share stays true. */
function magnifyEclipse(sun: SkyBody, moon: SkyBody, separationRatio: number): void {
  const fullScale = sun.drawnRadius / trueRadii[SUN_INDEX]!;
  const scale = 1 + (fullScale - 1) * smoothstep(1, FULL_ENLARGEMENT_SEPARATION, separationRatio);
  sun.drawnRadius = trueRadii[SUN_INDEX]! * scale;
  moon.drawnRadius = trueRadii[MOON_INDEX]! * scale;
  sun.isEnlarged = moon.isEnlarged = scale > 1;
  vec2.lerp(moon.screenPoint, sun.screenPoint, moon.screenPoint, scale);
}

/**
 * Writes `drawnRadius` and `isEnlarged` of every body. Discs are enlarged with zoom, but only so far
 * that no two overlap unless the real ones do.
 */
export function updateDrawnRadii(frame: RenderFrame): void {
  const { bodies, projection } = frame;
  for (let index = 0; index < bodies.length; index++) {
    const { id, distanceAu } = bodies[index]!;
    const angularRadiusRad = BODIES[id].equatorialRadiusKm / (distanceAu * KM_PER_AU);
    trueRadii[index] = angularRadiusRad * projection.pointsPerRadian;
    extraRadii[index] = Math.max(0, getEnlargedRadius(id, frame) - trueRadii[index]!);
    extents[index] = DISC_STYLES[id].extent;
    enlargementShares[index] = 1;
  }

  const sun = bodies[SUN_INDEX]!;
  const moon = bodies[MOON_INDEX]!;
  const separationRatio =
    getSeparation(sun, moon, frame) / (trueRadii[SUN_INDEX]! + trueRadii[MOON_INDEX]!);
  const isSolarEclipse = separationRatio < 1;
  if (isSolarEclipse) {
    // The pair is laid out as one body, which reaches as far as the Moon's outer limb.
    extents[SUN_INDEX] = 1.1 + 2.1 * separationRatio;
  }

  for (let first = 0; first < bodies.length; first++) {
    for (let second = first + 1; second < bodies.length; second++) {
      if (isSolarEclipse && (first === MOON_INDEX || second === MOON_INDEX)) continue;
      limitPair(first, second, getSeparation(bodies[first]!, bodies[second]!, frame));
    }
    const extraRadius = extraRadii[first]! * enlargementShares[first]!;
    bodies[first]!.drawnRadius = trueRadii[first]! + extraRadius;
    bodies[first]!.isEnlarged = extraRadius > 0;
  }
  if (isSolarEclipse) magnifyEclipse(sun, moon, separationRatio);
}
