import { useCallback, useMemo } from 'react';

import { type DarkArea, findNearestDarkArea } from '../../astronomy/darkSky';
import { estimateSkyDarkness } from '../../catalog/nightLights';
import { findNearestTown } from '../../catalog/towns';
import { useSite } from '../../state/siteStore';
import { useSlicedTask } from '../../state/useSlicedTask';

/** About the half diagonal of a grid cell: within it, the user is inside the dark area. */
const INSIDE_DISTANCE_KM = 14;

/** Undefined while the search runs. */
export function useNearestDarkArea():
  (DarkArea & { townName: string; containsUser: boolean }) | undefined {
  const site = useSite();
  const area = useSlicedTask(useCallback(() => findNearestDarkArea(site), [site]));
  return useMemo(
    () =>
      area && {
        ...area,
        townName: findNearestTown(area.latitudeDeg, area.longitudeDeg).name,
        containsUser:
          area.distanceKm < INSIDE_DISTANCE_KM &&
          estimateSkyDarkness(site.latitudeDeg, site.longitudeDeg) === 'dark',
      },
    [area, site],
  );
}
