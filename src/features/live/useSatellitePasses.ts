import { useEffect, useMemo, useState } from 'react';

import { SATELLITES_REQUEST } from '../../api/liveRequests';
import type { Observer } from '../../astronomy/observer';
import { createOrbit, type Orbit } from '../../astronomy/satellites/orbit';
import {
  classifyElementAge,
  type OrbitalElements,
  SPACE_STATION_NORAD_ID,
} from '../../astronomy/satellites/orbitalElements';
import { findVisiblePasses, type VisiblePass } from '../../astronomy/satellites/visiblePasses';
import { runInSlices } from '../../astronomy/slices';
import { HOUR_MS } from '../../astronomy/units';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';

import { type LiveQuery, replaceLiveData, useLiveData } from './useLiveData';

export interface PassForecast {
  /** In time order, from the one in progress or the next. */
  passes: VisiblePass[];
  elements: OrbitalElements;
}

interface PassSearch {
  observer: Observer;
  startMs: number;
  passes: Promise<VisiblePass[] | null>;
}

/** Several screens show the same passes, so each set of elements keeps its latest search. */
const searchesByElements = new WeakMap<OrbitalElements, PassSearch>();

function searchPasses(
  elements: OrbitalElements,
  observer: Observer,
  startMs: number,
): PassSearch['passes'] {
  const latest = searchesByElements.get(elements);
  if (latest?.observer === observer && latest.startMs === startMs) return latest.passes;

  const passes = runInSlices(findVisiblePasses(elements, observer, startMs));
  searchesByElements.set(elements, { observer, startMs, passes });
  return passes;
}

/** Unavailable also when the satellite is not listed, or its elements have expired. */
export function useOrbit(noradId: number, isEnabled = true): LiveQuery<Orbit> {
  const query = useLiveData(isEnabled ? SATELLITES_REQUEST : null);
  const nowMs = useCurrentTime();
  const elements = query.data?.satellites.find((satellite) => satellite.noradId === noradId);
  const isUsable = elements !== undefined && classifyElementAge(elements, nowMs) !== 'expired';
  const orbit = useMemo(() => (isUsable ? createOrbit(elements) : null), [elements, isUsable]);
  return useMemo(() => replaceLiveData(query, orbit), [query, orbit]);
}

export function useStationOrbit(isEnabled = true): LiveQuery<Orbit> {
  return useOrbit(SPACE_STATION_NORAD_ID, isEnabled);
}

/** Seven days of one satellite's visible passes over the user. */
export function useSatellitePasses(noradId: number, isEnabled = true): LiveQuery<PassForecast> {
  const query = useOrbit(noradId, isEnabled);
  const elements = query.data?.elements;
  const site = useSite();
  const nowMs = useCurrentTime();
  const startMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS;
  const [result, setResult] = useState<PassForecast & { site: Observer }>();

  useEffect(() => {
    if (!elements) return undefined;
    let isCurrent = true;
    void searchPasses(elements, site, startMs).then((passes) => {
      if (isCurrent && passes) setResult({ passes, elements, site });
    });
    return () => {
      isCurrent = false;
    };
  }, [elements, site, startMs]);

  // Passes from the previous elements or hour stay while the search runs; another site's do not.
  const forecast =
    result?.site === site && result.elements.noradId === noradId ? result : undefined;
  const endedCount = forecast?.passes.filter(({ endMs }) => endMs <= nowMs).length;
  const upcoming = useMemo(
    () => forecast && { elements: forecast.elements, passes: forecast.passes.slice(endedCount) },
    [forecast, endedCount],
  );
  return useMemo(() => replaceLiveData(query, upcoming), [query, upcoming]);
}

export function useStationPasses(isEnabled = true): LiveQuery<PassForecast> {
  return useSatellitePasses(SPACE_STATION_NORAD_ID, isEnabled);
}
