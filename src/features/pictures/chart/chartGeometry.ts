import { type ReadonlyVec3, vec3 } from 'gl-matrix';

import { BODY_IDS, computeBodyState } from '../../../astronomy/bodies';
import type { SkyFrame } from '../../../astronomy/frames';
import { applyRefraction } from '../../../astronomy/refraction';
import { type FixedPosition, writeFixedDirection } from '../../../astronomy/starPositions';
import { CONSTELLATIONS } from '../../../catalog/constellations';
import { createLazyGetter } from '../../../catalog/lookup';
import { getStarTable } from '../../../catalog/stars';
import { readStarPosition } from '../../../rendering/starField';
import { createSegmentPath, type Dot, type Point, toCartesian } from '../drawings/svgPaths';

// Positions are in points from the centre of the chart, which is the zenith. `radius` is that of
// the horizon. North is up and east is left, as for someone who lies on their back.

const TICK_COUNT = 36;
const TICK_GAP = 3;
const FALLBACK_STAR_COUNT = 300;
const FALLBACK_MAX_MAGNITUDE = 4;
const MAX_DOT_RADIUS = 6;

export function projectToChart(direction: ReadonlyVec3, radius: number): Point {
  const scale = -radius / (1 + direction[2]);
  return { x: direction[0] * scale, y: direction[1] * scale };
}

export function computeApparentDirection(position: FixedPosition, frame: SkyFrame): vec3 {
  const direction = writeFixedDirection([0, 0, 0], position, frame);
  return applyRefraction(direction, direction);
}

function computeStarDirection(starIndex: number, frame: SkyFrame): vec3 {
  return computeApparentDirection(readStarPosition(starIndex), frame);
}

/** Moves `end` along the segment to the horizon if it is below it. `otherEnd` is then above it. */
function clipToHorizon(end: ReadonlyVec3, otherEnd: ReadonlyVec3): ReadonlyVec3 {
  if (end[2] >= 0) return end;
  const crossing = vec3.lerp([0, 0, 0], end, otherEnd, end[2] / (end[2] - otherEnd[2]));
  return vec3.normalize(crossing, crossing);
}

const getAllSegments = createLazyGetter(() =>
  CONSTELLATIONS.flatMap(({ segmentStarIndexes }) => segmentStarIndexes),
);
const getProminentSegments = createLazyGetter(() =>
  CONSTELLATIONS.filter(({ rank }) => rank === 1).flatMap(
    ({ segmentStarIndexes }) => segmentStarIndexes,
  ),
);

/** The constellation lines above the horizon, as one SVG path. */
export function createConstellationPath(
  frame: SkyFrame,
  radius: number,
  selection: 'all' | 'prominent',
): string {
  const starIndexes = selection === 'all' ? getAllSegments() : getProminentSegments();
  const segments: string[] = [];
  for (let index = 0; index < starIndexes.length; index += 2) {
    const start = computeStarDirection(starIndexes[index]!, frame);
    const end = computeStarDirection(starIndexes[index + 1]!, frame);
    if (start[2] <= 0 && end[2] <= 0) continue;
    segments.push(
      createSegmentPath(
        projectToChart(clipToHorizon(start, end), radius),
        projectToChart(clipToHorizon(end, start), radius),
      ),
    );
  }
  return segments.join('');
}

/** The brightest objects above the horizon, for a chart whose picture could not be rendered. */
export function listBrightObjects(frame: SkyFrame, radius: number): Dot[] {
  const stars = Array.from(
    getStarTable().magnitude.subarray(0, FALLBACK_STAR_COUNT),
    (magnitude, starIndex) => ({
      magnitude,
      direction: computeStarDirection(starIndex, frame),
    }),
  );
  return [...stars, ...BODY_IDS.map((id) => computeBodyState(id, frame))]
    .filter(({ direction, magnitude }) => direction[2] > 0 && magnitude < FALLBACK_MAX_MAGNITUDE)
    .map(({ direction, magnitude }) => ({
      ...projectToChart(direction, radius),
      radius: Math.min(2 - 0.38 * magnitude, MAX_DOT_RADIUS) * Math.sqrt(radius / 150),
    }));
}

/** A tick every 10° of azimuth, longer every 30°. Compass letters replace the cardinal ones. */
export function createTickPath(radius: number, length: number, omitsCardinals: boolean): string {
  return Array.from({ length: TICK_COUNT }, (_, index) => {
    if (omitsCardinals && index % (TICK_COUNT / 4) === 0) return '';
    const angleRad = (2 * Math.PI * index) / TICK_COUNT;
    const outerRadius = radius + TICK_GAP + (index % 3 === 0 ? length : length / 2);
    return createSegmentPath(
      toCartesian(radius + TICK_GAP, angleRad),
      toCartesian(outerRadius, angleRad),
    );
  }).join('');
}
