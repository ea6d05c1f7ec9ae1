import { useEffect, useMemo } from 'react';

import { createFlightRequest, PLANET_HOSTS_REQUEST, SATELLITES_REQUEST } from '../../api/liveRequests';
import { createAircraftObjects, getAircraftId } from '../../astronomy/aircraft/aircraftObjects';
import type { AircraftReport } from '../../astronomy/aircraft/aircraftReport';
import { isReportUsable } from '../../astronomy/aircraft/deadReckoning';
import type { MovingObject } from '../../astronomy/movingObject';
import { classifyElementAge } from '../../astronomy/satellites/orbitalElements';
import { createSatelliteObjects } from '../../astronomy/satellites/satelliteObjects';
import { runInSlices, type SlicedTask } from '../../astronomy/slices';
import { useLiveObjectsStore } from '../../state/liveObjectsStore';
import { useServices } from '../../state/servicesContext';
import { useSettings } from '../../state/settingsStore';
import { useSite } from '../../state/siteStore';
import { useSkyStore } from '../../state/skyStore';
import { useCurrentTime } from '../../state/useCurrentTime';

import { useNearbyPlanes } from './liveHooks';
import { type LiveQuery, replaceLiveData, useLiveData } from './useLiveData';

// Each hook keeps one part of the live objects store current, and returns the state of its data.

type ObjectKind = MovingObject['kind'];

function replaceObjects(kind: ObjectKind, objects: readonly MovingObject[]): void {
  const { movingObjects } = useLiveObjectsStore.getState();
  const otherObjects = movingObjects.filter((object) => object.kind !== kind);
  if (objects.length === 0 && otherObjects.length === movingObjects.length) return;
  useLiveObjectsStore.setState({ movingObjects: [...otherObjects, ...objects] });
}

/** Publishes the objects that `task` builds. Returns the function that cancels it. */
function publishObjects(kind: ObjectKind, task: SlicedTask<MovingObject[]>): () => void {
  const controller = new AbortController();
  void runInSlices(task, controller.signal).then((objects) => objects && replaceObjects(kind, objects));
  return () => controller.abort();
}

/** Another screen can send the user to an object whose layer is switched off. */
function useIsKindTargeted(kind: ObjectKind): boolean {
  return useSkyStore(({ selectedObjectId, guideTargetId }) => [selectedObjectId, guideTargetId].some((id) => id?.startsWith(`${kind}-`)));
}

export function useSatellitesLayer(isNow: boolean): LiveQuery<unknown> {
  const { clock } = useServices();
  const site = useSite();
  const nowMs = useCurrentTime();
  const isSwitchedOn = useSettings((settings) => settings.satellitesLayer);
  const isTargeted = useIsKindTargeted('satellite');
  const query = useLiveData(isNow && (isSwitchedOn || isTargeted) ? SATELLITES_REQUEST : null);
  const satellites = query.data?.satellites;
  const usableCount = satellites?.filter((elements) => classifyElementAge(elements, nowMs) !== 'expired').length;

  useEffect(() => {
    if (!satellites || !usableCount) return replaceObjects('satellite', []);
    return publishObjects('satellite', createSatelliteObjects(satellites, site, clock.getTimeMs()));
  }, [satellites, usableCount, site, clock]);

  return replaceLiveData(query, usableCount || null);
}

function* buildAircraftObjects(
  task: SlicedTask<MovingObject[]>,
  followedHex: string | undefined,
): SlicedTask<MovingObject[]> {
  const followedId = followedHex && getAircraftId(followedHex);
  return (yield* task).map((object) => (object.id === followedId ? { ...object, isLabelled: true } : object));
}

interface PlanesLayer {
  query: LiveQuery<unknown>;
  /** Whether the followed flight has landed or is no longer received. */
  isFollowedFlightLost: boolean;
}

export function usePlanesLayer(isNow: boolean): PlanesLayer {
  const { clock } = useServices();
  const site = useSite();
  const nowMs = useCurrentTime();
  const isSwitchedOn = useSettings((settings) => settings.planesLayer);
  const isTargeted = useIsKindTargeted('aircraft');
  const followedHex = useLiveObjectsStore(({ followedFlight }) => followedFlight?.hex);
  const query = useNearbyPlanes(isNow && (isSwitchedOn || isTargeted || followedHex !== undefined));
  const nearby = query.data?.aircraft;

  // The source allows few requests, so a followed flight gets its own only once it is not nearby.
  const isFollowedAway = followedHex !== undefined && nearby?.every(({ hex }) => hex !== followedHex);
  const flight = useLiveData(isFollowedAway ? createFlightRequest(followedHex) : null);
  const distantReport = flight.data?.aircraft;
  const reports = useMemo(() => addReport(nearby, distantReport), [nearby, distantReport]);
  const usableCount = reports?.filter((report) => isReportUsable(report, nowMs)).length;

  useEffect(() => {
    useLiveObjectsStore.setState({ aircraftReports: reports ?? [] });
    if (!reports || !usableCount) return replaceObjects('aircraft', []);
    const { movingObjects } = useLiveObjectsStore.getState();
    const task = createAircraftObjects(reports, site, clock.getTimeMs(), movingObjects);
    return publishObjects('aircraft', buildAircraftObjects(task, followedHex));
  }, [reports, usableCount, followedHex, site, clock]);

  return { query, isFollowedFlightLost: distantReport === null };
}

function addReport(reports: AircraftReport[] | undefined, report: AircraftReport | null | undefined): AircraftReport[] | undefined {
  return reports && report ? [...reports, report] : reports;
}

export function usePlanetHostsLayer(isNow: boolean): LiveQuery<unknown> {
  const isSwitchedOn = useSettings((settings) => settings.planetHostsLayer);
  const query = useLiveData(isNow && isSwitchedOn ? PLANET_HOSTS_REQUEST : null);
  const hosts = query.data?.hosts;

  useEffect(() => {
    useLiveObjectsStore.setState({ planetHostIds: hosts?.map(({ starId }) => starId) ?? [] });
  }, [hosts]);

  return query;
}
