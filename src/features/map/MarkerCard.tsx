import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createTimeFigure, ORBIT_METHOD } from '../../astronomy/figures/positionFigures';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { MarkerSummary } from '../../components/MarkerSummary';
import { Photo } from '../../components/Photo';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { formatDate } from '../../text/formatDateTime';
import { radii } from '../../theme';
import { DarkSiteCard } from '../dark-sky';
import { EclipsePathCard } from '../events';
import { AircraftDetails, ElementAgeNote, LiveNote, useStationPasses } from '../live';

import type { MapMarker } from './mapMarker';
import type { LiveLayers } from './useLiveLayers';

const PASS_START_CAPTION = {
  en: 'when the station next comes into sight',
  tr: 'istasyonun bir sonraki görünme anı',
};

export function MarkerCard({
  marker,
  live,
}: {
  marker: MapMarker;
  live: LiveLayers;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  switch (marker.layer) {
    case 'darkSites':
      return <DarkSiteCard darkSite={marker.darkSite} />;
    case 'events':
      return <EclipsePathCard eclipse={marker.eclipse} />;
    case 'planes':
      return (
        <MarkerSummary overline={t('explore.card.plane')} title={marker.title}>
          <AircraftDetails report={marker.report} />
        </MarkerSummary>
      );
    case 'station':
      return (
        <MarkerSummary
          overline={t('explore.marker.stationNow')}
          title={marker.title}
          action={{ label: t('live.passes.seeAll'), onPress: () => navigation.navigate('Passes') }}
        >
          <NextPass />
          <LiveNote live={live.queries.station} />
        </MarkerSummary>
      );
    case 'deepSpace':
      return (
        <MarkerSummary
          overline={t('live.deepSpace.overline')}
          title={marker.title}
          action={{
            label: t('explore.card.openDeepSpace'),
            onPress: () => navigation.navigate('DeepSpaceLink'),
          }}
        >
          <AppText variant="label">{marker.subtitle}</AppText>
          <LiveNote live={live.queries.deepSpace} />
        </MarkerSummary>
      );
    case 'sun':
      return (
        <MarkerSummary
          overline={t('explore.marker.sunOverhead')}
          title={marker.title}
          picture={<Photo source={live.sunImageUri} style={styles.sun} />}
          action={{ label: t('explore.card.openSun'), onPress: () => navigation.navigate('Sun') }}
        >
          <LiveNote live={live.queries.sun} />
        </MarkerSummary>
      );
  }
}

function NextPass(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useSite();
  const forecast = useStationPasses().data;
  const pass = forecast?.passes[0];
  if (!pass)
    return (
      <AppText variant="label">
        {t(forecast ? 'live.satellite.noPass' : 'live.loading.station')}
      </AppText>
    );
  const date = formatDate(pass.startMs, timeZone, language, 'dayMonth');
  return (
    <>
      <FigureValue
        variant="label"
        figure={createTimeFigure(pass.startMs, timeZone, PASS_START_CAPTION, ORBIT_METHOD)}
        formatPhrase={(time) => t('explore.card.nextPass', { date, time })}
      />
      <ElementAgeNote elements={forecast.elements} />
    </>
  );
}

const styles = StyleSheet.create({
  sun: { width: 64, height: 64, borderRadius: radii.round },
});
