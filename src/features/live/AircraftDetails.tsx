import { vec3 } from 'gl-matrix';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeAircraftOffsetKm, getAircraftId } from '../../astronomy/aircraft/aircraftObjects';
import type { AircraftReport } from '../../astronomy/aircraft/aircraftReport';
import { createLocalFrame } from '../../astronomy/earthFixedFrame';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FigureGrid } from '../../components/FigureGrid';
import { useOpenSky } from '../../components/useOpenSky';
import { setFollowedFlight, useLiveObjectsStore } from '../../state/liveObjectsStore';
import { useSite } from '../../state/siteStore';
import { setTimeTravel, startGuidance } from '../../state/skyStore';
import { useCurrentTime } from '../../state/useCurrentTime';

import { FlightRoute } from './FlightRoute';
import { LiveNote } from './LiveNote';
import { useDetailStyles } from './detailStyles';
import { useNearbyPlanes } from './liveHooks';
import { BROADCAST_METHOD, DEAD_RECKONING_METHOD } from './liveMethods';

const KM_PER_HOUR_PER_M_PER_SEC = 3.6;

/** An aircraft's route and figures, with the button that follows it in the sky. */
export function AircraftDetails({ report }: { report: AircraftReport }): ReactElement {
  const { t } = useTranslation();
  const styles = useDetailStyles();
  const site = useSite();
  const nowMs = useCurrentTime(1000);
  const planes = useNearbyPlanes();
  const openSky = useOpenSky();
  const isFollowed = useLiveObjectsStore(
    ({ followedFlight }) => followedFlight?.hex === report.hex,
  );
  const objectId = getAircraftId(report.hex);
  const rangeKm = vec3.length(computeAircraftOffsetKm(report, createLocalFrame(site), nowMs));

  function followFlight(): void {
    setTimeTravel(null);
    setFollowedFlight(report);
    startGuidance(objectId);
    openSky();
  }

  return (
    <View style={styles.card} testID="aircraft-details">
      <FlightRoute report={report} />
      <View style={styles.divider} />
      <FigureGrid
        rows={[
          [
            {
              label: t('live.aircraft.height'),
              figure: {
                unit: 'meters',
                value: report.altitudeM,
                caption: { en: 'above sea level', tr: 'deniz seviyesinden yüksekte' },
                method: BROADCAST_METHOD,
                objectId,
              },
            },
            {
              label: t('live.aircraft.range'),
              figure: {
                unit: 'kilometers',
                value: rangeKm,
                fractionDigits: 0,
                caption: {
                  en: 'from you, in a straight line',
                  tr: 'senden doğrusal uzaklık',
                },
                method: DEAD_RECKONING_METHOD,
                objectId,
              },
            },
            ...(report.groundSpeedMPerSec === null
              ? []
              : [
                  {
                    label: t('live.aircraft.speed'),
                    figure: {
                      unit: 'kilometersPerHour' as const,
                      value: report.groundSpeedMPerSec * KM_PER_HOUR_PER_M_PER_SEC,
                      caption: { en: 'over the ground', tr: 'yere göre' },
                      method: BROADCAST_METHOD,
                      objectId,
                    },
                  },
                ]),
          ],
        ]}
      />
      <Button
        variant="secondary"
        icon={isFollowed ? 'close' : 'locate-outline'}
        label={t(isFollowed ? 'live.aircraft.stopFollowing' : 'live.aircraft.follow')}
        onPress={isFollowed ? () => setFollowedFlight(null) : followFlight}
        testID="follow-flight"
      />
      <View>
        {report.model !== null && (
          <AppText variant="caption" color="textCaption">
            {t('live.aircraft.model', { model: report.model })}
          </AppText>
        )}
        <LiveNote live={planes} />
      </View>
    </View>
  );
}
