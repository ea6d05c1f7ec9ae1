import { clamp } from 'es-toolkit';

import type { Observer } from '../astronomy/observer';
import { RADIANS_PER_DEGREE } from '../astronomy/units';

type Position = Pick<Observer, 'latitudeDeg' | 'longitudeDeg'>;

export interface MapPoint {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/**
 * A rectangular view of the Mercator world square. World coordinates run from (0, 0) at 180° W,
 * 85.05° N to (1, 1); the square repeats along x.
 */
export interface MapRegion extends MapSize {
  centerX: number;
  centerY: number;
  /** The side of the world square, in points. */
  worldSize: number;
}

const MAX_LATITUDE_DEG = 85.0511;

export function toWorldPoint({ latitudeDeg, longitudeDeg }: Position): MapPoint {
  const latitudeRad = clamp(latitudeDeg, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG) * RADIANS_PER_DEGREE;
  return {
    x: longitudeDeg / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(latitudeRad)) / (2 * Math.PI),
  };
}

/** The repetition of the world coordinate `x` that is nearest to `referenceX`. */
export function wrapWorldX(x: number, referenceX: number): number {
  'worklet';
  return x - Math.round(x - referenceX);
}

/** The region centred on `center` whose width covers `spanDeg` of longitude. */
export function createMapRegion(center: Position, spanDeg: number, size: MapSize): MapRegion {
  const { x, y } = toWorldPoint(center);
  const { width, height } = size;
  return { width, height, centerX: x, centerY: y, worldSize: (width * 360) / spanDeg };
}

/** The region that shows every position at least `padding` points from its edges. */
export function fitMapRegion(
  positions: readonly [Position, ...Position[]],
  { width, height }: MapSize,
  padding: number,
  minSpanDeg = 16,
): MapRegion {
  const points = positions.map(toWorldPoint);
  const xs = points.map(({ x }) => wrapWorldX(x, points[0]!.x));
  const ys = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const worldSize = Math.min(
    Math.max(1, width - 2 * padding) / (right - left),
    Math.max(1, height - 2 * padding) / (bottom - top),
    (width * 360) / minSpanDeg,
  );
  return { width, height, centerX: (left + right) / 2, centerY: (top + bottom) / 2, worldSize };
}

/** Points from the region's top left corner, without wrapping at the date line. */
export function projectWorldPoint(region: MapRegion, { x, y }: MapPoint): MapPoint {
  return {
    x: (x - region.centerX) * region.worldSize + region.width / 2,
    y: (y - region.centerY) * region.worldSize + region.height / 2,
  };
}

/** Points from the region's top left corner, in the repetition nearest to its centre. */
export function projectToMap(region: MapRegion, position: Position): MapPoint {
  const { x, y } = toWorldPoint(position);
  return projectWorldPoint(region, { x: wrapWorldX(x, region.centerX), y });
}

/** A rectangle in world coordinates: left, top, right, bottom. */
export type WorldBounds = readonly number[];

/** The whole-world x offsets at which `bounds` overlaps the region. */
export function findVisibleOffsets(region: MapRegion, bounds: WorldBounds): number[] {
  const [left = 0, top = 0, right = 1, bottom = 1] = bounds;
  const halfWidth = region.width / 2 / region.worldSize;
  const halfHeight = region.height / 2 / region.worldSize;
  if (bottom < region.centerY - halfHeight || top > region.centerY + halfHeight) return [];
  const firstOffset = Math.ceil(region.centerX - halfWidth - right);
  const lastOffset = Math.floor(region.centerX + halfWidth - left);
  return Array.from({ length: lastOffset - firstOffset + 1 }, (_, index) => firstOffset + index);
}
