import { differenceBy } from 'es-toolkit';
import { useEffect } from 'react';

import { PLANET_HOSTS_REQUEST, SATELLITES_REQUEST } from '../../api/liveRequests';
import { createAircraftObjects, getAircraftId } from '../../astronomy/aircraft/aircraftObjects';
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
import { releaseLostObjects } from './releaseObjects';
import { useDistantFollowedFlight } from './useDistantFollowedFlight';
import { type LiveQuery, replaceLiveData, useLiveData } from './useLiveData';

// Each hook keeps one part of the live objects store current, and returns the state of its data.

type ObjectKind = MovingObject['kind'];

function replaceObjects(kind: ObjectKind, objects: readonly MovingObject[]): void {
  const { movingObjects } = useLiveObjectsStore.getState();
  const otherObjects = movingObjects.filter((object) => object.kind !== kind);
  if (objects.length === 0 && otherObjects.length === movingObjects.length) return;

  const nextObjects = [...otherObjects, ...objects];
  useLiveObjectsStore.setState({ movingObjects: nextObjects });
  releaseLostObjects(differenceBy(movingObjects, nextObjects, ({ id }) => id));
}

/** Publishes the objects that `task` builds. Returns the function that cancels it. */
function publishObjects(kind: ObjectKind, task: SlicedTask<MovingObject[]>): () => void {
  const controller = new AbortController();
  void runInSlices(task, controller.signal).then(
    (objects) => objects && replaceObjects(kind, objects),
  );
  return () => controller.abort();
}

/** Another screen can send the user to an object whose layer is switched off. */
function useIsKindTargeted(kind: ObjectKind): boolean {
  return useSkyStore(({ selectedObjectId, guideTargetId }) =>
    [selectedObjectId, guideTargetId].some((id) => id?.startsWith(`${kind}-`)),
  );
}

export function useSatellitesLayer(isNow: boolean): LiveQuery<unknown> {
  const { clock } = useServices();
  const site = useSite();
  const nowMs = useCurrentTime();
  const isSwitchedOn = useSettings((settings) => settings.satellitesLayer);
  const isTargeted = useIsKindTargeted('satellite');
  const query = useLiveData(isNow && (isSwitchedOn || isTargeted) ? SATELLITES_REQUEST : null);
  const satellites = query.data?.satellites;
  const usableCount = satellites?.filter(
    (elements) => classifyElementAge(elements, nowMs) !== 'expired',
  ).length;

  useEffect(() => {
    if (!satellites || !usableCount) return replaceObjects('satellite', []);
    return publishObjects('satellite', createSatelliteObjects(satellites, site, clock.getTimeMs()));
  }, [satellites, usableCount, site, clock]);

  return replaceLiveData(query, usableCount || null);
}

function* labelFollowedAircraft(
  task: SlicedTask<MovingObject[]>,
  followedHex: string | undefined,
): SlicedTask<MovingObject[]> {
  const followedId = followedHex && getAircraftId(followedHex);
  return (yield* task).map((object) =>
    object.id === followedId ? { ...object, isLabelled: true } : object,
  );
}

export function usePlanesLayer(isNow: boolean): LiveQuery<unknown> {
  const { clock } = useServices();
  const site = useSite();
  const nowMs = useCurrentTime();
  const isSwitchedOn = useSettings((settings) => settings.planesLayer);
  const isTargeted = useIsKindTargeted('aircraft');
  const followedHex = useLiveObjectsStore(({ followedFlight }) => followedFlight?.hex);
  const query = useNearbyPlanes(isNow && (isSwitchedOn || isTargeted || followedHex !== undefined));
  const nearby = query.data?.aircraft;
  const distantReport = useDistantFollowedFlight(nearby);
  const usableCount = nearby?.filter((report) => isReportUsable(report, nowMs)).length;

  useEffect(() => {
    const reports = [...(nearby ?? []), ...(distantReport ? [distantReport] : [])];
    useLiveObjectsStore.setState({ aircraftReports: reports });
    if (reports.length === 0) return replaceObjects('aircraft', []);
    const { movingObjects } = useLiveObjectsStore.getState();
    const task = createAircraftObjects(reports, site, clock.getTimeMs(), movingObjects);
    return publishObjects('aircraft', labelFollowedAircraft(task, followedHex));
  }, [nearby, usableCount, distantReport, followedHex, site, clock]);

  return query;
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
