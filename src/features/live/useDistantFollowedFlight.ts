import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { createFlightRequest } from '../../api/liveRequests';
import { computeAircraftOffsetKm, getFlightName } from '../../astronomy/aircraft/aircraftObjects';
import type { AircraftReport } from '../../astronomy/aircraft/aircraftReport';
import { isReportUsable } from '../../astronomy/aircraft/deadReckoning';
import { createLocalFrame } from '../../astronomy/earthFixedFrame';
import { showToast } from '../../components/ToastHost';
import { setFollowedFlight, useLiveObjectsStore } from '../../state/liveObjectsStore';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';

import { useLiveData } from './useLiveData';

/**
 * The followed flight's report once it has left the `nearby` aircraft. Only then does it get a
 * request of its own, because the source allows few. Following ends when it lands or sets.
 */
export function useDistantFollowedFlight(
  nearby: readonly AircraftReport[] | undefined,
): AircraftReport | null {
  const { t } = useTranslation();
  const site = useSite();
  const nowMs = useCurrentTime();
  const followed = useLiveObjectsStore(({ followedFlight }) => followedFlight);
  const nearbyReport = nearby?.find(({ hex }) => hex === followed?.hex);
  const isDistant = followed !== null && nearby !== undefined && nearbyReport === undefined;
  const flight = useLiveData(isDistant ? createFlightRequest(followed.hex) : null);

  // The last nearby report bridges the wait for the flight's own.
  const report = flight.data ? flight.data.aircraft : followed;
  const isInSight =
    report !== null &&
    isReportUsable(report, nowMs) &&
    computeAircraftOffsetKm(report, createLocalFrame(site), nowMs)[2] > 0;
  const isLost = isDistant && flight.status !== 'loading' && !isInSight;

  useEffect(() => {
    if (nearbyReport) setFollowedFlight(nearbyReport);
  }, [nearbyReport]);

  useEffect(() => {
    if (!isLost) return;
    showToast('info', t('live.lost', { name: getFlightName(followed) }));
    setFollowedFlight(null);
  }, [isLost, followed, t]);

  return isDistant ? report : null;
}
