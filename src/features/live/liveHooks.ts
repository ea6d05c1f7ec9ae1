import { useMemo } from 'react';

import {
  createPlanesRequest,
  createWeatherRequest,
  DEEP_SPACE_NETWORK_REQUEST,
  SUN_REQUEST,
} from '../../api/liveRequests';
import type { DeepSpaceNetwork, Planes, SunImage } from '../../api/liveSchemas';
import { interpolateCloudHours } from '../../astronomy/tonight/cloudForecast';
import type { CloudHour } from '../../astronomy/tonight/nightSample';
import { useSite } from '../../state/siteStore';

import { type LiveQuery, replaceLiveData, useLiveData } from './useLiveData';

/** The hourly cloud cover over the user. */
export function useCloudForecast(isEnabled = true): LiveQuery<CloudHour[]> {
  const site = useSite();
  const query = useLiveData(isEnabled ? createWeatherRequest(site) : null);
  const samples = query.data?.samples;
  const hours = useMemo(() => samples && interpolateCloudHours(samples), [samples]);
  return useMemo(() => replaceLiveData(query, hours), [query, hours]);
}

export function useNearbyPlanes(isEnabled = true): LiveQuery<Planes> {
  const site = useSite();
  return useLiveData(isEnabled ? createPlanesRequest(site) : null);
}

export function useDeepSpaceNetwork(isEnabled = true): LiveQuery<DeepSpaceNetwork> {
  return useLiveData(isEnabled ? DEEP_SPACE_NETWORK_REQUEST : null);
}

/** `uri` holds the picture itself, so showing it makes no request. */
export function useSunImage(isEnabled = true): LiveQuery<SunImage & { uri: string }> {
  const query = useLiveData(isEnabled ? SUN_REQUEST : null);
  return useMemo(
    () =>
      replaceLiveData(
        query,
        query.data && { ...query.data, uri: `data:image/jpeg;base64,${query.data.jpegBase64}` },
      ),
    [query],
  );
}
