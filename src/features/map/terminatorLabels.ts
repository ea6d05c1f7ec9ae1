import type { GroundPosition } from '../../astronomy/geodesy';
import { computeHalfDayArcDeg } from '../../astronomy/subsolarPoint';
import { RADIANS_PER_DEGREE } from '../../astronomy/units';
import type { MapSize } from '../../rendering/mapRegion';

import { DEFAULT_ZOOM } from './mapCamera';

/**
 * How far below the user a label can be in the initial view, as shares of the viewport's height and
 * in order of preference. Each is between the header and the chips on the smallest phone.
 */
const OFFSET_HEIGHT_SHARES = [0.16, 0.2, 0.08, -0.1];
/** Beyond the polar circles, the terminator need not cross a parallel. */
const MAX_LATITUDE_DEG = 66;

interface TerminatorLabel {
  position: GroundPosition;
  west: 'day' | 'night';
  east: 'day' | 'night';
}

function listCrossings(subsolarPoint: GroundPosition, latitudeDeg: number): TerminatorLabel[] {
  const halfDayDeg = computeHalfDayArcDeg(subsolarPoint, latitudeDeg);
  const dawn = { latitudeDeg, longitudeDeg: subsolarPoint.longitudeDeg - halfDayDeg };
  const dusk = { latitudeDeg, longitudeDeg: subsolarPoint.longitudeDeg + halfDayDeg };
  return [
    { position: dawn, west: 'night', east: 'day' },
    { position: dusk, west: 'day', east: 'night' },
  ];
}

/** The candidate labels, best first: the terminator's crossings of a few parallels near the user. */
export function listTerminatorLabels(
  subsolarPoint: GroundPosition,
  user: GroundPosition,
  viewport: MapSize,
): TerminatorLabel[] {
  const degreesPerPoint =
    (360 / 2 ** DEFAULT_ZOOM) * Math.cos(user.latitudeDeg * RADIANS_PER_DEGREE);
  return OFFSET_HEIGHT_SHARES.map(
    (share) => user.latitudeDeg - share * viewport.height * degreesPerPoint,
  )
    .filter((latitudeDeg) => Math.abs(latitudeDeg) <= MAX_LATITUDE_DEG)
    .flatMap((latitudeDeg) => listCrossings(subsolarPoint, latitudeDeg));
}
