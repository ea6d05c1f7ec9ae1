import { clamp } from 'es-toolkit';
import { vec3 } from 'gl-matrix';

import { writeJ2000Vector } from '../../../astronomy/frames';
import type { Asterism, Constellation } from '../../../catalog/skyObject';
import { getStarTable } from '../../../catalog/stars';
import { readStarVector } from '../../../rendering/starField';

import { createSegmentPath, type Dot } from './svgPaths';

const FIGURE_RADIUS = 43;

export interface FigureLayout {
  linePath: string;
  /** Brightest first. */
  stars: (Dot & { colorIndex: number })[];
}

/** Projects a figure stereographically, north up and east left, to fill a `Drawing`. */
export function layOutFigure(figure: Constellation | Asterism): FigureLayout {
  const table = getStarTable();
  const center = writeJ2000Vector(vec3.create(), figure);
  const east = vec3.normalize(vec3.create(), [-center[1], center[0], 0]);
  const north = vec3.cross(vec3.create(), center, east);
  const starIndexes = [...new Set(figure.segmentStarIndexes)].sort(
    (first, second) => first - second,
  );

  const points = starIndexes.map((starIndex) => {
    const position = readStarVector(vec3.create(), starIndex);
    const divisor = -(1 + vec3.dot(position, center));
    return { x: vec3.dot(position, east) / divisor, y: vec3.dot(position, north) / divisor };
  });
  const findMiddle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const middleX = findMiddle(points.map(({ x }) => x));
  const middleY = findMiddle(points.map(({ y }) => y));
  const scale =
    FIGURE_RADIUS / Math.max(...points.map(({ x, y }) => Math.hypot(x - middleX, y - middleY)));

  const stars = starIndexes.map((starIndex, index) => ({
    x: (points[index]!.x - middleX) * scale,
    y: (points[index]!.y - middleY) * scale,
    radius: clamp(3 - 0.48 * table.magnitude[starIndex]!, 0.9, 3),
    colorIndex: table.colorIndex[starIndex]!,
  }));
  const ends = figure.segmentStarIndexes.map((starIndex) => stars[starIndexes.indexOf(starIndex)]!);
  const segments = ends.map((end, index) =>
    index % 2 ? createSegmentPath(ends[index - 1]!, end) : '',
  );
  return { linePath: segments.join(''), stars };
}
