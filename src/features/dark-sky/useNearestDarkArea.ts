import { useCallback, useMemo } from 'react';

import { type DarkArea, findNearestDarkArea } from '../../astronomy/darkSky';
import { computeGroundCourse } from '../../astronomy/geodesy';
import { estimateSkyDarkness } from '../../catalog/nightLights';
import { findNearestTown } from '../../catalog/towns';
import { useSite } from '../../state/siteStore';
import { useSlicedTask } from '../../state/useSlicedTask';

/** About the half diagonal of a grid cell: within it, the user is inside the dark area. */
const INSIDE_DISTANCE_KM = 14;

const MAX_TOWN_DISTANCE_KM = 40;

interface NearestDarkArea extends DarkArea {
  /** Null when no town is close enough to name the area. */
  townName: string | null;
  containsUser: boolean;
}

/** Undefined while the search runs. */
export function useNearestDarkArea(): NearestDarkArea | undefined {
  const site = useSite();
  const area = useSlicedTask(useCallback(() => findNearestDarkArea(site), [site]));
  return useMemo(() => {
    if (!area) return undefined;
    const town = findNearestTown(area.latitudeDeg, area.longitudeDeg);
    const isDarkHere = estimateSkyDarkness(site.latitudeDeg, site.longitudeDeg) === 'dark';
    return {
      ...area,
      townName:
        computeGroundCourse(area, town).distanceKm < MAX_TOWN_DISTANCE_KM ? town.name : null,
      containsUser: isDarkHere && area.distanceKm < INSIDE_DISTANCE_KM,
    };
  }, [area, site]);
}
