import { useCallback, useMemo } from 'react';

import { type DarkArea, findNearestDarkArea } from '../../astronomy/darkSky';
import { computeGroundCourse } from '../../astronomy/geodesy';
import { estimateSkyDarkness } from '../../catalog/nightLights';
import { findNearestTown } from '../../catalog/towns';
import { useSite } from '../../state/siteStore';
import { useSlicedTask } from '../../state/useSlicedTask';

const MAX_TOWN_DISTANCE_KM = 40;

interface NearestDarkArea extends DarkArea {
  /** Null when no town is close enough to name the area. */
  townName: string | null;
  /** Also at sea and on small islands, where the nearest dark land can be far away. */
  isDarkHere: boolean;
}

/** Undefined while the search runs. */
export function useNearestDarkArea(): NearestDarkArea | undefined {
  const site = useSite();
  const area = useSlicedTask(useCallback(() => findNearestDarkArea(site), [site]));
  return useMemo(() => {
    if (!area) return undefined;
    const town = findNearestTown(area.latitudeDeg, area.longitudeDeg);
    return {
      ...area,
      townName:
        computeGroundCourse(area, town).distanceKm < MAX_TOWN_DISTANCE_KM ? town.name : null,
      isDarkHere: estimateSkyDarkness(site.latitudeDeg, site.longitudeDeg) === 'dark',
    };
  }, [area, site]);
}
