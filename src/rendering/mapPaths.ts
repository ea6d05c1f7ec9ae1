import type { GroundPosition } from '../astronomy/geodesy';
import { computeTerminatorLatitudeDeg } from '../astronomy/subsolarPoint';

import {
  findVisibleOffsets,
  type MapPoint,
  type MapRegion,
  projectWorldPoint,
  toWorldPoint,
  wrapWorldX,
} from './mapRegion';

const TERMINATOR_SEGMENT_COUNT = 120;

function formatPolyline(region: MapRegion, worldPoints: MapPoint[]): string {
  const coordinates = worldPoints
    .map((point) => projectWorldPoint(region, point))
    .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${coordinates.join('L')}`;
}

/** SVG path data of a line that stays continuous across the date line. Empty if out of view. */
export function createLinePath(region: MapRegion, positions: readonly GroundPosition[]): string {
  const points: MapPoint[] = [];
  for (const { x, y } of positions.map(toWorldPoint)) {
    points.push({ x: wrapWorldX(x, points.at(-1)?.x ?? x), y });
  }
  if (points.length < 2) return '';
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const bounds = [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
  return findVisibleOffsets(region, bounds)
    .map((offset) =>
      formatPolyline(
        region,
        points.map(({ x, y }) => ({ x: x + offset, y })),
      ),
    )
    .join('');
}

/** SVG path data of the boundary between day and night, and of the area that has daylight. */
export function createDaylightPaths(
  region: MapRegion,
  subsolarPoint: GroundPosition,
): { terminator: string; daySide: string } {
  const points = Array.from({ length: TERMINATOR_SEGMENT_COUNT + 1 }, (_, index) => {
    const x =
      region.centerX + ((index / TERMINATOR_SEGMENT_COUNT - 0.5) * region.width) / region.worldSize;
    const longitudeDeg = (x - 0.5) * 360;
    const latitudeDeg = computeTerminatorLatitudeDeg(subsolarPoint, longitudeDeg);
    return toWorldPoint({ latitudeDeg, longitudeDeg });
  });
  const terminator = formatPolyline(region, points);
  const sunlitPoleY = projectWorldPoint(region, {
    x: 0,
    y: subsolarPoint.latitudeDeg >= 0 ? 0 : 1,
  }).y;
  return { terminator, daySide: `${terminator}V${sunlitPoleY.toFixed(1)}H0Z` };
}
