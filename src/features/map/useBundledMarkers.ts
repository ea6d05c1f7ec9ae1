import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listDarkSitesByDistance } from '../../astronomy/darkSky';
import { computeGroundCourse, findNearestPoint } from '../../astronomy/geodesy';
import { DAY_MS } from '../../astronomy/units';
import {
  CENTRAL_PATHS,
  type CentralPath,
  getGlobalEvent,
  type GlobalEclipse,
} from '../../catalog/globalEvents';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { formatDate } from '../../text/formatDateTime';

import type { MapMarker } from './mapMarker';

/** Points of the centre line from one marker to the next: about 2,500 km. */
const PATH_MARKER_SPACING = 15;
const NEARBY_PATH_DISTANCE_KM = 2500;

export interface EclipseLayer {
  paths: CentralPath[];
  /** The next path that passes near the user, or else the next one. */
  featuredPath: CentralPath | undefined;
  markers: MapMarker[];
}

export function useDarkSiteMarkers(): MapMarker[] {
  const site = useSite();
  return useMemo(
    () =>
      listDarkSitesByDistance(site).map((darkSite, index) => ({
        layer: 'darkSites',
        id: `dark-site-${darkSite.name}`,
        position: darkSite,
        title: darkSite.name,
        isProminent: index === 0,
        darkSite,
      })),
    [site],
  );
}

export function useEclipseLayer(): EclipseLayer {
  const { t } = useTranslation();
  const language = useLanguage();
  const site = useSite();
  const dayStartMs = useCurrentTime(DAY_MS);

  return useMemo(() => {
    const paths = CENTRAL_PATHS.filter(({ timeMs }) => timeMs >= dayStartMs);
    const passesNearby = ({ centerLine }: CentralPath) =>
      computeGroundCourse(site, findNearestPoint(site, centerLine)).distanceKm <
      NEARBY_PATH_DISTANCE_KM;
    const featuredPath = paths.find(passesNearby) ?? paths[0];
    const markers = paths.flatMap((path) => {
      const eclipse = getGlobalEvent(path.timeMs) as GlobalEclipse;
      const nearestIndex = path.centerLine.indexOf(findNearestPoint(site, path.centerLine));
      return path.centerLine.flatMap((position, index): MapMarker[] =>
        (index - nearestIndex) % PATH_MARKER_SPACING === 0
          ? [
              {
                layer: 'events',
                id: `eclipse-${path.timeMs}-${index}`,
                position,
                title: t(
                  eclipse.eclipseKind === 'total'
                    ? 'explore.marker.totalEclipse'
                    : 'explore.marker.annularEclipse',
                ),
                subtitle: formatDate(path.timeMs, site.timeZone, language),
                isProminent: path === featuredPath && index === nearestIndex,
                eclipse,
              },
            ]
          : [],
      );
    });
    markers.sort((first, second) => Number(second.isProminent) - Number(first.isProminent));
    return { paths, featuredPath, markers };
  }, [dayStartMs, site, language, t]);
}
