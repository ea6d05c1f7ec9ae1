import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getAircraftId } from '../../astronomy/aircraft/aircraftObjects';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { setFollowedFlight, useLiveObjectsStore } from '../../state/liveObjectsStore';
import { useSettings } from '../../state/settingsStore';
import { selectObject, stopGuidance, useSkyStore } from '../../state/skyStore';

import { useDayFormatter } from './useDayFormatter';
import { usePlanesLayer, usePlanetHostsLayer, useSatellitesLayer } from './useSkyLayers';

const LIVE_OBJECT_ID_PATTERN = /^(satellite|aircraft)-/;

/** Ends the selection of, and the guidance to, the objects whose ids match. */
function releaseObjects(isReleased: (objectId: string) => boolean): void {
  const { selectedObjectId, guideTargetId } = useSkyStore.getState();
  if (selectedObjectId && isReleased(selectedObjectId)) selectObject(null);
  if (guideTargetId && isReleased(guideTargetId)) stopGuidance();
}

/** Supplies the sky's live objects, and notes the layers that are stale or hidden. */
export function LiveSkyLayers(): ReactElement {
  const { t } = useTranslation();
  const { formatPastTime } = useDayFormatter();
  const isLiveOn = useSettings((settings) => settings.liveOn);
  const isNow = useSkyStore((sky) => sky.timeTravel === null);
  const planes = usePlanesLayer(isNow);
  const layers = [
    { name: t('live.layers.planesLayer'), query: planes.query },
    { name: t('live.layers.satellitesLayer'), query: useSatellitesLayer(isNow) },
    { name: t('live.layers.planetHostsLayer'), query: usePlanetHostsLayer(isNow) },
  ];

  useEffect(() => {
    if (isLiveOn && isNow) return;
    setFollowedFlight(null);
    releaseObjects((objectId) => LIVE_OBJECT_ID_PATTERN.test(objectId));
  }, [isLiveOn, isNow]);

  const staleNotes = layers.flatMap(({ name, query }) =>
    query.status === 'stale' ? t('live.layers.stale', { layer: name, time: formatPastTime(query.observedAtMs) }) : [],
  );
  const hiddenNames = layers.filter(({ query }) => query.status === 'unavailable').map(({ name }) => name);
  // Of these sources only the first, the planes', requires its credit where its data is drawn.
  const [credit] = layers.flatMap(({ query }) => ('credit' in query ? query.credit : []));

  return (
    <>
      {credit !== undefined && (
        <AppText variant="micro" isCentered style={styles.credit} testID="live-credit">
          {t('live.layers.credit', { credit })}
        </AppText>
      )}
      {staleNotes.length > 0 && <Notice drawing="time-outline" message={staleNotes.join(' · ')} testID="live-stale-notice" />}
      {hiddenNames.length > 0 && (
        <Notice drawing="cloud-offline-outline" message={t('live.layers.hidden', { layers: hiddenNames.join(', ') })} testID="live-hidden-notice" />
      )}
      <FollowedFlightNotice isLost={planes.isFollowedFlightLost} />
    </>
  );
}

function FollowedFlightNotice({ isLost }: { isLost: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const flight = useLiveObjectsStore(({ followedFlight }) => followedFlight);
  if (!flight) return null;

  const name = flight.callsign ?? flight.hex.toUpperCase();
  const flightId = getAircraftId(flight.hex);
  function stopFollowing(): void {
    setFollowedFlight(null);
    releaseObjects((objectId) => objectId === flightId);
  }

  return (
    <Notice
      drawing="airplane-outline"
      message={t(isLost ? 'live.aircraft.lost' : 'live.aircraft.following', { name })}
      action={{ label: t(isLost ? 'common.close' : 'live.aircraft.stop'), onPress: stopFollowing, testID: 'stop-following' }}
      testID="followed-flight-notice"
    />
  );
}

const styles = StyleSheet.create({ credit: { pointerEvents: 'none' } });
