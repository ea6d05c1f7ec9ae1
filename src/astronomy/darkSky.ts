import { DARK_SITES, type DarkSite } from '../catalog/darkSites';
import { findDarkLandLongitudeDeg, GRID_CELL_SIZE_DEG } from '../catalog/nightLights';
import { getStarTable } from '../catalog/stars';

import {
  computeGroundCourse,
  type GroundCourse,
  type GroundPosition,
  KM_PER_LATITUDE_DEGREE,
} from './geodesy';
import {
  computeExtraExtinction,
  computeLimitingMagnitude,
  type SkyDarkness,
} from './skyBrightness';
import type { SlicedTask } from './slices';
import { RADIANS_PER_DEGREE } from './units';

export type DarkArea = GroundPosition & GroundCourse;

export type DarkSiteCourse = DarkSite & GroundCourse;

/** The number of equal-area bands of altitude that the visible hemisphere is divided into. */
const ALTITUDE_BAND_COUNT = 12;

export function listDarkSitesByDistance(origin: GroundPosition): DarkSiteCourse[] {
  return DARK_SITES.map((site) => ({ ...site, ...computeGroundCourse(origin, site) })).sort(
    (first, second) => first.distanceKm - second.distanceKm,
  );
}

/** The centre of the nearest grid cell that is on land and has a dark sky. */
export function* findNearestDarkArea(origin: GroundPosition): SlicedTask<DarkArea> {
  const originRowDeg =
    (Math.floor(origin.latitudeDeg / GRID_CELL_SIZE_DEG) + 0.5) * GRID_CELL_SIZE_DEG;
  let nearest: DarkArea = { ...origin, distanceKm: Infinity, bearingDeg: 0 };
  // A parallel is at least as far away as its difference in latitude, which ends the search.
  for (
    let offsetDeg = 0;
    (offsetDeg - GRID_CELL_SIZE_DEG) * KM_PER_LATITUDE_DEGREE < nearest.distanceKm;
    offsetDeg += GRID_CELL_SIZE_DEG
  ) {
    for (const latitudeDeg of [originRowDeg + offsetDeg, originRowDeg - offsetDeg]) {
      if (Math.abs(latitudeDeg) > 90) continue;
      const longitudeDeg = findDarkLandLongitudeDeg(latitudeDeg, origin.longitudeDeg);
      if (longitudeDeg === null) continue;
      const course = computeGroundCourse(origin, { latitudeDeg, longitudeDeg });
      if (course.distanceKm < nearest.distanceKm)
        nearest = { latitudeDeg, longitudeDeg, ...course };
    }
    yield;
  }
  return nearest;
}

export function computeMoonlessLimitingMagnitude(skyDarkness: SkyDarkness): number {
  return computeLimitingMagnitude({
    skyDarkness,
    sunAltitudeDeg: -90,
    moonAltitudeDeg: -90,
    moonPhaseAngleDeg: 180,
  });
}

/** The mean number of catalogue stars that the eye sees at once on a moonless night. */
export function estimateVisibleStarCount(skyDarkness: SkyDarkness): number {
  const zenithLimit = computeMoonlessLimitingMagnitude(skyDarkness);
  const { magnitude: ascendingMagnitudes, count } = getStarTable();
  let starCount = 0;
  let brighterCount = 0;
  // The limit rises with each band, so one pass over the sorted table serves them all.
  for (let bandIndex = 0; bandIndex < ALTITUDE_BAND_COUNT; bandIndex += 1) {
    const altitudeDeg = Math.asin((bandIndex + 0.5) / ALTITUDE_BAND_COUNT) / RADIANS_PER_DEGREE;
    const limit = zenithLimit - computeExtraExtinction(altitudeDeg);
    while (brighterCount < count && ascendingMagnitudes[brighterCount]! <= limit)
      brighterCount += 1;
    starCount += brighterCount / (2 * ALTITUDE_BAND_COUNT);
  }
  return starCount;
}
