import { mean } from 'es-toolkit';
import { mat3, type ReadonlyVec3, vec2, vec3 } from 'gl-matrix';

import { writeJ2000Vector } from '../../astronomy/frames';
import type { Asterism, Constellation } from '../../catalog/skyObject';
import { projectDirection } from '../projection';
import type { RenderFrame } from '../skyLayer';
import { readStarVector } from '../starField';
import type { SkyContents } from '../tracking/skyContents';

const MAX_SEGMENT_COUNT = 128;
/** Start x and y, end x and y, and the cost of crossing it. */
const STRIDE = 5;
const HIGHLIGHTED_COST = 3;
/** Lines of a figure whose centre is more than 30° from a label seldom cross it. */
const NEAR_FIGURE_COSINE = 0.87;

const segments = new Float32Array(STRIDE * MAX_SEGMENT_COUNT);
let segmentsLength = 0;
const enuToJ2000 = mat3.create();
const centerJ2000 = vec3.create();
const direction = vec3.create();
const screenPoint = vec2.create();

/** The mean angle between the stars of a figure and its centre. */
export function computeFigureRadiusRad(figure: Constellation | Asterism): number {
  const center = writeJ2000Vector(vec3.create(), figure);
  const anglesRad = figure.segmentStarIndexes.map((starIndex) =>
    vec3.angle(center, readStarVector(direction, starIndex)),
  );
  return mean(anglesRad);
}

/** Leaves out refraction and proper motion, which do not matter to a choice between positions. */
function appendStar(starIndex: number, frame: RenderFrame): void {
  vec3.transformMat3(direction, readStarVector(direction, starIndex), frame.skyFrame.j2000ToEnu);
  projectDirection(screenPoint, frame.projection, direction);
  segments[segmentsLength++] = screenPoint[0];
  segments[segmentsLength++] = screenPoint[1];
}

/** Projects the constellation lines round the East-North-Up `center`, for `countCrossings`. */
export function collectSegments(
  center: ReadonlyVec3,
  contents: SkyContents,
  frame: RenderFrame,
): void {
  const { constellations } = contents.registry;
  vec3.transformMat3(centerJ2000, center, mat3.transpose(enuToJ2000, frame.skyFrame.j2000ToEnu));
  segmentsLength = 0;
  for (let figureIndex = 0; figureIndex < constellations.length; figureIndex++) {
    const { source, directionJ2000 } = constellations[figureIndex]!;
    if (vec3.dot(directionJ2000, centerJ2000) < NEAR_FIGURE_COSINE) continue;
    const stars = source.segmentStarIndexes;
    for (let index = 0; index < stars.length && segmentsLength < segments.length; index += 2) {
      appendStar(stars[index]!, frame);
      appendStar(stars[index + 1]!, frame);
      segments[segmentsLength++] = source === contents.highlightedFigure ? HIGHLIGHTED_COST : 1;
    }
  }
}

/** How many collected lines cross the rectangle centred on (`x`, `y`). A gold one counts triple. */
export function countCrossings(x: number, y: number, width: number, height: number): number {
  const halfWidth = width / 2;
  const halfHeight = height / 2;
  let crossingCount = 0;
  for (let offset = 0; offset < segmentsLength; offset += STRIDE) {
    const startY = segments[offset + 1]! - y;
    const endY = segments[offset + 3]! - y;
    if ((startY > halfHeight && endY > halfHeight) || (startY < -halfHeight && endY < -halfHeight))
      continue;
    const startX = segments[offset]! - x;
    const endX = segments[offset + 2]! - x;
    if ((startX > halfWidth && endX > halfWidth) || (startX < -halfWidth && endX < -halfWidth))
      continue;
    // The segment's normal is the last axis that could separate it from the rectangle.
    const reach = halfWidth * Math.abs(endY - startY) + halfHeight * Math.abs(endX - startX);
    if (Math.abs(startX * endY - startY * endX) <= reach) crossingCount += segments[offset + 4]!;
  }
  return crossingCount;
}
