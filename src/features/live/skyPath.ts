import { vec3 } from 'gl-matrix';

import { type HorizontalCoordinates, toHorizontal } from '../../astronomy/directions';
import { computeSkyFrame, writeJ2000Vector } from '../../astronomy/frames';
import type { Observer } from '../../astronomy/observer';
import { RADIANS_PER_DEGREE } from '../../astronomy/units';
import { CONSTELLATIONS } from '../../catalog/constellations';
import { getElement } from '../../catalog/lookup';
import { getStarTable } from '../../catalog/stars';

const FAINTEST_DRAWN_MAGNITUDE = 3.3;

interface Point {
  x: number;
  y: number;
}

/** The sky as seen lying on one's back: the zenith at the origin, north up and east to the left. */
export function projectToDome(
  { azimuthDeg, altitudeDeg }: HorizontalCoordinates,
  radius: number,
): Point {
  const distance = (radius * (90 - altitudeDeg)) / 90;
  const azimuth = azimuthDeg * RADIANS_PER_DEGREE;
  return { x: -distance * Math.sin(azimuth), y: -distance * Math.cos(azimuth) };
}

export function buildPolyline(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** An open arrowhead at the end of `points`. */
export function buildArrowhead(points: readonly Point[], length: number): string {
  const tip = getElement(points, points.length - 1);
  // The last two points can coincide, where the pass culminates or enters the shadow.
  const tail = getElement(points, Math.max(0, points.length - 4));
  const backwardAngle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const getBarb = (offset: number) => ({
    x: tip.x + length * Math.cos(backwardAngle + offset),
    y: tip.y + length * Math.sin(backwardAngle + offset),
  });
  return buildPolyline([getBarb(0.55), tip, getBarb(-0.55)]);
}

/** SVG paths of the bright stars and the prominent constellations that are up at `timeMs`. */
export function buildStarPaths(
  timeMs: number,
  observer: Observer,
  radius: number,
): { stars: string; lines: string } {
  const { j2000ToEnu } = computeSkyFrame(timeMs, observer);
  const table = getStarTable();

  function projectStar(starIndex: number): Point | null {
    const direction = writeJ2000Vector([0, 0, 0], {
      rightAscensionDeg: getElement(table.rightAscensionDeg, starIndex),
      declinationDeg: getElement(table.declinationDeg, starIndex),
    });
    const position = toHorizontal(vec3.transformMat3(direction, direction, j2000ToEnu));
    return position.altitudeDeg > 2 ? projectToDome(position, radius) : null;
  }

  const brightCount = table.magnitude.findIndex(
    (magnitude) => magnitude > FAINTEST_DRAWN_MAGNITUDE,
  );
  const stars = Array.from(table.magnitude.subarray(0, brightCount), (magnitude, starIndex) => {
    const point = projectStar(starIndex);
    const size = (1.75 - 0.36 * magnitude).toFixed(2);
    return point ? `${buildPolyline([point])}m0 -${size}a${size} ${size} 0 1 0 .01 0` : '';
  });

  const lines = CONSTELLATIONS.filter(({ rank }) => rank === 1).flatMap(
    ({ segmentStarIndexes }) => {
      const points = segmentStarIndexes.map(projectStar);
      return points.map((start, index) => {
        const end = points[index + 1];
        return index % 2 === 0 && start && end ? buildPolyline([start, end]) : '';
      });
    },
  );
  return { stars: stars.join(''), lines: lines.join('') };
}
