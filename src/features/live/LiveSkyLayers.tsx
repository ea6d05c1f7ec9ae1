import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getAircraftId, getFlightName } from '../../astronomy/aircraft/aircraftObjects';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { setFollowedFlight, useLiveObjectsStore } from '../../state/liveObjectsStore';
import { useSettings } from '../../state/settingsStore';
import { useSkyStore } from '../../state/skyStore';
import { defineStyles, radii, spacing } from '../../theme';

import { releaseObjects } from './releaseObjects';
import { useDayFormatter } from './useDayFormatter';
import { usePlanesLayer, usePlanetHostsLayer, useSatellitesLayer } from './useSkyLayers';

const LIVE_OBJECT_ID_PATTERN = /^(satellite|aircraft)-/;

/** Supplies the sky's live objects, and notes the layers that are stale or hidden. */
export function LiveSkyLayers(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPastTime } = useDayFormatter();
  const isLiveOn = useSettings((settings) => settings.liveOn);
  const isNow = useSkyStore((sky) => sky.timeTravel === null);
  const layers = [
    { name: t('live.layers.planesLayer'), query: usePlanesLayer(isNow) },
    { name: t('live.layers.satellitesLayer'), query: useSatellitesLayer(isNow) },
    { name: t('live.layers.planetHostsLayer'), query: usePlanetHostsLayer(isNow) },
  ];

  useEffect(() => {
    if (isLiveOn && isNow) return;
    setFollowedFlight(null);
    releaseObjects((objectId) => LIVE_OBJECT_ID_PATTERN.test(objectId));
  }, [isLiveOn, isNow]);

  const staleNotes = layers.flatMap(({ name, query }) =>
    query.status === 'stale'
      ? t('live.layers.stale', { layer: name, time: formatPastTime(query.observedAtMs) })
      : [],
  );
  const hiddenNames = layers
    .filter(({ query }) => query.status === 'unavailable')
    .map(({ name }) => name);
  // Of these sources only the first, the planes', requires its credit where its data is drawn.
  const [credit] = layers.flatMap(({ query }) => ('credit' in query ? query.credit : []));

  return (
    <>
      {credit !== undefined && (
        <AppText variant="micro" isCentered style={styles.credit} testID="live-credit">
          {t('live.layers.credit', { credit })}
        </AppText>
      )}
      {staleNotes.length > 0 && (
        <Notice
          drawing="time-outline"
          message={staleNotes.join(' · ')}
          testID="live-stale-notice"
        />
      )}
      {hiddenNames.length > 0 && (
        <Notice
          drawing="cloud-offline-outline"
          message={t('live.layers.hidden', { layers: hiddenNames.join(', ') })}
          testID="live-hidden-notice"
        />
      )}
      <FollowedFlightNotice />
    </>
  );
}

function FollowedFlightNotice(): ReactElement | null {
  const { t } = useTranslation();
  const flight = useLiveObjectsStore(({ followedFlight }) => followedFlight);
  if (!flight) return null;

  const flightId = getAircraftId(flight.hex);
  function stopFollowing(): void {
    setFollowedFlight(null);
    releaseObjects((objectId) => objectId === flightId);
  }

  return (
    <Notice
      drawing="airplane-outline"
      message={t('live.aircraft.following', { name: getFlightName(flight) })}
      action={{ label: t('live.aircraft.stop'), onPress: stopFollowing, testID: 'stop-following' }}
      testID="followed-flight-notice"
    />
  );
}

const useStyles = defineStyles((colors) => ({
  credit: {
    pointerEvents: 'none',
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.input,
    backgroundColor: colors.glass,
  },
}));
