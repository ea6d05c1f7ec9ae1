import { mat3, vec2, vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from '../../astronomy/units';
import { getStarTable } from '../../catalog/stars';
import { unprojectPoint } from '../projection';
import type { RenderFrame } from '../skyLayer';
import {
  computeStarRadius,
  findStarsInCone,
  getFigureStarIndexes,
  projectStar,
} from '../starField';

import { createConstellationFinder } from './highlightedFigure';
import { isCoveredByGround, type SkyContents } from './skyContents';
import { isFigure, type TrackedObject } from './trackedObject';

/** At 1×; it is divided by the zoom. */
const HIT_RADIUS_RAD = 3 * RADIANS_PER_DEGREE;
/** Covers refraction, proper motion and a bright star's radius, which the search cone ignores. */
const SEARCH_MARGIN_RAD = 0.9 * RADIANS_PER_DEGREE;
/** The ring keeps its object out to this multiple of the radius. */
const RELEASE_RADIUS_RATIO = 1.25;

// The ring ranks objects by magnitude, adjusted by these amounts.
const PREVIOUS_OBJECT_BONUS = 0.3;
const EDGE_OF_RING_PENALTY = 2;
const DEEP_SKY_PENALTY = 1;
const SOUGHT_OBJECT_MAGNITUDE = -30;
// However faint, a marked object ranks at least as high as a star of these magnitudes.
const MARKED_OBJECT_MAGNITUDE = 2;
const DEEP_SKY_MAGNITUDE = 2.9;

/** At 1× the ring always holds some faint star, so it would never name a constellation. */
const RING_STAR_LIMIT_AT_1X = 4.5;

/** Stars this bright can be found even when the dusk is too bright to show them. */
const ALWAYS_NAMED_MAGNITUDE = 2.1;

const starIndexes = new Uint16Array(128);
const searchDirection = vec3.create();
const enuToJ2000 = mat3.create();
const starPoint = vec2.create();
const findCenteredConstellation = createConstellationFinder();

function getHitRadius({ projection, scene }: RenderFrame): number {
  return (HIT_RADIUS_RAD / scene.zoom) * projection.pointsPerRadian;
}

function findStarsNear(frame: RenderFrame, x: number, y: number, maxMagnitude: number): number {
  unprojectPoint(searchDirection, frame.projection, x, y);
  mat3.transpose(enuToJ2000, frame.skyFrame.j2000ToEnu);
  vec3.transformMat3(searchDirection, searchDirection, enuToJ2000);
  const radiusRad = (RELEASE_RADIUS_RATIO * HIT_RADIUS_RAD) / frame.scene.zoom + SEARCH_MARGIN_RAD;
  return findStarsInCone(starIndexes, searchDirection, Math.cos(radiusRad), maxMagnitude);
}

/** From (`x`, `y`) to a star's drawn edge, or Infinity if daylight, dusk or the Moon hides it. */
function measureToStar(frame: RenderFrame, starIndex: number, x: number, y: number): number {
  const magnitude = getStarTable().magnitude[starIndex]!;
  const isMarkedByDay = frame.daylightFactor > 0.5 && getFigureStarIndexes().has(starIndex);
  if (magnitude > Math.max(frame.faintestStarMagnitude, ALWAYS_NAMED_MAGNITUDE) && !isMarkedByDay)
    return Infinity;
  projectStar(starPoint, starIndex, frame);
  const moon = frame.bodies[1]!;
  if (vec2.distance(starPoint, moon.screenPoint) < moon.drawnRadius) return Infinity;
  return (
    Math.hypot(starPoint[0] - x, starPoint[1] - y) - computeStarRadius(magnitude, frame.scene.zoom)
  );
}

/** From (`x`, `y`) to an object's drawn edge, negative inside it. A line figure has no edge. */
function measureToObject(object: TrackedObject, x: number, y: number): number {
  if (isFigure(object.source)) return Infinity;
  // A deep-sky object is measured from its centre, so that the stars in it can still be picked.
  const radius =
    object.source.kind === 'deepSky' ? Math.min(object.drawnRadius, 5) : object.drawnRadius;
  return Math.hypot(object.x - x, object.y - y) - radius;
}

/** The id of the drawn object whose edge is nearest to (`x`, `y`) and within 3° / zoom. */
export function findTappedObject(
  contents: SkyContents,
  frame: RenderFrame,
  x: number,
  y: number,
): string | null {
  let nearestObject: TrackedObject | undefined;
  let nearestDistance = getHitRadius(frame);
  for (let index = 0; index < contents.objectCount; index++) {
    const object = contents.objects[index]!;
    const distance = measureToObject(object, x, y);
    if (distance < nearestDistance && !object.isHidden) {
      nearestObject = object;
      nearestDistance = distance;
    }
  }
  const isOnGround = isCoveredByGround(
    contents,
    unprojectPoint(searchDirection, frame.projection, x, y),
  );
  const starCount = isOnGround ? 0 : findStarsNear(frame, x, y, Infinity);
  for (let index = 0; index < starCount; index++) {
    const distance = measureToStar(frame, starIndexes[index]!, x, y);
    if (distance < nearestDistance) {
      nearestObject = contents.registry.getStarObject(starIndexes[index]!);
      nearestDistance = distance;
    }
  }
  return nearestObject?.source.id ?? null;
}

function getRankingMagnitude(contents: SkyContents, object: TrackedObject): number {
  if (object === contents.guideTarget) return SOUGHT_OBJECT_MAGNITUDE;
  switch (object.source.kind) {
    case 'star':
      return object.magnitude;
    case 'deepSky':
      return Math.min(object.magnitude + DEEP_SKY_PENALTY, DEEP_SKY_MAGNITUDE);
    default:
      return Math.min(object.magnitude, MARKED_OBJECT_MAGNITUDE);
  }
}

/** Lower is more prominent. Infinity if the object is outside the ring. */
function computeRingRank(magnitude: number, radiusRatio: number, isPrevious: boolean): number {
  if (radiusRatio > (isPrevious ? RELEASE_RADIUS_RATIO : 1)) return Infinity;
  const bonus = isPrevious ? PREVIOUS_OBJECT_BONUS : 0;
  return magnitude + EDGE_OF_RING_PENALTY * Math.max(radiusRatio, 0) - bonus;
}

/** The id of the most prominent object within 3° / zoom of the axis, or else of the constellation. */
export function findCenteredObject(
  contents: SkyContents,
  frame: RenderFrame,
  previousId: string | null,
): string {
  const { centerX, centerY } = frame.projection;
  const radius = getHitRadius(frame);
  let bestObject: TrackedObject | undefined;
  let bestRank = Infinity;

  for (let index = 0; index < contents.objectCount; index++) {
    const object = contents.objects[index]!;
    if (object.source.kind === 'star' && object !== contents.guideTarget) continue;
    const radiusRatio = measureToObject(object, centerX, centerY) / radius;
    const rank = computeRingRank(
      getRankingMagnitude(contents, object),
      radiusRatio,
      object.source.id === previousId,
    );
    if (rank < bestRank) {
      bestObject = object;
      bestRank = rank;
    }
  }

  const starLimit = RING_STAR_LIMIT_AT_1X + Math.log2(frame.scene.zoom);
  const starCount = findStarsNear(
    frame,
    centerX,
    centerY,
    Math.min(starLimit, bestRank + PREVIOUS_OBJECT_BONUS),
  );
  for (let index = 0; index < starCount; index++) {
    const radiusRatio = measureToStar(frame, starIndexes[index]!, centerX, centerY) / radius;
    if (radiusRatio > RELEASE_RADIUS_RATIO) continue;
    const star = contents.registry.getStarObject(starIndexes[index]!);
    const rank = computeRingRank(star.magnitude, radiusRatio, star.source.id === previousId);
    if (rank < bestRank) {
      bestObject = star;
      bestRank = rank;
    }
  }
  return bestObject?.source.id ?? findCenteredConstellation(frame.viewAxis, frame).id;
}
