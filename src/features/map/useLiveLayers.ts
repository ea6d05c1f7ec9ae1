import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getAircraftId } from '../../astronomy/aircraft/aircraftObjects';
import { estimateAircraftPosition, isReportUsable } from '../../astronomy/aircraft/deadReckoning';
import type { GroundPosition } from '../../astronomy/geodesy';
import { computeGroundPoint, computeGroundTrack } from '../../astronomy/satellites/orbit';
import { computeSubsolarPoint } from '../../astronomy/subsolarPoint';
import { MINUTE_MS } from '../../astronomy/units';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { formatTime } from '../../text/formatDateTime';
import {
  DEEP_SPACE_STATIONS,
  useDeepSpaceNetwork,
  useNearbyPlanes,
  useStationOrbit,
  useStationPasses,
  useSunImage,
} from '../live';

import type { LiveLayer, MapLayer, MapMarker } from './mapMarker';

const MOTION_STEP_MS = 10_000;
const TRACK = { pastMs: 20 * MINUTE_MS, futureMs: 90 * MINUTE_MS, stepMs: MINUTE_MS / 2 };

type LayerQuery = ReturnType<
  typeof useStationOrbit | typeof useNearbyPlanes | typeof useDeepSpaceNetwork | typeof useSunImage
>;

export interface StationTrack {
  past: GroundPosition[];
  future: GroundPosition[];
}

export interface LiveLayers {
  queries: Record<LiveLayer, LayerQuery>;
  markers: MapMarker[];
  stationTrack: StationTrack | null;
  sunImageUri: string | undefined;
}

/** Gives the time of the next visible pass, if that pass lies on the drawn track. */
function useStationSubtitle(isEnabled: boolean, nowMs: number): string {
  const { t } = useTranslation();
  const { timeZone } = useSite();
  const pass = useStationPasses(isEnabled).data?.passes.find(({ endMs }) => endMs > nowMs);
  if (!pass || pass.startMs > nowMs + TRACK.futureMs) return t('explore.marker.stationNow');
  return pass.startMs > nowMs
    ? t('explore.marker.stationSoon', { time: formatTime(pass.startMs, timeZone) })
    : t('live.passes.now');
}

/** Loads the live layers among `layers`. Without data, or with live off, a layer has no markers. */
export function useLiveLayers(layers: readonly MapLayer[]): LiveLayers {
  const { t } = useTranslation();
  const station = useStationOrbit(layers.includes('station'));
  const planes = useNearbyPlanes(layers.includes('planes'));
  const deepSpace = useDeepSpaceNetwork(layers.includes('deepSpace'));
  const sun = useSunImage(layers.includes('sun'));
  const isMoving = useIsScreenVisible() && Boolean(station.data ?? planes.data);
  const nowMs = useCurrentTime(isMoving ? MOTION_STEP_MS : MINUTE_MS);
  const stationSubtitle = useStationSubtitle(layers.includes('station'), nowMs);
  const [orbit, aircraft, links, sunImageUri] = [
    station.data,
    planes.data?.aircraft,
    deepSpace.data?.links,
    sun.data?.uri,
  ];

  const stationTrack = useMemo(
    () =>
      orbit
        ? {
            past: computeGroundTrack(orbit, nowMs - TRACK.pastMs, nowMs, TRACK.stepMs),
            future: computeGroundTrack(orbit, nowMs, nowMs + TRACK.futureMs, TRACK.stepMs),
          }
        : null,
    [orbit, nowMs],
  );

  const markers = useMemo(() => {
    const list: MapMarker[] = [];
    const stationPosition = orbit && computeGroundPoint(orbit, nowMs);
    if (stationPosition) {
      list.push({
        layer: 'station',
        id: 'station',
        position: stationPosition,
        title: t('explore.marker.station'),
        subtitle: stationSubtitle,
        isProminent: true,
      });
    }
    if (sunImageUri) {
      list.push({
        layer: 'sun',
        id: 'sun',
        position: computeSubsolarPoint(nowMs),
        title: t('explore.marker.sun'),
        subtitle: t('explore.marker.sunOverhead'),
        isProminent: true,
      });
    }
    for (const dishes of links ? DEEP_SPACE_STATIONS : []) {
      const craftNames = links!
        .filter(({ stationId }) => stationId === dishes.id)
        .map(({ craftName }) => craftName);
      list.push({
        layer: 'deepSpace',
        id: dishes.id,
        position: dishes,
        title: dishes.name,
        subtitle: craftNames.join(', ') || t('live.deepSpace.idle'),
        isProminent: true,
        craftNames,
      });
    }
    for (const report of aircraft?.filter((candidate) => isReportUsable(candidate, nowMs)) ?? []) {
      list.push({
        layer: 'planes',
        id: getAircraftId(report.hex),
        position: estimateAircraftPosition(report, nowMs),
        title: report.callsign ?? report.hex.toUpperCase(),
        isProminent: false,
        report,
      });
    }
    return list;
  }, [orbit, stationSubtitle, aircraft, links, sunImageUri, nowMs, t]);

  return { queries: { station, planes, deepSpace, sun }, markers, stationTrack, sunImageUri };
}
